import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createMedicationInput,
  createScheduleScenario,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';
import { extendTasks } from './jobs';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  // The jobs cover every patient, so those of earlier tests would only slow them down.
  await server.prisma.patient.deleteMany();
  scenario = await createScheduleScenario(server);
});

describe('markMissedDoses', () => {
  it.each([
    ['01-12 12:00', 'pending'],
    ['01-12 12:01', 'missed'],
  ])('at %s stores a 09:00 dose as %s', async (time, expectedStatus) => {
    await scenario.addPrescription();

    await scenario.runJobsAt(time);

    expect((await scenario.getTask('01-12 09:00')).status).toBe(expectedStatus);
  });

  it('reaches a patient whose doses lie beyond the first page', async () => {
    const times = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];
    for (const name of ['First', 'Second']) {
      await scenario.addPrescription({ drugId: null, name, doseTimes: createDoseTimes(times) });
    }
    const laterScenario = await createScheduleScenario(server);
    await laterScenario.addPrescription({ startDate: '2027-02-20' });

    await scenario.runJobsAt('02-20 13:00');

    expect((await laterScenario.getTask('02-20 09:00')).status).toBe('missed');
  });

  it('does not count the doses of a patient who has not activated the app', async () => {
    const { id } = await server.createUnactivatedPatient(scenario.centreId, {
      careTeam: [scenario.professional.id],
    });
    await scenario.professional.api
      .post(`/patients/${id}/medications`)
      .send(createMedicationInput())
      .expect(201);

    await scenario.runJobsAt('01-14 08:00');

    const { body } = await scenario.professional.api.get(`/patients/${id}/medications`);
    expect(body.items[0].adherence.dueCount).toBe(0);
  });
});

describe('adherence alerts', () => {
  it('raises none for one missed dose', async () => {
    await scenario.addPrescription();

    await scenario.runJobsAt('01-12 12:01');

    expect(await scenario.listAlerts()).toEqual([]);
  });

  it('keeps one amber alert while further doses are missed', async () => {
    await scenario.addPrescription();

    for (const time of ['01-12 12:01', '01-13 00:01', '01-13 00:06', '01-13 12:01']) {
      await scenario.runJobsAt(time);
    }

    expect(await scenario.listAlerts()).toMatchObject([
      { level: 'amber', title: { en: '3 doses missed in a row' } },
    ]);
  });

  it('counts a skipped dose after a missed one', async () => {
    await scenario.addPrescription();
    await scenario.runJobsAt('01-12 21:00');
    const { id: taskId } = await scenario.getTask('01-12 21:00');

    await scenario.patient.pushOperation('dose.skip', { taskId, reason: 'ran_out', note: '' });

    expect(await scenario.listAlerts()).toMatchObject([
      { title: { en: '2 doses not taken in a row' } },
    ]);
  });

  it('raises none when a dose was taken between two missed ones', async () => {
    await scenario.addPrescription();
    scenario.setTime('01-12 21:00');
    await scenario.confirmDose(await scenario.getTask('01-12 21:00'));

    await scenario.runJobsAt('01-13 12:01');

    expect(await scenario.listAlerts()).toEqual([]);
  });

  it.each([
    ['01-12 08:30', true],
    ['01-12 23:00', false],
  ])(
    'after a last sync at %s, says that the phone has not synced: %s',
    async (syncTime, isExpected) => {
      await scenario.addPrescription();
      scenario.setTime(syncTime);
      await scenario.patient.pullChanges();

      await scenario.runJobsAt('01-13 00:01');

      const [alert] = await scenario.listAlerts();
      expect(JSON.stringify(alert.detail).includes('has not synced since')).toBe(isExpected);
    },
  );

  it('raises none for a patient’s own drug', async () => {
    await scenario.patient.pushOperation('medication.add', {
      medicationId: randomUUID(),
      medication: createMedicationInput(),
    });

    await scenario.runJobsAt('01-13 00:01');

    expect(await scenario.listAlerts()).toEqual([]);
  });

  it('is annotated when a late confirmation replaces the missed dose', async () => {
    await scenario.addPrescription();
    await scenario.runJobsAt('01-13 00:01');

    await scenario.confirmDose(await scenario.getTask('01-12 21:00'));

    expect(await scenario.listAlerts()).toMatchObject([
      { occurrences: [{ retractedAt: server.clock.now() }] },
    ]);
  });
});

describe('extendTasks', () => {
  it('keeps tasks 60 days ahead', async () => {
    await scenario.addPrescription();

    await scenario.runJobsAt('01-15 00:07');

    expect((await scenario.listTasks()).at(-1).localDate).toBe('2027-03-16');
  });

  it('extends recurring assignments too', async () => {
    await scenario.postAssignment().expect(201);

    await scenario.runJobsAt('01-13 00:07');

    expect((await scenario.listTasks()).at(-1).localDate).toBe('2027-03-14');
  });

  it('schedules a prescription that started beyond the horizon', async () => {
    await scenario.addPrescription({ startDate: '2027-03-20' });

    await scenario.runJobsAt('01-19 00:07');

    expect(await scenario.listTasks()).toHaveLength(2);
  });

  it('stops writing once the tasks reach the end date', async () => {
    await scenario.addPrescription({ endDate: '2027-03-14' });
    await scenario.postAssignment({ endDate: '2027-03-14' }).expect(201);
    await scenario.runJobsAt('01-13 00:07');
    const { cursor } = await scenario.patient.pullChanges();

    scenario.setTime('01-14 00:07');
    await extendTasks(server.services);

    expect((await scenario.patient.pullChanges(cursor)).cursor).toBe(cursor);
  });

  it('corrects a due time that came from older zone rules', async () => {
    await scenario.addPrescription();
    const { id, dueAt: expectedDueAt } = await scenario.getTask('01-20 09:00');
    await server.prisma.task.updateMany({ where: { id }, data: { dueAt: '2027-01-20T07:00:00Z' } });
    await server.prisma.medication.updateMany({ data: { zoneDataVersion: '2020a' } });

    await scenario.runJobsAt('01-13 00:07');

    expect((await scenario.getTask('01-20 09:00')).dueAt).toBe(expectedDueAt);
  });

  it('writes nothing on a second run of the same day', async () => {
    await scenario.addPrescription();
    await scenario.runJobsAt('01-13 00:07');
    const { cursor } = await scenario.patient.pullChanges();

    await scenario.runJobsAt('01-13 01:07');

    expect((await scenario.patient.pullChanges(cursor)).cursor).toBe(cursor);
  });
});
