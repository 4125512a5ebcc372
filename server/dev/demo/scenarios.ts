import { MAIN_SCENARIO } from './mainScenario';
import { MEDICATIONS } from './medications';
import {
  acknowledgeChanges,
  addOwnMedication,
  readMessages,
  recordMeasurement,
  reportSymptom,
  sendPatientMessage,
} from './patientActions';
import type { Scenario } from './scenario';
import {
  assignOpenAlert,
  changeStrength,
  closeOpenAlerts,
  pausePatient,
  sendReply,
} from './teamActions';

const MINUTES_PER_DAY = 24 * 60;

export const CARDIAC_SCENARIO: Scenario = {
  patient: {
    name: 'Joaquín Ferrer',
    email: 'cardiac@senda.example',
    birthDate: '1952-09-02',
    diagnosis: 'Renal cell carcinoma',
    cardiacGroup: true,
  },
  enrolledDaysAgo: 90,
  prescriptions: [MEDICATIONS.sunitinib],
  weightKg: 81,
  silentMinutes: 170,
  events: [
    [{ daysAgo: 33, localTime: '10:40' }, recordMeasurement('systolic_diastolic', 184, 102)],
    [
      { daysAgo: 33, localTime: '11:00' },
      closeOpenAlerts({
        outcome: 'treatment_changed',
        note: 'Cardiology adjusted the antihypertensive. Sunitinib reduced.',
      }),
    ],
    [
      { daysAgo: 33, localTime: '11:05' },
      changeStrength('sunitinib', '37.5 mg', 'A lower dose, because your blood pressure was high.'),
    ],
    [{ daysAgo: 33, localTime: '12:00' }, acknowledgeChanges],
    [{ minutesAgo: 175 }, recordMeasurement('heart_rate', 126)],
    [{ minutesAgo: 140 }, assignOpenAlert('physician')],
  ],
};

