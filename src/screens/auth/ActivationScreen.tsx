import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { activationFormSchema, EMPTY_DATE_PARTS } from '../../features/auth/formSchemas';
import type { ScreenProps } from '../../features/navigation';
import { useSessionActions } from '../../features/session/hooks';
import { Banner, Button, Card, Screen, StackHeader } from '../../shared/ui';
import { BirthDateField } from '../../widgets/auth/BirthDateField';
import { CodeErrorBanner } from '../../widgets/auth/CodeErrorBanner';
import { CodeField } from '../../widgets/auth/CredentialFields';
import { FormIntro } from '../../widgets/auth/FormIntro';
import { OnboardingProgress } from '../../widgets/auth/OnboardingProgress';

export function ActivationScreen({ navigation }: ScreenProps<'Activation'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { activate } = useSessionActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(activationFormSchema),
    defaultValues: { code: '', birthDate: EMPTY_DATE_PARTS },
  });
  const activation = useMutation({
    mutationFn: activate,
    onSuccess: result => navigation.navigate('Registration', result),
  });

  return (
    <Screen
      header={<StackHeader title={t('activation.header')} />}
      footer={
        <>
          <CodeErrorBanner error={activation.error} />
          <Button
            label={t('common:actions.continue')}
            isLoading={activation.isPending}
            onPress={handleSubmit(values => activation.mutate(values))}
          />
        </>
      }
    >
      <OnboardingProgress step={1} />
      <FormIntro title={t('activation.title')} message={t('activation.message')} />
      <Card>
        <CodeField control={control} name="code" onChangeText={activation.reset} />
        <Controller
          control={control}
          name="birthDate"
          rules={{ onChange: activation.reset }}
          render={({ field, fieldState }) => (
            <BirthDateField
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Banner tone="neutral" icon={Info} message={t('activation.noCode')} />
    </Screen>
  );
}
