import type { AlertLevel } from '../alerts';
import type { MessageServerEvents } from '../messages/socketEvents';

/** Events are prompts to fetch, not the record: a client that missed one loses nothing. */
export type ServerEvents = MessageServerEvents & {
  'patient:changed': (event: { patientId: string }) => void;
  'content:changed': () => void;
  /** Sent to a professional whose role or set of patients changed. */
  'access:changed': () => void;
  'alert:new': (event: { alertId: string; patientId: string; level: AlertLevel }) => void;
};
