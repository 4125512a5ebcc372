import { Select, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { coverSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { useProfessional } from '../../shared/session';
import { useColleagueSelect } from './useColleagueSelect';

export function CoverModal({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('patients');
  const colleagueSelect = useColleagueSelect([useProfessional().professionalId]);
  const form = useForm<{ successorId: string | null }>({
    initialValues: { successorId: null },
    validate: useSchemaValidator(coverSchema),
  });
  const cover = useApiMutation({
    mutationFn: (values: typeof form.values) =>
      api.post('/colleagues/cover', { body: coverSchema.parse(values) }),
    successMessage: t('cover.success'),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t('cover.title')}
      submitLabel={t('cover.submit')}
      isPending={cover.isPending}
      onSubmit={form.onSubmit(values => cover.mutate(values))}
      onClose={onClose}
    >
      <Text>{t('cover.message')}</Text>
      <Select
        label={t('cover.colleague')}
        {...colleagueSelect}
        {...form.getInputProps('successorId')}
      />
    </FormModal>
  );
}
