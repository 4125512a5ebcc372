import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { CountBadge } from '../../shared/ui';
import { useMessageOutbox } from './useMessageOutbox';

export function MessagesBadge(): ReactNode {
  const { t } = useTranslation('messages');
  const { data } = useQuery({
    queryKey: queryKeys.worklist('unreadMessageCount'),
    queryFn: () => api.get('/messages/unread-count'),
  });
  // The badge is on every page, so messages left by an expired session leave after the next sign-in.
  useMessageOutbox();
  const count = data?.unreadCount ?? 0;

  return <CountBadge count={count} tone="primary" label={t('unreadCount', { count })} />;
}
