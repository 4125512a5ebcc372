import { Button } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RetryButtonProps {
  query: { isFetching: boolean; refetch: () => unknown };
}

/** Refetches `query` and every other failed query on the page, since one outage fails them all. */
export function RetryButton({ query }: RetryButtonProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function refetchFailedQueries(): void {
    query.refetch();
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  return (
    <Button
      variant="default"
      leftSection={<RotateCw size={16} />}
      loading={query.isFetching}
      onClick={refetchFailedQueries}
    >
      {t('actions.retry')}
    </Button>
  );
}
