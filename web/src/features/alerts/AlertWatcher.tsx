import { Affix, Stack } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { AlertLevel } from '@senda/domain';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { queryClient, queryKeys, useSocketEvent } from '../../shared/api';
import { useIsIdleLocked } from '../../shared/session';
import { Banner } from '../../shared/ui';
import { playAlarmSound } from './alarmSound';
import { LEVEL_APPEARANCES } from './alertAppearance';
import { showBrowserNotification } from './browserNotifications';
import { useAlertCounts } from './queries';
import { SoundStatus } from './SoundStatus';
import { useTitlePrefix } from './useTitlePrefix';

const ALARM_REPEAT_INTERVAL_MS = 60_000;

/** Announces alerts on every page and on the lock screen, so it names no patient or symptom. */
export function AlertWatcher(): ReactNode {
  const { t } = useTranslation('alerts');
  const navigate = useNavigate();
  const isLocked = useIsIdleLocked();
  const { redAlertIds, redCount = 0, unassignedRedCount = 0 } = useAlertCounts().data ?? {};
  const knownRedIdsRef = useRef<string[] | null>(null);
  const hasUnassignedRed = unassignedRedCount > 0;

  function announceAlert(level: AlertLevel, alertId: string): void {
    const { tone, icon: Icon } = LEVEL_APPEARANCES[level];
    const title = t(`announcement.${level}`);
    notifications.show({
      id: `alert-${level}`,
      message: title,
      color: tone,
      icon: <Icon size={16} />,
    });
    showBrowserNotification(
      title,
      // The tag merges the notifications of several open tabs.
      { body: t('announcement.body'), tag: alertId, requireInteraction: level === 'red' },
      () => void navigate('/alerts'),
    );
  }

  // Comparing ids, rather than listening to events, also finds reds raised while disconnected.
  const announceNewReds = useEffectEvent((alertIds: string[]) => {
    const isFirstLoad = knownRedIdsRef.current === null;
    const knownIds = knownRedIdsRef.current ?? alertIds;
    knownRedIdsRef.current = alertIds;
    const newId = alertIds.find(id => !knownIds.includes(id));
    if (newId) {
      announceAlert('red', newId);
      // When polling found the alert, no socket event has refreshed the lists.
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.worklist() },
        { cancelRefetch: false },
      );
    }
    if (newId || (isFirstLoad && hasUnassignedRed)) {
      playAlarmSound();
    }
  });

  useEffect(() => {
    if (redAlertIds) {
      announceNewReds(redAlertIds);
    }
  }, [redAlertIds]);

  useEffect(() => {
    const timer = hasUnassignedRed
      ? setInterval(playAlarmSound, ALARM_REPEAT_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [hasUnassignedRed]);

  useSocketEvent('alert:new', ({ alertId, level }) => {
    if (level === 'amber') {
      announceAlert(level, alertId);
    }
  });

  useTitlePrefix(redCount > 0 ? `⚠ ${t('redAlertCount', { count: redCount })} ·` : '');

  if (!isLocked) {
    return null;
  }
  return (
    <Affix
      withinPortal={false}
      position={{ bottom: 16, left: 16 }}
      zIndex="var(--mantine-z-index-max)"
    >
      <Stack component="aside" aria-label={t('title')} gap="xs" align="flex-start">
        {redCount > 0 && (
          <Banner tone="danger" title={t('redAlertCount', { count: redCount })}>
            {t('announcement.unlock')}
          </Banner>
        )}
        <SoundStatus />
      </Stack>
    </Affix>
  );
}
