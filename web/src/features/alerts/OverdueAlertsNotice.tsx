import { Button } from '@mantine/core';
import { AlarmClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useMatch } from 'react-router';
import { Banner } from '../../shared/ui';
import { useAlertCounts } from './queries';

/** The server counts the centre's overdue alerts only for administrators. */
export function OverdueAlertsNotice(): ReactNode {
  const { t } = useTranslation('alerts');
  const count = useAlertCounts().data?.centreOverdueCount ?? 0;
  const isOnAlertsPage = useMatch('/alerts') !== null;

  if (count === 0 || isOnAlertsPage) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title={t('overdue.notice', { count })}
      actions={
        <Button component={Link} to="/alerts?view=overdue" variant="default">
          {t('overdue.open')}
        </Button>
      }
    />
  );
}
