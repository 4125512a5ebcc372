import type { z } from 'zod';
import type { Actor } from '../access/actor';
import type { Services } from '../services';

interface SocketEventDefinition<Payload extends { patientId: string }> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Whether the audit log records the event as a change or as a read. */
  isWrite: boolean;
  /** Runs after `requirePatientAccess` and the audit entry. The result is the acknowledgement's `data`. */
  handle(context: { services: Services; actor: Actor; payload: Payload }): Promise<unknown>;
}

export type SocketEvent = SocketEventDefinition<{ patientId: string }>;

/** Declares an event that clients emit. It is acknowledged with `{ data }` or `{ error }`. */
export function defineSocketEvent<Payload extends { patientId: string }>(
  definition: SocketEventDefinition<Payload>,
): SocketEvent {
  return definition;
}
