import { isApiError } from '@senda/api-client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hideRefusedData } from '../../features/professional/hideRefusedData';
import { EmptyState, QueryState, type QueryResult } from '../../shared/ui';

interface TeamQueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A `QueryState` that explains why professional mode has nothing to show offline. */
export function TeamQueryState<Data>({
  query,
  skeleton,
  children,
}: TeamQueryStateProps<Data>): ReactElement {
  const { t } = useTranslation(['professional', 'common']);
  if (query.data === undefined && isApiError(query.error, 'network_error')) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('common:errorState.offlineTitle')}
        message={t('offlineMessage')}
        action={{
          label: t('common:actions.retry'),
          icon: RotateCw,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <QueryState query={hideRefusedData(query)} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
