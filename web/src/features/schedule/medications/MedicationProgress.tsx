import { Group, Text } from '@mantine/core';
import { getCycleDay } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdherenceBar } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import type { MedicationWithAdherence } from '../queries';
import { CycleProgress } from './CycleProgress';

export function MedicationProgress({
  medication,
}: {
  medication: MedicationWithAdherence;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const cycleDay = getCycleDay(medication, usePatientRecord().today);
  const { percent } = medication.adherence;
  return (
    <>
      {cycleDay && <CycleProgress cycleDay={cycleDay} isHeld={medication.status === 'held'} />}
      {medication.regimen.type !== 'asNeeded' && (
        <Group justify="space-between" gap="xs">
          <Text c="dimmed">{t('medication.adherence')}</Text>
          <AdherenceBar ratio={percent === null ? null : percent / 100} width={64} />
        </Group>
      )}
    </>
  );
}
