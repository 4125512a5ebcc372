import type { SymptomReport } from '@senda/domain';
import type { Database } from '../../database/client';
import type { Prisma } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import { toSymptomReport } from './records';

const MAX_EARLIER_REPORTS = 5;

/** Lists reports, newest first. */
export async function listSymptomReports(
  database: Database,
  where: Prisma.SymptomReportWhereInput,
  page: { limit?: number; offset?: number } = {},
): Promise<SymptomReport[]> {
  const rows = await database.symptomReport.findMany({
    where,
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
    take: page.limit,
    skip: page.offset,
  });
  return rows.map(toSymptomReport);
}

export async function getSymptomReport(
  database: Database,
  patientId: string,
  reportId: string,
): Promise<SymptomReport> {
  const [report] = await listSymptomReports(database, { id: reportId, patientId });
  if (!report) {
    throw createNotFoundError('reportId');
  }
  return report;
}

/** Lists the latest earlier reports of the same category that have attachments to compare with. */
export function listEarlierReportsWithAttachments(
  database: Database,
  patientId: string,
  report: SymptomReport,
): Promise<SymptomReport[]> {
  const where: Prisma.SymptomReportWhereInput = {
    patientId,
    id: { not: report.id },
    category: report.category,
    createdAt: { lte: report.createdAt },
    attachmentIds: { isEmpty: false },
    retractedAt: null,
  };
  return listSymptomReports(database, where, { limit: MAX_EARLIER_REPORTS });
}
