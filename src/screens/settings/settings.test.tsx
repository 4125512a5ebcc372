import { themes } from '@senda/theme';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigateTo, renderApp, renderPatientApp } from '../../../test/render';
import { restartApp, TEST_PASSWORD } from '../../../test/server';
import { TEST_NOW } from '../../../test/services';

function submitPasswordChange(): void {
  navigateTo('ChangePassword');
  fireEvent.changeText(screen.getByLabelText('Current password'), TEST_PASSWORD);
  fireEvent.changeText(screen.getByLabelText('New password'), 'blue mountain evening');
  fireEvent.press(screen.getByRole('button', { name: 'Save new password' }));
}

describe('language', () => {
  it('reaches the patient’s record', async () => {
    const { services } = await renderPatientApp();
    navigateTo('Settings');

    fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

    await waitFor(() => expect(services.server.getPatient().language).toBe('es'));
  });

  it('survives a restart', async () => {
    const { services } = await renderApp();
    fireEvent.press(screen.getByRole('button', { name: 'Español' }));
    await screen.findByText('Iniciar sesión');
    screen.unmount();

    await renderApp({ services: restartApp(services) });

    expect(screen.getByText('Iniciar sesión')).toBeOnTheScreen();
  });
});

it('applies the dark theme on a phone that is set to light', async () => {
  await renderPatientApp();
  navigateTo('Settings');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() =>
    expect(screen.getByText('Appearance')).toHaveStyle({ color: themes.dark.colors.text }),
  );
});

it('applies the chosen theme to the system’s dialogs', async () => {
  const { services } = await renderPatientApp();
  navigateTo('Settings');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark'));
});

describe('password change', () => {
  it('sends both passwords', async () => {
    const { services } = await renderPatientApp();
    const handleRequest = jest.fn();
    services.server.addRoute('put', '/account/password', handleRequest);

    submitPasswordChange();
    await screen.findByText('Password changed');

    expect(handleRequest.mock.lastCall[0].body).toEqual({
      currentPassword: TEST_PASSWORD,
      newPassword: 'blue mountain evening',
    });
  });

  it('reports a wrong current password', async () => {
    const { services } = await renderPatientApp();
    services.server.refuseRequests(403, 'password_incorrect', { route: 'PUT /account/password' });

    submitPasswordChange();

    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderPatientApp();
    navigateTo('ChangePassword');
    fireEvent.changeText(screen.getByLabelText('New password'), 'blue');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it('removes a device from the list after signing it out', async () => {
  const { services } = await renderPatientApp();
  let devices = [
    {
      id: 'session-2',
      client: 'web',
      deviceName: 'Firefox',
      createdAt: TEST_NOW,
      lastUsedAt: TEST_NOW,
      isCurrent: false,
    },
  ];
  services.server.addRoute('get', '/account/sessions', () => ({ items: devices }));
  services.server.addRoute('delete', '/account/sessions/{sessionId}', ({ params }) => {
    devices = devices.filter(device => device.id !== params.sessionId);
  });
  navigateTo('Devices');

  fireEvent.press(await screen.findByText('Firefox'));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out of that device' }));
  await screen.findByText('Signed out of Firefox');

  await waitFor(() => expect(screen.queryByText('Firefox')).not.toBeOnTheScreen());
});

describe('sign-out', () => {
  it('returns to the start screen', async () => {
    await renderPatientApp();
    navigateTo('Settings');
    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out?');

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('Enter access code')).toBeOnTheScreen();
  });

  it('warns about an unsent entry', async () => {
    const { services, runtime } = await renderPatientApp();
    act(() => services.flightMode.set(true));
    await act(() =>
      runtime.enqueueOperation('measurement.record', {
        id: services.createUuid(),
        type: 'temperature',
        value1: 38.4,
        value2: null,
        takenAt: TEST_NOW,
        source: 'manual',
      }),
    );
    navigateTo('Settings');

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('1 entry has not reached your team')).toBeOnTheScreen();
  });
});
