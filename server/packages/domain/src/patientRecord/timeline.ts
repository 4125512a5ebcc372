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
  /** All categories when omitted. */
  categories?: readonly TimelineCategory[];
}

/** Orders entries totally, so that paging loses none of those that share an instant. */
export function getTimelineCursor(entry: TimelineEntry): string {
  return `${entry.occurredAt}_${entry.id}`;
}

/** Returns what has happened in `records`, newest first. */
export function buildTimeline(
  records: RecordsByType,
  { now, categories }: TimelineOptions,
): TimelineEntry[] {
  const entries = [
    ...(records.task ?? []).flatMap(task => createTaskEntries(task, now)),
    ...(records.medication ?? []).flatMap(createMedicationEntries),
    ...(records.medicationChange ?? []).map(createMedicationChangeEntry),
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
