import { Radio, Stack, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { Schemas } from '@senda/api-client';
import {
  dischargeReasonSchema,
  patientStatusChangeSchema,
  type PatientStatus,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../../shared/api';
import { FormModal } from '../../../shared/forms';

interface StatusModalProps {
  patient: Schemas['PatientDetails'];
  status: PatientStatus;
  onClose: () => void;
}

export function StatusModal({ patient, status, onClose }: StatusModalProps): ReactNode {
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
