import type { Centre, LocalizedText, TeamHours } from '@senda/domain';
import type { Database } from '../../database/client';

export async function getCentre(database: Database, centreId: string): Promise<Centre> {
  const row = await database.centre.findUniqueOrThrow({
    where: { id: centreId },
    include: { consentTerms: { orderBy: { version: 'desc' }, take: 1 } },
  });
  const [terms] = row.consentTerms;
  return {
    id: row.id,
    name: row.name,
    timeZone: row.timeZone,
    languages: row.languages,
    teamHours: row.teamHours as TeamHours,
    urgentPhone: row.urgentPhone,
    emergencyPhone: row.emergencyPhone,
    emergencyInstructions: row.emergencyInstructions as LocalizedText,
    consentVersion: row.consentVersion,
    consentTerms: terms ? (terms.text as LocalizedText) : { en: '', es: '' },
  };
}
