import { randomUUID } from 'node:crypto';
import {
  traceQuestionPath,
  type MedicationInput,
  type SymptomAnswer,
  type SymptomReportPayload,
} from '@senda/domain';
import { STARTER_SYMPTOM_PROTOCOLS } from '../data/symptomProtocols';

/** Paths through the starter protocols: a category, then the id of each chosen option. */
const SCENARIOS = {
  mildRash: 'skin_rash none small dry unaffected',
  gradeTwoRash: 'skin_rash none medium dry unaffected',
  gradeThreeRash: 'skin_rash none large marked dry unaffected',
  mildNausea: 'nausea none usual effective taking',
  gradeTwoNausea: 'nausea none reduced effective taking',
  fiveExtraStools: 'diarrhoea none from_4_to_6 daytime_only under_2_days',
  painfulHands: 'hand_foot_syndrome none painful unaffected',
  feverWithChills: 'fever chills',
};

export type SymptomScenario = keyof typeof SCENARIOS;

export function createSymptomPayload(
  scenario: SymptomScenario,
  overrides: Partial<SymptomReportPayload> = {},
): SymptomReportPayload {
  const [category = '', ...optionIds] = SCENARIOS[scenario].split(' ');
  const questions =
    STARTER_SYMPTOM_PROTOCOLS.find(({ key }) => key === category)?.body.questions ?? [];
  const answers: SymptomAnswer[] = [];
  for (const optionId of optionIds) {
    const questionId = traceQuestionPath({ questions }, answers).nextQuestion?.id ?? '';
    answers.push({ questionId, optionId });
  }
  return {
    reportId: randomUUID(),
    category,
    protocolVersion: 1,
    answers,
    note: '',
    attachmentIds: [],
    activeDrugIds: [],
    displayedAction: 'urgent',
    ...overrides,
  };
}

export const CAPECITABINE_PRESCRIPTION: MedicationInput = {
  drugId: 'capecitabine',
  name: 'Capecitabine',
  strength: '500 mg',
  form: 'tablet',
  regimen: { type: 'onOff', daysOn: 14, daysOff: 7 },
  doseTimes: [
    { time: '09:00', quantity: 4 },
    { time: '21:00', quantity: 3 },
  ],
  startDate: '2027-01-12',
  endDate: null,
  notes: '',
};
