import { createTextSchema, instantSchema, professionalRoleSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';

const clientTypeSchema = z.enum(['phone', 'web']).meta({ id: 'ClientType' });

/** Describes the session that a request opens. A web session's refresh token goes in a cookie. */
export const deviceSchema = z.object({
  client: clientTypeSchema.default('phone'),
  deviceName: createTextSchema(100, 0).default(''),
});
export type Device = z.infer<typeof deviceSchema>;

/** A random id that the client creates once for each installation. */
export const deviceIdSchema = createTextSchema(100);

const accountBaseSchema = z.object({
  userId: uuidSchema,
  email: z.string(),
  name: z.string(),
  centreId: uuidSchema,
  centreName: z.string(),
});

export const accountSchema = z
  .discriminatedUnion('kind', [
    accountBaseSchema
      .extend({
        kind: z.literal('patient'),
        patientId: uuidSchema,
        consentStatus: z.enum(['missing', 'outdated', 'current']),
        isLocked: z.boolean(),
        deletionRequestedAt: instantSchema.nullable(),
      })
      .meta({ id: 'PatientAccount' }),
    accountBaseSchema
      .extend({
        kind: z.literal('professional'),
        professionalId: uuidSchema,
        role: professionalRoleSchema,
        isAdministrator: z.boolean(),
        isTotpEnabled: z.boolean(),
        needsTotpEnrolment: z.boolean(),
      })
      .meta({ id: 'ProfessionalAccount' }),
  ])
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const sessionResultSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string().nullable().meta({ description: 'Null for a web session.' }),
    account: accountSchema,
  })
  .meta({ id: 'SessionResult' });
export type SessionResult = z.infer<typeof sessionResultSchema>;

export const signedInDeviceSchema = z
  .object({
    id: uuidSchema,
    client: clientTypeSchema,
    deviceName: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
