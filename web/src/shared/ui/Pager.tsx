import { Button, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PagerProps {
  page: number;
  hasNextPage: boolean;
  onChange: (page: number) => void;
}

export function Pager({ page, hasNextPage, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();

  if (page === 1 && !hasNextPage) {
    return null;
  }
  return (
    <Group component="nav" aria-label={t('paging.label')} justify="flex-end" gap="sm" mt="md">
      <Button
        variant="default"
        leftSection={<ChevronLeft size={18} />}
        disabled={page === 1}
        onClick={() => onChange(page - 1)}
      >
        {t('paging.previous')}
      </Button>
      <Text c="dimmed">{t('paging.page', { page })}</Text>
      <Button
        variant="default"
        rightSection={<ChevronRight size={18} />}
        disabled={!hasNextPage}
        onClick={() => onChange(page + 1)}
      >
        {t('paging.next')}
      </Button>
    </Group>
  );
}
