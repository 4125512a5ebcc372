import { Button, Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ShowMoreButtonProps {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMoreButton({ query }: ShowMoreButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <Center mt="md">
        <Button
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('actions.showMore')}
        </Button>
      </Center>
    )
  );
}
