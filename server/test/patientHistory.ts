import { randomUUID } from 'node:crypto';
import { createDoseConfirmation, type MeasurementType, type Task } from '@senda/domain';
import { expect } from 'vitest';
import { uploadAttachment } from './attachments';
import { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from './symptoms';
import { START_TIME, type setUpTestServer } from './testServer';

type TestServer = ReturnType<typeof setUpTestServer>;
export type CareTeam = Awaited<ReturnType<TestServer['createCareTeam']>>;

export const HISTORY_END_TIME = '2027-01-13T12:00:00.000Z';

const READINGS: [MeasurementType, number, number | null][] = [
  ['temperature', 38.4, null],
  ['weight', 67.2, null],
  ['systolic_diastolic', 128, 82],
  ['heart_rate', 74, null],
  ['pain', 3, null],
  ['general_condition', 4, null],
];

/**
 * Gives the patient records of every type, with `freeText` in each field that people type into.
 * Of the first three capecitabine doses one is taken and two are missed; then the drug is held.
 * The clock ends at HISTORY_END_TIME.
 */
export async function createPatientHistory(
  server: TestServer,
  { patient, professional }: CareTeam,
  freeText = 'Sore hands',
) {
  const { createOperation } = server;
  const patientPath = `/patients/${patient.id}`;
  server.clock.setTime(START_TIME, { isFrozen: true });
  const { body: medication } = await professional.api
    .post(`${patientPath}/medications`)
    .send(CAPECITABINE_PRESCRIPTION)
    .expect(201);
  await professional.api
    .post(`${patientPath}/assignments`)
    .send({
      kind: 'measure',
      refId: 'weight',
      recurrence: { type: 'weekdays', weekdays: [1, 4] },
      timesOfDay: ['10:00'],
      startDate: '2027-01-12',
      endDate: null,
      notes: freeText,
    })
    .expect(201);
  const firstDose = (await patient.pullChanges()).records.task?.find(
    task => task.dueAt === '2027-01-12T08:00:00.000Z',
  ) as Task;

  server.clock.setTime(HISTORY_END_TIME, { isFrozen: true });
  const attachmentId = randomUUID();
  const report = createSymptomPayload('gradeThreeRash', {
    note: freeText,
    attachmentIds: [attachmentId],
  });
  const results = await patient.pushOperations([
    createOperation('dose.confirm', createDoseConfirmation(firstDose, '2027-01-12T08:05:00.000Z')),
    createOperation('medication.add', {
      medicationId: randomUUID(),
      medication: {
        ...CAPECITABINE_PRESCRIPTION,
        drugId: null,
        name: freeText,
        regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 2 },
        doseTimes: [],
      },
    }),
    createOperation('appointment.save', {
      taskId: randomUUID(),
      appointment: {
        kind: 'checkup',
        title: freeText,
        localDate: '2027-01-13',
        localTime: '11:30',
        location: freeText,
        notes: '',
      },
    }),
    ...READINGS.map(([type, value1, value2]) =>
      createOperation('measurement.record', {
        id: randomUUID(),
        type,
        value1,
        value2,
        takenAt: HISTORY_END_TIME,
        source: 'manual',
      }),
    ),
    createOperation('symptom.report', report),
    createOperation('questionnaire.submit', {
      id: randomUUID(),
      questionnaireKey: 'wellbeing',
      questionnaireVersion: 1,
      answers: ['sleep', 'eating', 'daily_tasks', 'coping', 'support'].map(itemId => ({
        itemId,
        value: 4,
      })),
    }),
    createOperation('message.send', { messageId: randomUUID(), body: freeText, attachmentIds: [] }),
  ]);
  expect(results.filter(result => result.status !== 'applied')).toEqual([]);
  await uploadAttachment(patient.api, {
    id: attachmentId,
    parentType: 'symptomReport',
    parentId: report.reportId,
  }).expect(201);
  await professional.api
    .post(`${patientPath}/medications/${medication.id}/hold`)
    .send({ reason: freeText })
    .expect(200);
  return { attachmentId, reportId: report.reportId };
}
