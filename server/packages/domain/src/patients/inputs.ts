import { z } from 'zod';
import {
  createTextSchema,
  languageSchema,
  localDateSchema,
  phoneNumberSchema,
  uuidSchema,
} from '../common';

const MAX_CARE_TEAM_SIZE = 100;

export const patientInputSchema = z.object({
  name: createTextSchema(120),
  recordNumber: createTextSchema(40),
  birthDate: localDateSchema,
  phone: z.union([phoneNumberSchema, z.literal('')]),
  diagnosis: createTextSchema(500, 0),
  allergies: createTextSchema(500, 0),
  language: languageSchema,
  cardiacGroup: z.boolean(),
});
export type PatientInput = z.infer<typeof patientInputSchema>;

/** Holds only the changed fields, so that it cannot undo a colleague's edit of another. */
export const patientChangesSchema = patientInputSchema
  .extend({
    /** Confirms the warning that another patient of the centre has this record number. */
    allowDuplicateRecordNumber: z.boolean(),
  })
  .partial()
  .meta({ id: 'PatientChanges' });
export type PatientChanges = z.infer<typeof patientChangesSchema>;

export const newPatientSchema = patientChangesSchema
  .extend({
    ...patientInputSchema.pick({ name: true, recordNumber: true, birthDate: true }).shape,
    /** Who joins the care team, besides the professional who creates the patient. */
    colleagueIds: z.array(uuidSchema).max(MAX_CARE_TEAM_SIZE).optional(),
  })
  .meta({ id: 'NewPatient' });
export type NewPatient = z.infer<typeof newPatientSchema>;

export const dischargeReasonSchema = z
  .enum([
    'treatment_ended',
    'transferred',
    'patient_choice',
    'deceased',
    'created_in_error',
    'other',
  ])
  .meta({ id: 'DischargeReason' });
export type DischargeReason = z.infer<typeof dischargeReasonSchema>;

export const patientStatusChangeSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.enum(['active', 'paused']) }),
    z.object({ status: z.literal('discharged'), reason: dischargeReasonSchema }),
  ])
  .meta({ id: 'PatientStatusChange' });
export type PatientStatusChange = z.infer<typeof patientStatusChangeSchema>;
