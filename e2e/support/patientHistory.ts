import { randomUUID } from 'node:crypto';
import { createDoseConfirmation, type Task } from '@senda/domain';
import {
  CAPECITABINE_PRESCRIPTION,
  createSymptomPayload,
  type SymptomScenario,
} from '../../server/test/symptoms';
import type { User } from './centre';

export const HISTORY_END_TIME = '2027-01-21T19:35:00.000Z';

const MISSED_DOSE_TIME = '2027-01-16T20:00:00.000Z';
/** One a day, from 8 to 21 January. */
const TEMPERATURES = [
  36.5, 36.7, 36.4, 36.6, 36.6, 36.8, 36.6, 36.8, 36.5, 36.9, 36.7, 37, 37.4, 38.4,
];
const SYMPTOMS: [SymptomScenario, number][] = [
  ['mildNausea', 14],
  ['mildNausea', 15],
  ['mildRash', 19],
  ['mildRash', 21],
];

interface HistoryFixtures {
  patient: User;
  pharmacist: User;
  setClock: (time: string) => Promise<void>;
}

function createOperation(type: string, occurredAt: string, payload: object) {
  return { id: randomUUID(), type, occurredAt, payload };
}

function getInstant(dayOfJanuary: number, utcTime: string) {
  return `2027-01-${String(dayOfJanuary).padStart(2, '0')}T${utcTime}:00.000Z`;
}

function createReading(type: string, value1: number, takenAt: string) {
  return createOperation('measurement.record', takenAt, {
    id: randomUUID(),
    type,
    value1,
    value2: null,
    takenAt,
    source: 'manual',
  });
}

/** Nine days of capecitabine with one missed dose, mild symptoms and a fever at the end. */
export async function createPatientHistory({ patient, pharmacist, setClock }: HistoryFixtures) {
  await pharmacist.api.post(`/patients/${patient.id}/medications`, {
    ...CAPECITABINE_PRESCRIPTION,
    startDate: '2027-01-13',
  });
  const tasks: Task[] = (await patient.api.get('/sync')).records.task;
  await setClock(HISTORY_END_TIME);

  const confirmations = tasks
    .filter(task => task.dueAt < HISTORY_END_TIME && task.dueAt !== MISSED_DOSE_TIME)
    .map(task =>
      createOperation('dose.confirm', task.dueAt, createDoseConfirmation(task, task.dueAt)),
    );
  await patient.api.post('/sync', { operations: confirmations });
  // The clock moved before the confirmations arrived, which raised an adherence alert.
  for (const alert of (await pharmacist.api.get(`/patients/${patient.id}/alerts?status=open`))
    .items) {
    await pharmacist.api.post(`/patients/${patient.id}/alerts/${alert.id}/close`, {
      occurrenceCount: alert.occurrences.length,
      outcome: 'no_action_needed',
      note: 'The phone was offline.',
    });
  }

  await patient.api.post('/sync', {
    operations: [
      ...TEMPERATURES.map((value, index) =>
        createReading(
          'temperature',
          value,
          getInstant(8 + index, index === 13 ? '19:31' : '11:00'),
        ),
      ),
      ...[68, 67.8, 67.9, 67.2].map((value, index) =>
        createReading('weight', value, getInstant(9 + 4 * index, '07:40')),
      ),
      ...SYMPTOMS.map(([scenario, day]) =>
        createOperation('symptom.report', getInstant(day, '08:50'), createSymptomPayload(scenario)),
      ),
      createOperation('message.send', getInstant(21, '08:20'), {
        messageId: randomUUID(),
        body: 'My arms have been a little red since yesterday. Is that expected?',
        attachmentIds: [],
      }),
    ],
  });
  // Only a pull counts as the phone's last sync.
  await patient.api.get('/sync');
}
