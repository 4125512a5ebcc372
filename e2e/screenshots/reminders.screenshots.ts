import { expect, START_TIME, test } from '../support/fixtures';
import { writeMessage } from '../support/messages';
import { confirmNextDose, addPrescription } from '../support/schedule';
import { capturePhone } from '../support/screenshots';

test('reminder banners and refused entries', async ({ phone, patient, pharmacist, setClock }) => {
  test.slow();
  const { page } = phone;
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);

  for (const [name, title, command, ...parameters] of [
    ['battery', 'Battery saving may block reminders', 'setBatteryRestricted', true],
    ['exact-alarms', 'Reminders may arrive late', 'setExactAlarmDenied', true],
    ['denied', 'Reminders are off', 'setPermission', 'notifications', 'denied'],
  ] as const) {
    await phone.runCommand(command, ...parameters);
    await setClock(START_TIME);
    await expect(page.getByText(title)).toBeVisible();
    await capturePhone(phone, `reminders-${name}`);
  }

  // The real server accepts whatever the app's forms produce, so the refusals are simulated.
  await page.route('**/sync', route => {
    const { operations } = route.request().postDataJSON();
    return route.fulfill({
      json: {
        results: operations.map(({ id }) => ({
          id,
          status: 'rejected',
          code: 'validation_failed',
        })),
      },
    });
  });
  await phone.setFlightMode(true);
  await confirmNextDose(phone);
  await phone.openTab('Messages');
  await writeMessage(phone, 'Can I take the tablets with juice?');
  await phone.setFlightMode(false);
  await expect(page.getByText('2 entries were not saved')).toBeVisible();
  await capturePhone(phone, 'sync-rejections');
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capturePhone(phone, 'messages-failed');
});
