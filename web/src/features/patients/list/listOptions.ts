import type { QueryOf, Schemas } from '@senda/api-client';

export type PatientFilter = Schemas['PatientListFilter'];
export type PatientSort = NonNullable<QueryOf<'get', '/patients'>['sort']>;

/** Each is a segment, with its number of patients. */
export const MAIN_FILTERS = [
  { filter: 'all', countName: 'patientCount' },
  { filter: 'alerts', countName: 'patientWithAlertsCount' },
  { filter: 'unread', countName: 'patientWithUnreadCount' },
] as const;

export const OTHER_FILTERS = [
  'redAlerts',
  'amberAlerts',
  'unseenChanges',
  'endingSoon',
  'syncOverdue',
  'notActivated',
  'paused',
  'discharged',
] as const;

export const FILTERS = [
  'all',
  'alerts',
  'unread',
  ...OTHER_FILTERS,
] as const satisfies PatientFilter[];

export const SORTS = ['urgency', 'name', 'lastSync'] as const satisfies PatientSort[];
