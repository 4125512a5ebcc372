import { createAppointmentTask, type AppointmentInput } from '@senda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { findButton, pickValue, pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import {
  changeTreatment,
  createChangeRecords,
  createDoseTimes,
  MADRID,
  parseMadridTime,
  renderSchedule,
  setTreatmentStatus,
  setUpSchedule,
  startTreatment,
} from '../../../test/schedule';
import { ScheduleScreen } from './ScheduleScreen';

const changedAt = parseMadridTime('01-12 08:10');

describe('as time passes', () => {
  it('counts down to the next dose', async () => {
    const { setTime } = await renderSchedule();
    await screen.findByText('in 25 min');

    setTime('01-12 08:36');

    expect(await screen.findByText('in 24 min')).toBeOnTheScreen();
  });

  it('marks a 09:00 dose and its day as missed at 12:01', async () => {
    const { setTime } = await renderSchedule({ time: '01-12 10:00' });
    await findButton(/^09:00, Capecitabine.*Due now/);

    setTime('01-12 12:01');

    expect(await findButton(/^09:00, Capecitabine.*Missed/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/12 January 2027, Dose missed/)).toBeOnTheScreen();
  });

  it('moves to the new day at midnight and keeps last night’s dose confirmable', async () => {
    const { setTime } = await renderSchedule({
      medication: { doseTimes: createDoseTimes(['23:00']) },
    });

    setTime('01-13 00:20');

    expect(await screen.findByText('Today | 13 January')).toBeOnTheScreen();
    await pressButton('Confirm');
    expect(await screen.findByText('Due yesterday at 23:00')).toBeOnTheScreen();
  });

  it('renders once in an idle minute that includes a sync', async () => {
    const { services, runtime, setTime } = await setUpSchedule();
    const onRender = jest.fn();
    await renderWithProviders(
      <Profiler id="schedule" onRender={onRender}>
        <ScheduleScreen />
      </Profiler>,
      { services },
    );
    await findButton(/^21:00, Capecitabine/);
    await act(() => runtime.sync.syncNow());
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
    onRender.mockClear();

    await act(() => runtime.sync.syncNow());
    setTime('01-12 08:36');

    await screen.findByText('in 24 min');
    expect(onRender).toHaveBeenCalledTimes(1);
  });
});

describe('a rest day', () => {
  it('says when the doses resume', async () => {
    await renderSchedule({
      time: '01-26 09:00',
      medication: { regimen: { type: 'onOff', daysOn: 14, daysOff: 7 } },
    });

    expect(await screen.findByText('Next dose on 2 February')).toBeOnTheScreen();
  });

  it('names the next dose when a hold ends on it', async () => {
    const held = setTreatmentStatus(
      startTreatment({ regimen: { type: 'onOff', daysOn: 14, daysOff: 7 } }),
      'held',
      changedAt,
    );
    const resumed = setTreatmentStatus(held, 'active', parseMadridTime('01-26 08:00'));

    await renderSchedule({
      time: '01-26 09:00',
      medication: held.medication,
      records: createChangeRecords('resumed', held, resumed),
    });

    expect(await screen.findByText(/^Your next dose is on 2 February at 09:00/)).toBeOnTheScreen();
  });

  it('says that an acknowledged hold does not end by itself', async () => {
    const treatment = startTreatment({ regimen: { type: 'onOff', daysOn: 14, daysOff: 7 } });
    const { medication, tasks } = setTreatmentStatus(treatment, 'held', changedAt);

    await renderSchedule({
      time: '01-26 09:00',
      medication,
      records: { medication: [medication], task: tasks },
    });

    expect(await screen.findByText('Capecitabine is on hold')).toBeOnTheScreen();
    expect(screen.getByText(/It will not start again by itself/)).toBeOnTheScreen();
  });
});

