import { expect, it, vi } from 'vitest';
import { playAlarmSound } from './alarmSound';

it('reports a missing Web Audio API instead of throwing', () => {
  vi.stubGlobal('AudioContext', undefined);
  vi.stubGlobal('reportError', vi.fn());

  playAlarmSound();

  expect(reportError).toHaveBeenCalledExactlyOnceWith(expect.any(TypeError));
});
