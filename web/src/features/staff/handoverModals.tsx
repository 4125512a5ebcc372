import { Select, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { handoverSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { Banner } from '../../shared/ui';
import type { StaffDialogProps } from './staffDialogs';
import { useColleagueSelect } from './useColleagueSelect';

export function HandoverModal({ member, onClose }: StaffDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const { id: professionalId, name } = member;
  const colleagueSelect = useColleagueSelect([professionalId]);
  const form = useForm<{ successorId: string | null }>({
    initialValues: { successorId: null },
    validate: useSchemaValidator(handoverSchema),
  });
  const handover = useApiMutation({
    mutationFn: (values: typeof form.values) =>
      api.post('/staff/{professionalId}/handover', {
        params: { professionalId },
        body: handoverSchema.parse(values),
      }),
    successMessage: t('handover.success'),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t('handover.title', { name })}
      submitLabel={t('handover.submit')}
      isPending={handover.isPending}
      onSubmit={form.onSubmit(values => handover.mutate(values))}
      onClose={onClose}
    >
      <Text>{t('handover.message', { name, count: member.patientCount })}</Text>
      <Select
        label={t('handover.successor')}
        {...colleagueSelect}
        {...form.getInputProps('successorId')}
      />
    </FormModal>
  );
}

export function DeactivationModal({ member, onClose }: StaffDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const { id: professionalId, name, patientCount, solePatientCount } = member;
  const colleagueSelect = useColleagueSelect([professionalId]);
  const needsSuccessor = solePatientCount > 0;
  const form = useForm<{ successorId: string | null }>({
    initialValues: { successorId: null },
    validate: needsSuccessor ? { successorId: isNotEmpty(t('common:validation.required')) } : {},
  });
  const deactivation = useApiMutation({
    mutationFn: (body: typeof form.values) =>
      api.post('/staff/{professionalId}/deactivation', { params: { professionalId }, body }),
    successMessage: t('deactivation.success'),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t('deactivation.title', { name })}
      submitLabel={t('deactivation.action')}
      isDestructive
      isPending={deactivation.isPending}
      onSubmit={form.onSubmit(values => deactivation.mutate(values))}
      onClose={onClose}
    >
      <Text>{t('deactivation.message')}</Text>
      {needsSuccessor && (
        <Banner tone="warning">
          {t('deactivation.solePatients', { count: solePatientCount })}
        </Banner>
      )}
      {patientCount > 0 && (
        <Select
          label={t('handover.successor')}
          required={needsSuccessor}
          clearable={!needsSuccessor}
          {...colleagueSelect}
          {...form.getInputProps('successorId')}
        />
      )}
    </FormModal>
  );
}
