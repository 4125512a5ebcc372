import HardDrive from 'lucide-react-native/icons/hard-drive';
import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../features/session/hooks';
import { Banner, EmptyState, Screen } from '../../shared/ui';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { restore } = useSessionActions();
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title={t('storageError.title')}
        message={t('storageError.message')}
        action={{ label: t('common:actions.retry'), icon: RotateCw, onPress: restore }}
      />
      <Banner tone="danger" icon={Phone} message={t('storageError.urgent')} />
    </Screen>
  );
}
