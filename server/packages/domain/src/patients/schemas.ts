import { z } from 'zod';
import { instantSchema, languageSchema, localDateSchema, uuidSchema } from '../common';

export const patientStatusSchema = z
  .enum(['active', 'paused', 'discharged'])
  .meta({ id: 'PatientStatus' });
export type PatientStatus = z.infer<typeof patientStatusSchema>;

export const patientSchema = z
  .object({
    id: uuidSchema,
    centreId: uuidSchema,
    name: z.string(),
    recordNumber: z.string(),
    birthDate: localDateSchema,
    phone: z.string(),
    diagnosis: z.string(),
    allergies: z.string(),
    language: languageSchema,
    timeZone: z.string(),
    status: patientStatusSchema,
    cardiacGroup: z.boolean(),
    consentAt: instantSchema.nullable(),
    /** Lower than the centre's `consentVersion` while a renewed consent is pending. */
    consentVersion: z.int().nullable(),
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Patient' });
export type Patient = z.infer<typeof patientSchema>;
