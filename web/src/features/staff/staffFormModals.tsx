import { Checkbox, Group, Radio, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { professionalRoleSchema, staffInputSchema, type StaffInput } from '@senda/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { getLanguage } from '../../shared/format';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { IssuedCodeModal } from '../accessCodes/IssuedCodeModal';
import type { StaffDialogProps } from './staffDialogs';

export function InviteStaffModal({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('staff');
  const invitation = useApiMutation({
    mutationFn: (body: StaffInput) => api.post('/staff', { body }),
  });

  if (invitation.data) {
    const { name } = invitation.variables;
    return (
      <IssuedCodeModal
        issuedCode={{
          ...invitation.data.invitation,
          purpose: 'invitation',
          name,
          language: getLanguage(),
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <StaffFormModal
      title={t('invite.title')}
      submitLabel={t('invite.submit')}
      saving={invitation}
      onClose={onClose}
    />
  );
}

export function EditStaffModal({ member, onClose }: StaffDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const update = useApiMutation({
    mutationFn: (body: StaffInput) =>
      api.put('/staff/{professionalId}', { params: { professionalId: member.id }, body }),
    successMessage: t('edit.success'),
    onSuccess: onClose,
  });

  return (
    <StaffFormModal
      title={t('edit.action')}
      submitLabel={t('common:actions.save')}
      member={member}
      saving={update}
      onClose={onClose}
    />
  );
}

interface StaffFormModalProps {
  title: string;
  submitLabel: string;
  member?: StaffInput;
  saving: Pick<UseMutationResult<unknown, Error, StaffInput>, 'isPending' | 'mutate'>;
  onClose: () => void;
}

function StaffFormModal({ member, saving, ...modalProps }: StaffFormModalProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const form = useForm({
    initialValues: {
      name: member?.name ?? '',
      role: member?.role ?? '',
      isAdministrator: member?.isAdministrator ?? false,
    },
    validate: useSchemaValidator(staffInputSchema),
  });

  return (
    <FormModal
      {...modalProps}
      isDirty={form.isDirty()}
      isPending={saving.isPending}
      onSubmit={form.onSubmit(values => saving.mutate(staffInputSchema.parse(values)))}
    >
      <TextInput
        label={t('fields.name')}
        description={t('fields.nameHint')}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <Radio.Group label={t('columns.role')} {...form.getInputProps('role')}>
        <Group gap="lg" my={6}>
          {professionalRoleSchema.options.map(role => (
            <Radio key={role} value={role} label={t(`common:roles.${role}`)} />
          ))}
        </Group>
      </Radio.Group>
      <Checkbox
        label={t('fields.administrator')}
        description={t('fields.administratorHint')}
        {...form.getInputProps('isAdministrator', { type: 'checkbox' })}
      />
    </FormModal>
  );
}
