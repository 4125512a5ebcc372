import { getLocalDate, toInstant } from '@senda/domain';
import type { Database } from '../../database/client';
import { getPatient } from '../patients/patientRecord';
import type { AccessLogPage, OwnCareTeam, RecordAccess } from './schemas';

export const AUDIT_ENTRIES_PER_PAGE = 500;

export async function getOwnCareTeam(database: Database, patientId: string): Promise<OwnCareTeam> {
  const links = await database.careLink.findMany({
    where: { patientId, professional: { deactivatedAt: null } },
    include: { professional: true },
    orderBy: { professional: { name: 'asc' } },
  });
  return {
    members: links.map(({ professional: { id, name, role }, grantedAt }) => ({
      id,
      name,
      role,
      grantedAt: grantedAt.toISOString(),
    })),
  };
}

/** Merges the audit entries of each professional and day. A page ends with a whole day. */
export async function getAccessLogPage(
  database: Database,
  patientId: string,
  before: string | undefined,
): Promise<AccessLogPage> {
  const { timeZone } = await getPatient(database, patientId);
  const boundaryEntry = await database.auditEntry.findFirst({
    where: { patientId, createdAt: { lt: before } },
    orderBy: { createdAt: 'desc' },
    skip: AUDIT_ENTRIES_PER_PAGE,
  });
  const pageStart = boundaryEntry
    ? toInstant(getLocalDate(boundaryEntry.createdAt, timeZone), '00:00', timeZone)
    : undefined;
  const entries = await database.auditEntry.findMany({
    where: { patientId, createdAt: { gte: pageStart, lt: before } },
    include: { professional: true },
    orderBy: { createdAt: 'desc' },
  });

  const itemsByKey = new Map<string, RecordAccess>();
  for (const { professional, createdAt, isWrite } of entries) {
    const localDate = getLocalDate(createdAt, timeZone);
    const key = `${localDate}/${professional.id}`;
    const item = itemsByKey.get(key) ?? {
      professionalName: professional.name,
      role: professional.role,
      localDate,
      lastAccessAt: createdAt.toISOString(),
      hasChanges: false,
    };
    itemsByKey.set(key, { ...item, hasChanges: item.hasChanges || isWrite });
  }
  return { items: [...itemsByKey.values()], nextBefore: pageStart ?? null };
}
