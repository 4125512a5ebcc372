import { randomUUID } from 'node:crypto';
import { buildSingleAssignment } from '../../server/packages/domain/src/measurements/test/factories';
import {
  buildCheckInPayload,
  SYMPTOM_FREE_ANSWERS,
} from '../../server/packages/domain/src/questionnaires/test/factories';
import type { Centre } from '../support/centre';
import { expect, START_TIME, test } from '../support/fixtures';
import {
  chooseAnswer,
  choosePain,
  openMeasurementEntry,
  pressButton,
  saveMeasurementValue,
} from '../support/measurements';
import type { Phone } from '../support/phone';
import { capturePhone, captureWeb } from '../support/screenshots';

const HOUR_MS = 3_600_000;

/** One value a day, ending today. */
const VALUES_BY_TYPE = {
  temperature: [36.6, 36.4, 36.7, 36.8, 36.5, 36.9, 36.7, 37, 37.4, 38.4],
  weight: [68.4, 68.3, 68.1, 68, 68.2, 67.8, 67.7, 67.4, 67.5, 67.2],
  systolic_diastolic: [131, 127, 138, 124, 136, 119, 133, 142, 125, 128],
  heart_rate: [70, 73, 76, 72, 69, 78, 73, 82, 76, 74],
  pain: [0, 0, 1, 1, 1, 2, 4, 3, 2, 3],
  general_condition: [4, 5, 4, 4, 4, 3, 2, 3, 3, 4],
};

function getPastInstant(dayCount: number) {
  return new Date(Date.parse(START_TIME) - (dayCount * 24 + 0.4) * HOUR_MS).toISOString();
}

async function createMonitoredPatient(centre: Centre) {
  const patient = await centre.createPatient({ cardiacGroup: true });
  const operations = Object.entries(VALUES_BY_TYPE).flatMap(([type, values]) =>
    values.map((value1, index) => {
      const takenAt = getPastInstant(values.length - 1 - index);
      const value2 = type === 'systolic_diastolic' ? Math.round(value1 * 0.64) : null;
      const payload = { id: randomUUID(), type, value1, value2, takenAt, source: 'manual' };
      return { id: randomUUID(), type: 'measurement.record', occurredAt: takenAt, payload };
    }),
  );
  await patient.api.post('/sync', { operations });
  for (const [dayCount, overrides] of [
    [13, { tiredness: 1 }],
    [8, { tiredness: 2, pain: 2 }],
    [2, { tiredness: 2, pain: 3, mouth: 'severe' }],
  ] as const) {
    await patient.api.pushOperation(
      'questionnaire.submit',
      buildCheckInPayload({ ...SYMPTOM_FREE_ANSWERS, ...overrides }),
      getPastInstant(dayCount),
    );
  }
  await centre.pharmacist.api.post(
    `/patients/${patient.id}/assignments`,
    buildSingleAssignment('questionnaire', 'weekly-check-in'),
  );
  return patient;
}

async function captureWithText(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capturePhone(phone, name);
}

test('measurement entry', async ({ phone, patient }) => {
  await phone.signIn(patient);
  await phone.openTab('Self-control');
  await pressButton(phone, 'Add reading');
  await captureWithText(phone, 'What would you like to record?', 'measurements-type-sheet');
  await pressButton(phone, 'Blood pressure');
  await phone.page.getByRole('textbox', { name: 'Top number' }).fill('80');
  await saveMeasurementValue(phone, 'Bottom number', '120');
  await captureWithText(phone, 'Are they swapped?', 'measurements-entry-rejected');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^Discard/);

  await openMeasurementEntry(phone, 'How I feel');
  await phone.page.getByRole('radio', { name: 'Bad', exact: true }).click();
  await capturePhone(phone, 'measurements-entry-condition');
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Done');

  await openMeasurementEntry(phone, 'Pain');
  await choosePain(phone, 7);
  await capturePhone(phone, 'measurements-entry-pain');
  await pressButton(phone, 'Save');
  await captureWithText(phone, 'Received by your hospital', 'measurements-detail-amber');
  await pressButton(phone, 'I entered this by mistake');
  await captureWithText(phone, 'Mark this as a mistake?', 'measurements-retraction');
  await pressButton(phone, 'Mark as a mistake');
  await captureWithText(phone, 'Enter the right value', 'measurements-detail-retracted');
  await pressButton(phone, 'Done');

  await openMeasurementEntry(phone, 'Temperature');
  await phone.page.getByRole('textbox', { name: 'Temperature' }).fill('37.7');
  await capturePhone(phone, 'measurements-entry-temperature');
  await pressButton(phone, 'Save');
  await captureWithText(phone, 'Do you feel unwell', 'measurements-follow-up');
  await pressButton(phone, 'Back');
  await captureWithText(phone, 'One question is still open', 'measurements-follow-up-pending');
});

test('measurement history', async ({ phone, centre }) => {
  await phone.signIn(await createMonitoredPatient(centre));
  await phone.openTab('Self-control');
  await captureWithText(phone, '67.2', 'measurements-tiles');
  await pressButton(phone, /^Temperature/);
  await captureWithText(phone, /^Latest/, 'measurements-history-fever');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^Blood pressure/);
  await phone.page.getByRole('radio', { name: 'Month', exact: true }).click();
  await phone.page
    .getByRole('img', { name: /chart with 10 readings/ })
    .click({ position: { x: 260, y: 100 } });
  await captureWithText(phone, /^Selected/, 'measurements-history-read-out');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^How I feel/);
  await captureWithText(phone, /^Latest/, 'measurements-history-condition');
});

