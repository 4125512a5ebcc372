import { expect, test } from '../support/fixtures';
import { fillBirthDate } from '../support/onboarding';
import { createPatientHistory } from '../support/patientHistory';
import { capturePhone } from '../support/screenshots';
import { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from '../support/symptoms';

test('patients and alerts', async ({ phone, centre, patient, pharmacist, setClock }) => {
  const { page, pressButton } = phone;
  await createPatientHistory({ patient, pharmacist, setClock });
  const secondPatient = await centre.createPatient({ name: 'José Antonio Fernández de la Vega' });
  await pharmacist.api.post(`/patients/${secondPatient.id}/medications`, {
    ...CAPECITABINE_PRESCRIPTION,
    startDate: '2027-01-21',
  });
  await secondPatient.api.pushOperation('symptom.report', createSymptomPayload('painfulHands'));
  await centre.createUnactivatedPatient({ name: 'Luis Serrano' });
  await phone.signIn(pharmacist);
  await expect(page.getByText('Luis Serrano')).toBeVisible();
  await capturePhone(phone, 'professional-patients');

  await pressButton(/Carmen Ortega/);
  await expect(page.getByText('16 of 17 doses')).toBeVisible();
  await capturePhone(phone, 'professional-patient');
  await page.getByRole('button', { name: 'New recovery code' }).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'professional-patient-end');
  await pressButton('See the whole timeline');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await capturePhone(phone, 'professional-timeline');
  await pressButton('Back');
  await pressButton('Back');

  await phone.openTab('Alerts');
  await expect(page.getByRole('button', { name: /Amber.*José/ })).toBeVisible();
  await capturePhone(phone, 'professional-alerts');
  await pressButton(/Amber.*José/);
  await expect(page.getByText('What the patient recorded')).toBeVisible();
  await capturePhone(phone, 'professional-alert');

  await pressButton(/grade 2/);
  await expect(page.getByText('The patient’s answers')).toBeVisible();
  await capturePhone(phone, 'professional-report');
  await pressButton('Back');

  await pressButton('Assign to…');
  await expect(page.getByRole('radio', { name: 'Nobody' })).toBeInViewport();
  await capturePhone(phone, 'professional-alert-assignment');
  await page.getByRole('radio', { name: /Marta Vidal/ }).click();

  await pressButton('Close alert');
  await expect(page.getByText('Choose whether to continue or hold.')).toBeVisible();
  await page.getByRole('button', { name: 'Close alert' }).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'professional-alert-closure');
});

test('first patient and access code', async ({ phone, pharmacist }) => {
  const { page, pressButton } = phone;
  await phone.signIn(pharmacist);
  await expect(page.getByText('No patients yet')).toBeVisible();
  await capturePhone(phone, 'professional-patients-empty');

  await page.getByRole('button', { name: 'New patient' }).first().click();
  await page.getByLabel('Full name').fill('Luis Serrano');
  await page.getByRole('textbox', { name: 'Record number', exact: true }).fill('204417');
  await fillBirthDate(page, '1949-11-02');
  await capturePhone(phone, 'professional-new-patient');
  await pressButton('Create and issue code');
  await expect(page.getByText(/Single use/)).toBeVisible();
  await capturePhone(phone, 'professional-code-issued');
  await pressButton('Done');

  await pressButton('Settings');
  await capturePhone(phone, 'professional-settings');
  await pressButton('Back');

  await phone.openTab('Access codes');
  await expect(page.getByRole('button', { name: 'Revoke' })).toBeVisible();
  await capturePhone(phone, 'professional-codes');
});
