import {
  alertLevelSchema,
  dischargeReasonSchema,
  instantSchema,
  localizedTextSchema,
  patientSchema,
  uuidSchema,
} from '@senda/domain';
import { z } from 'zod';
import { treatmentSummarySchema } from '../schedule/treatmentSummaries';
import { colleagueSchema } from '../staff/schemas';
import { patientSearchQuerySchema } from './search';

export const patientDetailsSchema = z
  .object({
    ...patientSchema.shape,
    statusReason: dischargeReasonSchema.nullable(),
    isActivated: z.boolean(),
    lastSyncAt: instantSchema.nullable(),
    isSyncOverdue: z
      .boolean()
      .meta({ description: "An active patient's phone has not synced for 72 h." }),
  })
  .meta({ id: 'PatientDetails' });
export type PatientDetails = z.infer<typeof patientDetailsSchema>;

export const patientListFilterSchema = z
  .enum([
    'all',
    'alerts',
    'redAlerts',
    'amberAlerts',
    'unread',
    'unseenChanges',
    'endingSoon',
    'syncOverdue',
    'notActivated',
    'paused',
    'discharged',
  ])
  .meta({ id: 'PatientListFilter' });
export type PatientListFilter = z.infer<typeof patientListFilterSchema>;

export const patientListQuerySchema = patientSearchQuerySchema.extend({
  filter: patientListFilterSchema.default('all'),
  sort: z.enum(['urgency', 'name', 'lastSync']).default('urgency'),
});
export type PatientListQuery = z.infer<typeof patientListQuerySchema>;

export const patientListItemSchema = patientDetailsSchema
  .pick({
    id: true,
    name: true,
    recordNumber: true,
    birthDate: true,
    phone: true,
    status: true,
    isActivated: true,
    lastSyncAt: true,
    isSyncOverdue: true,
  })
  .extend({
    ...treatmentSummarySchema.shape,
    openAlertCount: z.int(),
    mostUrgentAlert: z
      .object({
        id: uuidSchema,
        level: alertLevelSchema,
        title: localizedTextSchema,
        raisedAt: instantSchema,
        dueAt: instantSchema,
        assignee: colleagueSchema.nullable(),
      })
      .nullable(),
    unreadMessageCount: z.int(),
  })
  .meta({ id: 'PatientListItem' });
export type PatientListItem = z.infer<typeof patientListItemSchema>;

export const patientCountsSchema = z
  .object({
    patientCount: z.int(),
    patientWithAlertsCount: z.int(),
    patientWithUnreadCount: z.int(),
    redAlertCount: z.int(),
    amberAlertCount: z.int(),
    unreadMessageCount: z.int(),
    unseenChangeCount: z.int(),
  })
  .meta({ id: 'PatientCounts' });
export type PatientCounts = z.infer<typeof patientCountsSchema>;

export const careTeamMemberSchema = z.object({
  ...colleagueSchema.shape,
  grantedAt: instantSchema,
});
export type CareTeamMember = z.infer<typeof careTeamMemberSchema>;

/** What an administrator needs to manage a care team, and nothing clinical. */
export const careTeamSchema = z
  .object({
    patientId: uuidSchema,
    name: z.string(),
    recordNumber: z.string(),
    isDischarged: z.boolean(),
    members: z.array(careTeamMemberSchema),
  })
  .meta({ id: 'CareTeam' });
export type CareTeam = z.infer<typeof careTeamSchema>;

export const careTeamQuerySchema = patientSearchQuerySchema.extend({
  memberId: uuidSchema.optional(),
});
export type CareTeamQuery = z.infer<typeof careTeamQuerySchema>;
