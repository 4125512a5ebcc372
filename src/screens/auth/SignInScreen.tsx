import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@senda/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInFormSchema } from '../../features/auth/formSchemas';
import type { ScreenProps } from '../../features/navigation';
import { useSessionActions } from '../../features/session/hooks';
import { Button, Card, ErrorBanner, FormTextField, Screen, StackHeader } from '../../shared/ui';
import { CurrentPasswordField, EmailField } from '../../widgets/auth/CredentialFields';
import { FormIntro } from '../../widgets/auth/FormIntro';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { signIn } = useSessionActions();
  const [isTotpRequired, setIsTotpRequired] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '', totpCode: '' },
  });
  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: signIn,
    onError: signInError => {
      if (isApiError(signInError, 'totp_required')) {
        setIsTotpRequired(true);
      }
    },
  });

  function submitForm(): void {
    if (!isPending) {
      void handleSubmit(values => mutate(values))();
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('signIn.action')} />}
      footer={
        <>
          {!isApiError(error, 'totp_required') && <ErrorBanner error={error} />}
          <Button label={t('signIn.action')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormIntro title={t('signIn.title')} message={t('signIn.message')} />
      <Card>
        <EmailField
          control={control}
          name="email"
          onChangeText={reset}
          onSubmitEditing={() => setFocus('password')}
        />
        <CurrentPasswordField
          control={control}
          name="password"
          onChangeText={reset}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {isTotpRequired && (
          <FormTextField
            control={control}
            name="totpCode"
            label={t('signIn.totpLabel')}
            hint={t('signIn.totpHint')}
            autoFocus
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        )}
      </Card>
      <Button
        label={t('recovery.header')}
        variant="plain"
        onPress={() => navigation.navigate('PasswordRecovery')}
      />
    </Screen>
  );
}
