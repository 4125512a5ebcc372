import { resolveClientTime } from '../common';
import type { TaskCompletion } from '../schedule/assignments';
import { classifyMeasurement } from './findings';
import type { MeasurementThresholds } from './protocol';
import { MEASUREMENT_UNITS, type Measurement, type RecordMeasurementPayload } from './schemas';
import { classifyWeightChange, findWeightChange, isWeight, isWithinWeightWindow } from './weight';

/** Builds the record of a valid payload. A weight gets its finding from `applyWeightRule`. */
export function createMeasurement(
  payload: RecordMeasurementPayload,
  thresholds: MeasurementThresholds,
  now: Date,
): Measurement {
  const { id, type, value2, source } = payload;
  const value1 = Math.round(payload.value1 * 100) / 100;
  const { time, isTimeUncertain } = resolveClientTime(payload.takenAt, now);
  return {
    id,
    type,
    value1,
    value2,
    unit: MEASUREMENT_UNITS[type],
    takenAt: time,
    receivedAt: null,
    isTimeUncertain: isTimeUncertain || payload.isTimeUncertain === true,
    source,
    isPulseIrregular: payload.isPulseIrregular === true,
    finding: classifyMeasurement({ type, value1, value2 }, thresholds),
    isUnwell: null,
    retractedAt: null,
  };
}

function classifyWeight(
  weight: Measurement,
  references: Measurement[],
  thresholds: MeasurementThresholds,
): Measurement {
  return {
    ...weight,
    finding: classifyWeightChange(findWeightChange(weight, references), thresholds),
  };
}

/**
 * Returns `newMeasurements` with a finding for each weight among them. Of two weights with the same
 * time, the one entered second is compared with the one entered first.
 * `storedWeights` must cover `getWeightContextRange(newMeasurements)`.
 */
export function applyWeightRule(
  newMeasurements: Measurement[],
  storedWeights: Measurement[],
  thresholds: MeasurementThresholds,
): Measurement[] {
  return newMeasurements.map((measurement, index) => {
    if (!isWeight(measurement)) {
      return measurement;
    }
    const earlierWeights = newMeasurements.filter(
      (other, otherIndex) =>
        isWeight(other) && (otherIndex < index || other.takenAt < measurement.takenAt),
    );
    return classifyWeight(measurement, [...storedWeights, ...earlierWeights], thresholds);
  });
}

/**
 * Returns the stored weights whose finding changes because an earlier weight was added or
 * retracted. `storedWeights` must cover `getWeightContextRange(changedMeasurements)`.
 */
export function reviseLaterWeights(
  changedMeasurements: Measurement[],
  storedWeights: Measurement[],
  thresholds: MeasurementThresholds,
): Measurement[] {
  const changedWeights = changedMeasurements.filter(isWeight);
  const changedIds = new Set(changedWeights.map(weight => weight.id));
  const otherWeights = storedWeights.filter(
    weight => !changedIds.has(weight.id) && !weight.retractedAt,
  );
  const allWeights = [...otherWeights, ...changedWeights];
  return otherWeights.flatMap(weight => {
    const isAffected = changedWeights.some(
      changed => changed.takenAt < weight.takenAt && isWithinWeightWindow(changed, weight),
    );
    const revisedWeight = isAffected ? classifyWeight(weight, allWeights, thresholds) : weight;
    return revisedWeight.finding === weight.finding ? [] : [revisedWeight];
  });
}

/** A yes is final: it raised a red alert, which only a professional closes. */
export function answerFollowUp(measurement: Measurement, isUnwell: boolean): Measurement {
  return { ...measurement, isUnwell: measurement.isUnwell === true || isUnwell };
}

export function retractMeasurement(measurement: Measurement, retractedAt: string): Measurement {
  return { ...measurement, retractedAt: measurement.retractedAt ?? retractedAt };
}

export function toMeasurementCompletion({ type, takenAt }: Measurement): TaskCompletion {
  return { kind: 'measure', refId: type, completedAt: takenAt };
}
