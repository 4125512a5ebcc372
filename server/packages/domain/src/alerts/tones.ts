import type { AlertLevel } from './schemas';

/** Names of the theme's tones, shared by the app, the console and the PDF summary. */
export const ALERT_TONES: Record<AlertLevel, 'danger' | 'warning'> = {
  red: 'danger',
  amber: 'warning',
};
