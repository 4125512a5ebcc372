import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { codeInputSchema, emailSchema, newPasswordSchema } from '@senda/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../shared/api';
import { useSchemaValidator } from '../../shared/forms';
import { startSession } from '../../shared/session';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { describeDevice, getDeviceId } from './device';
import { CodeInput, NewPasswordInput, SignInLink } from './fields';

const invitationFormSchema = z.object({
  code: codeInputSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function InvitationPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { code: '', email: '', password: '' },
    validate: useSchemaValidator(invitationFormSchema, { code: t('fields.codeLength') }),
  });
  const acceptance = useMutation({
    mutationFn: (values: typeof form.values) =>
      api
        .post('/auth/invitation', {
          body: { ...values, ...describeDevice(), deviceId: getDeviceId() },
          isAnonymous: true,
        })
        .then(startSession),
  });

  return (
    <AuthLayout title={t('invitation.title')} description={t('invitation.description')}>
      <AuthForm
        submitLabel={t('invitation.submit')}
        error={acceptance.error}
        isPending={acceptance.isPending}
        onSubmit={form.onSubmit(values => acceptance.mutate(values))}
      >
        <CodeInput label={t('invitation.code')} {...form.getInputProps('code')} />
        <TextInput
          size="md"
          type="email"
          label={t('fields.email')}
          autoComplete="username"
          {...form.getInputProps('email')}
        />
        <NewPasswordInput size="md" {...form.getInputProps('password')} />
      </AuthForm>
      <SignInLink />
    </AuthLayout>
  );
}
