import { Group, Text, VisuallyHidden } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { calculateAge } from '@senda/domain';
import { CloudOff, MessageCircle } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat, useNow } from '../../../shared/format';
import { useProfessional } from '../../../shared/session';
import { AdherenceBar, PersonSummary, StatusBadge } from '../../../shared/ui';
import { LEVEL_APPEARANCES } from '../../alerts/alertAppearance';
import classes from './PatientList.module.css';

export interface PatientProps {
  patient: Schemas['PatientListItem'];
}

export function PatientName({ patient, children }: PropsWithChildren<PatientProps>): ReactNode {
  const { t } = useTranslation('patients');
  const { today } = useFormat();
  const age = t('age', { count: calculateAge(patient.birthDate, today) });

  return (
    <PersonSummary
      name={patient.name}
      to={`/patients/${patient.id}`}
      detail={
        <Group gap="2px 8px">
          {`${age} · ${patient.recordNumber}`}
          {children}
        </Group>
      }
    />
  );
}

export function OpenAlerts({ patient }: PatientProps): ReactNode {
  const { t } = useTranslation('patients');
  const { localize } = useFormat();
  const { mostUrgentAlert: alert, openAlertCount } = patient;

  return alert ? (
    <Group gap={4} wrap="nowrap">
      <VisuallyHidden>{t(`alertLevels.${alert.level}`)}</VisuallyHidden>
      <StatusBadge {...LEVEL_APPEARANCES[alert.level]}>{localize(alert.title)}</StatusBadge>
      {openAlertCount > 1 && <StatusBadge tone="neutral">+{openAlertCount - 1}</StatusBadge>}
    </Group>
  ) : (
    <Text c="dimmed">{t('noAlerts')}</Text>
  );
}

export function WaitingTime({ patient }: PatientProps): ReactNode {
  const { t } = useTranslation('patients');
  const { formatDuration } = useFormat();
  const { professionalId } = useProfessional();
  const nowMs = useNow().getTime();
  const alert = patient.mostUrgentAlert;
  if (!alert) {
    return null;
  }
  const isOverdue = Date.parse(alert.dueAt) < nowMs;
  const isPressing = isOverdue || alert.level === 'red';
  const duration = formatDuration(nowMs - Date.parse(alert.raisedAt));
  const assigneeName =
    alert.assignee?.id === professionalId ? t('waiting.you') : alert.assignee?.name;

  return (
    <>
      <Text
        c={isPressing ? 'danger' : undefined}
        fw={isPressing ? 600 : undefined}
        className={classes.unbroken}
      >
        {isOverdue ? t('waiting.overdue', { duration }) : duration}
      </Text>
      <Text size="xs" c={isPressing && !assigneeName ? 'danger' : 'dimmed'}>
        {assigneeName ?? t('waiting.unassigned')}
      </Text>
    </>
  );
}

export function Adherence({ patient }: PatientProps): ReactNode {
  const { percent } = patient.adherence;

  return <AdherenceBar ratio={percent === null ? null : percent / 100} width={64} />;
}

export function UnreadMessages({ patient }: PatientProps): ReactNode {
  const { t } = useTranslation('patients');
  const count = patient.unreadMessageCount;

  return (
    count > 0 && (
      <Link to={`/patients/${patient.id}/messages`} aria-label={t('unreadMessages', { count })}>
        <StatusBadge tone="primary" icon={MessageCircle}>
          {count}
        </StatusBadge>
      </Link>
    )
  );
}

/** `hasLabel` names the value, for a cell that is not under the "Last sync" heading. */
export function LastSync({
  patient,
  hasLabel = false,
}: PatientProps & { hasLabel?: boolean }): ReactNode {
  const { t } = useTranslation('patients');
  const { formatRelative } = useFormat();
  const { lastSyncAt, isActivated, isSyncOverdue } = patient;

  function describeLastSync(): string {
    if (!lastSyncAt) {
      return t(isActivated ? 'sync.never' : 'sync.notActivated');
    }
    const time = formatRelative(lastSyncAt);
    return hasLabel ? t('sync.synced', { time }) : time;
  }

  return (
    <Group
      gap={4}
      wrap="nowrap"
      c={isSyncOverdue ? 'warning' : 'dimmed'}
      fw={isSyncOverdue ? 600 : undefined}
    >
      {isSyncOverdue && <CloudOff size={16} role="img" aria-label={t('filters.syncOverdue')} />}
      {describeLastSync()}
    </Group>
  );
}
