import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../shared/ui';
import { useAlertCounts } from './queries';

export function AlertsBadge(): ReactNode {
  const { t } = useTranslation('alerts');
  const { redCount = 0, amberCount = 0 } = useAlertCounts().data ?? {};
  const count = redCount + amberCount;

  return (
    <CountBadge
      count={count}
      tone={redCount > 0 ? 'danger' : 'warning'}
      label={t('badge', { count, redCount })}
    />
  );
}
