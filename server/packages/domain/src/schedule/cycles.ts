import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../common';
import { MAX_CYCLE_LENGTH_DAYS, type MedicationInput, type Regimen } from './medicationSchemas';
import { isDoseDate, listDatesInRange, type DoseCycle, type DoseSchedule } from './occurrences';

const DAY_RANGE_PATTERN = /^(\d{1,3})(?:-(\d{1,3}))?$/;

/** The fields that decide when doses fall; both `Medication` and `MedicationInput` have them. */
export type DosingPlan = Pick<
  MedicationInput,
  'regimen' | 'doseTimes' | 'startDate' | 'endDate' | 'firstDoseTime' | 'firstCycleNumber'
>;

export interface CycleDay extends DoseCycle {
  cycleNumber: number;
  /** 1-based. */
  dayNumber: number;
  isRestDay: boolean;
  /** First rest day after the given date, or null when the treatment ends before one. */
  nextRestDate: string | null;
  /** First dose day after the given date, or null when the treatment ends before one. */
  nextDoseDate: string | null;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function getRegimenCycle(regimen: Regimen): DoseCycle | null {
  switch (regimen.type) {
    case 'onOff':
      return {
        lengthDays: regimen.daysOn + regimen.daysOff,
        doseDays: listIntegers(1, regimen.daysOn),
      };
    case 'cycleDays':
      return { lengthDays: regimen.lengthDays, doseDays: regimen.doseDays };
    default:
      return null;
  }
}

export function getDoseSchedule(plan: DosingPlan): DoseSchedule {
  return {
    startDate: plan.startDate,
    endDate: plan.endDate ?? undefined,
    timesOfDay: plan.doseTimes.map(doseTime => doseTime.time),
    cycle: getRegimenCycle(plan.regimen) ?? undefined,
    weekdays: plan.regimen.type === 'weekdays' ? plan.regimen.weekdays : undefined,
    firstDoseTime: plan.firstDoseTime ?? undefined,
  };
}

/** Number of days after which the pattern of dose days repeats. */
export function getPatternLengthDays(regimen: Regimen): number {
  return getRegimenCycle(regimen)?.lengthDays ?? DAYS_PER_WEEK;
}

/** Counts calendar days, so a hold does not extend a cycle. Null outside a cyclic treatment. */
export function getCycleDay(plan: DosingPlan, localDate: string): CycleDay | null {
  const schedule = getDoseSchedule(plan);
  const { cycle } = schedule;
  const isWithinTreatment = (date: string): boolean =>
    date >= plan.startDate && (plan.endDate === null || date <= plan.endDate);
  if (!cycle || !isWithinTreatment(localDate)) {
    return null;
  }
  const elapsedDays = countDaysBetween(plan.startDate, localDate);
  const laterDates = listDatesInRange({
    fromDate: addDays(localDate, 1),
    toDate: addDays(localDate, cycle.lengthDays),
  }).filter(isWithinTreatment);
  return {
    ...cycle,
    cycleNumber: (plan.firstCycleNumber ?? 1) + Math.floor(elapsedDays / cycle.lengthDays),
    dayNumber: (elapsedDays % cycle.lengthDays) + 1,
    isRestDay: !isDoseDate(schedule, localDate),
    nextRestDate: laterDates.find(date => !isDoseDate(schedule, date)) ?? null,
    nextDoseDate: laterDates.find(date => isDoseDate(schedule, date)) ?? null,
  };
}

/** Returns the last day of the last cycle. */
export function calculateCycleEndDate(
  startDate: string,
  cycle: DoseCycle,
  cycleCount: number,
): string {
  return addDays(startDate, cycle.lengthDays * cycleCount - 1);
}

/** Parses text such as `1-5, 8-12` into sorted distinct days. Returns null for any other text. */
export function parseDoseDays(text: string): number[] | null {
  const tokens = text
    .replace(/\s*[-–]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(token => token !== '');
  const days = new Set<number>();
  for (const token of tokens) {
    const match = DAY_RANGE_PATTERN.exec(token);
    const firstDay = Number(match?.[1]);
    const lastDay = Number(match?.[2] ?? firstDay);
    if (!match || firstDay < 1 || lastDay < firstDay || lastDay > MAX_CYCLE_LENGTH_DAYS) {
      return null;
    }
    listIntegers(firstDay, lastDay).forEach(day => days.add(day));
  }
  return days.size === 0 ? null : [...days].sort((first, second) => first - second);
}

/** Formats days as ranges, such as `1–5, 8–12`. */
export function formatDoseDays(doseDays: readonly number[]): string {
  const days = [...doseDays].sort((first, second) => first - second);
  const firstDays = days.filter(day => !days.includes(day - 1));
  const lastDays = days.filter(day => !days.includes(day + 1));
  return firstDays
    .map((day, index) => (day === lastDays[index] ? `${day}` : `${day}–${lastDays[index]}`))
    .join(', ');
}
