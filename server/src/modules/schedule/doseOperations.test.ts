import { randomUUID } from 'node:crypto';
import type { Medication } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createScheduleScenario,
  parseMadridTime,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

/** Confirms the 09:00 dose as the phone knew it before `change`, and syncs at 10:00. */
async function confirmOfflineDuring(change: (medication: Medication) => PromiseLike<unknown>) {
  const medication = await scenario.addPrescription();
  const shownTask = await scenario.getTask('01-12 09:00');
  await change(medication);
  scenario.setTime('01-12 10:00');
  await scenario.confirmDose(shownTask);
}

describe('dose.confirm', () => {
  it('stores the intake time and the receipt time', async () => {
    await confirmOfflineDuring(() => Promise.resolve());

    expect(await scenario.getTask('01-12 09:00')).toMatchObject({
      status: 'done',
      doneAt: '2027-01-12T08:00:00.000Z',
      receivedAt: '2027-01-12T09:00:00.000Z',
    });
  });

  it('keeps an intake from a phone that is 20 minutes fast at receipt time, marked uncertain', async () => {
    await scenario.addPrescription();
    scenario.setTime('01-12 08:40');

    await scenario.confirmDose(await scenario.getTask('01-12 09:00'));

    expect(await scenario.getTask('01-12 09:00')).toMatchObject({
      doneAt: '2027-01-12T07:40:00.000Z',
      isTimeUncertain: true,
    });
  });

  it.each([
    ['hold', 'Capecitabine: held dose taken'],
    ['stop', 'Capecitabine: stopped dose taken'],
  ] as const)('is stored with an alert after a %s', async (action, expectedTitle) => {
    await confirmOfflineDuring(medication => scenario.changeStatus(medication, action));

    expect((await scenario.getTask('01-12 09:00')).status).toBe('done');
    expect(await scenario.listAlerts()).toMatchObject([
      { level: 'amber', title: { en: expectedTitle } },
    ]);
  });

  it('stores the amount that was shown, with an alert, after a dose change', async () => {
    const doseTimes = createDoseTimes(['09:00', '21:00'], 2);

    await confirmOfflineDuring(medication =>
      scenario.changePrescription(medication, { doseTimes }),
    );

    expect((await scenario.getTask('01-12 09:00')).dose.quantity).toBe(3);
    expect(await scenario.listAlerts()).toMatchObject([
      {
        detail: { en: 'The patient confirmed 3 tablets · 1,500 mg, taken on 12/01/2027 at 09:00.' },
      },
    ]);
  });

  it('leaves no second dose to take after the time moved', async () => {
    const doseTimes = createDoseTimes(['11:00', '21:00']);

    await confirmOfflineDuring(medication =>
      scenario.changePrescription(medication, { doseTimes }),
    );

    expect(await scenario.listTasks('01-12', '01-12')).toMatchObject([
      { status: 'done' },
      { status: 'pending', localTime: '21:00' },
    ]);
  });

  it('is not asked for again when the hold ends before its due time', async () => {
    const medication = await scenario.addPrescription();
    const shownTask = await scenario.getTask('01-12 09:00');
    await scenario.changeStatus(medication, 'hold');
    await scenario.confirmDose(shownTask, server.clock.now().toISOString());

    await scenario.changeStatus(medication, 'resume');

    expect((await scenario.getTask('01-12 09:00')).status).toBe('done');
  });

  it.each([
    ['01-12 09:30', []],
    ['01-12 09:31', [{ title: { en: 'Capecitabine: dose may have been taken twice' } }]],
  ])('from a second phone for an intake at %s raises %j', async (time, expectedAlerts) => {
    await scenario.addPrescription();
    const shownTask = await scenario.getTask('01-12 09:00');
    scenario.setTime('01-12 10:00');
    await scenario.confirmDose(shownTask);

    await scenario.confirmDose(shownTask, parseMadridTime(time).toISOString());

    expect(await scenario.listAlerts()).toMatchObject(expectedAlerts);
  });

  it('rejects a dose of another patient’s medication', async () => {
    const otherScenario = await createScheduleScenario(server);
    await otherScenario.addPrescription();

    const result = await scenario.confirmDose(await otherScenario.getTask('01-12 09:00'));

    expect(result).toMatchObject({ status: 'rejected', code: 'not_found' });
  });
});

