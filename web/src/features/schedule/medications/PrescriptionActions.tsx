import { Button, Group } from '@mantine/core';
import type { Medication } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { getTreatmentActionUrl } from '../treatmentActions';

interface PrescriptionActionsProps {
  medication: Medication;
  /** Fills the width with the two everyday actions. */
  isSummary?: boolean;
}

export function PrescriptionActions({
  medication,
  isSummary = false,
}: PrescriptionActionsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, isReadOnly } = usePatientRecord();
  if (isReadOnly || medication.origin !== 'prescribed') {
    return null;
  }
  const actions = [medication.status === 'held' ? 'resume' : 'hold', 'change', 'stop'] as const;
  return (
    <Group gap="xs" grow={isSummary} preventGrowOverflow={false}>
      {actions
        .filter(action => !isSummary || action !== 'stop')
        .map(action => (
          <Button
            key={action}
            component={Link}
            to={getTreatmentActionUrl(patient.id, action, medication.id)}
            variant="default"
            px="md"
            preventScrollReset
          >
            {t(`actions.${action}`)}
          </Button>
        ))}
    </Group>
  );
}
