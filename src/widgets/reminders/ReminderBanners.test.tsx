import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpReminders } from '../../../test/reminders';
import { renderApp, renderWithProviders } from '../../../test/render';
import { ReminderBanners } from './ReminderBanners';
import { ReminderSettingsCard } from './ReminderSettingsCard';

type Phone = Awaited<ReturnType<typeof setUpReminders>>;

async function renderBanners(restrictPhone: (phone: Phone) => unknown): Promise<Phone> {
  const phone = await setUpReminders(['09:00']);
  restrictPhone(phone);
  await phone.syncReminders();
  await renderWithProviders(<ReminderBanners />, { services: phone.getServices() });
  return phone;
}

const denyNotifications = (phone: Phone) =>
  phone.getServices().permissions.setStatus('notifications', 'denied');
const restrictBattery = (phone: Phone) => phone.notifications.isBatteryRestricted.set(true);

it.each([
  ['notifications', 'Reminders are off', denyNotifications],
  [
    'exactAlarms',
    'Reminders may arrive late',
    (phone: Phone) => phone.notifications.isExactAlarmDenied.set(true),
  ],
  ['battery', 'Battery saving may block reminders', restrictBattery],
])('links to the %s setting', async (restriction, title, restrictPhone) => {
  const phone = await renderBanners(restrictPhone);
  await screen.findByText(title);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(phone.notifications.openedSettings).toEqual([restriction]));
});

it('removes the banner on return from the settings', async () => {
  const services = (await renderBanners(denyNotifications)).getServices();
  await screen.findByText('Reminders are off');

  services.permissions.setStatus('notifications', 'granted');
  act(() => services.clock.advanceBy(1000));

  await waitFor(() => expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen());
});

it('says so when the system refuses to update the reminders', async () => {
  await renderBanners(phone =>
    jest.spyOn(phone.notifications, 'listScheduledIds').mockRejectedValue(new Error('Failed')),
  );

  expect(await screen.findByText('Reminders are not up to date')).toBeVisible();
});

it('schedules a test reminder from the settings', async () => {
  const phone = await setUpReminders();
  await renderWithProviders(<ReminderSettingsCard />, { services: phone.getServices() });

  fireEvent.press(screen.getByRole('button', { name: 'Send a test reminder' }));

  await screen.findByText(/It will arrive in 10 seconds/);
  expect(phone.listTriggers()).toMatchObject([{ fireAt: '2027-01-12T07:00:10.000Z' }]);
});

it('asks for the permission when the patient first reaches the tabs', async () => {
  const services = (await setUpReminders()).getServices();
  services.permissions.setStatus('notifications', 'requestable');

  await renderApp({ services });

  await waitFor(async () =>
    expect(await services.permissions.getStatus('notifications')).toBe('granted'),
  );
});

it('opens Dose Confirm when a pressed reminder launches the app', async () => {
  const phone = await setUpReminders(['09:00']);
  await phone.closeApp();
  phone.advanceTo('09:00');
  await phone.emitEvent('press');

  await renderApp({ services: phone.getServices() });

  expect(await screen.findByRole('button', { name: 'Taken' })).toBeOnTheScreen();
});
