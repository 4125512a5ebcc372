import type { ThreadEntry } from '@senda/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectedSocket } from '../../features/sync/socketHooks';
import { Banner } from '../../shared/ui';

/** Warns a professional that closing the app would lose a reply that waits for a connection. */
export function UnsentReplyBanner({ entries }: { entries: ThreadEntry[] }): ReactElement | null {
  const { t } = useTranslation('messages');
  const socket = useConnectedSocket();
  if (socket || !entries.some(entry => entry.status === 'pending')) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('unsentReply.title')}
      message={t('unsentReply.message')}
    />
  );
}
