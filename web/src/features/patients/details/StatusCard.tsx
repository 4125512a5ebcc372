import { Button, Group, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { patientStatusSchema, type PatientStatus } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard, StatusBadge, type Tone } from '../../../shared/ui';
import { StatusModal } from './StatusModal';

const STATUS_TONES: Record<PatientStatus, Tone> = {
  active: 'success',
  paused: 'warning',
  discharged: 'neutral',
};

export function StatusCard({ patient }: { patient: Schemas['PatientDetails'] }): ReactNode {
  const { t } = useTranslation('patients');
  const [nextStatus, setNextStatus] = useState<PatientStatus | null>(null);
  const { status, statusReason } = patient;
  const nextStatuses =
    status === 'discharged'
      ? (['active'] as const)
      : patientStatusSchema.options.filter(option => option !== status);

  return (
    <SectionCard
      title={t('status.title')}
      actions={<StatusBadge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</StatusBadge>}
    >
      {statusReason && <Text fw={600}>{t(`status.reasons.${statusReason}`)}</Text>}
      <Text c="dimmed">{t(`status.descriptions.${status}`)}</Text>
      <Group gap="xs" mt="md">
        {nextStatuses.map(option => (
          <Button key={option} variant="default" onClick={() => setNextStatus(option)}>
            {t(`status.actions.${option}`)}
          </Button>
        ))}
      </Group>
      {nextStatus && (
        <StatusModal patient={patient} status={nextStatus} onClose={() => setNextStatus(null)} />
      )}
    </SectionCard>
  );
}
