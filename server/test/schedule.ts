import {
  createDoseConfirmation,
  type AppointmentInput,
  type AssignmentInput,
  type Medication,
  type MedicationInput,
  type Task,
} from '@senda/domain';
import {
  createMedicationInput,
  findTask,
  parseMadridTime,
} from '../packages/domain/src/schedule/test/factories';
import type { setUpTestServer } from './testServer';

export {
  createDoseTimes,
  createMedicationInput,
  parseMadridTime,
} from '../packages/domain/src/schedule/test/factories';

export const BLOOD_TEST: AppointmentInput = {
  kind: 'checkup',
  title: 'Blood test',
  localDate: '2027-01-12',
  localTime: '11:30',
  location: '',
  notes: '',
};

const DAILY_TEMPERATURE: AssignmentInput = {
  kind: 'measure',
  refId: 'temperature',
  recurrence: { type: 'daily' },
  timesOfDay: ['10:00'],
  startDate: '2027-01-12',
  endDate: null,
  notes: '',
};

/** Creates a care team with shortcuts for schedule tests. Times are `MM-DD HH:mm` in Madrid. */
export async function createScheduleScenario(server: ReturnType<typeof setUpTestServer>) {
  const { centreId, patient, professional } = await server.createCareTeam();
  const path = `/patients/${patient.id}`;

  function setTime(time: string) {
    server.clock.setTime(parseMadridTime(time).toISOString(), { isFrozen: true });
  }

  async function listTasks(fromDay = '01-01', toDay = '12-31'): Promise<Task[]> {
    const query = { fromDate: `2027-${fromDay}`, toDate: `2027-${toDay}` };
    return (await professional.api.get(`${path}/tasks`).query(query).expect(200)).body.items;
  }

  return {
    centreId,
    patient,
    professional,
    path,
    setTime,
    listTasks,
    getTask: async (scheduledTime: string) => findTask({ tasks: await listTasks() }, scheduledTime),
    addPrescription: async (overrides?: Partial<MedicationInput>): Promise<Medication> =>
      (
        await professional.api
          .post(`${path}/medications`)
          .send(createMedicationInput(overrides))
          .expect(201)
      ).body,
    changeStatus: ({ id }: { id: string }, action: 'hold' | 'resume' | 'stop' | 'retract') =>
      professional.api.post(`${path}/medications/${id}/${action}`).send({ reason: 'Sore hands' }),
    changePrescription: ({ id, revision }: Medication, overrides: Partial<MedicationInput>) =>
      professional.api.put(`${path}/medications/${id}`).send({
        medication: createMedicationInput(overrides),
        reason: 'Lower dose',
        expectedRevision: revision,
      }),
    addAppointment: async (overrides?: Partial<AppointmentInput>): Promise<Task> =>
      (
        await professional.api
          .post(`${path}/appointments`)
          .send({ ...BLOOD_TEST, ...overrides })
          .expect(201)
      ).body,
    postAssignment: (overrides?: Partial<AssignmentInput>) =>
      professional.api.post(`${path}/assignments`).send({ ...DAILY_TEMPERATURE, ...overrides }),
    confirmDose: (task: Task, takenAt = task.dueAt) =>
      patient.pushOperation('dose.confirm', createDoseConfirmation(task, takenAt), takenAt),
    runJobsAt: (time: string) => {
      setTime(time);
      return server.runJobs();
    },
    listAlerts: () =>
      server.prisma.alert.findMany({
        where: { patientId: patient.id },
        include: { occurrences: true },
      }),
  };
}

export type ScheduleScenario = Awaited<ReturnType<typeof createScheduleScenario>>;
