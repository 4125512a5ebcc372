import { NativeSelect, SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';
import { LANGUAGES, localDateSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { FormModal } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import type { PatientForm } from './usePatientForm';

interface PatientFormModalProps {
  patientForm: PatientForm;
  title: string;
  submitLabel: string;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function PatientFormModal({
  patientForm,
  title,
  submitLabel,
  onClose,
  children,
}: PatientFormModalProps): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  const { today, formatDate } = useFormat();
  const { form, hasDuplicateWarning, isPending, onSubmit } = patientForm;
  const birthDate = localDateSchema.safeParse(form.values.birthDate).data;

  return (
    <FormModal
      size={660}
      title={title}
      submitLabel={hasDuplicateWarning ? t('duplicate.confirm') : submitLabel}
      isDirty={form.isDirty()}
      isPending={isPending}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextInput
        label={t('fields.name')}
        required
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('fields.recordNumber')}
          required
          autoComplete="off"
          {...form.getInputProps('recordNumber')}
        />
        <TextInput
          label={t('fields.birthDate')}
          required
          type="date"
          max={today}
          // The field's day and month order follows the browser, not the interface language.
          description={birthDate && formatDate(birthDate)}
          inputWrapperOrder={['label', 'input', 'description', 'error']}
          {...form.getInputProps('birthDate')}
        />
        <TextInput
          label={t('fields.phone')}
          type="tel"
          autoComplete="off"
          {...form.getInputProps('phone')}
        />
        <NativeSelect
          label={t('fields.language')}
          data={LANGUAGES.map(value => ({ value, label: t(`common:language.${value}`) }))}
          {...form.getInputProps('language')}
        />
        <Textarea
          label={t('fields.diagnosis')}
          autosize
          minRows={2}
          {...form.getInputProps('diagnosis')}
        />
        <Textarea
          label={t('fields.allergies')}
          autosize
          minRows={2}
          {...form.getInputProps('allergies')}
        />
      </SimpleGrid>
      {children}
      <Switch
        label={t('fields.cardiacGroup')}
        description={t('fields.cardiacGroupHint')}
        {...form.getInputProps('cardiacGroup', { type: 'checkbox' })}
      />
      {hasDuplicateWarning && (
        <Banner
          tone="warning"
          title={t('duplicate.title', { recordNumber: form.values.recordNumber })}
        >
          {t('duplicate.message')}
        </Banner>
      )}
    </FormModal>
  );
}
