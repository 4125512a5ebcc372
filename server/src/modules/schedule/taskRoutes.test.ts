import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { BLOOD_TEST, createScheduleScenario, type ScheduleScenario } from '../../../test/schedule';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

describe('appointments', () => {
  it('lets the patient move an own visit', async () => {
    const taskId = randomUUID();
    await scenario.patient.pushOperation('appointment.save', { taskId, appointment: BLOOD_TEST });

    await scenario.patient.pushOperation('appointment.save', {
      taskId,
      appointment: { ...BLOOD_TEST, localTime: '17:00' },
    });

    expect(await scenario.listTasks()).toMatchObject([
      { origin: 'patient', dueAt: '2027-01-12T16:00:00.000Z' },
    ]);
  });

  it.each(['appointment.save', 'appointment.cancel'] as const)(
    'refuses the patient’s %s on the team’s visit',
    async type => {
      const { id: taskId } = await scenario.addAppointment();

      const result = await scenario.patient.pushOperation(type, {
        taskId,
        appointment: BLOOD_TEST,
      });

      expect(result).toMatchObject({ status: 'rejected', code: 'appointment_locked' });
    },
  );

  it('lets the patient mark the team’s visit as attended', async () => {
    const { id: taskId } = await scenario.addAppointment();

    await scenario.patient.pushOperation('appointment.setAttended', { taskId, isAttended: true });

    expect(await scenario.listTasks()).toMatchObject([{ status: 'done' }]);
  });

  it('syncs the team’s cancellation to the phone', async () => {
    const { id } = await scenario.addAppointment();
    const { cursor } = await scenario.patient.pullChanges();

    await scenario.professional.api.post(`${scenario.path}/appointments/${id}/cancel`).expect(200);

    expect((await scenario.patient.pullChanges(cursor)).records.task).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  it('does not overwrite a dose that has the same id', async () => {
    await scenario.addPrescription();
    const { id: taskId } = await scenario.getTask('01-12 09:00');

    const result = await scenario.patient.pushOperation('appointment.save', {
      taskId,
      appointment: BLOOD_TEST,
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'not_found' });
  });
});

describe('assignments', () => {
  async function recordTemperature() {
    const id = randomUUID();
    await scenario.patient.pushOperation('measurement.record', {
      id,
      type: 'temperature',
      value1: 36.6,
      value2: null,
      takenAt: START_TIME,
      source: 'manual',
    });
    return id;
  }

  it('gives a questionnaire that is assigned once a single task', async () => {
    await scenario
      .postAssignment({
        kind: 'questionnaire',
        refId: 'weekly-check-in',
        recurrence: { type: 'once' },
      })
      .expect(201);

    expect(await scenario.listTasks()).toMatchObject([
      { kind: 'questionnaire', refId: 'weekly-check-in' },
    ]);
  });

  it.each(['measure', 'questionnaire'] as const)('refuses an unknown %s', async kind => {
    const { body } = await scenario.postAssignment({ kind, refId: 'unknown' }).expect(404);

    expect(body.field).toBe('refId');
  });

  it('refuses a repeated request', async () => {
    await scenario.postAssignment().expect(201);

    const { body } = await scenario.postAssignment().expect(409);

    expect(body.code).toBe('duplicate_assignment');
  });

  it('completes the day’s task when the measurement is recorded', async () => {
    await scenario.postAssignment();

    await recordTemperature();

    expect(await scenario.listTasks('01-12', '01-13')).toMatchObject([
      { status: 'done' },
      { status: 'pending' },
    ]);
  });

  it('reopens the task when that measurement is retracted', async () => {
    await scenario.postAssignment();
    const measurementId = await recordTemperature();

    await scenario.patient.pushOperation('measurement.retract', { measurementId });

    expect((await scenario.getTask('01-12 10:00')).status).toBe('pending');
  });

  it('cancels the open tasks when it is stopped', async () => {
    const { body } = await scenario.postAssignment({ endDate: '2027-01-13' });
    await recordTemperature();

    await scenario.professional.api
      .post(`${scenario.path}/assignments/${body.id}/stop`)
      .expect(204);

    expect(await scenario.listTasks()).toMatchObject([{ status: 'done' }, { status: 'cancelled' }]);
  });
});

describe('listTasks', () => {
  it('refuses a range of more than 400 days', async () => {
    const { body } = await scenario.professional.api
      .get(`${scenario.path}/tasks`)
      .query({ fromDate: '2025-01-01', toDate: '2027-01-01' })
      .expect(400);

    expect(body.field).toBe('toDate');
  });
});
