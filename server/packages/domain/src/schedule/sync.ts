import { z } from 'zod';
import { timeZoneSchema, uuidSchema } from '../common';
import { defineRecord } from '../sync/definitions';
import {
  medicationChangeSchema,
  medicationInputSchema,
  medicationSchema,
} from './medicationSchemas';
import {
  asNeededIntakeSchema,
  doseConfirmationSchema,
  doseSkipSchema,
  doseUndoSchema,
  POSTPONE_MINUTES,
} from './operationSchemas';
import { getTaskGroupKey } from './tasks';
import { appointmentInputSchema, taskSchema } from './taskSchemas';

export const scheduleRecordDefinitions = {
  medication: defineRecord({
    schema: medicationSchema,
    getSortKey: medication => medication.createdAt,
  }),
  medicationChange: defineRecord({
    schema: medicationChangeSchema,
    getSortKey: change => change.createdAt,
    getGroupKey: change => (change.acknowledgedAt === null ? 'unacknowledged' : 'acknowledged'),
  }),
  task: defineRecord({
    schema: taskSchema,
    getSortKey: task => task.dueAt,
    getGroupKey: task => getTaskGroupKey(task.kind, task.refId),
  }),
};

const ownMedicationSchema = z.object({
  medicationId: uuidSchema,
  medication: medicationInputSchema,
});

export const scheduleOperationPayloads = {
  'dose.confirm': doseConfirmationSchema,
  'dose.skip': doseSkipSchema,
  'dose.postpone': z.object({ taskId: uuidSchema, minutes: z.literal(POSTPONE_MINUTES) }),
  'dose.undo': doseUndoSchema,
  'dose.logAsNeeded': asNeededIntakeSchema,
  'medication.add': ownMedicationSchema,
  'medication.update': ownMedicationSchema,
  'medication.stop': z.object({ medicationId: uuidSchema }),
  'medication.acknowledgeChange': z.object({ changeId: uuidSchema }),
  'appointment.save': z.object({ taskId: uuidSchema, appointment: appointmentInputSchema }),
  'appointment.cancel': z.object({ taskId: uuidSchema }),
  'appointment.setAttended': z.object({ taskId: uuidSchema, isAttended: z.boolean() }),
  'patient.setTimeZone': z.object({ timeZone: timeZoneSchema }),
};
