import type {
  Observation,
  Quantity,
  QuestionnaireResponse as FhirQuestionnaireResponse,
} from '@medplum/fhirtypes';
import {
  describeMeasurementContext,
  formatMeasurement,
  getSymptomReportSummary,
  MEASUREMENT_NAMES,
  MEASUREMENT_UNIT_LABELS,
  RECORD_TEXTS,
  type Measurement,
  type MeasurementType,
  type QuestionnaireResponse,
  type SymptomReport,
} from '@senda/domain';
import type { ExportData } from '../exportData';
import {
  createHl7Concept,
  createLoincConcept,
  createNotes,
  createReference,
  deriveResourceId,
  UCUM_SYSTEM,
} from './elements';

const VITAL_SIGNS: Partial<Record<MeasurementType, { loincCode: string; profile: string }>> = {
  weight: { loincCode: '29463-7', profile: 'bodyweight' },
  systolic_diastolic: { loincCode: '85354-9', profile: 'bp' },
  heart_rate: { loincCode: '8867-4', profile: 'heartrate' },
  temperature: { loincCode: '8310-5', profile: 'bodytemp' },
};
const SYSTOLIC_LOINC_CODE = '8480-6';
const DIASTOLIC_LOINC_CODE = '8462-4';
const PAIN_LOINC_CODE = '72514-3';

function createBaseObservation(
  { patient }: ExportData,
  record: { id: string; retractedAt: string | null },
  effectiveDateTime: string,
): Omit<Observation, 'code'> {
  return {
    resourceType: 'Observation',
    id: record.id,
    status: record.retractedAt ? 'entered-in-error' : 'final',
    category: [createHl7Concept('observation-category', 'survey')],
    subject: createReference(patient),
    performer: [createReference(patient)],
    effectiveDateTime,
  };
}

function createVitalSignValue(measurement: Measurement, unit: string): Partial<Observation> {
  const createQuantity = (value: number): Quantity => ({
    value,
    unit,
    system: UCUM_SYSTEM,
    code: measurement.unit,
  });
  if (measurement.value2 === null) {
    return { valueQuantity: createQuantity(measurement.value1) };
  }
  return {
    component: [
      {
        code: createLoincConcept(SYSTOLIC_LOINC_CODE),
        valueQuantity: createQuantity(measurement.value1),
      },
      {
        code: createLoincConcept(DIASTOLIC_LOINC_CODE),
        valueQuantity: createQuantity(measurement.value2),
      },
    ],
  };
}

export function convertMeasurement(data: ExportData, measurement: Measurement): Observation {
  const { type } = measurement;
  const { language } = data;
  const name = MEASUREMENT_NAMES[type][language];
  const observation = createBaseObservation(data, measurement, measurement.takenAt);
  const contextText = describeMeasurementContext(measurement)[language];
  const vitalSign = VITAL_SIGNS[type];
  if (!vitalSign) {
    return {
      ...observation,
      // General condition is Senda's own scale, for which no LOINC code exists.
      code: type === 'pain' ? createLoincConcept(PAIN_LOINC_CODE, name) : { text: name },
      valueInteger: measurement.value1,
      note: createNotes(formatMeasurement(measurement, language), contextText),
    };
  }
  return {
    ...observation,
    meta: { profile: [`http://hl7.org/fhir/StructureDefinition/${vitalSign.profile}`] },
    category: [createHl7Concept('observation-category', 'vital-signs')],
    code: createLoincConcept(vitalSign.loincCode, name),
    ...createVitalSignValue(measurement, MEASUREMENT_UNIT_LABELS[type][language]),
    note: createNotes(contextText),
  };
}

/** `valueInteger` is the grade. */
export function convertSymptomReport(data: ExportData, report: SymptomReport): Observation {
  const { language } = data;
  return {
    ...createBaseObservation(data, report, report.createdAt),
    code: { text: report.title[language] },
    method: { text: `Senda ${report.category} v${report.protocolVersion}` },
    valueInteger: report.grade,
    interpretation: [
      { text: getSymptomReportSummary(report)[language] },
      { text: RECORD_TEXTS[language].symptomAction[report.action] },
    ],
    component: report.answers.map(answer => ({
      code: { text: answer.question[language] },
      valueString: answer.label[language],
    })),
    note: createNotes(
      report.note,
      report.advice[language],
      ...report.stopRules.map(rule => rule.text[language]),
      report.teamNote,
    ),
  };
}

/** Returns the answers and, for a completed questionnaire, the score derived from them. */
export function convertResponse(
  data: ExportData,
  response: QuestionnaireResponse,
): (FhirQuestionnaireResponse | Observation)[] {
  const { language, patient } = data;
  const completionStatus = response.score === null ? 'stopped' : 'completed';
  const answers: FhirQuestionnaireResponse = {
    resourceType: 'QuestionnaireResponse',
    id: response.id,
    status: response.retractedAt ? 'entered-in-error' : completionStatus,
    subject: createReference(patient),
    author: createReference(patient),
    authored: response.completedAt,
    item: [
      {
        linkId: `${response.questionnaireKey}/${response.questionnaireVersion}`,
        text: response.title[language],
        item: response.answers.map(({ itemId, question, answer, value }) => ({
          linkId: itemId,
          text: question[language],
          answer: [
            typeof value === 'number' ? { valueDecimal: value } : { valueString: answer[language] },
          ],
        })),
      },
    ],
  };
  if (response.score === null) {
    return [answers];
  }
  const score: Observation = {
    ...createBaseObservation(data, response, response.completedAt),
    id: deriveResourceId(response, 'score'),
    code: { text: response.title[language] },
    valueQuantity: { value: response.score, system: UCUM_SYSTEM, code: '{score}' },
    derivedFrom: [createReference(response)],
    note: createNotes(`${response.score} / ${response.maxScore}`, response.bandLabel?.[language]),
  };
  return [answers, score];
}