describe('dose.postpone', () => {
  it('rejects the third postponement only', async () => {
    await scenario.addPrescription();
    const payload = { taskId: (await scenario.getTask('01-12 09:00')).id, minutes: 15 } as const;

    const results = await scenario.patient.pushOperations(
      [1, 2, 3].map(() => server.createOperation('dose.postpone', payload)),
    );

    expect(results.map(result => result.code ?? result.status)).toEqual([
      'applied',
      'applied',
      'postpone_not_allowed',
    ]);
  });

  it('does not restore a dose that was held meanwhile', async () => {
    await scenario.changeStatus(await scenario.addPrescription(), 'hold');
    const { id: taskId } = await scenario.getTask('01-12 09:00');

    await scenario.patient.pushOperation('dose.postpone', { taskId, minutes: 30 });

    expect((await scenario.getTask('01-12 09:00')).status).toBe('cancelled');
  });

  it('applies to one of two drugs that are due together', async () => {
    await scenario.addPrescription();
    await scenario.addPrescription({ drugId: null, name: 'Vitamin D' });
    const [firstDose, secondDose] = await scenario.listTasks('01-12', '01-12');
    scenario.setTime('01-12 09:00');

    await scenario.confirmDose(firstDose);
    await scenario.patient.pushOperation('dose.postpone', { taskId: secondDose.id, minutes: 30 });

    const tasks = await scenario.listTasks('01-12', '01-12');
    expect(tasks.map(task => task.status)).toEqual(['done', 'postponed', 'pending', 'pending']);
  });
});

describe('dose.undo', () => {
  it.each([
    ['its skip', 'done', null],
    ['its own confirmation', 'done', '2027-01-12T08:10:00.000Z'],
    ['the stored intake', 'pending', '2027-01-12T08:00:00.000Z'],
  ])('by a second phone of %s leaves a taken dose %s', async (_title, expectedStatus, takenAt) => {
    await confirmOfflineDuring(() => Promise.resolve());
    const { id: taskId } = await scenario.getTask('01-12 09:00');

    await scenario.patient.pushOperation('dose.undo', { taskId, takenAt });

    expect((await scenario.getTask('01-12 09:00')).status).toBe(expectedStatus);
  });

  it('withdraws an intake whose time the server replaced', async () => {
    await scenario.addPrescription();
    const shownTask = await scenario.getTask('01-12 09:00');
    await scenario.confirmDose(shownTask);

    await scenario.patient.pushOperation('dose.undo', {
      taskId: shownTask.id,
      takenAt: shownTask.dueAt,
    });

    expect((await scenario.getTask('01-12 09:00')).status).toBe('pending');
  });

  it('cancels a held dose again and annotates its alert, which stays open', async () => {
    await confirmOfflineDuring(medication => scenario.changeStatus(medication, 'hold'));
    const { id: taskId } = await scenario.getTask('01-12 09:00');

    await scenario.patient.pushOperation('dose.undo', { taskId });

    expect((await scenario.getTask('01-12 09:00')).status).toBe('cancelled');
    expect(await scenario.listAlerts()).toMatchObject([
      { status: 'open', occurrences: [{ retractedAt: server.clock.now() }] },
    ]);
  });
});

describe('dose.logAsNeeded', () => {
  async function logIntakes(times: string[]) {
    const {
      id: medicationId,
      form,
      strength,
    } = await scenario.addPrescription({
      drugId: 'ondansetron',
      name: 'Ondansetron',
      regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 2 },
      doseTimes: [],
    });
    const dose = { quantity: 1, form, strength, extraUnits: null };
    for (const time of times) {
      scenario.setTime(time);
      await scenario.patient.pushOperation('dose.logAsNeeded', {
        taskId: randomUUID(),
        medicationId,
        dose,
        takenAt: parseMadridTime(time).toISOString(),
      });
    }
  }

  it('raises no alert up to the maximum', async () => {
    await logIntakes(['01-12 10:00', '01-12 18:00', '01-13 10:00']);

    expect(await scenario.listAlerts()).toEqual([]);
  });

  it('stores an intake above the maximum and alerts the team', async () => {
    await logIntakes(['01-12 18:00', '01-12 23:00', '01-13 01:00']);

    expect(await scenario.listTasks()).toHaveLength(3);
    expect(await scenario.listAlerts()).toMatchObject([
      { title: { en: 'Ondansetron: 3 doses in 24 h, maximum 2' } },
    ]);
  });
});
