import { formatMeasurement, MEASUREMENT_NAMES, type Language, type Operation } from '@senda/domain';
import { useMemo } from 'react';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';
import type { QueueEntry } from './operationTable';
import type { RecordStore } from './recordStore';
import { selectRejectedEntries } from './syncSlice';

/** Names what an operation was about, such as "Temperature 38.4 °C". Empty when nothing names it. */
export async function queryOperationSubject(
  store: RecordStore,
  { type, payload }: Operation,
  language: Language,
): Promise<string> {
  switch (type) {
    case 'measurement.record':
      return `${MEASUREMENT_NAMES[payload.type][language]} ${formatMeasurement(payload, language)}`;
    case 'symptom.report':
      return (
        (await store.getContent('symptomProtocol', payload.category))?.body.title[language] ?? ''
      );
    case 'questionnaire.submit':
      return (
        (await store.getContent('questionnaire', payload.questionnaireKey))?.body.title[language] ??
        ''
      );
    case 'medication.add':
    case 'medication.update':
      return payload.medication.name;
    case 'dose.confirm':
    case 'dose.logAsNeeded':
    case 'medication.stop':
      return (await store.getRecord('medication', payload.medicationId))?.name ?? '';
    case 'appointment.save':
      return payload.appointment.title;
    case 'message.send':
      return payload.body;
    default:
      return 'taskId' in payload
        ? ((await store.getRecord('task', payload.taskId))?.title ?? '')
        : '';
  }
}

interface Rejections {
  /** The refused operations that the user has not been told about. */
  entries: QueueEntry[];
  acknowledgeAll: () => Promise<void>;
}

export function useRejections(): Rejections {
  const { records } = useRuntime();
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const entries = useMemo(
    () => rejectedEntries.filter(entry => entry.status === 'rejected'),
    [rejectedEntries],
  );

  async function acknowledgeAll(): Promise<void> {
    for (const { operation, errorCode } of entries) {
      // A refused message stays in the thread, where it can be sent again or deleted.
      if (operation.type === 'message.send') {
        await records.changeStatuses([{ id: operation.id, status: 'acknowledged', errorCode }]);
      } else {
        await records.discardRejection(operation.id);
      }
    }
  }

  return { entries, acknowledgeAll };
}
