import type { Tone } from '@senda/theme';

const MIN_GOOD_ADHERENCE_PERCENT = 90;

/** Never `danger`: on the phone, red means "act now". */
export function getAdherenceTone(percent: number): Tone {
  return percent >= MIN_GOOD_ADHERENCE_PERCENT ? 'success' : 'warning';
}
