import { randomUUID } from 'node:crypto';
import type { PayloadOf } from '@senda/domain';

export function createTemperaturePayload(
  celsius: number,
  takenAt: Date,
): PayloadOf<'measurement.record'> {
  return {
    id: randomUUID(),
    type: 'temperature',
    value1: celsius,
    value2: null,
    takenAt: takenAt.toISOString(),
    source: 'manual',
  };
}
