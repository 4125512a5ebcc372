import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickValue, pressButton } from '../../../test/interactions';
import { OWN_WARFARIN, renderTreatment } from '../../../test/medications';

async function chooseDrug(query: string, resultName: string): Promise<void> {
  await pressButton('Add drug');
  fireEvent.changeText(await screen.findByLabelText('Drug name'), query);
  await pressButton(resultName);
  await screen.findByText('Which one do you have?');
}

async function continueTo(stepTitle: string): Promise<void> {
  await pressButton('Continue');
  await screen.findByText(stepTitle);
}

async function saveWithDefaults(): Promise<void> {
  await continueTo('When do you take it?');
  await continueTo('Check and save');
  await pressButton('Save');
}

describe('adding a drug', () => {
  it('sends every field', async () => {
    const { services } = await renderTreatment();

    await chooseDrug('sintrom', 'Acenocoumarol');
    fireEvent.press(screen.getByRole('radio', { name: '4 mg' }));
    await continueTo('When do you take it?');
    await pressButton('Increase: Times a day');
    await pickValue(/^Dose 2/, '20:30');
    fireEvent.changeText(await screen.findByLabelText('Amount at 20:30'), '0,5');
    await continueTo('Check and save');
    await pickValue(/^End date/, '2027-02-01');
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'From my GP');
    await pressButton('Save');

    await waitFor(() =>
      expect(services.server.listRecords('medication')).toMatchObject([
        {
          drugId: 'acenocoumarol',
          strength: '4 mg',
          form: 'tablet',
          doseTimes: [
            { time: '09:00', quantity: 1 },
            { time: '20:30', quantity: 0.5 },
          ],
          startDate: '2027-01-12',
          endDate: '2027-02-01',
          notes: 'From my GP',
        },
      ]),
    );
  });

  it('does not claim that the pharmacist knows while the drug is unsent', async () => {
    const { services } = await renderTreatment({});
    services.server.dropRequests();

    await chooseDrug('warfarina', 'Warfarin');
    await saveWithDefaults();

    expect(await screen.findByText(/Your pharmacist has not been told yet/)).toBeOnTheScreen();
  });

  it('accepts free text when the search fails, and marks it not checked', async () => {
    const { services } = await renderTreatment();
    services.server.refuseRequests(500, 'internal_error', { route: 'GET /drugs' });

    await chooseDrug('Herbal mix', 'Use “Herbal mix”');

    expect(screen.getByText('Interactions not checked')).toBeOnTheScreen();
  });

  it('warns when the ingredient is already prescribed', async () => {
    await renderTreatment({});

    await chooseDrug('Xeloda', 'Capecitabine');

    expect(screen.getByText(/Taking both could double the dose/)).toBeOnTheScreen();
  });

  it('does not default methotrexate to every day', async () => {
    await renderTreatment();
    await chooseDrug('metotrexato', 'Methotrexate');
    await continueTo('When do you take it?');

    await pressButton('Continue');

    expect(await screen.findByText('Choose how often you take it.')).toBeOnTheScreen();
  });

  it('refuses an amount typed in milligrams', async () => {
    await renderTreatment();
    await chooseDrug('metformin', 'Metformin');
    await continueTo('When do you take it?');

    fireEvent.changeText(screen.getByLabelText('Amount at 09:00'), '850');

    expect(await screen.findByText(/Enter a number above 0 and up to 100/)).toBeOnTheScreen();
  });

  it('flags an end date that a later start date overtakes', async () => {
    await renderTreatment();
    await chooseDrug('metformin', 'Metformin');
    await continueTo('When do you take it?');
    await continueTo('Check and save');
    await pickValue(/^End date/, '2027-01-20');

    await pickValue(/^Start date/, '2027-01-25');

    expect(
      await screen.findByText('The end date cannot be before the start date.'),
    ).toBeOnTheScreen();
  });

  it('keeps the input when the disk is full, and saves it once on a retry', async () => {
    const { services } = await renderTreatment();
    await chooseDrug('metformin', 'Metformin');
    services.sqlDriver.isDiskFull = true;
    await saveWithDefaults();
    await screen.findByText(/space|full/i);

    services.sqlDriver.isDiskFull = false;
    await pressButton('Save');

    await waitFor(() =>
      expect(services.server.listRecords('medication')).toMatchObject([{ drugId: 'metformin' }]),
    );
  });

  it('goes back a step, then asks before discarding', async () => {
    await renderTreatment();
    await chooseDrug('metformin', 'Metformin');

    await pressButton('Back');
    await screen.findByText('What is it called?');
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it('shows an edit made offline in the detail', async () => {
  const { services } = await renderTreatment(OWN_WARFARIN);
  services.server.dropRequests();
  await pressButton(/Warfarin 5 mg/);

  await pressButton('Edit');
  await continueTo('When do you take it?');
  fireEvent.changeText(screen.getByLabelText('Amount at 18:00'), '1.5');
  await continueTo('Check and save');
  await pressButton('Save');

  expect(await screen.findByText('1.5 tablets · 7.5 mg')).toBeOnTheScreen();
});
