import { Button, Group, Radio, Stack, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { Schemas } from '@senda/api-client';
import {
  dischargeReasonSchema,
  patientStatusChangeSchema,
  patientStatusSchema,
  type PatientStatus,
} from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../../shared/api';
import { FormModal } from '../../../shared/forms';
import { SectionCard, StatusBadge, type Tone } from '../../../shared/ui';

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

interface StatusModalProps {
  patient: Schemas['PatientDetails'];
  status: PatientStatus;
  onClose: () => void;
}

function StatusModal({ patient, status, onClose }: StatusModalProps): ReactNode {
  const { t } = useTranslation('patients');
  const isDischarge = status === 'discharged';
  const form = useForm({
    initialValues: { reason: '' },
    validate: isDischarge ? { reason: isNotEmpty(t('status.reasonRequired')) } : {},
  });
  const change = useApiMutation({
    mutationFn: ({ reason }: typeof form.values) =>
      api.put('/patients/{patientId}/status', {
        params: { patientId: patient.id },
        body: patientStatusChangeSchema.parse({ status, reason }),
      }),
    successMessage: t('status.changed'),
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(`status.questions.${status}`, { name: patient.name })}
      submitLabel={t(`status.actions.${status}`)}
      isDestructive={isDischarge}
      isPending={change.isPending}
      onSubmit={form.onSubmit(values => change.mutate(values))}
      onClose={onClose}
    >
      <Text>{t(`status.effects.${status}`)}</Text>
      {isDischarge && (
        <Radio.Group label={t('status.reason')} {...form.getInputProps('reason')}>
          <Stack gap="sm" my="xs">
            {dischargeReasonSchema.options.map(reason => (
              <Radio key={reason} value={reason} label={t(`status.reasons.${reason}`)} />
            ))}
          </Stack>
        </Radio.Group>
      )}
    </FormModal>
  );
}
