import type { Tone } from '@senda/theme';

export type { Tone };

/** The CSS colour of a tone's text, which follows the colour scheme. */
export function getToneColor(tone: Tone): string {
  return `var(--senda-${tone})`;
}

/** The CSS colour of the background that a tone's text is read on. */
export function getToneTint(tone: Tone): string {
  return `var(--senda-${tone}Tint)`;
}
