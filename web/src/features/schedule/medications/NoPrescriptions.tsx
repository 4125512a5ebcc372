import { Button } from '@mantine/core';
import { Pill } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { getTreatmentActionUrl } from '../treatmentActions';

export function NoPrescriptions(): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, isReadOnly } = usePatientRecord();
  const canPrescribe = !isReadOnly && patient.status !== 'discharged';
  return (
    <EmptyState
      icon={Pill}
      title={t('medication.empty')}
      action={
        canPrescribe && (
          <Button
            component={Link}
            to={getTreatmentActionUrl(patient.id, 'prescribe')}
            variant="default"
          >
            {t('actions.prescribe')}
          </Button>
        )
      }
    />
  );
}
