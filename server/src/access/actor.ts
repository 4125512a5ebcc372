import type { PatientStatus, ProfessionalRole } from '@senda/domain';
import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';

interface BaseActor {
  userId: string;
  sessionId: string;
  /** When a web session locks for inactivity. Null for a phone. */
  locksAt: string | null;
  centreId: string;
  /** The centre's content counter when the request was authenticated. */
  contentVersion: number;
  name: string;
}

export interface PatientActor extends BaseActor {
  kind: 'patient';
  patientId: string;
  timeZone: string;
  status: PatientStatus;
  cardiacGroup: boolean;
  /** Stays true while a renewed consent is pending, so that care is not interrupted. */
  hasConsented: boolean;
  isLocked: boolean;
  /** The patient's sync counter when the request was authenticated. */
  version: number;
  syncEpoch: string;
  lastSyncAt: string | null;
}

export interface ProfessionalActor extends BaseActor {
  kind: 'professional';
  professionalId: string;
  role: ProfessionalRole;
  isAdministrator: boolean;
  needsTotpEnrolment: boolean;
}

export type Actor = PatientActor | ProfessionalActor;

export type ActorLoader = DataLoader<string, Actor | null>;

const ACTOR_OF_SESSION = `
  coalesce(
    (SELECT json_build_object(
        'kind', 'patient', 'userId', s.user_id, 'name', p.name,
        'sessionId', s.id, 'locksAt', s.locks_at,
        'centreId', c.id, 'contentVersion', c.content_version, 'syncEpoch', c.sync_epoch,
        'patientId', p.id, 'version', p.version, 'lastSyncAt', p.last_sync_at,
        'timeZone', p.time_zone, 'status', p.status, 'cardiacGroup', p.cardiac_group,
        'hasConsented', p.consent_at IS NOT NULL,
        'isLocked', p.deletion_requested_at IS NOT NULL)
      FROM patients p JOIN centres c ON c.id = p.centre_id
      WHERE p.user_id = s.user_id),
    (SELECT json_build_object(
        'kind', 'professional', 'userId', s.user_id, 'name', p.name,
        'sessionId', s.id, 'locksAt', s.locks_at,
        'centreId', c.id, 'contentVersion', c.content_version,
        'professionalId', p.id, 'role', p.role, 'isAdministrator', p.is_administrator,
        'needsTotpEnrolment', c.is_totp_required AND u.totp_enabled_at IS NULL)
      FROM professionals p JOIN centres c ON c.id = p.centre_id JOIN users u ON u.id = p.user_id
      WHERE p.user_id = s.user_id AND p.deactivated_at IS NULL)
  )`;

/** The ids are JSON because PostgreSQL would plan an array parameter again for each length. */
const ACTORS_QUERY = `
  SELECT (SELECT ${ACTOR_OF_SESSION} FROM sessions s WHERE s.id = requested.id::uuid) AS actor
  FROM json_array_elements_text($1) WITH ORDINALITY AS requested (id, position)
  ORDER BY requested.position`;

/** Loads, in one query, the users of all the requests that arrived in one event loop iteration. */
export function createActorLoader(pool: Pool): ActorLoader {
  async function loadActors(sessionIds: readonly string[]): Promise<(Actor | null)[]> {
    const { rows } = await pool.query<{ actor: Actor | null }>({
      name: 'loadActors',
      text: ACTORS_QUERY,
      values: [JSON.stringify(sessionIds)],
    });
    return rows.map(row => row.actor);
  }
  return new DataLoader(loadActors, { cache: false, batchScheduleFn: setImmediate });
}

/**
 * Loads the user of a session. It reads the database on every request, so that a sign-out, a
 * deactivation or a lock takes effect at once instead of when the access token expires.
 */
export async function loadActor(services: Services, sessionId: string): Promise<Actor> {
  const actor = await services.actorLoader.load(sessionId);
  if (!actor) {
    throw new ApiError(401, 'unauthenticated', 'The session has ended');
  }
  return actor;
}
