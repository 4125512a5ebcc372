import { createLocalizedText, type LocalizedText } from '../common';
import type { RecordsByType } from '../sync';
import type { TimelineCategory, TimelineEntry } from './schemas';
import {
  createMeasurementEntry,
  createMedicationChangeEntry,
  createMedicationEntries,
  createMessageEntry,
  createResponseEntry,
  createSymptomEntry,
  createTaskEntries,
} from './timelineEntries';

export interface TimelineOptions {
  now: Date;
  /** The zone in which `occurredAt` is shown. A dose may have been scheduled in another. */
  timeZone: string;
  /** All categories when omitted. */
  categories?: readonly TimelineCategory[];
  /** By medication id. An absent medication keeps the name that was typed. */
  medicationNames?: ReadonlyMap<string, LocalizedText>;
}

/** Orders entries totally, so that paging loses none of those that share an instant. */
export function getTimelineCursor(entry: TimelineEntry): string {
  return `${entry.occurredAt}_${entry.id}`;
}

/** Returns what has happened in `records`, newest first. */
export function buildTimeline(
  records: RecordsByType,
  { now, timeZone, categories, medicationNames }: TimelineOptions,
): TimelineEntry[] {
  const getName = (medicationId: string | null, typedName: string): LocalizedText =>
    medicationNames?.get(medicationId ?? '') ?? createLocalizedText(() => typedName);
  const entries = [
    ...(records.task ?? []).flatMap(task =>
      createTaskEntries(task, getName(task.refId, task.title), now, timeZone),
    ),
    ...(records.medication ?? []).flatMap(medication =>
      createMedicationEntries(medication, getName(medication.id, medication.name)),
    ),
    ...(records.medicationChange ?? []).map(change =>
      createMedicationChangeEntry(change, getName(change.medicationId, change.after.name)),
    ),
    ...(records.measurement ?? []).map(createMeasurementEntry),
    ...(records.symptomReport ?? []).map(createSymptomEntry),
    ...(records.questionnaireResponse ?? []).map(createResponseEntry),
    ...(records.message ?? []).map(createMessageEntry),
  ];
  return entries
    .filter(entry => !categories || categories.includes(entry.category))
    .map((entry): TimelineEntry => (entry.isRetracted ? { ...entry, tone: 'neutral' } : entry))
    .sort((first, second) => (getTimelineCursor(first) < getTimelineCursor(second) ? 1 : -1));
}
