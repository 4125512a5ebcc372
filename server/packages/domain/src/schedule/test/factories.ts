import {
  confirmDose,
  createDoseConfirmation,
  createInitialDoseTasks,
  createMedication,
  getLocalTime,
  mergeTasks,
  reconcileDoseTasks,
  reviseMedication,
  setMedicationStatus,
  toInstant,
  type DoseTimeInput,
  type Medication,
  type MedicationInput,
  type SchedulePatient,
  type Task,
} from '../..';

export const MADRID = 'Europe/Madrid';
export const MEDICATION_ID = '0b8f5c1e-3d52-4a67-8c19-7e4f2a6d9b30';

/** A medication with its stored tasks. */
export interface Treatment {
  medication: Medication;
  patient: SchedulePatient;
  tasks: Task[];
}

/** Parses `MM-DD HH:mm` as a wall-clock time of 2027 in Madrid. */
export function parseMadridTime(text: string): Date {
  return new Date(toInstant(`2027-${text.slice(0, 5)}`, text.slice(6), MADRID));
}

export function createDoseTimes(times: string[], quantity = 3): DoseTimeInput[] {
  return times.map(time => ({ time, quantity }));
}

/** Defaults to 3 tablets at 09:00 and 21:00, every day from 12 January 2027. */
export function createMedicationInput(overrides: Partial<MedicationInput> = {}): MedicationInput {
  return {
    drugId: 'capecitabine',
    name: 'Capecitabine',
    strength: '500 mg',
    form: 'tablet',
    regimen: { type: 'daily' },
    doseTimes: createDoseTimes(['09:00', '21:00']),
    startDate: '2027-01-12',
    endDate: null,
    notes: '',
    ...overrides,
  };
}

export function startTreatment(
  overrides: Partial<MedicationInput> = {},
  now = parseMadridTime('01-12 08:00'),
  timeZone = MADRID,
): Treatment {
  const patient: SchedulePatient = { timeZone, status: 'active' };
  const medication = createMedication(
    { id: MEDICATION_ID, origin: 'prescribed', prescriberName: 'Elena Ruiz' },
    createMedicationInput(overrides),
    now,
  );
  return { medication, patient, tasks: createInitialDoseTasks(medication, patient, now) };
}

export function reconcileTreatment(treatment: Treatment, now: Date): Treatment {
  const { medication, tasks, patient } = treatment;
  const changedTasks = reconcileDoseTasks(medication, tasks, patient, now);
  return { ...treatment, tasks: mergeTasks(tasks, changedTasks) };
}

export function changeTreatment(
  treatment: Treatment,
  overrides: Partial<MedicationInput>,
  now: Date,
): Treatment {
  const medication = reviseMedication(treatment.medication, {
    ...treatment.medication,
    ...overrides,
  });
  return reconcileTreatment({ ...treatment, medication }, now);
}

export function setTreatmentStatus(
  treatment: Treatment,
  status: Medication['status'],
  now: Date,
): Treatment {
  const medication = setMedicationStatus(treatment.medication, status, now);
  return reconcileTreatment({ ...treatment, medication }, now);
}

/** Finds the task scheduled for `MM-DD HH:mm`. */
export function findTask({ tasks }: { tasks: Task[] }, scheduledTime: string): Task {
  const task = tasks.find(
    ({ localDate, localTime }) => `${localDate} ${localTime}` === `2027-${scheduledTime}`,
  );
  if (!task) {
    throw new Error(`No task has scheduledTime ${scheduledTime}`);
  }
  return task;
}

export function takeDose(
  treatment: Treatment,
  scheduledTime: string,
  now = parseMadridTime(scheduledTime),
): Treatment {
  const task = findTask(treatment, scheduledTime);
  const confirmation = createDoseConfirmation(task, now.toISOString());
  const doneTask = confirmDose(task, confirmation, { ...treatment, now });
  return { ...treatment, tasks: mergeTasks(treatment.tasks, [doneTask]) };
}

/** Lists `HH:mm status` for the tasks of `MM-DD` that are not cancelled. */
export function describeDay({ tasks, patient }: Treatment, day: string): string[] {
  return tasks
    .filter(task => task.localDate === `2027-${day}` && task.status !== 'cancelled')
    .map(task => `${getLocalTime(task.dueAt, patient.timeZone)} ${task.status}`);
}
