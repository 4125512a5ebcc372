import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@senda/api-client';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { registrationFormSchema } from '../../features/auth/formSchemas';
import type { ScreenProps } from '../../features/navigation';
import { useSessionActions } from '../../features/session/hooks';
import { useFormatter } from '../../shared/localisation';
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  Screen,
  StackHeader,
  TRANSLATED_ERROR,
  useDiscardGuard,
} from '../../shared/ui';
import { CodeErrorBanner } from '../../widgets/auth/CodeErrorBanner';
import { EmailField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { FormIntro } from '../../widgets/auth/FormIntro';
import { OnboardingProgress } from '../../widgets/auth/OnboardingProgress';

export function RegistrationScreen({ route }: ScreenProps<'Registration'>): ReactElement {
  const { activationToken, centreName } = route.params;
  const { t } = useTranslation('auth');
  const { language } = useFormatter();
  const { register } = useSessionActions();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const registration = useMutation({
    mutationFn: register,
    onError: error => {
      if (isApiError(error, 'email_taken')) {
        setError(
          'email',
          { type: TRANSLATED_ERROR, message: t('errors.email_taken') },
          { shouldFocus: true },
        );
      }
    },
  });
  const submitForm = handleSubmit(values =>
    registration.mutate({ ...values, activationToken, language }),
  );

  return (
    <Screen
      header={<StackHeader title={t('activation.header')} />}
      footer={
        <>
          {!isApiError(registration.error, 'email_taken') && (
            <CodeErrorBanner error={registration.error} />
          )}
          <Button
            label={t('registration.action')}
            isLoading={registration.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <OnboardingProgress step={2} />
      <FormIntro title={t('registration.title')} message={t('registration.message')} />
      <Banner
        tone="success"
        icon={CircleCheck}
        message={t('registration.codeAccepted', { centreName })}
      />
      <Card>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <NewPasswordField control={control} name="password" />
      </Card>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
