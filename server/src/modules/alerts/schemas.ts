import {
  alertLevelSchema,
  alertOutcomeSchema,
  alertSourceTypeSchema,
  instantSchema,
  localDateSchema,
  localizedTextSchema,
  professionalRoleSchema,
  uuidSchema,
} from '@senda/domain';
import { z } from 'zod';
import { createPageSchema } from '../../database/paging';

const alertOwnerSchema = z
  .object({ id: uuidSchema, name: z.string(), role: professionalRoleSchema })
  .meta({ id: 'AlertOwner' });

export const alertSchema = z
  .object({
    id: uuidSchema,
    patient: z.object({
      id: uuidSchema,
      name: z.string(),
      recordNumber: z.string(),
      birthDate: localDateSchema,
      phone: z.string(),
    }),
    sourceType: alertSourceTypeSchema,
    sourceId: uuidSchema,
    cause: z.string(),
    level: alertLevelSchema,
    status: z.enum(['open', 'closed']),
    title: localizedTextSchema,
    detail: localizedTextSchema.nullable(),
    raisedAt: instantSchema,
    dueAt: instantSchema,
    assignee: alertOwnerSchema.nullable(),
    closedAt: instantSchema.nullable(),
    closedBy: alertOwnerSchema.nullable(),
    outcome: alertOutcomeSchema.nullable(),
    closingNote: z.string().nullable(),
    stopRuleDrugNames: z
      .array(localizedTextSchema)
      .meta({ description: 'Unless it is empty, closing requires `stopRuleDecision`.' }),
    occurrences: z
      .array(
        z.object({
          sourceId: uuidSchema,
          title: localizedTextSchema,
          raisedAt: instantSchema,
          retractedAt: instantSchema.nullable(),
        }),
      )
      .meta({ description: 'The records that raised or joined the alert, oldest first.' }),
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema).meta({ id: 'AlertPage' });

export const alertCountsSchema = z
  .object({
    redCount: z.int(),
    amberCount: z.int(),
    overdueCount: z.int(),
    unassignedRedCount: z.int(),
    centreOverdueCount: z.int().meta({
      description: 'Covers every patient of the centre. Always 0 except for an administrator.',
    }),
    redAlertIds: z
      .array(uuidSchema)
      .meta({ description: 'Lets a client find reds raised while it was disconnected.' }),
  })
  .meta({ id: 'AlertCounts' });
export type AlertCounts = z.infer<typeof alertCountsSchema>;

/** An overdue alert without clinical content. */
export const overdueAlertSchema = z
  .object({
    id: uuidSchema,
    patient: z.object({ id: uuidSchema, name: z.string(), recordNumber: z.string() }),
    level: alertLevelSchema,
    raisedAt: instantSchema,
    dueAt: instantSchema,
    assignee: alertOwnerSchema.nullable(),
    careTeam: z.array(alertOwnerSchema),
  })
  .meta({ id: 'OverdueAlert' });
export type OverdueAlert = z.infer<typeof overdueAlertSchema>;
