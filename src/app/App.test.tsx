import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { navigateTo, renderPatientApp, renderWithProviders } from '../../test/render';
import { signInPatient, TEST_CENTRE } from '../../test/server';
import { createTestServices, type TestServices } from '../../test/services';
import { renderScreenLayout } from './ScreenErrorBoundary';

function publishNewTerms({ server }: TestServices): void {
  server.accounts.patient.consentStatus = 'outdated';
  server.updateCentre({ consentVersion: 2, consentTerms: { en: 'Second terms', es: 'Segundas' } });
}

describe('offline banner', () => {
  it('appears in flight mode', async () => {
    const { services } = await renderPatientApp();

    act(() => services.flightMode.set(true));

    expect(await screen.findByText('Offline – will sync')).toBeOnTheScreen();
  });

  it('disappears after reconnecting', async () => {
    const { services } = await renderPatientApp();
    act(() => services.flightMode.set(true));
    await screen.findByText('Offline – will sync');

    act(() => services.flightMode.set(false));

    await waitFor(() => expect(screen.queryByText('Offline – will sync')).not.toBeOnTheScreen());
  });
});

describe('new consent terms', () => {
  it('can be postponed to reach the schedule', async () => {
    const { services } = await renderPatientApp();
    act(() => publishNewTerms(services));

    fireEvent.press(await screen.findByRole('button', { name: 'Read them later' }));

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('wait until a message that is being written has been sent', async () => {
    const { services, runtime } = await renderPatientApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Messages' }));
    fireEvent.changeText(await screen.findByLabelText('Message'), 'My hands hurt');
    act(() => publishNewTerms(services));
    await act(() => runtime.session.refreshAccount());

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText('Second terms')).toBeOnTheScreen();
  });

  it('do not close the emergency screen', async () => {
    const { services } = await renderPatientApp();
    navigateTo('Urgent');

    act(() => publishNewTerms(services));
    await screen.findByText('Second terms', { includeHiddenElements: true });

    expect(screen.getByText('Call at any hour, day or night.')).toBeOnTheScreen();
  });
});

it('offers emergency help from a locked record, offline', async () => {
  const { services, runtime } = await renderPatientApp();
  services.server.lockRecord();
  await act(() => runtime.sync.syncNow());
  await screen.findByText('Your folder is locked');
  act(() => services.flightMode.set(true));

  fireEvent.press(screen.getByText('SOS'));

  expect(await screen.findByText('Call at any hour, day or night.')).toBeOnTheScreen();
});

it('offers the 24-hour line on a screen that failed to render', async () => {
  function BrokenScreen(): never {
    throw new Error('Render failed');
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  await signInPatient(services);
  await renderWithProviders(renderScreenLayout({ children: <BrokenScreen /> }), { services });
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: /^Call/ }));

  expect(services.telephone.callNumber).toHaveBeenCalledWith(TEST_CENTRE.urgentPhone);
});

it('dismisses the keyboard when urgent advice opens', async () => {
  await renderPatientApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  navigateTo('Urgent');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});
