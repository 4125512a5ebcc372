import {
  MEASUREMENT_TYPES,
  type MeasurementFinding,
  type MeasurementType,
  type ThresholdName,
} from '@senda/domain';

export type ProtocolSectionName = MeasurementType | 'shared';

interface ProtocolSection {
  thresholds: ThresholdName[];
  findings: MeasurementFinding[];
}

export const PROTOCOL_SECTIONS: Record<MeasurementType, ProtocolSection> = {
  temperature: {
    thresholds: ['feverFrom', 'raisedTemperatureFrom', 'lowTemperatureBelow'],
    findings: ['fever', 'raised_temperature', 'low_temperature'],
  },
  weight: { thresholds: ['weightChangePercentFrom'], findings: ['weight_gain', 'weight_loss'] },
  systolic_diastolic: {
    thresholds: ['highSystolicFrom', 'highDiastolicFrom', 'lowSystolicUpTo'],
    findings: ['high_blood_pressure', 'low_blood_pressure'],
  },
  heart_rate: {
    thresholds: ['highHeartRateAbove', 'lowHeartRateBelow'],
    findings: ['high_heart_rate', 'low_heart_rate'],
  },
  pain: { thresholds: ['severePainFrom'], findings: ['severe_pain'] },
  general_condition: { thresholds: ['poorConditionUpTo'], findings: ['poor_condition'] },
};

/** Returns the section of the editor that holds the field at a dotted `path`. */
export function findProtocolSection(path: string): ProtocolSectionName {
  const fieldName = path.split('.')[1];
  const type = MEASUREMENT_TYPES.find(candidate => {
    const { thresholds, findings } = PROTOCOL_SECTIONS[candidate];
    return [...thresholds, ...findings].some(name => name === fieldName);
  });
  return type ?? 'shared';
}
