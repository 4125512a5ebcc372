import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@senda/api-client';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useSession } from '../../features/session/hooks';
import { passwordChangeFormSchema, useChangePassword } from '../../features/settings/account';
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  ErrorBanner,
  Screen,
  StackHeader,
  TRANSLATED_ERROR,
  useDiscardGuard,
  useToast,
} from '../../shared/ui';
import { CurrentPasswordField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { ConnectionRequiredBanner } from '../../widgets/sync/ConnectionRequiredBanner';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { account } = useSession();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const { mutate, error, isPending } = useChangePassword();

  function handleSuccess(): void {
    showToast({ message: t('password.changed') });
    guard.allowLeaving();
    navigation.goBack();
  }

  function handleError(requestError: Error): void {
    if (isApiError(requestError, 'password_incorrect')) {
      setError('currentPassword', {
        type: TRANSLATED_ERROR,
        message: t('auth:errors.password_incorrect'),
      });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('password.title')} subtitle={account?.email} />}
      footer={
        <>
          {!isApiError(error, 'password_incorrect') && <ErrorBanner error={error} />}
          <Button
            label={t('password.action')}
            isLoading={isPending}
            onPress={handleSubmit(values =>
              mutate(values, { onSuccess: handleSuccess, onError: handleError }),
            )}
          />
        </>
      }
    >
      <ConnectionRequiredBanner />
      <Card>
        <CurrentPasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordField
          control={control}
          name="newPassword"
          label={t('auth:password.newLabel')}
        />
      </Card>
      <Banner tone="neutral" icon={Info} message={t('password.notice')} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
