import type { Measurement, MeasurementType } from '@senda/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { buildMeasurement, createMeasurementServices } from '../../../test/measurements';
import { navigateTo, renderApp } from '../../../test/render';
import { signInPatient } from '../../../test/server';

/** Every test runs in flight mode: no rule or text may depend on the network. */
async function renderOffline(measurements: Partial<Measurement>[] = []) {
  const services = await createMeasurementServices();
  services.server.addRecords({ measurement: measurements.map(buildMeasurement) });
  const runtime = await signInPatient(services);
  services.flightMode.set(true);
  await renderApp({ services });
  return {
    services,
    listMeasurements: () => runtime.records.getStore().listRecords('measurement'),
  };
}

function fillEntry(type: MeasurementType, textsByLabel: Record<string, string>) {
  navigateTo('MeasurementEntry', { type });
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function saveEntry(type: MeasurementType, textsByLabel: Record<string, string>) {
  fillEntry(type, textsByLabel);
  await pressButton('Save');
}

describe('measurement entry', () => {
  it('opens the Urgent screen for "38,4", and says that the team has not received it', async () => {
    await renderOffline();

    await saveEntry('temperature', { Temperature: '38,4' });

    expect(await screen.findByText(/You recorded 38\.4 °C/)).toBeOnTheScreen();
    expect(await screen.findByText('Your team has not received this yet')).toBeOnTheScreen();
  });

  it.each<[MeasurementType, Record<string, string>, RegExp]>([
    ['temperature', { Temperature: '384' }, /decimal point seems to be missing/],
    ['weight', { Weight: '1e2' }, /not a plain number/],
    [
      'systolic_diastolic',
      { 'Top number (systolic)': '80', 'Bottom number (diastolic)': '120' },
      /swapped/,
    ],
    ['pain', {}, /Choose an answer first/],
  ])(
    'names the fault of the %s entry %j and saves nothing',
    async (type, texts, expectedMessage) => {
      const { listMeasurements } = await renderOffline();

      await saveEntry(type, texts);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(await listMeasurements()).toEqual([]);
    },
  );

  it('tells the patient to call if a rejected value is right', async () => {
    await renderOffline();

    await saveEntry('heart_rate', { 'Heart rate': '25' });

    expect(await screen.findByText(/If it is right, call the oncology line now/)).toBeOnTheScreen();
  });

  it('stores one reading for a double tap on Save', async () => {
    const { listMeasurements } = await renderOffline();
    fillEntry('weight', { Weight: '72,5' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Saved: 72.5 kg');
    expect(await listMeasurements()).toMatchObject([{ value1: 72.5 }]);
  });

  it('refuses a time that has not come yet', async () => {
    await renderOffline();
    fillEntry('weight', { Weight: '70' });
    await pressButton(/^Time/);
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '09:00');

    await pressButton('Save');

    expect(await screen.findByText(/That time has not come yet/)).toBeOnTheScreen();
  });

  it('shows the step for a weight 5% below a synced one', async () => {
    await renderOffline([{ type: 'weight', value1: 70, takenAt: '2027-01-07T07:00:00.000Z' }]);

    await saveEntry('weight', { Weight: '66.5' });

    expect(await screen.findByText('Contact your team within 24 hours')).toBeOnTheScreen();
  });

  it('shows the step for a fever that a full disk could not take', async () => {
    const { services } = await renderOffline();
    services.sqlDriver.isDiskFull = true;

    await saveEntry('temperature', { Temperature: '38.4' });

    expect(await screen.findByText('Not saved or sent: 38.4 °C')).toBeOnTheScreen();
    expect(await screen.findByText('Call the oncology line now')).toBeOnTheScreen();
  });
});

describe('the follow-up question', () => {
  it.each([
    ['Yes', /You recorded 37\.7 °C and feel unwell/],
    ['No', /Measure again in one hour/],
  ])('answered with %s shows %s', async (answer, expectedText) => {
    await renderOffline();
    await saveEntry('temperature', { Temperature: '37.7' });

    await pressButton(answer);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the step for a yes that a full disk could not take', async () => {
    const { services } = await renderOffline();
    await saveEntry('temperature', { Temperature: '37.7' });
    await screen.findByRole('button', { name: 'Yes' });
    services.sqlDriver.isDiskFull = true;

    await pressButton('Yes');

    expect(await screen.findByText('Call the oncology line now')).toBeOnTheScreen();
  });

  it('is offered again on the tab while it is unanswered', async () => {
    await renderOffline([{ value1: 35.6, takenAt: '2027-01-12T06:00:00.000Z' }]);
    navigateTo('Tabs', { screen: 'Measurements' });

    await pressButton('Answer now');

    expect(await screen.findByText('Do you feel unwell, shivery or faint?')).toBeOnTheScreen();
  });
});

describe('measurement history', () => {
  const TEMPERATURES = [
    { value1: 36.2, takenAt: '2026-12-20T07:00:00.000Z' },
    { value1: 36.8, takenAt: '2027-01-10T07:00:00.000Z' },
    { value1: 39, takenAt: '2027-01-11T07:00:00.000Z' },
  ];

  it('describes the chart of the chosen period in words', async () => {
    await renderOffline(TEMPERATURES);
    navigateTo('MeasurementHistory', { type: 'temperature' });
    await screen.findByLabelText(/chart with 2 readings/);

    fireEvent.press(screen.getByRole('radio', { name: 'Month' }));

    expect(
      await screen.findByLabelText(
        'Temperature chart with 3 readings. Lowest 36.2 °C, highest 39.0 °C, latest 39.0 °C.',
      ),
    ).toBeOnTheScreen();
  });

  it('takes a retracted reading off the chart and keeps it in the list', async () => {
    await renderOffline(TEMPERATURES);
    navigateTo('MeasurementHistory', { type: 'temperature' });
    await pressButton(/39\.0 °C/);
    await pressButton('I entered this by mistake');
    await pressButton('Mark as a mistake');
    await screen.findByText('Enter the right value');

    await pressButton('Done');

    expect(
      await screen.findByLabelText('Temperature chart with one reading: 36.8 °C.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /39\.0 °C/ })).toHaveTextContent(/Mistake/);
  });
});
