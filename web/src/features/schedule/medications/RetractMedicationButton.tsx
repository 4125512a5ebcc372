import { Button, Group } from '@mantine/core';
import type { Medication } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { getTreatmentActionUrl } from '../treatmentActions';

/** Renders nothing for a prescription, which is stopped instead. */
export function RetractMedicationButton({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, isReadOnly } = usePatientRecord();
  if (isReadOnly || medication.origin !== 'patient' || medication.retractedAt) {
    return null;
  }
  return (
    <Group>
      <Button
        component={Link}
        to={getTreatmentActionUrl(patient.id, 'retract', medication.id)}
        variant="default"
        preventScrollReset
      >
        {t('actions.retract')}
      </Button>
    </Group>
  );
}
