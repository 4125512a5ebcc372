import { createStarterConsentTerms, STARTER_EMERGENCY_INSTRUCTIONS } from '../data/centreTexts';
import type { Prisma } from '../src/generated/prisma/client';

/** A fictional centre that has finished its first run. */
export const CENTRE_DETAILS = {
  name: 'Demo Hospital',
  timeZone: 'Europe/Madrid',
  languages: ['en', 'es'],
  teamHours: { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '15:00' },
  urgentPhone: '+34 900 000 000',
  emergencyPhone: '112',
  emergencyInstructions: STARTER_EMERGENCY_INSTRUCTIONS,
  contentApprovedBy: 'Demo data',
} satisfies Partial<Prisma.CentreCreateInput>;

export const CONSENT_TERMS = createStarterConsentTerms(CENTRE_DETAILS.name);
