import { Anchor, Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../shared/format';
import { Banner, QueryState, RetryButton } from '../../shared/ui';
import { AlertAnnotations } from './AlertAnnotations';
import { getAlertSourcePath, LEVEL_APPEARANCES } from './alertAppearance';
import { AssigneeControl } from './AssigneeControl';
import { CloseAlertModal } from './CloseAlertModal';
import { DueTime } from './DueTime';
import { useOpenPatientAlerts, type Alert } from './queries';

const COLLAPSED_ALERT_COUNT = 3;

/** For the care team only. */
export function PatientAlertBanners({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation('alerts');
  const { localize, formatDayTime } = useFormat();
  const alertsQuery = useOpenPatientAlerts(patientId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [closingAlert, setClosingAlert] = useState<Alert | null>(null);

  function renderBanner(alert: Alert): ReactNode {
    return (
      <Banner
        key={alert.id}
        {...LEVEL_APPEARANCES[alert.level]}
        title={
          <Anchor component={Link} to={getAlertSourcePath(alert)} c="inherit" inherit>
            {localize(alert.title)}
          </Anchor>
        }
        actions={
          <>
            <Button variant="default" onClick={() => setClosingAlert(alert)}>
              {t('closure.action')}
            </Button>
            <AssigneeControl alert={alert} />
          </>
        }
      >
        {t(`levels.${alert.level}`)} · {formatDayTime(alert.raisedAt)} ·{' '}
        <DueTime dueAt={alert.dueAt} />
        {alert.detail && ` · ${localize(alert.detail)}`}
        <AlertAnnotations alert={alert} />
      </Banner>
    );
  }

  return (
    <>
      {alertsQuery.isLoadingError && (
        <Banner tone="warning" actions={<RetryButton query={alertsQuery} />}>
          {t('loadFailed')}
        </Banner>
      )}
      {alertsQuery.data && (
        <QueryState query={alertsQuery} isEmpty={({ items }) => items.length === 0} empty={null}>
          {({ items }) => (
            <Stack gap="xs">
              {items.slice(0, isExpanded ? undefined : COLLAPSED_ALERT_COUNT).map(renderBanner)}
              {!isExpanded && items.length > COLLAPSED_ALERT_COUNT && (
                <Button variant="default" onClick={() => setIsExpanded(true)}>
                  {t('showAll', { count: items.length })}
                </Button>
              )}
            </Stack>
          )}
        </QueryState>
      )}
      {closingAlert && (
        <CloseAlertModal initialAlert={closingAlert} onClose={() => setClosingAlert(null)} />
      )}
    </>
  );
}
