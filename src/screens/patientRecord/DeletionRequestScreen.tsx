import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@senda/api-client';
import { currentPasswordSchema, DELETION_DEADLINE_DAYS } from '@senda/domain';
import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import FileText from 'lucide-react-native/icons/file-text';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Pill from 'lucide-react-native/icons/pill';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSessionActions } from '../../features/session/hooks';
import { useOptionalPatient } from '../../features/sync/hooks';
import {
  Banner,
  Button,
  ConfirmSheet,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  TRANSLATED_ERROR,
} from '../../shared/ui';
import { CurrentPasswordField } from '../../widgets/auth/CredentialFields';
import { FormIntro } from '../../widgets/auth/FormIntro';
import { ConnectionRequiredBanner } from '../../widgets/sync/ConnectionRequiredBanner';

const CONSEQUENCES = [
  { name: 'lock', icon: FolderLock, tone: 'warning' },
  { name: 'reminders', icon: BellOff, tone: 'warning' },
  { name: 'erasure', icon: Trash2, tone: 'danger' },
  { name: 'treatment', icon: Pill, tone: 'primary' },
] as const;

const formSchema = z.object({ password: currentPasswordSchema });

export function DeletionRequestScreen(): ReactElement {
  const { t } = useTranslation(['patientRecord', 'auth']);
  const { requestDeletion } = useSessionActions();
  const hasPatientData = useOptionalPatient() !== null;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const request = useMutation({
    mutationFn: requestDeletion,
    onError: error => {
      if (isApiError(error, 'password_incorrect')) {
        setError('password', {
          type: TRANSLATED_ERROR,
          message: t('auth:errors.password_incorrect'),
        });
      }
    },
  });

  function closePrompt(): void {
    setIsPromptOpen(false);
    reset();
    request.reset();
  }

  return (
    <Screen
      header={<StackHeader title={t('deletion.header')} />}
      footer={
        <Button
          label={t('deletion.continue')}
          variant="dangerTinted"
          onPress={() => setIsPromptOpen(true)}
        />
      }
    >
      <FormIntro title={t('deletion.title')} message={t('deletion.message')} />
      <ConnectionRequiredBanner />
      <ListCard>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.${name}.title`, { dayCount: DELETION_DEADLINE_DAYS })}
            subtitle={t(`deletion.${name}.message`)}
          />
        ))}
      </ListCard>
      {hasPatientData && <Banner icon={FileText} message={t('deletion.exportFirst')} />}
      <ConfirmSheet
        isOpen={isPromptOpen}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={request.isPending}
        onConfirm={handleSubmit(({ password }) => request.mutate(password))}
        onClose={closePrompt}
      >
        <CurrentPasswordField control={control} name="password" />
        {!isApiError(request.error, 'password_incorrect') && <ErrorBanner error={request.error} />}
      </ConfirmSheet>
    </Screen>
  );
}
