import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResults(): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noResults')}
      description={t('states.noResultsDetail')}
    />
  );
}
