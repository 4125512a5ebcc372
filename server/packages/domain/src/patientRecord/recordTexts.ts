import type { Language } from '../common';

// These texts are in the domain so that the phone, the web and the exports word a record alike.
// They address neither the patient nor the team, because both read them.

const en = {
  doseStatus: {
    done: 'dose taken',
    skipped: 'dose skipped',
    missed: 'dose missed',
    withheld: 'dose withheld on advice',
  },
  unexpectedDose: 'Taken after it was held, stopped or changed',
  dueAt: 'due at',
  skipReason: {
    side_effects: 'Side effects',
    felt_unwell: 'Felt unwell',
    forgot: 'Forgot',
    ran_out: 'Ran out',
    team_advice: 'On the team’s advice',
    other: 'Another reason',
  },
  medicationOrigin: { prescribed: 'prescribed', patient: 'added' },
  medicationChange: {
    held: 'put on hold',
    resumed: 'resumed',
    changed: 'changed',
    stopped: 'stopped',
    retracted: 'marked as entered by mistake',
  },
  visitKind: { appointment: 'Appointment', checkup: 'Check-up' },
  attended: 'Attended',
  fromMonitor: 'From the monitor',
  irregularPulse: 'Irregular pulse',
  feltUnwell: 'Felt unwell',
  timeUncertain: 'Time uncertain',
  symptomAction: {
    selfcare: 'Self-care advice',
    contact24h: 'Contact the team within 24 h',
    urgent: 'Urgent: call now',
  },
  messageFrom: 'Message from',
  file: 'file',
  files: 'files',
};

const es: typeof en = {
  doseStatus: {
    done: 'dosis tomada',
    skipped: 'dosis omitida',
    missed: 'dosis sin tomar',
    withheld: 'dosis no tomada por indicación',
  },
  unexpectedDose: 'Tomada tras pausarse, retirarse o cambiarse',
  dueAt: 'prevista a las',
  skipReason: {
    side_effects: 'Efectos secundarios',
    felt_unwell: 'Malestar',
    forgot: 'Olvido',
    ran_out: 'Sin medicación',
    team_advice: 'Por indicación del equipo',
    other: 'Otro motivo',
  },
  medicationOrigin: { prescribed: 'tratamiento prescrito', patient: 'medicamento añadido' },
  medicationChange: {
    held: 'tratamiento en pausa',
    resumed: 'tratamiento reanudado',
    changed: 'tratamiento modificado',
    stopped: 'tratamiento retirado',
    retracted: 'marcado como añadido por error',
  },
  visitKind: { appointment: 'Cita', checkup: 'Revisión' },
  attended: 'Realizada',
  fromMonitor: 'Desde el dispositivo',
  irregularPulse: 'Pulso irregular',
  feltUnwell: 'Con malestar',
  timeUncertain: 'Hora incierta',
  symptomAction: {
    selfcare: 'Consejos de autocuidado',
    contact24h: 'Contactar con el equipo en 24 h',
    urgent: 'Urgente: llamar ahora',
  },
  messageFrom: 'Mensaje de',
  file: 'archivo',
  files: 'archivos',
};

export type RecordTexts = typeof en;
export const RECORD_TEXTS: Record<Language, RecordTexts> = { en, es };

export type TextPart = string | false | null | undefined;

/** Joins the parts that hold text with a middle dot. */
export function joinTextParts(parts: readonly TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}
