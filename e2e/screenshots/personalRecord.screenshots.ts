import { expect, test } from '../support/fixtures';
import { createPatientHistory } from '../support/patientHistory';
import { capturePhone } from '../support/screenshots';

test('personal folder', async ({ phone, patient, pharmacist, setClock }) => {
  const { page, pressButton } = phone;
  await createPatientHistory({ patient, pharmacist, setClock });
  await phone.signIn(patient);
  await pressButton('Personal folder');
  await expect(page.getByText('16 of 17 doses')).toBeVisible();
  await capturePhone(phone, 'record-overview');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'record-overview-end');

  await pressButton('See the whole timeline');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await capturePhone(phone, 'record-timeline');
  await page.getByRole('radio', { name: 'Appointments' }).click();
  await expect(page.getByText('Nothing of this kind yet')).toBeVisible();
  await capturePhone(phone, 'record-timeline-no-match');
  await pressButton('Back');

  await pressButton(/Your care team/);
  await expect(page.getByText(/Made changes/).first()).toBeVisible();
  await capturePhone(phone, 'record-care-team');
  await pressButton('Back');

  await pressButton('Export PDF summary');
  await expect(page.getByText('Export all my data')).toBeInViewport();
  await capturePhone(phone, 'record-export');
  await pressButton('Close');

  await pressButton('Request data deletion');
  await capturePhone(phone, 'record-deletion');
  await pressButton('Continue to deletion');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButton('Lock and delete my data');
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await capturePhone(phone, 'record-deletion-confirmation');

  await page.getByLabel('Password', { exact: true }).fill(patient.password);
  await pressButton('Lock and delete my data');
  await expect(page.getByRole('heading', { name: 'Your folder is locked' })).toBeVisible();
  await capturePhone(phone, 'record-locked');

  const { pending } = await pharmacist.api.get('/deletion-requests');
  await pharmacist.api.post(`/deletion-requests/${pending[0].id}/confirm`, {
    password: pharmacist.password,
  });
  await phone.restartApp();
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await capturePhone(phone, 'record-erased');
});

test('settings', async ({ phone, patient, pharmacist }) => {
  const { page, pressButton } = phone;
  await patient.api.get('/account');
  await phone.signIn(patient);
  await pressButton('Personal folder');
  await pressButton('Settings');
  await capturePhone(phone, 'settings');
  for (const [title, name, loadedText] of [
    ['Change password', 'password', 'Current password'],
    ['Signed-in devices', 'devices', 'This phone'],
    ['Consent', 'consent', 'You accepted these terms'],
    ['About Senda', 'about', 'Version'],
  ]) {
    await pressButton(title);
    await expect(page.getByText(loadedText)).toBeVisible();
    await capturePhone(phone, `settings-${name}`);
    await pressButton('Back');
  }

  await phone.setFlightMode(true);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).click();
  await pressButton('Sign out');
  await expect(page.getByText('Sign out anyway')).toBeInViewport();
  await capturePhone(phone, 'settings-sign-out-unsent');

  await pharmacist.api.post('/centre/consent-terms', {
    consentTerms: {
      en: 'Your care team reads what you record in Senda.',
      es: 'Tu equipo lee lo que anotas en Senda.',
    },
  });
  await phone.setFlightMode(false);
  // New terms wait below Settings, which the restart closes.
  await phone.restartApp();
  await expect(page.getByText('The terms have changed')).toBeVisible();
  await capturePhone(phone, 'auth-consent-renewal');

  await patient.api.put('/account/password', {
    currentPassword: patient.password,
    newPassword: 'blue mountain evening',
  });
  await expect(page.getByText('You have been signed out')).toBeVisible();
  await capturePhone(phone, 'auth-session-expired');
});
