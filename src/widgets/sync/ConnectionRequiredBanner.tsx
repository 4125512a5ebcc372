import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../features/sync/hooks';
import { Banner } from '../../shared/ui';

/** For an action that is not queued, where "Offline – will sync" alone would mislead. */
export function ConnectionRequiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Banner icon={CloudOff} message={t('offline.connectionRequired')} />
  ) : null;
}
