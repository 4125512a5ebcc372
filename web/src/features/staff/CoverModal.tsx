import { Select, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Schemas } from '@senda/api-client';
import { coverInputSchema, localDateSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { useProfessional } from '../../shared/session';
import { useColleagueSelect } from './useColleagueSelect';

export interface CoverDialogProps {
  /** The absent professional: the viewer, or anybody for an administrator. */
  member: Pick<Schemas['StaffMember'], 'id' | 'name' | 'cover'>;
  onClose: () => void;
}

export function CoverModal({ member, onClose }: CoverDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const { today, formatDate } = useFormat();
  const { id: professionalId, name, cover } = member;
  const isOwnCover = professionalId === useProfessional().professionalId;
  const colleagueSelect = useColleagueSelect([professionalId]);
  const form = useForm({
    initialValues: { successorId: cover?.successor.id ?? null, endDate: cover?.endDate ?? '' },
    validate: useSchemaValidator(coverInputSchema),
  });
  const arrangement = useApiMutation({
    mutationFn: (values: typeof form.values) => {
      const body = coverInputSchema.parse(values);
      return isOwnCover
        ? api.post('/colleagues/cover', { body })
        : api.post('/staff/{professionalId}/cover', { params: { professionalId }, body });
    },
    successMessage: t('cover.success'),
    form,
    onSuccess: onClose,
  });
  const endDate = localDateSchema.safeParse(form.values.endDate).data;

  return (
    <FormModal
      title={t(isOwnCover ? 'cover.ownTitle' : 'cover.title', { name })}
      submitLabel={t(cover ? 'cover.save' : 'cover.start')}
      isPending={arrangement.isPending}
      onSubmit={form.onSubmit(values => arrangement.mutate(values))}
      onClose={onClose}
    >
      <Text>{t(isOwnCover ? 'cover.ownMessage' : 'cover.message', { name })}</Text>
      <Select
        label={t('cover.colleague')}
        {...colleagueSelect}
        {...form.getInputProps('successorId')}
      />
      <TextInput
        type="date"
        label={t('cover.endDate')}
        min={today}
        description={endDate && t('cover.endDateHint', { date: formatDate(endDate, 'long') })}
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        {...form.getInputProps('endDate')}
      />
    </FormModal>
  );
}
