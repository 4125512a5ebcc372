import type {
  Appointment,
  Dosage,
  MedicationAdministration,
  MedicationRequest,
  MedicationStatement,
  Provenance,
  ServiceRequest,
} from '@medplum/fhirtypes';
import {
  formatDose,
  formatDoseTimes,
  formatMedicationName,
  formatRegimen,
  getDoseOutcome,
  getLastTreatmentDate,
  getLocalDate,
  getMedicationPhase,
  joinTextParts,
  RECORD_TEXTS,
  type Assignment,
  type Language,
  type Medication,
  type MedicationChange,
  type Task,
} from '@senda/domain';
import type { ExportData } from '../exportData';
import { createNotes, createReference } from './elements';

const MEDICATION_STATUSES = {
  upcoming: 'active',
  active: 'active',
  held: 'on-hold',
  finished: 'completed',
  stopped: 'stopped',
  retracted: 'entered-in-error',
} as const;
const WEEKDAY_CODES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

function describeDosage(medication: Medication, language: Language): string {
  return joinTextParts([
    formatDoseTimes(medication, language),
    formatRegimen(medication.regimen, language),
  ]);
}

/** The regimen stays text: FHIR's Timing has no rest days, and a daily timing would overdose. */
function createDosage({ language, patient }: ExportData, medication: Medication): Dosage {
  const start = medication.startDate;
  const end = getLastTreatmentDate(medication, patient.timeZone) ?? undefined;
  const isStoppedBeforeStart = end !== undefined && end < start;
  return {
    text: describeDosage(medication, language),
    asNeededBoolean: medication.regimen.type === 'asNeeded',
    timing: isStoppedBeforeStart ? undefined : { repeat: { boundsPeriod: { start, end } } },
  };
}

export function convertMedication(
  data: ExportData,
  medication: Medication,
): MedicationRequest | MedicationStatement {
  const phase = getMedicationPhase(medication, getLocalDate(data.now, data.patient.timeZone));
  const commonFields = {
    id: medication.id,
    status: MEDICATION_STATUSES[medication.retractedAt ? 'retracted' : phase],
    medicationCodeableConcept: { text: formatMedicationName(medication) },
    subject: createReference(data.patient),
    note: createNotes(medication.notes),
  };
  if (medication.origin === 'patient') {
    return {
      resourceType: 'MedicationStatement',
      ...commonFields,
      dateAsserted: medication.createdAt,
      informationSource: createReference(data.patient),
      dosage: [createDosage(data, medication)],
    };
  }
  return {
    resourceType: 'MedicationRequest',
    ...commonFields,
    // Senda holds the plan; the order that authorises dispensing is in the hospital's system.
    intent: 'plan',
    authoredOn: medication.createdAt,
    requester: medication.prescriberName ? { display: medication.prescriberName } : undefined,
    dosageInstruction: [createDosage(data, medication)],
  };
}

export function convertMedicationChange(
  { language }: ExportData,
  change: MedicationChange,
): Provenance {
  const describeVersion = (medication: Medication): string =>
    `${formatMedicationName(medication)}, ${describeDosage(medication, language)}`;
  const activity = joinTextParts([
    RECORD_TEXTS[language].medicationChange[change.type],
    (change.type === 'changed' || change.type === 'resumed') &&
      `${describeVersion(change.before)} → ${describeVersion(change.after)}`,
  ]);
  return {
    resourceType: 'Provenance',
    id: change.id,
    target: [createReference({ id: change.medicationId })],
    recorded: change.createdAt,
    activity: { text: activity },
    reason: createNotes(change.reason),
    agent: [{ who: { display: change.authorName } }],
  };
}

/** A dose that is not due yet, or was cancelled, is not an event and gives no resource. */
export function convertDose(
  { language, patient, now }: ExportData,
  task: Task,
): MedicationAdministration[] {
  const status = getDoseOutcome(task, now);
  if (task.refId === null || status === null) {
    return [];
  }
  const texts = RECORD_TEXTS[language];
  const medication = createReference({ id: task.refId });
  const reason = joinTextParts([
    texts.doseStatus[status],
    task.skipReason && texts.skipReason[task.skipReason],
  ]);
  const administration: MedicationAdministration = {
    resourceType: 'MedicationAdministration',
    id: task.id,
    status: status === 'done' ? 'completed' : 'not-done',
    statusReason: status === 'done' ? [] : [{ text: reason }],
    medicationCodeableConcept: { text: task.title },
    subject: createReference(patient),
    effectiveDateTime: task.doneAt ?? task.dueAt,
    ...(task.origin === 'prescribed'
      ? { request: medication }
      : { supportingInformation: [medication] }),
    note: createNotes(
      joinTextParts([
        task.dose && formatDose(task.dose, language),
        !task.isAsNeeded && `${texts.dueAt} ${task.localTime}`,
        status === 'done' && task.cancelReason && texts.unexpectedDose,
        task.isTimeUncertain && texts.timeUncertain,
      ]),
      task.notes,
    ),
  };
  return [administration];
}

export function convertVisit({ language, patient }: ExportData, task: Task): Appointment {
  const openStatus = task.status === 'cancelled' ? 'cancelled' : 'booked';
  return {
    resourceType: 'Appointment',
    id: task.id,
    status: task.status === 'done' ? 'fulfilled' : openStatus,
    appointmentType: {
      text: RECORD_TEXTS[language].visitKind[task.kind === 'checkup' ? 'checkup' : 'appointment'],
    },
    description: task.title,
    start: task.dueAt,
    // FHIR requires an end with every start, and Senda records no duration.
    end: task.dueAt,
    comment: joinTextParts([task.location, task.notes]),
    participant: [{ actor: createReference(patient), status: 'accepted' }],
  };
}

export function convertAssignment({ patient }: ExportData, assignment: Assignment): ServiceRequest {
  const { recurrence, startDate, endDate } = assignment;
  return {
    resourceType: 'ServiceRequest',
    id: assignment.id,
    status: assignment.stoppedAt ? 'revoked' : 'active',
    intent: 'plan',
    code: { text: assignment.title },
    subject: createReference(patient),
    authoredOn: assignment.createdAt,
    occurrenceTiming: {
      repeat: {
        boundsPeriod: {
          start: startDate,
          end: recurrence.type === 'once' ? startDate : (endDate ?? undefined),
        },
        period: recurrence.type === 'interval' ? recurrence.intervalDays : 1,
        periodUnit: 'd',
        dayOfWeek: WEEKDAY_CODES.filter(
          (_, index) => recurrence.type === 'weekdays' && recurrence.weekdays.includes(index + 1),
        ),
        timeOfDay: assignment.timesOfDay.map(time => `${time}:00`),
      },
    },
    note: createNotes(assignment.notes),
  };
}
