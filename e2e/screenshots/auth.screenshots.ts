import { createTotpCode } from '../support/console';
import { expect, START_TIME, test } from '../support/fixtures';
import { acceptConsent, createAccount, fillBirthDate } from '../support/onboarding';
import { capturePhone } from '../support/screenshots';

test('activation', async ({ phone, centre }) => {
  const { page } = phone;
  const { code, birthDate } = await centre.createUnactivatedPatient();
  const continueButton = page.getByRole('button', { name: 'Continue' });
  const codeField = page.getByRole('textbox', { name: 'Access code' });
  await phone.openApp();
  await expect(page.getByText('Every dose on time')).toBeVisible();
  await capturePhone(phone, 'auth-start');

  await page.getByRole('button', { name: 'Enter access code' }).click();
  await capturePhone(phone, 'auth-activation');

  await continueButton.click();
  await expect(page.getByText('Enter a real date')).toBeVisible();
  await capturePhone(phone, 'auth-activation-invalid');

  await codeField.fill('ACDE-2345');
  await fillBirthDate(page, birthDate);
  await continueButton.click();
  await expect(page.getByText('Code not valid or expired')).toBeVisible();
  await capturePhone(phone, 'auth-activation-rejected');

  await codeField.fill(code);
  await continueButton.click();
  await expect(page.getByText('Create your account')).toBeVisible();
  await capturePhone(phone, 'auth-registration');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('carmen');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeInViewport();
  await capturePhone(phone, 'auth-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await createAccount(page);
  await expect(page.getByRole('checkbox')).toBeVisible();
  await capturePhone(phone, 'auth-consent');

  await page.route(/\/sync(\?|$)/, () => undefined);
  await acceptConsent(page);
  await expect(page.getByText('Getting your folder ready')).toBeVisible();
  await capturePhone(phone, 'auth-first-sync');

  await phone.setFlightMode(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capturePhone(phone, 'auth-first-sync-offline');
});

test('sign-in', async ({ phone, patient }) => {
  const { page } = phone;
  await phone.openApp();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(patient.email);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('The e-mail or password is not right.')).toBeVisible();
  await capturePhone(phone, 'auth-sign-in-rejected');

  await page.getByRole('button', { name: 'Forgot password' }).click();
  await capturePhone(phone, 'auth-recovery');
});

test('sign-in while the database is stopped', async ({ phone, patient }) => {
  await phone.page.route('**/auth/login', route =>
    route.fulfill({ status: 503, json: { code: 'database_unavailable', message: 'Simulated' } }),
  );
  await phone.submitSignIn(patient);
  await expect(phone.page.getByText('is not working at the moment')).toBeVisible();
  await capturePhone(phone, 'auth-sign-in-unavailable');
});

test('authenticator', async ({ phone, pharmacist }) => {
  const { page, pressButton } = phone;
  await pharmacist.api.patch('/centre/settings', { isTotpRequired: true });
  await phone.submitSignIn(pharmacist);
  await expect(page.getByText('One more step')).toBeVisible();
  await capturePhone(phone, 'auth-authenticator-missing');
  await pressButton('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Enter access code')).toBeVisible();

  const { secret } = await pharmacist.api.post('/account/totp');
  await pharmacist.api.post('/account/totp/confirm', {
    totpCode: createTotpCode(secret, Date.parse(START_TIME)),
  });
  await phone.submitSignIn(pharmacist);
  await expect(page.getByLabel('Authenticator code')).toBeVisible();
  await capturePhone(phone, 'auth-authenticator-code');
});
