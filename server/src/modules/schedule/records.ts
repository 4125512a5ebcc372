import type { Assignment, Medication, MedicationChange, Task } from '@senda/domain';
import { toLocalDate, toNullableInstant } from '../../database/conversions';
import type {
  Assignment as AssignmentRow,
  MedicationChange as MedicationChangeRow,
  Medication as MedicationRow,
  Task as TaskRow,
} from '../../generated/prisma/client';

export function toMedication(row: MedicationRow): Medication {
  return {
    id: row.id,
    origin: row.origin as Medication['origin'],
    drugId: row.drugId,
    name: row.name,
    strength: row.strength,
    form: row.form as Medication['form'],
    regimen: row.regimen as Medication['regimen'],
    doseTimes: row.doseTimes as Medication['doseTimes'],
    startDate: toLocalDate(row.startDate),
    endDate: row.endDate && toLocalDate(row.endDate),
    firstDoseTime: row.firstDoseTime,
    firstCycleNumber: row.firstCycleNumber,
    notes: row.notes,
    status: row.status as Medication['status'],
    revision: row.revision,
    prescriberName: row.prescriberName,
    createdAt: row.createdAt.toISOString(),
    stoppedAt: toNullableInstant(row.stoppedAt),
    retractedAt: toNullableInstant(row.retractedAt),
  };
}

export function toMedicationChange(row: MedicationChangeRow): MedicationChange {
  return {
    id: row.id,
    medicationId: row.medicationId,
    type: row.type as MedicationChange['type'],
    reason: row.reason,
    authorName: row.authorName,
    before: row.before as Medication,
    after: row.after as Medication,
    createdAt: row.createdAt.toISOString(),
    acknowledgedAt: toNullableInstant(row.acknowledgedAt),
  };
}

export function toAssignment(row: AssignmentRow): Assignment {
  return {
    id: row.id,
    kind: row.kind as Assignment['kind'],
    refId: row.refId,
    title: row.title,
    recurrence: row.recurrence as Assignment['recurrence'],
    timesOfDay: row.timesOfDay,
    startDate: toLocalDate(row.startDate),
    endDate: row.endDate && toLocalDate(row.endDate),
    notes: row.notes,
    createdAt: row.createdAt.toISOString(),
    stoppedAt: toNullableInstant(row.stoppedAt),
  };
}

export function toTask(row: TaskRow): Task {
  return {
    id: row.id,
    kind: row.kind as Task['kind'],
    origin: row.origin as Task['origin'],
    refId: row.refId,
    assignmentId: row.assignmentId,
    title: row.title,
    localDate: toLocalDate(row.localDate),
    localTime: row.localTime,
    dueAt: row.dueAt.toISOString(),
    status: row.status as Task['status'],
    cancelReason: row.cancelReason as Task['cancelReason'],
    doneAt: toNullableInstant(row.doneAt),
    receivedAt: toNullableInstant(row.receivedAt),
    isTimeUncertain: row.isTimeUncertain,
    dose: row.dose as Task['dose'],
    doseIndex: row.doseIndex,
    isAsNeeded: row.isAsNeeded,
    skipReason: row.skipReason as Task['skipReason'],
    postponeCount: row.postponeCount,
    remindAt: toNullableInstant(row.remindAt),
    location: row.location,
    notes: row.notes,
    history: row.history as Task['history'],
  };
}
