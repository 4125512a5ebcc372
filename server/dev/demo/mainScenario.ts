import { MEDICATIONS } from './medications';
import {
  acknowledgeChanges,
  readMessages,
  recordMeasurement,
  reportSymptom,
  sendPatientMessage,
} from './patientActions';
import type { Scenario } from './scenario';
import { assignRoutine, closeOpenAlerts, sendReply, setPrescriptionStatus } from './teamActions';

const EVERY_THIRD_DAY = {
  kind: 'measure',
  recurrence: { type: 'interval', intervalDays: 3 },
} as const;

/** The patient whose login `npm run dev` prints first: day 9 of her fifth capecitabine cycle. */
export const MAIN_SCENARIO: Scenario = {
  patient: {
    name: 'Carmen Ortega',
    email: 'patient@senda.example',
    birthDate: '1954-03-17',
    diagnosis: 'Colon cancer, stage III',
    allergies: 'Penicillin',
  },
  enrolledDaysAgo: 92,
  prescriptions: [MEDICATIONS.capecitabine, MEDICATIONS.ondansetron],
  weightKg: 67.4,
  missedDoseInterval: 17,
  silentMinutes: 4,
  events: [
    [
      { daysAgo: 91, localTime: '10:00' },
      assignRoutine({ ...EVERY_THIRD_DAY, refId: 'pain', timesOfDay: ['19:00'] }),
    ],
    [
      { daysAgo: 90, localTime: '10:00' },
      assignRoutine({ ...EVERY_THIRD_DAY, refId: 'general_condition', timesOfDay: ['19:00'] }),
    ],
    [
      { daysAgo: 87, localTime: '16:20' },
      reportSymptom({
        category: 'nausea',
        action: 'selfcare',
        answers: { intake: 'usual', antiemetic: 'effective', treatment_intake: 'taking' },
      }),
    ],
    [{ daysAgo: 61, localTime: '11:05' }, recordMeasurement('temperature', 38.1)],
    [
      { daysAgo: 61, localTime: '11:25' },
      closeOpenAlerts({
        outcome: 'visit_arranged',
        note: 'Seen in the day hospital. Neutrophils normal; urinary infection treated.',
      }),
    ],
    [
      { daysAgo: 41, localTime: '10:10' },
      reportSymptom({
        category: 'hand_foot_syndrome',
        action: 'contact24h',
        answers: { skin_changes: 'painful', daily_activities: 'chores_limited' },
        note: 'It hurts to open jars.',
        spotCounts: [90],
      }),
    ],
    [
      { daysAgo: 41, localTime: '12:00' },
      closeOpenAlerts({
        outcome: 'treatment_changed',
        note: 'Grade 2. Held until it settles.',
        stopRuleDecision: 'hold',
        teamNote: 'Rest from the tablets for a few days, and use the urea cream three times a day.',
      }),
    ],
    [{ daysAgo: 41, localTime: '12:30' }, acknowledgeChanges],
    [
      { daysAgo: 30, localTime: '11:45' },
      setPrescriptionStatus(
        'capecitabine',
        'resumed',
        'Your hands have healed. Start the next cycle as planned.',
      ),
    ],
    [{ daysAgo: 30, localTime: '13:10' }, acknowledgeChanges],
    [
      { daysAgo: 6, localTime: '17:40' },
      reportSymptom({
        category: 'diarrhoea',
        action: 'selfcare',
        answers: {
          extra_stools: 'up_to_3',
          night_stools: 'daytime_only',
          duration: 'under_2_days',
        },
      }),
    ],
    [
      { daysAgo: 2, localTime: '09:20' },
      sendPatientMessage(
        'My hands have been a little red again since yesterday. Is that expected?',
      ),
    ],
    [
      { daysAgo: 2, localTime: '09:41' },
      sendReply(
        'pharmacist',
        'It is common with capecitabine. Could you report it under Symptoms, with a photo?',
      ),
    ],
    [{ daysAgo: 2, localTime: '09:45' }, readMessages('patient')],
    [
      { daysAgo: 2, localTime: '09:50' },
      reportSymptom({
        category: 'hand_foot_syndrome',
        action: 'selfcare',
        answers: { skin_changes: 'painless', daily_activities: 'unaffected' },
        spotCounts: [25],
      }),
    ],
    [{ daysAgo: 2, localTime: '09:52' }, sendPatientMessage('Done, thank you.')],
    [
      { daysAgo: 1, localTime: '10:15' },
      sendReply(
        'nurse',
        'It looks much milder than last time. Keep using the cream, and tell us at once if it starts to hurt.',
      ),
    ],
  ],
};
