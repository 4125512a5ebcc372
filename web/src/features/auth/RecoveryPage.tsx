import { SegmentedControl, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { codeInputSchema, localDateSchema, newPasswordSchema } from '@senda/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../shared/api';
import { useSchemaValidator } from '../../shared/forms';
import { startSession } from '../../shared/session';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { describeDevice, getDeviceId } from './device';
import { CodeInput, NewPasswordInput, SignInLink } from './fields';

const ACCOUNT_KINDS = ['professional', 'patient'] as const;
const professionalFormSchema = z.object({ code: codeInputSchema, password: newPasswordSchema });
const patientFormSchema = professionalFormSchema.extend({ birthDate: localDateSchema });

export function RecoveryPage(): ReactNode {
  const { t } = useTranslation('auth');
  const [accountKind, setAccountKind] = useState<(typeof ACCOUNT_KINDS)[number]>('professional');
  const schema = accountKind === 'patient' ? patientFormSchema : professionalFormSchema;
  const form = useForm({
    initialValues: { code: '', birthDate: '', password: '' },
    validate: useSchemaValidator(schema, { code: t('fields.codeLength') }),
  });
  const recovery = useMutation({
    mutationFn: (values: typeof form.values) =>
      api
        .post('/auth/recovery', {
          body: { ...schema.parse(values), ...describeDevice(), deviceId: getDeviceId() },
          isAnonymous: true,
        })
        .then(startSession),
  });

  return (
    <AuthLayout title={t('recovery.title')} description={t(`recovery.descriptions.${accountKind}`)}>
      <SegmentedControl
        aria-label={t('recovery.accountKind')}
        value={accountKind}
        data={ACCOUNT_KINDS.map(kind => ({ value: kind, label: t(`recovery.kinds.${kind}`) }))}
        onChange={setAccountKind}
      />
      <AuthForm
        submitLabel={t('recovery.submit')}
        error={recovery.error}
        isPending={recovery.isPending}
        onSubmit={form.onSubmit(values => recovery.mutate(values))}
      >
        <CodeInput label={t('recovery.code')} {...form.getInputProps('code')} />
        {accountKind === 'patient' && (
          <TextInput
            size="md"
            type="date"
            label={t('recovery.birthDate')}
            autoComplete="bday"
            {...form.getInputProps('birthDate')}
          />
        )}
        <NewPasswordInput size="md" {...form.getInputProps('password')} />
      </AuthForm>
      <SignInLink />
    </AuthLayout>
  );
}