export const SCENARIOS: Scenario[] = [
  MAIN_SCENARIO,
  CARDIAC_SCENARIO,
  {
    patient: {
      name: 'Manuel Iglesias',
      email: 'manuel@senda.example',
      birthDate: '1958-06-24',
      diagnosis: 'Metastatic colorectal cancer',
    },
    enrolledDaysAgo: 93,
    prescriptions: [MEDICATIONS.trifluridine],
    weightKg: 74,
    missedDoseInterval: 29,
    silentMinutes: 6,
    events: [[{ minutesAgo: 6 }, recordMeasurement('temperature', 38.6)]],
  },
  {
    patient: {
      name: 'Helen Whitaker',
      email: 'helen@senda.example',
      birthDate: '1967-11-08',
      diagnosis: 'Lung adenocarcinoma, EGFR-mutated',
    },
    enrolledDaysAgo: 88,
    prescriptions: [MEDICATIONS.osimertinib],
    weightKg: 59,
    silentMinutes: 110,
    events: [
      [
        { daysAgo: 9, localTime: '09:30' },
        reportSymptom({
          category: 'skin_rash',
          action: 'selfcare',
          answers: { area: 'small', infection: 'dry', daily_activities: 'unaffected' },
          spotCounts: [18],
        }),
      ],
      [
        { minutesAgo: 125 },
        reportSymptom({
          category: 'skin_rash',
          action: 'contact24h',
          answers: {
            area: 'large',
            discomfort: 'marked',
            infection: 'dry',
            daily_activities: 'unaffected',
          },
          note: 'Chest and back.',
          spotCounts: [150, 110],
        }),
      ],
      [
        { minutesAgo: 120 },
        sendPatientMessage(
          'The rash has spread and the itching kept me awake. I have sent two photos.',
        ),
      ],
      [{ minutesAgo: 95 }, assignOpenAlert('nurse')],
    ],
  },
  {
    patient: {
      name: 'Rosa Belmonte',
      email: 'rosa@senda.example',
      birthDate: '1963-01-30',
      diagnosis: 'Metastatic breast cancer, HR-positive',
      language: 'es',
    },
    enrolledDaysAgo: 94,
    prescriptions: [MEDICATIONS.palbociclib, MEDICATIONS.letrozole],
    weightKg: 70,
    missedDoseInterval: 6,
    silentMinutes: 3.2 * MINUTES_PER_DAY,
    events: [],
  },
  {
    patient: {
      name: 'Tomás Aguirre',
      email: 'tomas@senda.example',
      birthDate: '1945-04-12',
      diagnosis: 'Metastatic prostate cancer',
      language: 'es',
    },
    enrolledDaysAgo: 90,
    prescriptions: [MEDICATIONS.abiraterone],
    weightKg: 78,
    missedDoseInterval: 31,
    silentMinutes: 45,
    events: [
      [
        { minutesAgo: 50 },
        sendPatientMessage('Me quedan comprimidos para cinco días. ¿Puedo recoger más el jueves?'),
      ],
    ],
  },
  {
    patient: {
      name: 'Nadia Benali',
      email: 'nadia@senda.example',
      birthDate: '1979-08-19',
      diagnosis: 'Chronic myeloid leukaemia',
    },
    enrolledDaysAgo: 90,
    prescriptions: [MEDICATIONS.imatinib],
    weightKg: 63,
    silentMinutes: 35,
    events: [[{ minutesAgo: 26 * 60 }, addOwnMedication(MEDICATIONS.warfarin)]],
  },
  {
    patient: {
      name: 'Vicente Roig',
      email: 'vicente@senda.example',
      birthDate: '1956-12-05',
      diagnosis: 'Multiple myeloma',
      allergies: 'Iodinated contrast',
    },
    enrolledDaysAgo: 79,
    prescriptions: [MEDICATIONS.lenalidomide, MEDICATIONS.ixazomib],
    weightKg: 76,
    missedDoseInterval: 23,
    silentMinutes: 300,
    events: [
      [
        { daysAgo: 4, localTime: '12:15' },
        reportSymptom({
          category: 'fatigue',
          action: 'selfcare',
          answers: { rest: 'relieved', dizziness: 'absent' },
        }),
      ],
    ],
  },
  {
    patient: {
      name: 'Pilar Navarro',
      email: 'pilar@senda.example',
      birthDate: '1971-05-27',
      diagnosis: 'Ovarian cancer, BRCA-mutated',
    },
    enrolledDaysAgo: 85,
    prescriptions: [{ ...MEDICATIONS.olaparib, durationDays: 90 }],
    weightKg: 61,
    missedDoseInterval: 11,
    silentMinutes: 200,
    events: [
      [
        { daysAgo: 12, localTime: '08:50' },
        sendPatientMessage(
          'I am travelling to Lisbon next week. Can the tablets go in my hand luggage?',
        ),
      ],
      [
        { daysAgo: 12, localTime: '10:05' },
        sendReply(
          'pharmacist',
          'Yes. Keep them in their box, with a copy of your summary. Have a good trip.',
        ),
      ],
      [{ daysAgo: 12, localTime: '10:30' }, readMessages('patient')],
    ],
  },
  {
    patient: {
      name: 'Amparo Lozano',
      email: 'amparo@senda.example',
      birthDate: '1949-10-14',
      diagnosis: 'Metastatic breast cancer, HR-positive',
    },
    enrolledDaysAgo: 86,
    prescriptions: [MEDICATIONS.palbociclib],
    weightKg: 66,
    silentMinutes: 160,
    events: [
      [
        { minutesAgo: 90 },
        changeStrength(
          'palbociclib',
          '100 mg',
          'A lower dose, because your white cell count is low.',
        ),
      ],
    ],
  },
  {
    patient: {
      name: 'Gonzalo Prieto',
      email: 'gonzalo@senda.example',
      birthDate: '1950-02-21',
      diagnosis: 'Gastric cancer',
    },
    enrolledDaysAgo: 89,
    prescriptions: [MEDICATIONS.capecitabine],
    weightKg: 69,
    silentMinutes: 2 * MINUTES_PER_DAY,
    events: [
      [{ daysAgo: 3, localTime: '12:10' }, recordMeasurement('temperature', 38.9)],
      [
        { daysAgo: 3, localTime: '12:30' },
        closeOpenAlerts({
          outcome: 'admitted',
          note: 'Admitted through the emergency department.',
        }),
      ],
      [{ daysAgo: 3, localTime: '12:35' }, pausePatient],
    ],
  },
];
