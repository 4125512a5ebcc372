import { v4 as createUuid } from 'uuid';
import type { AssignmentInput } from '../../schedule';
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

/** One task, at 09:00 on 12 January 2027. */
export function buildSingleAssignment(
  kind: AssignmentInput['kind'],
  refId: string,
): AssignmentInput {
  return {
    kind,
    refId,
    recurrence: { type: 'once' },
    timesOfDay: ['09:00'],
    startDate: '2027-01-12',
    endDate: null,
    notes: '',
  };
}
