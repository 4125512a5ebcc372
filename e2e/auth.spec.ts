import { expect, test } from './support/fixtures';
import {
  acceptConsent,
  createAccount,
  fillBirthDate,
  submitAccessCode,
} from './support/onboarding';
import { CAPECITABINE_PRESCRIPTION } from './support/symptoms';

test('acceptance 1: a valid code and birth date lead through consent to an empty Home', async ({
  phone,
  centre,
}) => {
  await phone.openApp();

  await submitAccessCode(phone.page, await centre.createUnactivatedPatient());
  await createAccount(phone.page);
  await expect(phone.page.getByRole('button', { name: 'Accept and continue' })).toBeDisabled();
  await acceptConsent(phone.page);

  await expect(phone.page.getByText('Nothing planned for today')).toBeVisible();
});

test('acceptance 2: a second use of a code is refused with "Code not valid or expired"', async ({
  phone,
  addPhone,
  centre,
}) => {
  const newPatient = await centre.createUnactivatedPatient();
  await phone.openApp();
  await submitAccessCode(phone.page, newPatient);
  await createAccount(phone.page);
  await acceptConsent(phone.page);

  const otherPhone = await addPhone();
  await otherPhone.openApp();
  await submitAccessCode(otherPhone.page, newPatient);

  await expect(otherPhone.page.getByText('Code not valid or expired')).toBeVisible();
});

test('a recovery code gives a new phone the treatment back', async ({
  phone,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  await pharmacist.api.post(`/patients/${patient.id}/medications`, CAPECITABINE_PRESCRIPTION);
  const { birthDate } = await pharmacist.api.get(`/patients/${patient.id}`);
  const { code } = await pharmacist.api.post(`/patients/${patient.id}/codes`, { kind: 'recovery' });
  await phone.openApp();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await fillBirthDate(page, birthDate);
  await page.getByLabel('New password').fill('blue mountain evening');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await phone.openTab('Treatment');
  await expect(page.getByRole('button', { name: /Capecitabine 500 mg/ })).toBeVisible();
});
