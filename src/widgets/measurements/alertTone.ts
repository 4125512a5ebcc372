import type { AlertLevel } from '@senda/domain';
import type { Tone } from '@senda/theme';

const TONES_BY_LEVEL = { red: 'danger', amber: 'warning' } as const;

export function getAlertTone(level: AlertLevel | null): Exclude<Tone, 'neutral'> {
  return level ? TONES_BY_LEVEL[level] : 'primary';
}
