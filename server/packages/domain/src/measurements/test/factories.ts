import { v4 as createUuid } from 'uuid';
import { createMeasurement } from '../operations';
import { DEFAULT_THRESHOLDS } from '../protocol';
import type { Measurement, RecordMeasurementPayload } from '../schemas';

export function buildMeasurementPayload(
  overrides: Partial<RecordMeasurementPayload> = {},
): RecordMeasurementPayload {
  return {
    id: createUuid(),
    type: 'temperature',
    value1: 36.6,
    value2: null,
    takenAt: '2027-01-12T09:00:00.000Z',
    source: 'manual',
    ...overrides,
  };
}

/** Classified by the default thresholds, as if stored when it was taken. */
export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  const payload = buildMeasurementPayload(overrides);
  return {
    ...createMeasurement(payload, DEFAULT_THRESHOLDS, new Date(payload.takenAt)),
    ...overrides,
  };
}
