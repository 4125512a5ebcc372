import { fireEvent, screen } from '@testing-library/react-native';
import {
  createReport,
  createText,
} from '../../../server/packages/domain/src/symptoms/test/factories';
import { findButton, pickValue, pressButton } from '../../../test/interactions';
import {
  findTask,
  parseMadridTime,
  renderSchedule,
  setTreatmentStatus,
  startTreatment,
  takeDose,
} from '../../../test/schedule';

describe('Taken', () => {
  it('takes two taps from opening the app, offline too', async () => {
    const { server } = await renderSchedule({ time: '01-12 09:05' });
    server.dropRequests();

    await pressButton('Confirm');
    await pressButton('Taken');

    expect(await findButton(/^09:00, Capecitabine.*Taken at 09:05/)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });

  it('stores an edited time', async () => {
    await renderSchedule({ time: '01-12 10:15' });

    await pressButton('Confirm');
    await pickValue(/^Taken at/, '09:20');
    await pressButton('Taken');

    expect(await findButton(/^09:00, Capecitabine.*Taken at 09:20/)).toBeOnTheScreen();
  });

  it('is disabled for a time that has not come', async () => {
    await renderSchedule();

    await pressButton('Confirm');
    await pickValue(/^Taken at/, '09:20');

    expect(await findButton('Taken')).toBeDisabled();
  });

  it('keeps the sheet open and claims no success when the phone cannot store it', async () => {
    const { services } = await renderSchedule();
    await pressButton('Confirm');
    services.sqlDriver.isDiskFull = true;

    await pressButton('Taken');

    expect(await screen.findByRole('button', { name: 'Taken', busy: false })).toBeOnTheScreen();
    expect(screen.queryByText('Dose recorded')).toBeNull();
  });

  it('can be undone, and the history keeps both steps', async () => {
    await renderSchedule({
      time: '01-12 09:10',
      records: { task: takeDose(startTreatment(), '01-12 09:00').tasks },
    });

    await pressButton(/^09:00, Capecitabine/);
    await pressButton('Undo: I did not take it');
    await pressButton(/^09:00, Capecitabine.*Due now/);

    expect(await screen.findByText('Recorded as taken at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Undone')).toBeOnTheScreen();
  });
});

describe('Skipped', () => {
  it('needs a reason', async () => {
    await renderSchedule();
    await pressButton('Confirm');
    await pressButton('Skipped');

    await pressButton('Save as skipped');
    await screen.findByText('Choose a reason.');
    fireEvent.press(screen.getByRole('radio', { name: 'I ran out' }));
    await pressButton('Save as skipped');

    expect(await findButton(/^09:00, Capecitabine.*Skipped/)).toBeOnTheScreen();
  });
});

describe('Postpone', () => {
  it('shows the new reminder time beside the unchanged due time', async () => {
    await renderSchedule({ time: '01-12 09:10' });

    await pressButton('Confirm');
    await pressButton('Postpone');
    await pressButton(/^30 minutes/);

    expect(await findButton(/^09:00, Capecitabine.*Postponed to 09:40/)).toBeOnTheScreen();
  });

  it('explains that a third time is not possible', async () => {
    await renderSchedule({
      records: { task: [{ ...findTask(startTreatment(), '01-12 09:00'), postponeCount: 2 }] },
    });

    await pressButton('Confirm');
    await pressButton('Postpone');

    expect(await findButton(/^15 minutes/)).toBeDisabled();
    expect(screen.getByText('You have already postponed this dose twice.')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  it('gives the drug’s own late-dose rule for a missed dose', async () => {
    await renderSchedule({ time: '01-12 13:00' });

    await pressButton(/^09:00, Capecitabine/);

    expect(await screen.findByText(/Do not make up for a missed dose/)).toBeOnTheScreen();
  });

  it('warns when the previous intake was too recent', async () => {
    const { tasks } = takeDose(startTreatment(), '01-12 09:00', parseMadridTime('01-12 18:00'));
    await renderSchedule({ time: '01-12 21:00', records: { task: tasks } });

    await pressButton('Confirm');

    expect(await screen.findByText(/You recorded a dose today at 18:00/)).toBeOnTheScreen();
  });

  it('warns when this morning’s dose was taken under the prescription that this one replaces', async () => {
    const previous = setTreatmentStatus(
      takeDose(startTreatment(), '01-12 09:00'),
      'stopped',
      parseMadridTime('01-12 09:30'),
    );
    const medication = { ...previous.medication, id: crypto.randomUUID() };
    const intake = {
      ...findTask(previous, '01-12 09:00'),
      id: crypto.randomUUID(),
      refId: medication.id,
    };
    await renderSchedule({
      time: '01-12 10:00',
      records: { medication: [medication], task: [intake] },
    });

    await pressButton('Confirm');

    expect(await screen.findByText('Too close to another dose')).toBeOnTheScreen();
  });

  it('does not invite a capecitabine dose within four weeks of brivudine', async () => {
    const { medication } = startTreatment({
      drugId: 'brivudine',
      name: 'Brivudine',
      startDate: '2026-12-24',
      endDate: '2026-12-30',
    });
    await renderSchedule({ records: { medication: [{ ...medication, id: crypto.randomUUID() }] } });

    await pressButton('Open');

    expect(await findButton('I have already taken it')).toBeOnTheScreen();
    expect(screen.getByText(/brivudine/i)).toBeOnTheScreen();
  });

  it('shows the team’s hold on the patient’s own entry of the held drug', async () => {
    const { medication } = startTreatment();
    await renderSchedule({
      records: {
        medication: [
          { ...medication, origin: 'patient' },
          { ...medication, id: crypto.randomUUID(), status: 'held' },
        ],
      },
    });

    await pressButton(/^09:00, Capecitabine/);

    expect(await screen.findByText('On hold: do not take it')).toBeOnTheScreen();
  });

  it('shows the centre’s stop rule in place of an invitation to take the dose', async () => {
    const stopRules = [
      {
        drugId: 'capecitabine',
        drugName: createText('Capecitabine'),
        text: createText('Call before your next dose.'),
      },
    ];
    await renderSchedule({ records: { symptomReport: [{ ...createReport(), stopRules }] } });

    await pressButton('Open');

    expect(await findButton('I have already taken it')).toBeOnTheScreen();
    expect(screen.getByText('Call before your next dose.')).toBeOnTheScreen();
  });
});

describe('an as-needed drug', () => {
  it('warns once its daily maximum is logged', async () => {
    await renderSchedule({
      medication: {
        drugId: 'ondansetron',
        regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 1 },
        doseTimes: [],
      },
    });

    await pressButton('Log a dose of Ondansetron');
    await pressButton('Taken');
    await pressButton('Log a dose of Ondansetron');

    expect(await screen.findByText('You have reached the daily maximum')).toBeOnTheScreen();
  });
});
