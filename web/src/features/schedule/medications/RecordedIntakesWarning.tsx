import { getAdherenceRange } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { useTasks } from '../queries';

/** Recorded intakes suggest that a drug was no mistake, and that its washout must run. */
export function RecordedIntakesWarning({ medicationId }: { medicationId: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today } = usePatientRecord();
  const { data: doses = [] } = useTasks(patient.id, { ...getAdherenceRange(today), kind: 'dose' });
  const count = doses.filter(dose => dose.refId === medicationId && dose.status === 'done').length;
  return count > 0 && <Banner tone="danger">{t('statusChange.retract.intakes', { count })}</Banner>;
}