test('device pairing', async ({ phone, centre }) => {
  await phone.signIn(await centre.createPatient({ cardiacGroup: true }));
  await phone.openTab('Self-control');
  await pressButton(phone, 'Pair device');
  await captureWithText(phone, 'Readings without typing', 'bluetooth-introduction');
  await phone.runCommand('setPermission', 'bluetooth', 'denied');
  await pressButton(phone, 'Search for monitors');
  await captureWithText(phone, 'Bluetooth permission is needed', 'bluetooth-denied');
  await phone.runCommand('setPermission', 'bluetooth', 'granted');
  await phone.runCommand('setBluetoothEnabled', false);
  await pressButton(phone, 'Search again');
  await captureWithText(phone, 'Bluetooth is off', 'bluetooth-off');
  await phone.runCommand('setBluetoothEnabled', true);
  await pressButton(phone, 'Search again');
  await captureWithText(phone, 'Arm Cuff 300', 'bluetooth-search');

  await pressButton(phone, /Chest Strap 10/);
  await phone.runCommand('sendHeartRateSamples', [71, 72, 74, 73, 72, 70]);
  await captureWithText(phone, 'Measuring…', 'bluetooth-heart-rate');
  await pressButton(phone, 'Back');
  await captureWithText(phone, 'Your monitors', 'bluetooth-paired');

  await pressButton(phone, 'Search for monitors');
  await pressButton(phone, /Arm Cuff 300/);
  await captureWithText(phone, 'Waiting for a reading', 'bluetooth-waiting');
  await phone.runCommand('sendMonitorPayloads', []);
  await captureWithText(phone, 'Connection lost', 'bluetooth-connection-lost');
  await phone.runCommand('sendMonitorPayloads', ['0005017800a700', '00ff07ff07ff07']);
  await pressButton(phone, 'Try again');
  await captureWithText(phone, 'could not take a reading', 'bluetooth-failed-reading');
  await phone.runCommand('sendCuffReadings', [
    { systolic: 142, diastolic: 91, heartRate: 80, userId: 2, deviceTime: '2027-01-11T19:12:00' },
    { systolic: 118, diastolic: 76, heartRate: 68, userId: 1 },
  ]);
  await pressButton(phone, 'Get another reading');
  await phone.page.getByRole('radio', { name: /118\/76/ }).click();
  await capturePhone(phone, 'bluetooth-user-question');
  await pressButton(phone, 'Continue');
  await captureWithText(phone, '68 bpm', 'bluetooth-saved');
});

test('questionnaire', async ({ phone, centre }) => {
  await phone.signIn(await createMonitoredPatient(centre));
  await phone.openTab('Self-control');
  await pressButton(phone, /^Questionnaires/);
  await captureWithText(phone, '8 of 23', 'questionnaires-list');
  await pressButton(phone, /Weekly check-in.*Due today/);
  await captureWithText(phone, '7 questions', 'questionnaires-introduction');
  await pressButton(phone, 'Start');
  await chooseAnswer(phone, 'No');
  await phone.page.getByRole('radio', { name: 'Yes, and I eat less' }).click();
  await capturePhone(phone, 'questionnaires-choice');
  await pressButton(phone, 'Continue');
  await phone.page.getByRole('textbox', { name: 'Your answer' }).fill('1');
  await capturePhone(phone, 'questionnaires-number');
  await pressButton(phone, 'Continue');
  await chooseAnswer(phone, 'A little tender');
  await chooseAnswer(phone, 'As usual');
  await phone.page.getByRole('radio', { name: '2', exact: true }).click();
  await capturePhone(phone, 'questionnaires-scale');
  await pressButton(phone, 'Continue');
  await choosePain(phone, 2);
  await pressButton(phone, 'Finish');
  await captureWithText(phone, 'Some symptoms', 'questionnaires-result');
});

test('console tabs and editors', async ({ web, centre, pharmacist, patient: newPatient }) => {
  const { page } = web;
  const patient = await createMonitoredPatient(centre);
  await web.signIn(pharmacist, `/patients/${patient.id}/measurements`);
  await expect(page.getByText('Fever: 38.0 °C or more')).toBeVisible();
  await captureWeb(web, 'measurements-tab');
  await web.openPath(`/patients/${newPatient.id}/measurements`);
  await expect(page.getByText('No readings in this period')).toBeVisible();
  await captureWeb(web, 'measurements-tab-empty');

  await web.openPath(`/patients/${patient.id}/questionnaires`);
  await expect(page.getByText(/Lower is better/)).toBeVisible();
  await captureWeb(web, 'questionnaires-tab');
  await page.getByRole('table').getByRole('link').first().click();
  await expect(page.getByText(/Advice shown: One of your answers/)).toBeVisible();
  await captureWeb(web, 'questionnaires-response');

  await web.openPath('/questionnaires');
  await expect(page.getByRole('link', { name: 'Weekly check-in' })).toBeVisible();
  await captureWeb(web, 'questionnaires-list');
  await page.getByRole('link', { name: 'Weekly check-in' }).click();
  await page.getByRole('button', { name: /How tired have you been/ }).click();
  await captureWeb(web, 'questionnaires-editor');

  await web.openPath('/protocols/measurements');
  await page.getByLabel('Fever from (°C)').fill('38.5');
  await expect(page.getByText(/could miss an alert/)).toBeVisible();
  await captureWeb(web, 'measurements-editor');
});

test('a search that finds no monitor', async ({ phone, centre }) => {
  await phone.signIn(await centre.createPatient({ cardiacGroup: true }));
  await phone.runCommand('setMonitorsInRange', []);
  await phone.openTab('Self-control');
  await pressButton(phone, 'Pair device');
  await pressButton(phone, 'Search for monitors');
  await expect(phone.page.getByText('No monitor found')).toBeVisible({ timeout: 30_000 });
  await capturePhone(phone, 'bluetooth-nothing-found');
});
