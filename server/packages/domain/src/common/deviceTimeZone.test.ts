import { expect, it } from 'vitest';
import { resolveDeviceTimeZone } from './deviceTimeZone';

const WINTER_TIME = new Date('2027-01-12T07:00:00Z');

it.each([
  ['Europe/Paris', 'Europe/Paris'],
  ['GMT+01:00', 'Europe/Madrid'],
  ['GMT+09:00', 'Etc/GMT-9'],
  ['GMT-0500', 'Etc/GMT+5'],
  ['+00:00', 'Etc/GMT+0'],
  ['GMT+05:30', 'Europe/Madrid'],
  ['GMT+23:00', 'Europe/Madrid'],
  ['Etc/Unknown', 'Europe/Madrid'],
])('resolves %s to %s for a centre in Madrid', (reportedZone, expectedZone) => {
  expect(resolveDeviceTimeZone(reportedZone, 'Europe/Madrid', WINTER_TIME)).toBe(expectedZone);
});
