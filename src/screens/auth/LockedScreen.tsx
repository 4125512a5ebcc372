import { getDeletionDeadline, getLocalDate } from '@senda/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../features/session/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, EmptyState, Screen, TabHeader } from '../../shared/ui';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function LockedScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { account } = useSession();
  const { formatDate, timeZone } = useFormatter();
  const requestedAt = account?.kind === 'patient' ? account.deletionRequestedAt : null;
  const message = requestedAt
    ? t('locked.messageWithDeadline', {
        date: formatDate(getLocalDate(getDeletionDeadline(requestedAt), timeZone), 'long'),
      })
    : t('locked.message');
  return (
    <Screen header={<TabHeader title={t('common:appName')} actions={<EmergencyButton />} />}>
      <EmptyState icon={FolderLock} title={t('locked.title')} message={message} />
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('locked.remindersTitle')}
        message={t('locked.remindersMessage')}
      />

      <SignOutButton />
    </Screen>
  );
}
