import { screen } from '@testing-library/react-native';
import { buildMeasurementPayload } from '../../../server/packages/domain/src/measurements/test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { restartApp, signInPatient, TEST_CENTRE } from '../../../test/server';
import { createTestServices } from '../../../test/services';

const UNSENT_WARNING = /has not reached your team/;

async function forceSignOut({ hasUnsentFever }: { hasUnsentFever: boolean }) {
  const services = await createTestServices();
  const runtime = await signInPatient(services);
  services.server.revokeSessions();
  if (hasUnsentFever) {
    await runtime.enqueueOperation('measurement.record', buildMeasurementPayload({ value1: 38.4 }));
  }
  await runtime.sync.syncNow();
  return services;
}

describe('after a forced sign-out and a restart', () => {
  it('says that an unsent fever has not reached the team', async () => {
    await renderApp({ services: restartApp(await forceSignOut({ hasUnsentFever: true })) });

    expect(await screen.findByText(UNSENT_WARNING)).toBeOnTheScreen();
  });

  it('claims nothing unsent when the queue was empty', async () => {
    await renderApp({ services: restartApp(await forceSignOut({ hasUnsentFever: false })) });
    await screen.findByText('You have been signed out');

    expect(screen.queryByText(UNSENT_WARNING)).toBeNull();
  });

  it('calls the 24-hour line without a password', async () => {
    const services = restartApp(await forceSignOut({ hasUnsentFever: false }));
    await renderApp({ services });

    await pressButton('Call the oncology line');

    expect(services.telephone.callNumber).toHaveBeenCalledWith(TEST_CENTRE.urgentPhone);
  });

  it('forgets the notice at the next sign-in', async () => {
    const services = await forceSignOut({ hasUnsentFever: true });
    await (await signInPatient(services)).session.signOut();

    await renderApp({ services: restartApp(services) });
    await screen.findByRole('button', { name: 'Sign in' });

    expect(screen.queryByText('You have been signed out')).toBeNull();
  });
});
