import { LANGUAGES, type Language, type StaffInput, type TeamHours } from '@senda/domain';
import {
  createStarterConsentTerms,
  STARTER_EMERGENCY_INSTRUCTIONS,
} from '../../../data/centreTexts';
import type { Services } from '../../services';
import type { IssuedCode } from '../auth/codes';
import { insertStarterContent, type StarterContent } from '../content/starterContent';
import { insertInvitedProfessional } from '../staff/staffMembers';

const DEFAULT_TEAM_HOURS: TeamHours = {
  weekdays: [1, 2, 3, 4, 5],
  opensAt: '08:00',
  closesAt: '15:00',
};

export interface NewCentre {
  name: string;
  timeZone: string;
  language: Language;
  administrator: Pick<StaffInput, 'name' | 'role'>;
}

/** Creates a centre that still needs its first run, and invites its first administrator. */
export function createCentre(
  services: Services,
  { name, timeZone, language, administrator }: NewCentre,
  starterContent: StarterContent[],
): Promise<{ centreId: string; invitation: IssuedCode }> {
  const now = services.clock.now();
  return services.prisma.$transaction(async transaction => {
    if ((await transaction.centre.count({ where: { name } })) > 0) {
      throw new Error(
        `A centre named "${name}" already exists; administrator:invite issues a new invitation for it`,
      );
    }
    const { id: centreId } = await transaction.centre.create({
      data: {
        name,
        timeZone,
        languages: [...new Set([language, ...LANGUAGES])],
        teamHours: DEFAULT_TEAM_HOURS,
        emergencyInstructions: STARTER_EMERGENCY_INSTRUCTIONS,
        // Version 0 is a suggestion for the first run, which publishes version 1.
        consentTerms: {
          create: { version: 0, text: createStarterConsentTerms(name), publishedAt: now },
        },
        createdAt: now,
      },
    });
    await insertStarterContent(transaction, centreId, starterContent, now);
    const { invitation } = await insertInvitedProfessional(services, transaction, centreId, {
      ...administrator,
      isAdministrator: true,
    });
    return { centreId, invitation };
  });
}
