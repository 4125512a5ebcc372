import { PasswordInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { currentPasswordSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '../../shared/api';
import { FormModal, useSchemaValidator } from '../../shared/forms';

const formSchema = z.object({ password: currentPasswordSchema });

interface PasswordConfirmModalProps {
  title: string;
  submitLabel: string;
  successMessage?: string;
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
  /** Explains the consequences. */
  children: ReactNode;
}

/** Asks for the viewer's password before an action that cannot be undone. */
export function PasswordConfirmModal({
  successMessage,
  onConfirm,
  children,
  ...modalProps
}: PasswordConfirmModalProps): ReactNode {
  const { t } = useTranslation('deletion');
  const form = useForm({
    initialValues: { password: '' },
    validate: useSchemaValidator(formSchema),
  });
  const mutation = useApiMutation({
    mutationFn: onConfirm,
    successMessage,
    form,
    onSuccess: modalProps.onClose,
  });

  return (
    <FormModal
      {...modalProps}
      isDestructive
      isPending={mutation.isPending}
      onSubmit={form.onSubmit(({ password }) => mutation.mutate(password))}
    >
      {children}
      <PasswordInput
        label={t('password')}
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('password')}
      />
    </FormModal>
  );
}
