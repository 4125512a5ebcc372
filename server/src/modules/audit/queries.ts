import { addDays, toInstant, uuidSchema } from '@senda/domain';
import type { Database } from '../../database/client';
import { toPage, type Page } from '../../database/paging';
import { createSearchFilter } from '../patients/search';
import { COLLEAGUE_SELECTION } from '../staff/queries';
import type { AuditEntry, AuditQuery } from './schemas';

/** Lists entries newest first. `fromDate` and `toDate` are inclusive, in the centre's time zone. */
export async function listAuditEntries(
  database: Database,
  centreId: string,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { timeZone, professionals } = await database.centre.findUniqueOrThrow({
    where: { id: centreId },
    select: { timeZone: true, professionals: { select: COLLEAGUE_SELECTION } },
  });
  const rows = await database.auditEntry.findMany({
    where: {
      centreId,
      id: { lt: query.beforeId },
      professionalId: query.professionalId,
      patient: query.q ? { centreId, ...createSearchFilter(query.q) } : undefined,
      isWrite: query.kind === 'all' ? undefined : query.kind === 'write',
      createdAt: {
        gte: query.fromDate && toInstant(query.fromDate, '00:00', timeZone),
        lt: query.toDate && toInstant(addDays(query.toDate, 1), '00:00', timeZone),
      },
    },
    include: {
      professional: { select: COLLEAGUE_SELECTION },
      patient: { select: { name: true, recordNumber: true } },
    },
    orderBy: { id: 'desc' },
    take: query.limit + 1,
  });

  function describeSubject(subject: string | null): string | null {
    const isProfessionalId = uuidSchema.safeParse(subject).success;
    return isProfessionalId
      ? (professionals.find(({ id }) => id === subject)?.name ?? null)
      : subject;
  }

  const entries = rows.map(row => ({
    id: Number(row.id),
    createdAt: row.createdAt.toISOString(),
    professional: row.professional,
    patient: row.patient,
    action: row.action,
    isWrite: row.isWrite,
    subject: describeSubject(row.subject),
  }));
  return toPage(entries, query.limit);
}
