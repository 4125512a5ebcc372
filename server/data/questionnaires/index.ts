import type { Questionnaire } from '@senda/domain';
import { adherence } from './adherence';
import { weeklyCheckIn } from './weeklyCheckIn';
import { wellbeing } from './wellbeing';

/** Starter content by content key. A model wrote the questions; none is a validated instrument. */
export const starterQuestionnaires = {
  'weekly-check-in': weeklyCheckIn,
  adherence,
  wellbeing,
} satisfies Record<string, Questionnaire>;
