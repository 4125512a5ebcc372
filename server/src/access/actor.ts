import type { ProfessionalRole } from '@senda/domain';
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

const ACTOR_QUERY = `
  SELECT coalesce(
    (SELECT json_build_object(
        'kind', 'patient', 'userId', s.user_id, 'name', p.name,
        'sessionId', s.id, 'locksAt', s.locks_at,
        'centreId', c.id, 'contentVersion', c.content_version, 'syncEpoch', c.sync_epoch,
        'patientId', p.id, 'version', p.version, 'lastSyncAt', p.last_sync_at,
        'timeZone', p.time_zone, 'cardiacGroup', p.cardiac_group,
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
  ) AS actor
  FROM sessions s WHERE s.id = $1`;

/**
 * Loads the user of a session. It runs on every request, so that a sign-out, a deactivation or a
 * lock takes effect at once instead of when the access token expires. That frequency is
 * also why it uses the driver directly.
 */
export async function loadActor(services: Services, sessionId: string): Promise<Actor> {
  const {
    rows: [row],
  } = await services.pool.query<{ actor: Actor | null }>({
    name: 'loadActor',
    text: ACTOR_QUERY,
    values: [sessionId],
  });
  if (!row?.actor) {
    throw new ApiError(401, 'unauthenticated', 'The session has ended');
  }
  return row.actor;
}
