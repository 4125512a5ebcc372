import {
  addDays,
  createInitialDoseTasks,
  createMedication,
  findShortenedGaps,
  getLocalDate,
  getPatternLengthDays,
  isTaskOpen,
  mergeTasks,
  planDoseTasks,
  reconcileDoseTasks,
  reviseMedication,
  type LocalDateRange,
  type Medication,
  type MedicationInput,
  type ShortenedGap,
  type Task,
} from '@senda/domain';

/** Task ids derive from a medication id, which the server has not assigned yet. */
export const UNSAVED_MEDICATION_ID = 'unsaved';

export interface PrescriptionPreview {
  medication: Medication;
  nextDose: Task | null;
  shortenedGap: ShortenedGap | null;
  listDoses: (range: LocalDateRange) => Task[];
}

interface PreviewContext {
  /** Null for a new prescription. */
  stored: { medication: Medication; tasks: Task[] } | null;
  timeZone: string;
  now: Date;
}

/** Runs the functions that the server will run, as if neither drug nor patient were on hold. */
export function previewPrescription(
  input: MedicationInput,
  { stored, timeZone, now }: PreviewContext,
): PrescriptionPreview {
  const patient = { timeZone, status: 'active' } as const;
  const today = getLocalDate(now, timeZone);
  const storedTasks = stored?.tasks ?? [];
  const medication: Medication = stored
    ? { ...reviseMedication(stored.medication, input), status: 'active' }
    : createMedication(
        { id: UNSAVED_MEDICATION_ID, origin: 'prescribed', prescriberName: null },
        input,
        now,
      );
  const changedTasks = stored
    ? reconcileDoseTasks(medication, storedTasks, patient, now)
    : createInitialDoseTasks(medication, patient, now);
  const todayDoses = mergeTasks(storedTasks, changedTasks).filter(
    task => task.localDate === today && task.status !== 'cancelled' && !task.isAsNeeded,
  );

  function listDoses(range: LocalDateRange): Task[] {
    const laterDoses = planDoseTasks(medication, range, timeZone).filter(
      task => task.localDate > today,
    );
    return [...todayDoses, ...laterDoses];
  }

  const fromDate = input.startDate > today ? input.startDate : today;
  const upcomingDoses = listDoses({
    fromDate,
    toDate: addDays(fromDate, getPatternLengthDays(input.regimen)),
  });
  return {
    medication,
    nextDose: upcomingDoses.find(task => !stored || isTaskOpen(task, now)) ?? null,
    shortenedGap: findShortenedGaps(storedTasks, changedTasks)[0] ?? null,
    listDoses,
  };
}
