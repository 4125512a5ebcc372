import {
  symptomReportSchema,
  type SymptomAction,
  type SymptomReport,
  type SymptomReportStatus,
} from '@senda/domain';
import type { z } from 'zod';
import { toNullableInstant } from '../../database/conversions';
import type { SymptomReport as SymptomReportRow } from '../../generated/prisma/client';

/** The fields of the `snapshot` column. */
export const snapshotSchema = symptomReportSchema.pick({
  title: true,
  icon: true,
  answers: true,
  displayedAction: true,
  advice: true,
  selfCareSteps: true,
  stopRules: true,
  concurrentSymptom: true,
});

function getReportStatus(row: SymptomReportRow): SymptomReportStatus {
  if (row.closedAt) {
    return 'closed';
  }
  return row.reviewedAt ? 'reviewed' : 'open';
}

export function toSymptomReport(row: SymptomReportRow): SymptomReport {
  return {
    ...(row.snapshot as z.infer<typeof snapshotSchema>),
    id: row.id,
    category: row.category,
    protocolVersion: row.protocolVersion,
    grade: row.grade,
    action: row.action as SymptomAction,
    note: row.note,
    attachmentIds: row.attachmentIds,
    status: getReportStatus(row),
    createdAt: row.createdAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    isTimeUncertain: row.isTimeUncertain,
    reviewedAt: toNullableInstant(row.reviewedAt),
    reviewedByName: row.reviewedByName,
    closedAt: toNullableInstant(row.closedAt),
    closedByName: row.closedByName,
    teamNote: row.teamNote,
    stopRuleDecision: row.stopRuleDecision as SymptomReport['stopRuleDecision'],
    retractedAt: toNullableInstant(row.retractedAt),
  };
}
