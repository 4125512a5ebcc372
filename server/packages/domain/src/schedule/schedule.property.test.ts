import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  changeTreatment,
  createDoseTimes,
  reconcileTreatment,
  setTreatmentStatus,
  startTreatment,
  type Treatment,
} from './test/factories';
import { addDays, getLocalDate, HOUR_MS, MINUTE_MS, toInstant } from '../common';
import { confirmDose, createDoseConfirmation } from './doseAnswers';
import type { Regimen } from './medicationSchemas';
import { getExtensionRange, reconcileDoseTasks, TASK_HORIZON_DAYS } from './reconciliation';
import { mergeTasks } from './tasks';
import type { Task } from './taskSchemas';
import { isTaskOpen } from './taskStatus';
import { moveTasksToTimeZone } from './timeZoneMove';

const RUN_OPTIONS = { seed: 20270112, numRuns: 60 };

/** Includes a clock change at midnight, a 30-minute change, and both sides of the date line. */
const timeZoneArbitrary = fc.constantFrom(
  'Europe/Madrid',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const regimenArbitrary: fc.Arbitrary<Regimen> = fc.oneof(
  fc.constant({ type: 'daily' as const }),
  fc.record({
    type: fc.constant('onOff' as const),
    daysOn: fc.integer({ min: 1, max: 28 }),
    daysOff: fc.integer({ min: 1, max: 14 }),
  }),
  fc.record({
    type: fc.constant('cycleDays' as const),
    lengthDays: fc.integer({ min: 21, max: 42 }),
    doseDays: fc.uniqueArray(fc.integer({ min: 1, max: 21 }), { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('weekdays' as const),
    weekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 }),
  }),
);

const timesArbitrary = fc.uniqueArray(
  fc.constantFrom('00:00', '00:30', '02:15', '02:30', '09:00', '14:00', '21:00', '23:30'),
  { minLength: 2, maxLength: 2 },
);

const startArbitrary = fc.record({
  regimen: regimenArbitrary,
  times: timesArbitrary,
  timeZone: timeZoneArbitrary,
  now: fc.date({ min: new Date('2027-01-01'), max: new Date('2028-03-31'), noInvalidDate: true }),
});

const eventArbitrary = fc.record({
  type: fc.constantFrom('held', 'active', 'changeTimes', 'moveTimeZone', 'confirm'),
  delayMinutes: fc.integer({ min: 1, max: 1800 }),
  times: timesArbitrary,
  timeZone: timeZoneArbitrary,
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Start = ValueOf<typeof startArbitrary>;
type TreatmentEvent = ValueOf<typeof eventArbitrary>;

function createTreatment({ regimen, times, timeZone, now }: Start): Treatment {
  const startDate = getLocalDate(now, timeZone);
  return startTreatment({ regimen, doseTimes: createDoseTimes(times), startDate }, now, timeZone);
}

function applyEvent(treatment: Treatment, event: TreatmentEvent, now: Date): Treatment {
  switch (event.type) {
    case 'changeTimes':
      return changeTreatment(treatment, { doseTimes: createDoseTimes(event.times) }, now);
    case 'moveTimeZone': {
      const { changedTasks } = moveTasksToTimeZone(treatment.tasks, event.timeZone, now);
      const patient = { ...treatment.patient, timeZone: event.timeZone };
      const tasks = mergeTasks(treatment.tasks, changedTasks);
      return reconcileTreatment({ ...treatment, patient, tasks }, now);
    }
    case 'confirm': {
      const doneTasks = treatment.tasks
        .filter(task => isTaskOpen(task, now))
        .slice(0, 1)
        .map(task =>
          confirmDose(task, createDoseConfirmation(task, now.toISOString()), { ...treatment, now }),
        );
      return { ...treatment, tasks: mergeTasks(treatment.tasks, doneTasks) };
    }
    default:
      return setTreatmentStatus(treatment, event.type, now);
  }
}

/** Calls `check` after each event of random histories. */
function checkEachEvent(check: (before: Treatment, after: Treatment, now: Date) => void): void {
  fc.assert(
    fc.property(startArbitrary, fc.array(eventArbitrary, { maxLength: 8 }), (start, events) => {
      let treatment = createTreatment(start);
      let { now } = start;
      for (const event of events) {
        now = new Date(now.getTime() + event.delayMinutes * MINUTE_MS);
        const before = reconcileTreatment(treatment, now);
        treatment = applyEvent(before, event, now);
        check(before, treatment, now);
      }
    }),
    RUN_OPTIONS,
  );
}

/** An independent statement of each regimen. */
function isExpectedDoseDay(regimen: Regimen, startDate: string, dayIndex: number): boolean {
  switch (regimen.type) {
    case 'onOff':
      return dayIndex % (regimen.daysOn + regimen.daysOff) < regimen.daysOn;
    case 'cycleDays':
      return regimen.doseDays.some(day => (dayIndex - day + 1) % regimen.lengthDays === 0);
    case 'weekdays':
      return regimen.weekdays.some(
        weekday => weekday % 7 === (new Date(startDate).getUTCDay() + dayIndex) % 7,
      );
    default:
      return true;
  }
}

function listSortedIds(tasks: Task[]): string[] {
  return tasks.map(task => task.id).sort();
}

describe('any regimen in any zone', () => {
  it('has exactly one task for each dose day and time of day', () => {
    fc.assert(
      fc.property(startArbitrary, start => {
        const { medication, tasks } = createTreatment(start);
        const expectedDoses = Array.from({ length: TASK_HORIZON_DAYS + 1 }, (_, index) => index)
          .filter(dayIndex => isExpectedDoseDay(start.regimen, medication.startDate, dayIndex))
          .flatMap(index => start.times.map(time => addDays(medication.startDate, index) + time));

        const doses = tasks.map(task => task.localDate + task.localTime);

        expect(doses.sort()).toEqual(expectedDoses.sort());
        expect(new Set(listSortedIds(tasks)).size).toBe(tasks.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps a daily dose 23 to 25 h after the previous one', () => {
    fc.assert(
      fc.property(startArbitrary, start => {
        const times = start.times.slice(0, 1);
        const { tasks } = createTreatment({ ...start, times, regimen: { type: 'daily' } });

        const dueTimesMs = tasks.map(task => Date.parse(task.dueAt));
        const gapsMs = dueTimesMs.slice(1).map((dueMs, index) => dueMs - (dueTimesMs[index] ?? 0));

        expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(23 * HOUR_MS);
        expect(Math.max(...gapsMs)).toBeLessThanOrEqual(25 * HOUR_MS);
      }),
      RUN_OPTIONS,
    );
  });

  it('derives the same task ids on a phone and a server whose zones and clocks differ', () => {
    fc.assert(
      fc.property(startArbitrary, timeZoneArbitrary, (start, serverTimeZone) => {
        const startDate = addDays(getLocalDate(start.now, start.timeZone), 5);
        const input = {
          regimen: start.regimen,
          doseTimes: createDoseTimes(start.times),
          startDate,
          endDate: addDays(startDate, 45),
        };
        const serverNow = new Date(start.now.getTime() + 48 * HOUR_MS);

        const phone = startTreatment(input, start.now, start.timeZone);
        const server = startTreatment(input, serverNow, serverTimeZone);

        expect(listSortedIds(phone.tasks)).toEqual(listSortedIds(server.tasks));
      }),
      RUN_OPTIONS,
    );
  });
});

describe('getExtensionRange', () => {
  it('covers every task that a full reconciliation changes, after any zone move and delay', () => {
    const delayHoursArbitrary = fc.oneof(fc.nat(48), fc.nat(90 * 24));
    fc.assert(
      fc.property(
        startArbitrary,
        timeZoneArbitrary,
        delayHoursArbitrary,
        (start, timeZone, delayHours) => {
          const { medication, tasks: initialTasks } = createTreatment(start);
          const { changedTasks } = moveTasksToTimeZone(initialTasks, timeZone, start.now);
          const tasks = mergeTasks(initialTasks, changedTasks);
          const patient = { timeZone, status: 'active' as const };
          const dueAt = new Date(
            toInstant(addDays(medication.startDate, 1), '00:00', start.timeZone),
          );
          const now = new Date(dueAt.getTime() + delayHours * HOUR_MS);

          const range = getExtensionRange(timeZone, dueAt, now);

          const tasksInRange = tasks.filter(task => task.localDate >= range.fromDate);
          expect(reconcileDoseTasks(medication, tasksInRange, patient, now, range)).toEqual(
            reconcileDoseTasks(medication, tasks, patient, now),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });
});

describe('any history of holds, time changes, zone moves and intakes', () => {
  it('never gives a date more doses than times of day', () => {
    checkEachEvent((_before, { tasks }) => {
      const dates = tasks.map(task => task.localDate).sort();

      expect(dates.filter((date, index) => date === dates[index + 2])).toEqual([]);
    });
  });

  it('never alters a taken or missed dose', () => {
    checkEachEvent((before, after, now) => {
      const history = before.tasks.filter(
        task => task.status !== 'cancelled' && !isTaskOpen(task, now),
      );

      expect(after.tasks).toEqual(expect.arrayContaining(history));
    });
  });

  it('asks for every future dose while active and for none while held', () => {
    checkEachEvent((_before, { medication, tasks }, now) => {
      const unexpectedStatus = medication.status === 'active' ? 'cancelled' : 'pending';
      const futureTasks = tasks.filter(task => task.dueAt > now.toISOString());

      expect(futureTasks.filter(task => task.status === unexpectedStatus)).toEqual([]);
    });
  });

  it('leaves nothing for a second reconciliation to change', () => {
    checkEachEvent((_before, { medication, tasks, patient }, now) => {
      expect(reconcileDoseTasks(medication, tasks, patient, now)).toEqual([]);
    });
  });
});
