// Every route of the signed-in phone: offline, loading, after a failed load, and without data.
import { randomUUID } from 'node:crypto';
import { FAKE_CUFF } from '../../test/bluetooth/fakeBluetooth';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createRecordIds, test, type RecordIds } from '../support/phoneStates';
import { capturePhone } from '../support/screenshots';

type State = 'offline' | 'loading' | 'error' | 'empty';
type RouteRow = [name: string, states: State[], params?: object];

const NO_QUERY: State[] = ['offline'];
const NEVER_EMPTY: State[] = ['offline', 'loading', 'error'];
const ALL_STATES: State[] = ['offline', 'loading', 'error', 'empty'];

/** Both kinds of account have these routes. They are captured for the patient. */
const SHARED_ROUTES: RouteRow[] = [
  ['Settings', NO_QUERY],
  ['ChangePassword', NO_QUERY],
  ['Devices', NEVER_EMPTY],
  ['ConsentTerms', NO_QUERY],
  ['About', NO_QUERY],
  [
    'FileViewer',
    NEVER_EMPTY,
    {
      files: [{ owner: 'patient', id: randomUUID(), kind: 'image', title: 'Photo' }],
      initialIndex: 0,
    },
  ],
];

// Each list ends with its thread: on a failing disk, its toast would stay over the next routes.

function listPatientRoutes(ids: RecordIds): RouteRow[] {
  const { measurementId, questionnaireKey, reportId, responseId } = ids;
  return [
    ['Schedule', ALL_STATES],
    ['DoseConfirm', ALL_STATES, { taskId: ids.doseId }],
    ['AsNeededIntake', ALL_STATES, { medicationId: ids.asNeededDrugId }],
    ['Appointment', ALL_STATES, { taskId: ids.visitId }],
    ['AppointmentForm', ALL_STATES, { taskId: ids.visitId }],
    ['Medications', ALL_STATES],
    ['DrugDetail', ALL_STATES, { medicationId: ids.ownDrugId }],
    ['DrugForm', ALL_STATES, { medicationId: ids.ownDrugId }],
    ['Measurements', ALL_STATES],
    ['MeasurementEntry', NO_QUERY, { type: 'weight' }],
    ['MeasurementHistory', ALL_STATES, { type: 'weight' }],
    ['MeasurementDetail', ALL_STATES, { measurementId }],
    ['DevicePairing', ALL_STATES],
    ['MonitorReading', NO_QUERY, { monitor: FAKE_CUFF }],
    ['Questionnaires', ALL_STATES],
    ['Questionnaire', ALL_STATES, { questionnaireKey }],
    ['QuestionnaireResult', ALL_STATES, { responseId }],
    ['Symptoms', ALL_STATES],
    ['SymptomWizard', NEVER_EMPTY],
    ['SymptomResult', ALL_STATES, { reportId }],
    ['SymptomReport', ALL_STATES, { reportId }],
    ['Urgent', NO_QUERY],
    ['PatientRecord', ALL_STATES],
    ['Timeline', ALL_STATES],
    ['CareTeam', ALL_STATES],
    ['DeletionRequest', NO_QUERY],
    ...SHARED_ROUTES,
    ['Messages', ALL_STATES],
  ];
}

function listProfessionalRoutes({ patientId, reportId, alertId }: RecordIds): RouteRow[] {
  const patientName = 'Carmen Ortega';
  const issuedCode = { code: 'ACDE2345', expiresAt: '2027-01-23T19:35:00Z', kind: 'recovery' };
  return [
    // professional.screenshots.ts has the empty list, which needs a professional without patients.
    ['PatientList', ['offline', 'loading', 'error']],
    ['ProfessionalPatient', ALL_STATES, { patientId }],
    ['ProfessionalTimeline', ALL_STATES, { patientId }],
    ['ProfessionalSymptomReport', NEVER_EMPTY, { patientId, reportId }],
    ['NewPatient', NO_QUERY],
    ['Alerts', ALL_STATES],
    ['Alert', ALL_STATES, { patientId, alertId }],
    ['AccessCodes', ALL_STATES],
    ['IssuedCode', NO_QUERY, { ...issuedCode, patientName }],
    ['Threads', ALL_STATES],
    ['PatientThread', ALL_STATES, { patientId, patientName }],
  ];
}

async function captureRoutes(phone: Phone, routes: RouteRow[], state: State) {
  const skeleton = phone.page.getByRole('progressbar', { name: 'Loading' }).first();
  const retryButton = phone.page.getByRole('button', { name: 'Try again' }).first();
  await phone.runCommand('resetQueries');
  for (const [name, , params] of routes.filter(([, states]) => states.includes(state))) {
    await phone.runCommand('openRoute', name, params);
    await expect.soft(skeleton, name).toBeVisible({ visible: state === 'loading' });
    if (state === 'error') {
      await expect.soft(retryButton, name).toBeVisible();
    }
    await capturePhone(phone, `${state}/${name}`);
  }
}

for (const [accountKind, listRoutes] of [
  ['patient', listPatientRoutes],
  ['professional', listProfessionalRoutes],
] as const) {
  test.describe(`routes of a ${accountKind}`, () => {
    test('are all listed', async ({ phone, patient, pharmacist }) => {
      const rows = [...listRoutes(createRecordIds(patient.id)), ...SHARED_ROUTES];
      await phone.signIn(accountKind === 'patient' ? patient : pharmacist);

      const routeNames = await phone.runCommand('listRouteNames');

      expect(new Set(rows.map(([name]) => name))).toEqual(new Set(routeNames));
    });

    test('empty', async ({ phone, patient, pharmacist }) => {
      await phone.signIn(accountKind === 'patient' ? patient : pharmacist);
      await captureRoutes(phone, listRoutes(createRecordIds(patient.id)), 'empty');
    });

    test('offline', async ({ phone, patient, pharmacist, recordIds }) => {
      await phone.signIn(accountKind === 'patient' ? patient : pharmacist);
      await phone.setFlightMode(true);
      await captureRoutes(phone, listRoutes(recordIds), 'offline');
    });

    test('loading', async ({ phone, patient, pharmacist, setIoStatus }) => {
      await phone.signIn(accountKind === 'patient' ? patient : pharmacist);
      await setIoStatus('stalled');
      await captureRoutes(phone, listRoutes(createRecordIds(patient.id)), 'loading');
    });

    test('error', async ({ phone, patient, pharmacist, setIoStatus }) => {
      await phone.signIn(accountKind === 'patient' ? patient : pharmacist);
      await setIoStatus('failing');
      await captureRoutes(phone, listRoutes(createRecordIds(patient.id)), 'error');
    });
  });
}
