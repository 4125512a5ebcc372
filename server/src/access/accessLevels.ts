import { ApiError } from '../http/ApiError';
import type { Actor, PatientActor, ProfessionalActor } from './actor';

/** Who may call a route, and so the type of its handler's `actor`. */
export interface ActorByAccess {
  public: null;
  /** Any session, also before consent, while locked and before authenticator enrolment. */
  account: Actor;
  /** Any patient or professional of the centre. */
  member: Actor;
  patient: PatientActor;
  professional: ProfessionalActor;
  administrator: ProfessionalActor;
  /** A professional with a CareLink to the route's `patientId`. */
  careTeam: ProfessionalActor;
  /** As `careTeam`, or that patient. */
  patientOrCareTeam: Actor;
}

export type Access = keyof ActorByAccess;

function hasRequiredRole(actor: Actor, access: Access): boolean {
  switch (access) {
    case 'patient':
      return actor.kind === 'patient';
    case 'professional':
    case 'careTeam':
      return actor.kind === 'professional';
    case 'administrator':
      return actor.kind === 'professional' && actor.isAdministrator;
    case 'public':
    case 'account':
    case 'member':
    case 'patientOrCareTeam':
      return true;
  }
}

export function createLockedError(): ApiError {
  return new ApiError(423, 'record_locked', 'The patient record is locked by a deletion request');
}

/** Checks the actor's role and account state. `requirePatientAccess` checks the patient. */
export function requireAccessLevel(actor: Actor, access: Access): void {
  if (!hasRequiredRole(actor, access)) {
    throw new ApiError(403, 'forbidden', `This action requires ${access} access`);
  }
  if (access === 'account') {
    return;
  }
  if (actor.kind === 'professional' && actor.needsTotpEnrolment) {
    throw new ApiError(403, 'totp_enrolment_required', 'The centre requires an authenticator');
  }
  if (actor.kind === 'patient' && actor.isLocked) {
    throw createLockedError();
  }
  if (actor.kind === 'patient' && !actor.hasConsented) {
    throw new ApiError(403, 'consent_required', 'The patient has not accepted the consent terms');
  }
}
