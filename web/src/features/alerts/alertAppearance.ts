import { CircleAlert, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { Tone } from '../../shared/ui';
import type { Alert } from './queries';

export const LEVEL_APPEARANCES: Record<Alert['level'], { tone: Tone; icon: LucideIcon }> = {
  red: { tone: 'danger', icon: TriangleAlert },
  amber: { tone: 'warning', icon: CircleAlert },
};

/** Returns the tab of the patient's record that shows what raised `alert`. */
export function getAlertSourcePath({ patient, sourceType, sourceId }: Alert): string {
  const tabPaths: Record<Alert['sourceType'], string> = {
    symptom: `symptoms?reportId=${sourceId}`,
    measure: 'measurements',
    questionnaire: 'questionnaires',
    adherence: 'treatment',
    medication: 'treatment',
  };
  return `/patients/${patient.id}/${tabPaths[sourceType]}`;
}

/** A dose or drug can also be corrected by the team or by a late sync, not only by the patient. */
export function getRetractionKind({ sourceType }: Alert): 'corrected' | 'byPatient' {
  return sourceType === 'adherence' || sourceType === 'medication' ? 'corrected' : 'byPatient';
}
