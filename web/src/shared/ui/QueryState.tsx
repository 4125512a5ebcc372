import { Box, Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessError } from '../api/errors';
import { useErrorMessage } from '../api/useErrorMessage';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown in place of the children when `isEmpty` holds, which by default means an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Renders a query's loading, error, empty and loaded states. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  isEmpty = isEmptyArray,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error } = query;
  const retryButton = (
    <Button variant="default" loading={query.isFetching} onClick={() => query.refetch()}>
      {t('actions.retry')}
    </Button>
  );

  // Cached data must not outlive the viewer's access to it.
  if (isAccessError(error)) {
    return (
      <EmptyState
        icon={Lock}
        title={t('states.unavailable')}
        description={getErrorMessage(error)}
      />
    );
  }
  if (data === undefined) {
    return error ? (
      <div role="alert">
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('states.loadFailed')}
          description={getErrorMessage(error)}
          action={retryButton}
        />
      </div>
    ) : (
      <div role="status" aria-busy aria-label={t('states.loading')}>
        {skeleton}
      </div>
    );
  }
  return (
    <>
      {error && (
        <Box mb="sm">
          <Banner tone="warning" actions={retryButton}>
            {t('states.stale')}
          </Banner>
        </Box>
      )}
      {empty !== undefined && isEmpty(data) ? empty : children(data)}
    </>
  );
}
