import { formatDecimal, type Language, type LocalizedText } from '../common';
import { MEASUREMENT_LIMITS } from './limits';
import type { MeasurementFinding, MeasurementType, MeasurementValues } from './schemas';

// These texts are in the domain because the server writes them into alerts, tasks and exports.

export const MEASUREMENT_NAMES: Record<MeasurementType, LocalizedText> = {
  temperature: { en: 'Temperature', es: 'Temperatura' },
  weight: { en: 'Weight', es: 'Peso' },
  systolic_diastolic: { en: 'Blood pressure', es: 'Tensión arterial' },
  heart_rate: { en: 'Heart rate', es: 'Pulso' },
  pain: { en: 'Pain', es: 'Dolor' },
  general_condition: { en: 'General condition', es: 'Estado general' },
};

export const MEASUREMENT_FINDING_LABELS: Record<MeasurementFinding, LocalizedText> = {
  fever: { en: 'Fever', es: 'Fiebre' },
  raised_temperature: { en: 'Raised temperature', es: 'Febrícula' },
  low_temperature: { en: 'Low temperature', es: 'Temperatura baja' },
  weight_gain: { en: 'Weight gain', es: 'Aumento de peso' },
  weight_loss: { en: 'Weight loss', es: 'Pérdida de peso' },
  high_blood_pressure: { en: 'High blood pressure', es: 'Tensión alta' },
  low_blood_pressure: { en: 'Low blood pressure', es: 'Tensión baja' },
  high_heart_rate: { en: 'Fast heart rate', es: 'Pulso rápido' },
  low_heart_rate: { en: 'Slow heart rate', es: 'Pulso lento' },
  severe_pain: { en: 'Strong pain', es: 'Dolor intenso' },
  poor_condition: { en: 'Feeling unwell', es: 'Malestar' },
};

export const MEASUREMENT_UNIT_LABELS: Record<MeasurementType, LocalizedText> = {
  temperature: { en: '°C', es: '°C' },
  weight: { en: 'kg', es: 'kg' },
  systolic_diastolic: { en: 'mmHg', es: 'mmHg' },
  heart_rate: { en: 'bpm', es: 'lpm' },
  pain: { en: 'of 10', es: 'de 10' },
  general_condition: { en: '', es: '' },
};

const GENERAL_CONDITION_LABELS: Record<number, LocalizedText> = {
  1: { en: 'Very bad', es: 'Muy mal' },
  2: { en: 'Bad', es: 'Mal' },
  3: { en: 'Fair', es: 'Regular' },
  4: { en: 'Good', es: 'Bien' },
  5: { en: 'Very good', es: 'Muy bien' },
};

/** Keeps a second decimal when there is one, so that 37.96 °C never reads as a fever of 38.0. */
export function formatMeasurementNumber(
  type: MeasurementType,
  value: number,
  language: Language,
): string {
  if (type === 'general_condition') {
    return GENERAL_CONDITION_LABELS[Math.round(value)]?.[language] ?? String(value);
  }
  if (MEASUREMENT_LIMITS[type].isInteger) {
    return formatDecimal(value, language, 0);
  }
  return formatDecimal(value, language, 2).replace(/0$/, '');
}

/** Returns the value without its unit: `38.4`, `128/82`, `Good`. */
export function formatMeasurementValue(values: MeasurementValues, language: Language): string {
  const text = formatMeasurementNumber(values.type, values.value1, language);
  return values.value2 === null
    ? text
    : `${text}/${formatMeasurementNumber(values.type, values.value2, language)}`;
}

/** Returns the value with its unit: `38.4 °C`, `128/82 mmHg`, `3 of 10`, `Good`. */
export function formatMeasurement(values: MeasurementValues, language: Language): string {
  const unitLabel = MEASUREMENT_UNIT_LABELS[values.type][language];
  return `${formatMeasurementValue(values, language)} ${unitLabel}`.trimEnd();
}
