import { createSymptomPayload } from '../../server/test/symptoms';
import { expect, test } from '../support/fixtures';
import { openMeasurementEntry, pressButton, saveMeasurementValue } from '../support/measurements';
import { addPrescription } from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';

test('entries that have not reached the team', async ({ phone, centre }) => {
  const patient = await centre.createPatient({ cardiacGroup: true });
  await phone.signIn(patient);
  await phone.openTab('Self-control');
  await pressButton(phone, 'Pair device');
  await pressButton(phone, 'Search for monitors');
  await pressButton(phone, /Arm Cuff 300/);
  await phone.runCommand('sendCuffReadings', [{ systolic: 185, diastolic: 95, userId: 1 }]);
  await expect(
    phone.page.getByRole('alert').getByText('If the reading of 185/95 mmHg is yours'),
  ).toBeVisible();
  await capturePhone(phone, 'bluetooth-user-question-urgent');
  await phone.page.getByRole('radio', { name: 'None is mine' }).click();
  await pressButton(phone, 'Continue');
  await expect(phone.page.getByRole('button', { name: 'Choose again' })).toBeInViewport();
  await capturePhone(phone, 'bluetooth-discard-urgent');

  await phone.restartApp();
  await expect(phone.page.getByRole('button', { name: 'Choose mine' })).toBeVisible();
  await capturePhone(phone, 'schedule-waiting-readings');

  await phone.setFlightMode(true);
  await phone.openTab('Self-control');
  await openMeasurementEntry(phone, 'Temperature');
  await saveMeasurementValue(phone, 'Temperature', '38,4');
  await patient.api.put('/account/password', {
    currentPassword: patient.password,
    newPassword: 'blue mountain evening',
  });
  await phone.setFlightMode(false);
  await expect(phone.page.getByText(/has not reached your team/)).toBeVisible();
  await capturePhone(phone, 'auth-session-expired-unsent');
});

test('unanswered questions', async ({ phone, patient }) => {
  await phone.signIn(patient);
  await phone.openTab('Self-control');
  await openMeasurementEntry(phone, 'Temperature');
  await saveMeasurementValue(phone, 'Temperature', '37,7');
  await expect(phone.page.getByText('Do you feel unwell')).toBeVisible();
  await phone.runCommand('openRoute', 'Questionnaire', { questionnaireKey: 'weekly-check-in' });
  await pressButton(phone, 'Start');
  await phone.page.getByRole('radio', { name: 'Yes' }).click();
  await capturePhone(phone, 'questionnaire-warning-sign-selected');

  await phone.restartApp();
  await expect(phone.page.getByText('Weekly check-in: not sent')).toBeVisible();
  await capturePhone(phone, 'schedule-unanswered-questions');
});

test('a time zone move that leaves out a dose', async ({
  addPhone,
  patient,
  pharmacist,
  setClock,
}) => {
  const doseTimes = ['15:00', '21:00'].map(time => ({ time, quantity: 3 }));
  await addPrescription(pharmacist, patient, { doseTimes });
  await setClock('2027-01-12T10:00:00+01:00');
  const phone = await addPhone({ timezoneId: 'Asia/Tokyo' });
  await phone.signIn(patient);
  await phone.pressButton('Use Tokyo time');
  await expect(phone.page.getByText(/will be left out/)).toBeVisible();
  await capturePhone(phone, 'schedule-time-zone-omitted-dose');
});

test('a red alert in a locked folder', async ({ web, patient, pharmacist }) => {
  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
  await patient.api.post('/deletion-requests', { password: patient.password });
  await web.signIn(pharmacist, '/alerts');
  await expect(web.page.getByRole('row', { name: /Telephone the patient/ })).toBeVisible();
  await captureWeb(web, 'alerts-locked-folder');
});
