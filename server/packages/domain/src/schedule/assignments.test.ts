import { describe, expect, it } from 'vitest';
import { findTask, MADRID, parseMadridTime } from './test/factories';
import {
  completeMatchingTask,
  createInitialAssignmentTasks,
  reopenCompletedTask,
  type TaskCompletion,
} from './assignments';
import { mergeTasks } from './tasks';
import type { Assignment, Recurrence, Task } from './taskSchemas';

function createTasks(overrides: Partial<Assignment> = {}): Task[] {
  const now = parseMadridTime('01-12 07:00');
  const assignment: Assignment = {
    id: '3f6b1d20-9c4e-4a75-b812-6e5d4c3b2a10',
    kind: 'measure',
    refId: 'temperature',
    title: 'Temperature',
    recurrence: { type: 'daily' },
    timesOfDay: ['08:00', '20:00'],
    startDate: '2027-01-12',
    endDate: null,
    notes: '',
    createdAt: now.toISOString(),
    stoppedAt: null,
    ...overrides,
  };
  return createInitialAssignmentTasks(assignment, { timeZone: MADRID, status: 'active' }, now);
}

function createReading(time: string): TaskCompletion {
  return {
    kind: 'measure',
    refId: 'temperature',
    completedAt: parseMadridTime(time).toISOString(),
  };
}

function markDone(tasks: Task[], scheduledTime: string, doneAt: string): Task[] {
  return mergeTasks(tasks, [{ ...findTask({ tasks }, scheduledTime), status: 'done', doneAt }]);
}

describe('createInitialAssignmentTasks', () => {
  it.each<[Recurrence, string[]]>([
    [{ type: 'once' }, ['2027-01-12']],
    [{ type: 'weekdays', weekdays: [5] }, ['2027-01-15', '2027-01-22']],
    [{ type: 'interval', intervalDays: 14 }, ['2027-01-12', '2027-01-26']],
  ])('schedules %j on %j', (recurrence, expectedDates) => {
    const tasks = createTasks({ recurrence, timesOfDay: ['10:00'], endDate: '2027-01-26' });

    expect(tasks.map(task => task.localDate)).toEqual(expectedDates);
  });
});

describe('completeMatchingTask', () => {
  it('completes the nearest task of the day', () => {
    expect(completeMatchingTask(createTasks(), createReading('01-12 18:00'), MADRID)).toMatchObject(
      {
        localDate: '2027-01-12',
        localTime: '20:00',
        status: 'done',
      },
    );
  });

  it('does not complete the evening task with a repeated morning reading', () => {
    const tasks = markDone(createTasks(), '01-12 08:00', '2027-01-12T07:00:00.000Z');

    expect(completeMatchingTask(tasks, createReading('01-12 08:10'), MADRID)).toBeNull();
  });

  it('ignores the tasks of another measurement type', () => {
    const tasks = createTasks({ refId: 'weight' });

    expect(completeMatchingTask(tasks, createReading('01-12 08:00'), MADRID)).toBeNull();
  });

  it('does not complete tomorrow’s measurement', () => {
    const tasks = createTasks({ startDate: '2027-01-13' });

    expect(completeMatchingTask(tasks, createReading('01-12 20:00'), MADRID)).toBeNull();
  });

  it('credits a reading just after midnight to the late task of the day before', () => {
    const tasks = createTasks({ timesOfDay: ['23:00'] });

    const task = completeMatchingTask(tasks, createReading('01-13 00:20'), MADRID);

    expect(task?.localDate).toBe('2027-01-12');
  });

  it('completes a weekly questionnaire that is answered a day late', () => {
    const source = { kind: 'questionnaire', refId: 'weekly-check-in' } as const;
    const recurrence = { type: 'interval', intervalDays: 7 } as const;
    const tasks = createTasks({ ...source, recurrence, timesOfDay: ['10:00'] });

    const task = completeMatchingTask(
      tasks,
      { ...createReading('01-13 18:00'), ...source },
      MADRID,
    );

    expect(task?.localDate).toBe('2027-01-12');
  });
});

describe('reopenCompletedTask', () => {
  const reading = createReading('01-12 08:05');
  const tasks = markDone(createTasks(), '01-12 08:00', reading.completedAt);

  it('reopens the task that the retracted entry completed', () => {
    expect(reopenCompletedTask(tasks, reading, [], MADRID)).toMatchObject({
      status: 'pending',
      doneAt: null,
    });
  });

  it.each([
    ['01-12 08:10', 'done'],
    ['01-12 19:00', 'pending'],
  ])('with a remaining reading at %s leaves the morning task %s', (time, expectedStatus) => {
    expect(reopenCompletedTask(tasks, reading, [createReading(time)], MADRID)?.status).toBe(
      expectedStatus,
    );
  });

  it('leaves a task that another entry completed', () => {
    expect(reopenCompletedTask(tasks, createReading('01-12 08:20'), [reading], MADRID)).toBeNull();
  });
});
