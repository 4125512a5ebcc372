import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { CountBadge } from '../../shared/ui';

export function DeletionBadge(): ReactNode {
  const { t } = useTranslation('deletion');
  const { data } = useQuery({
    queryKey: queryKeys.worklist('deletionCount'),
    queryFn: () => api.get('/deletion-requests/count'),
  });
  const count = data?.pendingCount ?? 0;

  return <CountBadge count={count} tone="warning" label={t('badge', { count })} />;
}
