import type { LocalizedText } from '@senda/domain';
import type { Prisma } from '../../generated/prisma/client';
import type { Alert } from './schemas';

const LOCKED_TITLE: LocalizedText = {
  en: 'Telephone the patient',
  es: 'Llama al paciente',
};

const LOCKED_DETAIL: LocalizedText = {
  en: 'A deletion request locked the folder while this alert was open.',
  es: 'Una solicitud de borrado bloqueó la carpeta con esta alerta abierta.',
};

/** A deletion request hides every alert but an open red one, whose patient may be in danger. */
export const VISIBLE_ALERT: Prisma.AlertWhereInput = {
  OR: [{ patient: { deletionRequestedAt: null } }, { level: 'red', status: 'open' }],
};

/** Removes the clinical content from an alert of a locked record. */
export function redactAlert(alert: Alert): Alert {
  return {
    ...alert,
    cause: 'record_locked',
    title: LOCKED_TITLE,
    detail: LOCKED_DETAIL,
    stopRuleDrugNames: [],
    occurrences: alert.occurrences.map(occurrence => ({ ...occurrence, title: LOCKED_TITLE })),
  };
}
