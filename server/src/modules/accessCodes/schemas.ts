import { codeStatusSchema, instantSchema, languageSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { patientSearchQuerySchema } from '../patients/search';

export const issuedCodeSchema = z
  .object({
    id: uuidSchema,
    code: z.string().meta({ description: 'Returned once: the server stores only its keyed hash.' }),
    expiresAt: instantSchema,
  })
  .meta({ id: 'IssuedCode' });

export const patientCodeKindSchema = z.enum(['access', 'recovery']).meta({ id: 'PatientCodeKind' });
export type PatientCodeKind = z.infer<typeof patientCodeKindSchema>;

export const accessCodeSchema = z
  .object({
    id: uuidSchema,
    kind: patientCodeKindSchema,
    status: codeStatusSchema,
    issuedAt: instantSchema,
    expiresAt: instantSchema,
    usedAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
    patient: z.object({
      id: uuidSchema,
      name: z.string(),
      recordNumber: z.string(),
      language: languageSchema,
      isActivated: z.boolean(),
    }),
  })
  .meta({ id: 'AccessCode' });
export type AccessCode = z.infer<typeof accessCodeSchema>;

export const accessCodeQuerySchema = patientSearchQuerySchema.extend({
  status: codeStatusSchema.optional(),
});
export type AccessCodeQuery = z.infer<typeof accessCodeQuerySchema>;
