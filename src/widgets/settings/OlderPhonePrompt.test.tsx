import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { restartApp, signInPatient } from '../../../test/server';
import { createTestServices, TEST_NOW, type TestServices } from '../../../test/services';
import { getRuntime } from '../../features/runtime/runtime';
import type { SignedInDevice } from '../../features/settings/account';
import { OlderPhonePrompt } from './OlderPhonePrompt';

const TITLE = 'You are also signed in on another phone';
const CURRENT_PHONE: SignedInDevice = {
  id: 'current',
  client: 'phone',
  deviceName: 'Test phone',
  createdAt: '2027-01-11T10:00:00.000Z',
  lastUsedAt: TEST_NOW,
  isCurrent: true,
};
const OLDER_PHONE: SignedInDevice = {
  ...CURRENT_PHONE,
  id: 'older',
  deviceName: 'Pixel 6',
  createdAt: '2026-10-01T10:00:00.000Z',
  isCurrent: false,
};

async function renderLoadedPrompt(services: TestServices): Promise<void> {
  await renderWithProviders(<OlderPhonePrompt />, { services });
  await act(() => getRuntime(services).queryClient.refetchQueries());
}

async function setUpPrompt(...otherDevices: SignedInDevice[]): Promise<TestServices> {
  const services = await createTestServices();
  let devices = [CURRENT_PHONE, ...otherDevices];
  services.server.addRoute('get', '/account/sessions', () => ({ items: devices }));
  services.server.addRoute('delete', '/account/sessions/{sessionId}', ({ params }) => {
    devices = devices.filter(device => device.id !== params.sessionId);
  });
  await signInPatient(services);
  await renderLoadedPrompt(services);
  return services;
}

it('signs out the older phone', async () => {
  await setUpPrompt(OLDER_PHONE);

  fireEvent.press(screen.getByRole('button', { name: 'Sign it out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out of that device' }));

  await screen.findByText('Signed out of Pixel 6');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('warns that a phone without a connection keeps reminding', async () => {
  await setUpPrompt(OLDER_PHONE);

  fireEvent.press(screen.getByRole('button', { name: 'Sign it out' }));

  expect(screen.getByText('Without a connection, it keeps reminding')).toBeOnTheScreen();
});

it('does not ask again about a phone that the patient keeps', async () => {
  const services = await setUpPrompt(OLDER_PHONE);
  fireEvent.press(screen.getByRole('button', { name: 'I use both' }));
  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  screen.unmount();

  await renderLoadedPrompt(restartApp(services));

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it.each([
  ['a browser', { client: 'web' }],
  ['a newer phone', { createdAt: TEST_NOW }],
] as const)('does not ask about %s', async (_description, overrides) => {
  await setUpPrompt({ ...OLDER_PHONE, ...overrides });

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
