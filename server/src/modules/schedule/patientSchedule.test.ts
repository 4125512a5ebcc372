import { randomUUID } from 'node:crypto';
import type { PatientStatus } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMedicationInput,
  createScheduleScenario,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';
import { writePatientData } from '../sync/patientWrite';
import { applyPatientStatus } from './patientSchedule';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

describe('applyPatientStatus', () => {
  function setStatus(status: PatientStatus) {
    return writePatientData(server.services, scenario.patient.id, write =>
      applyPatientStatus(write, status),
    );
  }

  beforeEach(async () => {
    await scenario.addPrescription();
    await scenario.postAssignment().expect(201);
    await scenario.addAppointment({ localDate: '2027-01-20' });
    await setStatus('paused');
  });

  it('cancels doses, assigned tasks and visits', async () => {
    const tasks = await scenario.listTasks('01-20', '01-20');

    expect(tasks.map(task => task.cancelReason)).toEqual(['paused', 'paused', 'paused', 'paused']);
  });

  it('leaves the jobs nothing to add or to mark as missed', async () => {
    await scenario.runJobsAt('01-16 08:00');

    expect((await scenario.listTasks()).filter(task => task.status !== 'cancelled')).toEqual([]);
  });

  it('restores the future tasks when the patient is active again', async () => {
    scenario.setTime('01-20 09:30');

    await setStatus('active');

    const tasks = await scenario.listTasks('01-20', '01-20');
    expect(tasks.map(task => task.status)).toEqual(['cancelled', 'pending', 'pending', 'pending']);
  });
});

describe('patient.setTimeZone', () => {
  it('tells the team when the move shortens a gap', async () => {
    await scenario.addPrescription();
    scenario.setTime('01-12 10:00');

    await scenario.patient.pushOperation('patient.setTimeZone', { timeZone: 'Asia/Tokyo' });

    expect(await scenario.listAlerts()).toMatchObject([
      { title: { en: 'Capecitabine: doses 4 h apart after travel' } },
    ]);
  });

  it('applies to the later operations of the same push', async () => {
    await scenario.patient.pushOperations([
      server.createOperation('patient.setTimeZone', { timeZone: 'America/New_York' }),
      server.createOperation('medication.add', {
        medicationId: randomUUID(),
        medication: createMedicationInput(),
      }),
    ]);

    expect((await scenario.getTask('01-12 09:00')).dueAt).toBe('2027-01-12T14:00:00.000Z');
  });

  it('syncs the new zone', async () => {
    await scenario.patient.pushOperation('patient.setTimeZone', { timeZone: 'Asia/Tokyo' });

    expect((await scenario.patient.pullChanges()).records.patient).toMatchObject([
      { timeZone: 'Asia/Tokyo' },
    ]);
  });
});