describe('a change by the team', () => {
  const treatment = startTreatment();

  it('lists a held dose with the instruction not to take it', async () => {
    await renderSchedule({
      records: createChangeRecords(
        'held',
        treatment,
        setTreatmentStatus(treatment, 'held', changedAt),
      ),
    });

    expect(await findButton(/^09:00, Capecitabine.*On hold: do not take/)).toBeOnTheScreen();
    expect(await screen.findByText('You have no doses coming up.')).toBeOnTheScreen();
  });

  it('words a held dose of an earlier day in the past tense', async () => {
    const { tasks } = setTreatmentStatus(treatment, 'held', changedAt);
    await renderSchedule({ time: '01-13 08:00', records: { task: tasks } });

    await pressButton('Previous day');

    expect(await findButton(/^09:00, Capecitabine.*Was on hold/)).toBeOnTheScreen();
  });

  it('shows the new dose until the patient acknowledges it', async () => {
    const reduced = changeTreatment(
      treatment,
      { doseTimes: createDoseTimes(['09:00'], 2) },
      changedAt,
    );
    const { server } = await renderSchedule({
      records: createChangeRecords('changed', treatment, reduced),
    });
    await screen.findByText(/2 tablets at 09:00/);

    await pressButton('I understand');

    await waitFor(() =>
      expect(server.appliedOperations).toMatchObject([{ type: 'medication.acknowledgeChange' }]),
    );
    expect(screen.queryByText(/2 tablets at 09:00/)).toBeNull();
  });
});

describe('a phone in another time zone', () => {
  it('shows a dose at local time with the home time beside it', async () => {
    await renderSchedule({ deviceTimeZone: 'America/New_York' });

    expect(await findButton(/^15:00, Capecitabine.*21:00 in Madrid/)).toBeOnTheScreen();
  });

  it('asks nothing when the other zone shows the same time', async () => {
    await renderSchedule({ deviceTimeZone: 'Europe/Paris' });

    await findButton(/^21:00, Capecitabine/);

    expect(screen.queryByText(/Madrid/)).toBeNull();
  });

  it('names the dose that a move would leave out', async () => {
    await renderSchedule({
      medication: { doseTimes: createDoseTimes(['15:00', '21:00']) },
      deviceTimeZone: 'Asia/Tokyo',
      time: '01-12 10:00',
    });

    await pressButton('Use Tokyo time');

    expect(
      await screen.findByText('The 15:00 dose of Capecitabine will be left out'),
    ).toBeOnTheScreen();
  });

  it('warns of a shortened gap before it moves the schedule', async () => {
    await renderSchedule({ deviceTimeZone: 'Asia/Tokyo', time: '01-12 10:00' });

    await pressButton('Use Tokyo time');
    await screen.findByText(/4 h apart instead of 12 h/);
    await pressButton('Move my schedule');

    expect(
      await findButton('21:00, Capecitabine, 3 tablets · 1,500 mg, Upcoming'),
    ).toBeOnTheScreen();
  });
});

describe('visits', () => {
  function renderVisit(origin: 'patient' | 'prescribed') {
    const input: AppointmentInput = {
      kind: 'checkup',
      title: 'Blood test',
      localDate: '2027-01-12',
      localTime: '11:30',
      location: '',
      notes: '',
    };
    return renderSchedule({
      records: { task: [createAppointmentTask(crypto.randomUUID(), origin, input, MADRID)] },
    });
  }

  it('adds one offline', async () => {
    const { server } = await renderSchedule();
    server.dropRequests();

    await pressButton('Add an appointment or check-up');
    fireEvent.changeText(await screen.findByLabelText('What is it for?'), 'Dentist');
    await pickValue(/^Time/, '17:00');
    await pressButton('Save');

    expect(await findButton(/^17:00, Dentist/)).toBeOnTheScreen();
  });

  it('moves an own visit', async () => {
    await renderVisit('patient');

    await pressButton(/^11:30, Blood test/);
    await pressButton('Edit');
    await pickValue(/^Time/, '12:15');
    await pressButton('Save');

    expect(await findButton(/^12:15, Blood test/)).toBeOnTheScreen();
  });

  it('cancels an own visit after a question', async () => {
    await renderVisit('patient');

    await pressButton(/^11:30, Blood test/);
    await pressButton('Cancel visit');
    await pressButton('Remove from my schedule');

    await findButton(/^09:00, Capecitabine/);
    expect(screen.queryByText('Blood test')).toBeNull();
  });

  it('marks the team’s visit as attended', async () => {
    await renderVisit('prescribed');

    await pressButton(/^11:30, Blood test/);
    await pressButton('I attended');

    expect(await findButton(/^11:30, Blood test.*Attended/)).toBeOnTheScreen();
  });
});

it('marks a due dose under a stop rule as "Call first"', async () => {
  const { medication } = startTreatment({ drugId: 'brivudine', name: 'Brivudine' });

  await renderSchedule({
    time: '01-12 10:00',
    records: { medication: [{ ...medication, id: crypto.randomUUID() }] },
  });

  expect(await findButton(/^09:00, Capecitabine.*Call first/)).toBeOnTheScreen();
});
