import { randomUUID } from 'node:crypto';
import {
  addDays,
  getLocalDate,
  type AlertClosure,
  type AppointmentInput,
  type AssignmentInput,
  type ProfessionalRole,
} from '@senda/domain';
import { assignAlert, closeAlert } from '../../src/modules/alerts/service';
import { sendMessage } from '../../src/modules/messages/service';
import { changePatientStatus } from '../../src/modules/patients/patientChanges';
import { addAppointment } from '../../src/modules/schedule/appointments';
import { createAssignment } from '../../src/modules/schedule/assignments';
import {
  changePrescription,
  changePrescriptionStatus,
  createPrescription,
} from '../../src/modules/schedule/prescriptions';
import { toMedication } from '../../src/modules/schedule/records';
import { writePatientData, type PatientWrite } from '../../src/modules/sync/patientWrite';
import { readMessages, toMedicationInput } from './patientActions';
import type { DemoAction, DemoContext, DemoMedication } from './scenario';

function createWriteAction(
  action: (write: PatientWrite, staff: DemoContext['staff']) => Promise<unknown>,
): DemoAction {
  return ({ services, patient, staff }) =>
    writePatientData(services, patient.id, write => action(write, staff));
}

export function prescribeMedication(medication: DemoMedication): DemoAction {
  return createWriteAction((write, staff) =>
    createPrescription(
      write,
      toMedicationInput(medication, getLocalDate(write.now, write.patient.timeZone)),
      staff.physician,
    ),
  );
}

export function setPrescriptionStatus(
  drugId: string,
  type: 'held' | 'resumed',
  reason: string,
): DemoAction {
  return createWriteAction(async (write, staff) => {
    const { id } = await write.transaction.medication.findFirstOrThrow({
      where: { patientId: write.patient.id, drugId },
    });
    await changePrescriptionStatus(write, id, type, { reason, professional: staff.physician });
  });
}

export function changeStrength(drugId: string, strength: string, reason: string): DemoAction {
  return createWriteAction(async (write, staff) => {
    const medication = toMedication(
      await write.transaction.medication.findFirstOrThrow({
        where: { patientId: write.patient.id, drugId },
      }),
    );
    await changePrescription(write, medication.id, {
      medication: { ...medication, strength },
      expectedRevision: medication.revision,
      reason,
      professional: staff.physician,
    });
  });
}

export function assignRoutine(
  assignment: Omit<AssignmentInput, 'startDate' | 'endDate' | 'notes'>,
): DemoAction {
  return createWriteAction(write =>
    createAssignment(write, {
      ...assignment,
      startDate: getLocalDate(write.now, write.patient.timeZone),
      endDate: null,
      notes: '',
    }),
  );
}

export function bookAppointment(
  appointment: Omit<AppointmentInput, 'localDate' | 'notes'>,
  daysAhead: number,
): DemoAction {
  return createWriteAction(write => {
    const localDate = addDays(getLocalDate(write.now, write.patient.timeZone), daysAhead);
    return addAppointment(write, randomUUID(), 'prescribed', {
      ...appointment,
      localDate,
      notes: '',
    });
  });
}

export function sendReply(senderRole: ProfessionalRole, body: string): DemoAction {
  const storeReply = createWriteAction((write, staff) => {
    const sender = {
      senderUserId: staff[senderRole].userId,
      senderName: staff[senderRole].name,
      senderRole,
    };
    return sendMessage(write, sender, {
      messageId: randomUUID(),
      body,
      attachmentIds: [],
      sentAt: write.now.toISOString(),
    });
  });
  return async context => {
    await readMessages('team')(context);
    await storeReply(context);
  };
}

export function assignOpenAlert(role: ProfessionalRole): DemoAction {
  return createWriteAction(async (write, staff) => {
    const { id } = await write.transaction.alert.findFirstOrThrow({
      where: { patientId: write.patient.id, status: 'open' },
    });
    await assignAlert(write, id, staff[role].id);
  });
}

export function closeOpenAlerts(closure: Omit<AlertClosure, 'occurrenceCount'>): DemoAction {
  return createWriteAction(async (write, { nurse }) => {
    const alerts = await write.transaction.alert.findMany({
      where: { patientId: write.patient.id, status: 'open' },
      include: { occurrences: true },
    });
    for (const { id, occurrences } of alerts) {
      await closeAlert(
        write,
        id,
        { professionalId: nurse.id, name: nurse.name },
        { ...closure, occurrenceCount: occurrences.length },
      );
    }
  });
}

export const pausePatient = createWriteAction(write =>
  changePatientStatus(write, { status: 'paused' }),
);
