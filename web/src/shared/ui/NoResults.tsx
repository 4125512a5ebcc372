import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { EmptyState } from './EmptyState';

export function NoResults(): ReactNode {
  const { t } = useTranslation();
  const { pathname } = useLocation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noResults')}
      description={t('states.noResultsDetail')}
      action={
        <Button component={Link} to={pathname} replace variant="default">
          {t('actions.clearFilters')}
        </Button>
      }
    />
  );
}
