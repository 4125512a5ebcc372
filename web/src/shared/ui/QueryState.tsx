import { Box, Group, Paper, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessError } from '../api/errors';
import { useErrorMessage } from '../api/useErrorMessage';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';
import { RetryButton } from './RetryButton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  /** For a secondary card: a shorter skeleton, and an error without a picture. */
  isCompact?: boolean;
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
  isCompact = false,
  skeleton = <ListSkeleton rowCount={isCompact ? 2 : 4} />,
  empty,
  isEmpty = isEmptyArray,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error } = query;

  // Cached data must not outlive the viewer's access to it.
  if (isAccessError(error)) {
    return (
      <Paper>
        <EmptyState
          icon={Lock}
          title={t('states.unavailable')}
          description={getErrorMessage(error)}
        />
      </Paper>
    );
  }
  if (data === undefined && error && isCompact) {
    return (
      <Group role="alert" gap="xs" justify="space-between">
        <Text c="dimmed">{t('states.loadFailed')}</Text>
        <RetryButton query={query} />
      </Group>
    );
  }
  if (data === undefined) {
    return error ? (
      <Paper role="alert">
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('states.loadFailed')}
          description={getErrorMessage(error)}
          action={<RetryButton query={query} />}
        />
      </Paper>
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
          <Banner tone="warning" actions={<RetryButton query={query} />}>
            {t('states.stale')}
          </Banner>
        </Box>
      )}
      {empty !== undefined && isEmpty(data) ? empty : children(data)}
    </>
  );
}
