import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_CUFF } from '../../../test/bluetooth/fakeBluetooth';
import { encodeCuffPayload, FAILED_CUFF_PAYLOAD } from '../../../test/bluetooth/payloads';
import { pressButton } from '../../../test/interactions';
import { createMeasurementServices } from '../../../test/measurements';
import { navigateTo, renderApp, renderRestartedApp } from '../../../test/render';
import { signInPatient } from '../../../test/server';

async function renderPairing() {
  const services = await createMeasurementServices();
  services.server.updatePatient({ cardiacGroup: true });
  await signInPatient(services);
  await renderApp({ services });
  navigateTo('DevicePairing');
  await screen.findByText('To pair a monitor');
  return services;
}

async function readCuff(payloads: (Uint8Array | string)[]) {
  const services = await renderPairing();
  const { bluetooth } = services;
  bluetooth.setMonitorsInRange([FAKE_CUFF]);
  bluetooth.emitPayloads(FAKE_CUFF.id, payloads);
  bluetooth.emitDisconnection(FAKE_CUFF.id);
  await pressButton('Search for monitors');
  await pressButton(/Arm Cuff 300/);
  return services;
}

describe('device pairing', () => {
  it('explains that Bluetooth is off, and keeps manual entry', async () => {
    (await renderPairing()).bluetooth.setRadioError('powered_off');

    await pressButton('Search for monitors');

    expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the reading instead' })).toBeEnabled();
  });

  it('links to the settings when permission is denied', async () => {
    const { permissions } = await renderPairing();
    permissions.setStatus('bluetooth', 'denied');
    await pressButton('Search for monitors');

    await pressButton(/settings/i);

    expect(permissions.openSettingsCount).toBe(1);
  });

  it.each([
    [/Connection lost/, []],
    [/could not take a reading/, [FAILED_CUFF_PAYLOAD]],
    [
      /outside the possible range: 261\/120 mmHg/,
      [encodeCuffPayload({ systolic: 261, diastolic: 120 })],
    ],
    [/Do you feel unwell/, [encodeCuffPayload({ systolic: 88, diastolic: 56 })]],
    [/You recorded 185\/95 mmHg/, [encodeCuffPayload({ systolic: 185, diastolic: 95 })]],
    [/Which reading is yours/, [encodeCuffPayload({ systolic: 120, diastolic: 80, userId: 1 })]],
  ])('shows %s for the matching transfer', async (expectedText, payloads) => {
    await readCuff(payloads);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('advises a call for a dangerous reading before the patient picks a user', async () => {
    await readCuff([encodeCuffPayload({ systolic: 185, diastolic: 95, userId: 1 })]);

    expect(await screen.findByText('If the reading of 185/95 mmHg is yours')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call the oncology line' })).toBeOnTheScreen();
  });

  it.each(['Schedule', 'Measurements'] as const)(
    'says on the %s tab that the team does not have the waiting readings',
    async tab => {
      await readCuff([encodeCuffPayload({ systolic: 185, diastolic: 95, userId: 1 })]);
      await screen.findByText('Which reading is yours?');

      navigateTo('Tabs', { screen: tab });

      expect(await screen.findByText(/Your team will not get them until/)).toBeOnTheScreen();
    },
  );

  it('repeats the advice for a dangerous waiting reading after a restart', async () => {
    const services = await readCuff([
      encodeCuffPayload({ systolic: 185, diastolic: 95, userId: 1 }),
    ]);
    await screen.findByText('Which reading is yours?');

    await renderRestartedApp(services);

    expect(await screen.findByText('If the reading of 185/95 mmHg is yours')).toBeOnTheScreen();
  });

  it("asks before it discards a dangerous reading as somebody else's", async () => {
    await readCuff([encodeCuffPayload({ systolic: 185, diastolic: 95, userId: 1 })]);
    fireEvent.press(await screen.findByRole('radio', { name: 'None is mine' }));

    await pressButton('Continue');

    expect(await screen.findByText('Is 185/95 mmHg somebody else’s?')).toBeOnTheScreen();
  });

  it('remembers a monitor until the patient forgets it', async () => {
    await readCuff([encodeCuffPayload({ systolic: 120, diastolic: 80 })]);
    await screen.findByText('Reading saved');
    await pressButton('Back');

    await pressButton('Forget');
    await pressButton('Forget monitor');

    expect(await screen.findByText('Readings without typing')).toBeOnTheScreen();
  });
});
