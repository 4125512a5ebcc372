import { expect, test } from './support/fixtures';
import { fillBirthDate, submitAccessCode } from './support/onboarding';
import { createSymptomPayload } from './support/symptoms';

test('a professional closes on the phone a red alert that arrived while the app was open', async ({
  phone,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  await phone.signIn(pharmacist);
  await phone.openTab('Alerts');
  await expect(page.getByText('No open alerts')).toBeVisible();

  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
  await page.getByRole('button', { name: /Red.*Carmen Ortega/ }).click();
  await page.getByRole('radio', { name: 'Sent to emergency care' }).click();
  await page.getByRole('textbox', { name: 'Note for the team' }).fill('Her son is driving her in.');
  await page.getByRole('button', { name: 'Close alert' }).click();

  await expect(page.getByRole('heading', { name: 'No open alerts' })).toBeVisible();
  const { items } = await pharmacist.api.get(`/patients/${patient.id}/alerts?status=closed`);
  expect(items).toMatchObject([
    { outcome: 'sent_to_emergency', closingNote: 'Her son is driving her in.' },
  ]);
});

test('a code issued in professional mode activates the new patient’s phone', async ({
  phone,
  addPhone,
  pharmacist,
}) => {
  const { page } = phone;
  const birthDate = '1949-11-02';
  await phone.signIn(pharmacist);
  await page.getByRole('button', { name: 'New patient' }).first().click();
  await page.getByLabel('Full name').fill('Luis Serrano');
  await page.getByRole('textbox', { name: 'Record number', exact: true }).fill('204417');
  await fillBirthDate(page, birthDate);
  await page.getByRole('button', { name: 'Create and issue code' }).click();
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();

  const patientPhone = await addPhone();
  await patientPhone.openApp();
  await submitAccessCode(patientPhone.page, { code, birthDate });

  await expect(patientPhone.page.getByText('Create your account')).toBeVisible();
});
