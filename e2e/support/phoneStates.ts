import { randomUUID } from 'node:crypto';
import { buildMeasurementPayload } from '../../server/packages/domain/src/measurements/test/factories';
import {
  buildCheckInPayload,
  SYMPTOM_FREE_ANSWERS,
} from '../../server/packages/domain/src/questionnaires/test/factories';
import { test as baseTest } from './fixtures';
import { createPatientHistory, HISTORY_END_TIME } from './patientHistory';
import { createIoSwitch } from './phoneFaults';
import { addPrescription, CAPECITABINE } from './schedule';
import { createSymptomPayload } from './symptoms';

/** An id for each kind of record that a route can open. No stored record has any of them yet. */
export function createRecordIds(patientId: string) {
  return {
    patientId,
    doseId: randomUUID(),
    visitId: randomUUID(),
    asNeededDrugId: randomUUID(),
    ownDrugId: randomUUID(),
    measurementId: randomUUID(),
    responseId: randomUUID(),
    reportId: randomUUID(),
    alertId: randomUUID(),
    questionnaireKey: 'unknown',
  };
}

export type RecordIds = ReturnType<typeof createRecordIds>;

interface StateFixtures {
  setIoStatus: Awaited<ReturnType<typeof createIoSwitch>>;
  /** Stores a record of each kind for `patient`, 25 minutes before a dose. */
  recordIds: RecordIds;
}

export const test = baseTest.extend<StateFixtures>({
  setIoStatus: async ({ phone, server }, provide) =>
    provide(await createIoSwitch(phone, server.url)),

  recordIds: async ({ patient, pharmacist, setClock }, provide) => {
    const ids = createRecordIds(patient.id);
    const { pushOperation } = patient.api;
    await createPatientHistory({ patient, pharmacist, setClock });
    const { items: tasks } = await pharmacist.api.get(
      `/patients/${patient.id}/tasks?fromDate=2027-01-21&toDate=2027-01-21`,
    );
    const { items: alerts } = await pharmacist.api.get(
      `/patients/${patient.id}/alerts?status=open`,
    );
    const asNeededDrug = await addPrescription(pharmacist, patient, {
      drugId: 'ondansetron',
      name: 'Ondansetron',
      strength: '8 mg',
      regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 2 },
      doseTimes: [],
    });
    await pushOperation('medication.add', {
      medicationId: ids.ownDrugId,
      medication: {
        ...CAPECITABINE,
        drugId: 'paracetamol',
        name: 'Paracetamol',
        regimen: { type: 'daily' },
        doseTimes: [{ time: '14:00', quantity: 1 }],
        startDate: '2027-01-22',
      },
    });
    await pushOperation('appointment.save', {
      taskId: ids.visitId,
      appointment: {
        kind: 'appointment',
        title: 'Dentist',
        localDate: '2027-01-21',
        localTime: '18:30',
        location: 'Calle Mayor 12',
        notes: '',
      },
    });
    await pushOperation(
      'measurement.record',
      buildMeasurementPayload({
        id: ids.measurementId,
        type: 'heart_rate',
        value1: 74,
        takenAt: HISTORY_END_TIME,
      }),
    );
    const checkIn = { ...buildCheckInPayload(SYMPTOM_FREE_ANSWERS), id: ids.responseId };
    await pushOperation('questionnaire.submit', checkIn);
    await pushOperation('symptom.report', {
      ...createSymptomPayload('mildNausea'),
      reportId: ids.reportId,
    });
    await provide({
      ...ids,
      doseId: tasks.at(-1).id,
      asNeededDrugId: asNeededDrug.id,
      alertId: alerts[0].id,
      questionnaireKey: checkIn.questionnaireKey,
    });
  },
});
