import { Anchor, Group, PasswordInput, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import { isApiError } from '@senda/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../shared/api';
import { startSession, useSession } from '../../shared/session';
import { Banner } from '../../shared/ui';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { describeDevice } from './device';

export function SignInPage(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSession();
  const [isTotpRequired, setIsTotpRequired] = useState(false);
  // The server judges credentials, so this first page need not load the domain's schemas.
  const form = useForm({
    initialValues: { email: '', password: '', totpCode: '' },
    validate: {
      email: isEmail(t('common:validation.email')),
      password: isNotEmpty(t('common:validation.required')),
    },
  });
  const signIn = useMutation({
    mutationFn: (values: typeof form.values) =>
      api
        .post('/auth/login', { body: { ...values, ...describeDevice() }, isAnonymous: true })
        .then(startSession),
    onError: error => {
      if (isApiError(error, 'totp_required')) {
        form.setFieldError('totpCode', isTotpRequired ? t('common:validation.required') : null);
        setIsTotpRequired(true);
      }
    },
  });

  return (
    <AuthLayout title={t('signIn.title')} description={t('signIn.description')}>
      {session.status === 'signedOut' && session.wasEndedByServer && (
        <Banner tone="warning">{t('signIn.sessionEnded')}</Banner>
      )}
      <AuthForm
        submitLabel={t('signIn.submit')}
        error={isApiError(signIn.error, 'totp_required') ? null : signIn.error}
        isPending={signIn.isPending}
        onSubmit={form.onSubmit(values => signIn.mutate(values))}
      >
        <TextInput
          size="md"
          type="email"
          label={t('fields.email')}
          autoComplete="username"
          autoFocus
          {...form.getInputProps('email')}
        />
        <PasswordInput
          size="md"
          label={t('fields.password')}
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
        {isTotpRequired && (
          <TextInput
            size="md"
            label={t('fields.totpCode')}
            description={t('signIn.totpHint')}
            autoComplete="one-time-code"
            maxLength={32}
            autoFocus
            {...form.getInputProps('totpCode')}
          />
        )}
      </AuthForm>
      <Group justify="space-between" gap="xs">
        <Anchor component={Link} to="/recovery" fw={600} py="xs">
          {t('signIn.forgotPassword')}
        </Anchor>
        <Anchor component={Link} to="/invitation" fw={600} py="xs">
          {t('signIn.haveInvitation')}
        </Anchor>
      </Group>
    </AuthLayout>
  );
}
