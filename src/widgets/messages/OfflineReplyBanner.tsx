import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/ui';

export function OfflineReplyBanner(): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('offlineReply.title')}
      message={t('offlineReply.message')}
    />
  );
}
