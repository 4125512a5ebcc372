import { randomUUID } from 'node:crypto';
import {
  buildCheckInPayload,
  SYMPTOM_FREE_ANSWERS,
} from '../../server/packages/domain/src/questionnaires/test/factories';
import type { Centre, User } from './centre';
import { addOwnDrug } from './drugs';
import { START_TIME, test as baseTest } from './fixtures';
import { addPrescription } from './schedule';
import { createSymptomPayload } from './symptoms';

async function addStaff({ createProfessional, pharmacist }: Centre, patient: User) {
  const nurse = await createProfessional({ name: 'Iván Costa', role: 'nurse' });
  await pharmacist.api.put(`/patients/${patient.id}/care-team/${nurse.id}`);
  await createProfessional({ name: 'Elena Ruiz', role: 'physician' });
  const formerNurse = await createProfessional({ name: 'Pablo Serra', role: 'nurse' });
  await pharmacist.api.post(`/staff/${formerNurse.id}/deactivation`, { successorId: null });
}

async function addTreatment(pharmacist: User, patient: User) {
  const patientPath = `/patients/${patient.id}`;
  await addPrescription(pharmacist, patient);
  const heldMedication = await addPrescription(pharmacist, patient, {
    drugId: 'letrozole',
    name: 'Letrozole',
    strength: '2.5 mg',
    regimen: { type: 'daily' },
    doseTimes: [{ time: '09:00', quantity: 1 }],
  });
  await pharmacist.api.post(`${patientPath}/medications/${heldMedication.id}/hold`, {
    reason: 'Until the blood test.',
  });
  await pharmacist.api.post(`${patientPath}/appointments`, {
    kind: 'checkup',
    title: 'Blood test',
    localDate: '2027-01-19',
    localTime: '08:30',
    location: 'Laboratory',
    notes: '',
  });
  await pharmacist.api.post(`${patientPath}/assignments`, {
    kind: 'measure',
    refId: 'weight',
    recurrence: { type: 'daily' },
    timesOfDay: ['10:00'],
    startDate: '2027-01-12',
    endDate: null,
    notes: '',
  });
}

async function addPatientEntries({ api }: User) {
  await api.pushOperation('symptom.report', createSymptomPayload('mildNausea'));
  await api.pushOperation('questionnaire.submit', buildCheckInPayload(SYMPTOM_FREE_ANSWERS));
  await api.pushOperation('measurement.record', {
    id: randomUUID(),
    type: 'heart_rate',
    value1: 76,
    value2: null,
    takenAt: new Date(START_TIME).toISOString(),
    source: 'manual',
  });
  await api.pushOperation('message.send', {
    messageId: randomUUID(),
    body: 'Can I take the tablets with orange juice?',
    attachmentIds: [],
  });
}

/** `patient` has one record of each kind, an amber alert and colleagues, so every dialog can open. */
export const test = baseTest.extend({
  patient: async ({ centre }, provide) => {
    const patient = await centre.createPatient({ diagnosis: 'Breast cancer, stage IV' });
    await centre.createUnactivatedPatient({ name: 'Peter Novak', recordNumber: '105643' });
    await addStaff(centre, patient);
    await addTreatment(centre.pharmacist, patient);
    await addOwnDrug(patient, { name: 'Valerian' });
    await addPatientEntries(patient);
    await provide(patient);
  },
});
