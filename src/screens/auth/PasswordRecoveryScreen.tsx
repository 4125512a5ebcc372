import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  EMPTY_DATE_PARTS,
  patientRecoveryFormSchema,
  staffRecoveryFormSchema,
} from '../../features/auth/formSchemas';
import { useSessionActions } from '../../features/session/hooks';
import type { RecoveryInput } from '../../features/session/sessionActions';
import { Button, Card, Screen, SegmentedControl, StackHeader } from '../../shared/ui';
import { BirthDateField } from '../../widgets/auth/BirthDateField';
import { CodeErrorBanner } from '../../widgets/auth/CodeErrorBanner';
import { CodeField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { FormIntro } from '../../widgets/auth/FormIntro';

const ACCOUNT_KINDS = ['patient', 'staff'] as const;
type AccountKind = (typeof ACCOUNT_KINDS)[number];

const FORM_SCHEMAS: Record<
  AccountKind,
  z.ZodType<RecoveryInput, z.input<typeof patientRecoveryFormSchema>>
> = {
  patient: patientRecoveryFormSchema,
  staff: staffRecoveryFormSchema,
};

export function PasswordRecoveryScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { recover } = useSessionActions();
  const [accountKind, setAccountKind] = useState<AccountKind>('patient');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(FORM_SCHEMAS[accountKind]),
    defaultValues: { code: '', birthDate: EMPTY_DATE_PARTS, password: '' },
  });
  const recovery = useMutation({ mutationFn: recover });

  return (
    <Screen
      header={<StackHeader title={t('recovery.header')} />}
      footer={
        <>
          <CodeErrorBanner error={recovery.error} />
          <Button
            label={t('recovery.action')}
            isLoading={recovery.isPending}
            onPress={handleSubmit(values => recovery.mutate(values))}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('recovery.accountKind')}
        options={ACCOUNT_KINDS.map(value => ({ value, label: t(`recovery.${value}.label`) }))}
        value={accountKind}
        onChange={setAccountKind}
      />
      <FormIntro title={t('recovery.title')} message={t(`recovery.${accountKind}.message`)} />
      <Card>
        <CodeField
          control={control}
          name="code"
          label={t('recovery.codeLabel')}
          onChangeText={recovery.reset}
        />
        {accountKind === 'patient' && (
          <Controller
            control={control}
            name="birthDate"
            render={({ field, fieldState }) => (
              <BirthDateField
                value={field.value}
                isInvalid={fieldState.invalid}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <NewPasswordField control={control} name="password" label={t('password.newLabel')} />
      </Card>
    </Screen>
  );
}
