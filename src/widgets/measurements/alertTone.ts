import { ALERT_TONES, type AlertLevel } from '@senda/domain';
import type { Tone } from '@senda/theme';

export function getAlertTone(level: AlertLevel | null): Exclude<Tone, 'neutral'> {
  return level ? ALERT_TONES[level] : 'primary';
}
