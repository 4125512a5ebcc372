import { addDays, countDaysBetween, DAYS_PER_WEEK, getLocalDate } from '../common';
import {
  calculateAdherence,
  isTaskOpen,
  type Adherence,
  type Medication,
  type Task,
} from '../schedule';
import { symptomActionSchema, type SymptomReport } from '../symptoms';
import type { DoseCell, PatientOverview, RecordPeriod, SymptomCell } from './schemas';

const MAX_COLUMN_COUNT = 14;

export interface OverviewInput {
  period: RecordPeriod;
  timeZone: string;
  now: Date;
  medications: readonly Medication[];
  /** The tasks and reports of `period`, oldest first. */
  tasks: readonly Task[];
  symptomReports: readonly SymptomReport[];
}

function createColumns(period: RecordPeriod): Pick<PatientOverview, 'columns' | 'daysPerColumn'> {
  const dayCount = countDaysBetween(period.fromDate, period.toDate) + 1;
  const weeksPerColumn = Math.ceil(dayCount / (MAX_COLUMN_COUNT * DAYS_PER_WEEK));
  const daysPerColumn = dayCount <= MAX_COLUMN_COUNT ? 1 : weeksPerColumn * DAYS_PER_WEEK;
  const columns = Array.from({ length: Math.ceil(dayCount / daysPerColumn) }, (_, index) => ({
    fromDate: addDays(period.fromDate, index * daysPerColumn),
    toDate: addDays(period.fromDate, Math.min((index + 1) * daysPerColumn, dayCount) - 1),
  }));
  return { columns, daysPerColumn };
}

function splitByColumn<Item>(
  items: readonly Item[],
  columns: RecordPeriod[],
  getDate: (item: Item) => string,
): Item[][] {
  const datedItems = items.map(item => ({ item, date: getDate(item) }));
  return columns.map(({ fromDate, toDate }) =>
    datedItems.filter(({ date }) => date >= fromDate && date <= toDate).map(({ item }) => item),
  );
}

function isHeldDose(task: Task): boolean {
  return task.cancelReason === 'held' || task.cancelReason === 'paused';
}

function getDoseCellStatus(doses: Task[], adherence: Adherence, now: Date): DoseCell['status'] {
  const intakes = doses.filter(dose => dose.status === 'done');
  if (intakes.some(dose => dose.cancelReason !== null)) {
    return 'unexpected';
  }
  if (intakes.length > 0) {
    return adherence.takenCount < adherence.dueCount ? 'partial' : 'taken';
  }
  if (adherence.dueCount > 0) {
    return doses.every(dose => dose.status === 'skipped') ? 'skipped' : 'missed';
  }
  if (doses.some(dose => isTaskOpen(dose, now))) {
    return 'pending';
  }
  if (doses.some(dose => dose.status === 'withheld')) {
    return 'withheld';
  }
  return doses.some(isHeldDose) ? 'held' : 'none';
}

function createDoseCell(doses: Task[], now: Date): DoseCell {
  const adherence = calculateAdherence(doses, now);
  const intakeCount = doses.filter(dose => dose.status === 'done').length;
  return { status: getDoseCellStatus(doses, adherence, now), adherence, intakeCount };
}

/** Groups by `doseIndex`, so that a dose whose time was moved stays in one row. */
function splitByTimeOfDay(doses: Task[]): { time: string | null; doses: Task[] }[] {
  return [...new Set(doses.map(dose => dose.doseIndex))]
    .map(doseIndex => {
      const rowDoses = doses.filter(dose => dose.doseIndex === doseIndex);
      const latestTime = rowDoses.at(-1)?.localTime ?? null;
      return { time: doseIndex === null ? null : latestTime, doses: rowDoses };
    })
    .sort((first, second) => (first.time ?? '').localeCompare(second.time ?? ''));
}

/** Shows the highest grade, and links to the most urgent report: grade is not urgency. */
function createSymptomCell(reports: SymptomReport[]): SymptomCell | null {
  const actions = symptomActionSchema.options;
  const worstReport = [...reports]
    .sort(
      (first, second) =>
        actions.indexOf(first.action) - actions.indexOf(second.action) ||
        first.grade - second.grade,
    )
    .at(-1);
  if (!worstReport) {
    return null;
  }
  const grade = Math.max(...reports.map(report => report.grade));
  return { reportId: worstReport.id, action: worstReport.action, grade };
}

function createSymptomRows(
  input: OverviewInput,
  columns: RecordPeriod[],
): PatientOverview['symptoms'] {
  const reports = input.symptomReports.filter(report => report.retractedAt === null);
  const titlesByCategory = new Map(reports.map(report => [report.category, report.title]));
  return [...titlesByCategory].map(([category, title]) => ({
    category,
    title,
    cells: splitByColumn(
      reports.filter(report => report.category === category),
      columns,
      report => getLocalDate(report.createdAt, input.timeZone),
    ).map(createSymptomCell),
  }));
}

/** Arranges doses and symptom grades on one axis of at most 14 columns. */
export function buildPatientOverview(input: OverviewInput): PatientOverview {
  const { columns, daysPerColumn } = createColumns(input.period);
  const shownDoses = input.tasks.filter(
    task => task.kind === 'dose' && (task.status !== 'cancelled' || isHeldDose(task)),
  );

  const medications = input.medications.flatMap(({ id, drugId, name, origin }) => {
    const doses = shownDoses.filter(dose => dose.refId === id);
    const groups = daysPerColumn === 1 ? splitByTimeOfDay(doses) : [{ time: null, doses }];
    const rows = groups.map(group => ({
      time: group.time,
      cells: splitByColumn(group.doses, columns, dose => dose.localDate).map(cellDoses =>
        createDoseCell(cellDoses, input.now),
      ),
    }));
    const isAsNeeded = doses.every(dose => dose.isAsNeeded);
    return doses.length > 0 ? [{ id, drugId, name, origin, isAsNeeded, rows }] : [];
  });

  return {
    columns,
    daysPerColumn,
    medications: [
      ...medications.filter(medication => medication.origin === 'prescribed'),
      ...medications.filter(medication => medication.origin === 'patient'),
    ],
    symptoms: createSymptomRows(input, columns),
  };
}
