import type { AlertLevel } from '../alerts';
import { DAY_MS } from '../common';
import type { MeasurementProtocol, MeasurementStep, MeasurementThresholds } from './protocol';
import type { Measurement, MeasurementFinding, MeasurementValues } from './schemas';

/** `follow_up` asks the follow-up question, where yes is red; `advice` only shows the step. */
export type FindingAction = AlertLevel | 'follow_up' | 'advice';

export const FINDING_ACTIONS: Record<MeasurementFinding, FindingAction> = {
  fever: 'red',
  raised_temperature: 'follow_up',
  low_temperature: 'follow_up',
  weight_gain: 'amber',
  weight_loss: 'amber',
  high_blood_pressure: 'red',
  low_blood_pressure: 'follow_up',
  high_heart_rate: 'amber',
  low_heart_rate: 'amber',
  severe_pain: 'amber',
  poor_condition: 'advice',
};

type Assessment = Pick<Measurement, 'finding' | 'isUnwell'>;

/** Classifies one value. A weight depends on other readings: see `findWeightChange`. */
export function classifyMeasurement(
  { type, value1, value2 }: MeasurementValues,
  thresholds: MeasurementThresholds,
): MeasurementFinding | null {
  switch (type) {
    case 'temperature':
      if (value1 >= thresholds.feverFrom) {
        return 'fever';
      }
      if (value1 >= thresholds.raisedTemperatureFrom) {
        return 'raised_temperature';
      }
      return value1 < thresholds.lowTemperatureBelow ? 'low_temperature' : null;
    case 'systolic_diastolic':
      if (value1 >= thresholds.highSystolicFrom || (value2 ?? 0) >= thresholds.highDiastolicFrom) {
        return 'high_blood_pressure';
      }
      return value1 <= thresholds.lowSystolicUpTo ? 'low_blood_pressure' : null;
    case 'heart_rate':
      if (value1 > thresholds.highHeartRateAbove) {
        return 'high_heart_rate';
      }
      return value1 < thresholds.lowHeartRateBelow ? 'low_heart_rate' : null;
    case 'pain':
      return value1 >= thresholds.severePainFrom ? 'severe_pain' : null;
    case 'general_condition':
      return value1 <= thresholds.poorConditionUpTo ? 'poor_condition' : null;
    case 'weight':
      return null;
  }
}

export function isFollowUpPending({ finding, isUnwell, retractedAt }: Measurement): boolean {
  const hasQuestion = finding !== null && FINDING_ACTIONS[finding] === 'follow_up';
  return hasQuestion && isUnwell === null && retractedAt === null;
}

export function getMeasurementAlertLevel({ finding, isUnwell }: Assessment): AlertLevel | null {
  if (isUnwell) {
    return 'red';
  }
  const action = finding && FINDING_ACTIONS[finding];
  return action === 'red' || action === 'amber' ? action : null;
}

/** Returns what the centre tells the patient to do, or null for a value in range. */
export function getMeasurementStep(
  { finding, isUnwell }: Assessment,
  protocol: MeasurementProtocol,
): MeasurementStep | null {
  if (isUnwell) {
    return protocol.unwellStep;
  }
  return finding && protocol.steps[finding];
}

/** A step concerns the hours after its reading, so screens stop offering it after a day. */
export function isStepCurrent({ takenAt }: Measurement, now: Date): boolean {
  return now.getTime() - Date.parse(takenAt) < DAY_MS;
}
