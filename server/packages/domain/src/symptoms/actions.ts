import { symptomActionSchema, type SymptomAction, type SymptomOption } from './protocolSchemas';

export const SYMPTOM_ACTIONS = symptomActionSchema.options;

export const ACTION_TONES: Record<SymptomAction, 'success' | 'warning' | 'danger'> = {
  selfcare: 'success',
  contact24h: 'warning',
  urgent: 'danger',
};

export function isMilderAction(action: SymptomAction, otherAction: SymptomAction): boolean {
  return SYMPTOM_ACTIONS.indexOf(action) < SYMPTOM_ACTIONS.indexOf(otherAction);
}

export function getMostUrgentAction(actions: readonly SymptomAction[]): SymptomAction {
  return actions.reduce(
    (result, action) => (isMilderAction(result, action) ? action : result),
    'selfcare',
  );
}

/** Returns the mildest action that a centre may give to an answer. */
export function getMinimumAction(option: Pick<SymptomOption, 'grade' | 'redFlag'>): SymptomAction {
  if (option.redFlag !== null || option.grade === 4) {
    return 'urgent';
  }
  return option.grade === 3 ? 'contact24h' : 'selfcare';
}
