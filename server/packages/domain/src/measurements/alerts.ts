import type { AlertRequest } from '../alerts';
import {
  createLocalizedText,
  formatDecimal,
  HOUR_MS,
  type Language,
  type LocalizedText,
} from '../common';
import { getMeasurementAlertLevel, getMeasurementStep } from './findings';
import { formatMeasurement, MEASUREMENT_FINDING_LABELS } from './format';
import type { MeasurementProtocol } from './protocol';
import type { Measurement } from './schemas';
import { findWeightChange, WEIGHT_WINDOW_DAYS, type WeightChange } from './weight';

const UNWELL_SUFFIX: LocalizedText = { en: 'and feeling unwell', es: 'con malestar' };
/** Not "advice shown": an offline phone may have applied an earlier, laxer protocol. */
const ADVICE_PREFIX: LocalizedText = { en: 'Protocol step', es: 'Paso del protocolo' };
const IRREGULAR_PULSE_NOTE: LocalizedText = {
  en: 'The monitor detected an irregular pulse',
  es: 'El tensiómetro detectó un pulso irregular',
};

function describeWeightChange({ percent, reference }: WeightChange, language: Language): string {
  const signedPercent = `${percent > 0 ? '+' : '−'}${formatDecimal(Math.abs(percent), language, 1)}`;
  const referenceText = formatMeasurement(reference, language);
  return {
    en: `${signedPercent}% from ${referenceText} within ${WEIGHT_WINDOW_DAYS} days`,
    es: `${signedPercent} % desde ${referenceText} en ${WEIGHT_WINDOW_DAYS} días o menos`,
  }[language];
}

/** An alert is dated by its arrival, so it must say when its reading is not a current one. */
function describeReadingAge(
  { takenAt, receivedAt, isTimeUncertain }: Measurement,
  language: Language,
): string | null {
  if (isTimeUncertain) {
    return { en: 'Time of the reading unknown', es: 'Hora de la medición desconocida' }[language];
  }
  const hourCount = Math.floor((Date.parse(receivedAt ?? takenAt) - Date.parse(takenAt)) / HOUR_MS);
  if (hourCount < 1) {
    return null;
  }
  const dayCount = Math.floor(hourCount / 24);
  const age =
    dayCount < 2 ? `${hourCount} h` : `${dayCount} ${{ en: 'days', es: 'días' }[language]}`;
  return { en: `Taken ${age} before it arrived`, es: `Medido ${age} antes de recibirse` }[language];
}

/** Grows as the value gets worse, so that only a worse repeat notifies the team again. */
function calculateSeverity(measurement: Measurement, weightChange: WeightChange | null): number {
  if (weightChange) {
    return Math.round(Math.abs(weightChange.percent) * 10);
  }
  const direction = measurement.finding === 'low_heart_rate' ? -1 : 1;
  return direction * Math.round(measurement.value1 * 10);
}

/** `weights` are those that a weight was compared with; other types ignore them. */
export function createMeasurementAlert(
  measurement: Measurement,
  protocol: MeasurementProtocol,
  weights: Measurement[] = [],
): AlertRequest | null {
  const { finding } = measurement;
  const level = getMeasurementAlertLevel(measurement);
  const step = getMeasurementStep(measurement, protocol);
  if (!finding || !level || !step) {
    return null;
  }
  const weightChange =
    measurement.type === 'weight' ? findWeightChange(measurement, weights) : null;
  return {
    sourceType: 'measure',
    sourceId: measurement.id,
    level,
    cause: `measure:${finding}`,
    severity: calculateSeverity(measurement, weightChange),
    title: createLocalizedText(language =>
      [
        MEASUREMENT_FINDING_LABELS[finding][language],
        formatMeasurement(measurement, language),
        measurement.isUnwell && UNWELL_SUFFIX[language],
      ]
        .filter(Boolean)
        .join(' '),
    ),
    detail: createLocalizedText(language =>
      [
        weightChange && describeWeightChange(weightChange, language),
        describeReadingAge(measurement, language),
        measurement.isPulseIrregular && IRREGULAR_PULSE_NOTE[language],
        `${ADVICE_PREFIX[language]}: ${step.title[language]}`,
      ]
        .filter(Boolean)
        .join(' · '),
    ),
  };
}
