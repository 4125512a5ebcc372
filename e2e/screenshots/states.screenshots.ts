// The states of the phone that belong to no single route.
import { expect, test } from '../support/fixtures';
import { capturePhone } from '../support/screenshots';

test('crash and storage errors', async ({ phone, patient }) => {
  const { page, pressButton, runCommand } = phone;
  await phone.signIn(patient);
  await page.route('**/account/sessions', route => route.fulfill({ json: { items: [null] } }));
  await runCommand('openRoute', 'Devices');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await capturePhone(phone, 'state-crash');

  await runCommand('openRoute', 'MeasurementEntry', { type: 'weight' });
  await page.getByRole('textbox').fill('67.2');
  await runCommand('setDiskFull', true);
  await pressButton('Save');
  await expect(page.getByText(/storage is full/).first()).toBeVisible();
  await capturePhone(phone, 'state-disk-full');

  await runCommand('setKeychainLocked', true);
  await phone.restartApp();
  await expect(page.getByText('Senda cannot open its data')).toBeVisible();
  await capturePhone(phone, 'state-storage-error');
});
