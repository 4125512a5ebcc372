import { Group, Table, Text, VisuallyHidden } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { calculateAge } from '@senda/domain';
import { CloudOff, MessageCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat, useNow } from '../../../shared/format';
import { useProfessional } from '../../../shared/session';
import { AdherenceBar, LinkRow, PersonSummary, StatusBadge } from '../../../shared/ui';
import { LEVEL_APPEARANCES } from '../../alerts/alertAppearance';
import classes from './PatientList.module.css';
import { TreatmentCell } from './TreatmentCell';

type PatientListItem = Schemas['PatientListItem'];
type UrgentAlert = NonNullable<PatientListItem['mostUrgentAlert']>;

export function PatientRow({ patient }: { patient: PatientListItem }): ReactNode {
  const { t } = useTranslation('patients');
  const { today, localize } = useFormat();
  const { mostUrgentAlert: alert, adherence, openAlertCount, unreadMessageCount } = patient;
  const recordPath = `/patients/${patient.id}`;

  return (
    <LinkRow to={recordPath}>
      <Table.Td>
        <PersonSummary
          name={patient.name}
          to={recordPath}
          detail={`${t('age', { count: calculateAge(patient.birthDate, today) })} · ${patient.recordNumber}`}
        />
      </Table.Td>
      <Table.Td>
        <TreatmentCell patient={patient} />
      </Table.Td>
      <Table.Td>
        {alert ? (
          <Group gap={4} wrap="nowrap">
            <VisuallyHidden>{t(`alertLevels.${alert.level}`)}</VisuallyHidden>
            <StatusBadge {...LEVEL_APPEARANCES[alert.level]}>{localize(alert.title)}</StatusBadge>
            {openAlertCount > 1 && <StatusBadge tone="neutral">+{openAlertCount - 1}</StatusBadge>}
          </Group>
        ) : (
          <Text c="dimmed">{t('noAlerts')}</Text>
        )}
      </Table.Td>
      <Table.Td>{alert && <WaitingTime alert={alert} />}</Table.Td>
      <Table.Td>
        <AdherenceBar
          ratio={adherence.percent === null ? null : adherence.percent / 100}
          width={64}
        />
      </Table.Td>
      <Table.Td>
        {unreadMessageCount > 0 && (
          <Link
            to={`${recordPath}/messages`}
            aria-label={t('unreadMessages', { count: unreadMessageCount })}
          >
            <StatusBadge tone="primary" icon={MessageCircle}>
              {unreadMessageCount}
            </StatusBadge>
          </Link>
        )}
      </Table.Td>
      <Table.Td className={classes.unbroken}>
        <LastSync patient={patient} />
      </Table.Td>
    </LinkRow>
  );
}

function WaitingTime({ alert }: { alert: UrgentAlert }): ReactNode {
  const { t } = useTranslation('patients');
  const { formatDuration } = useFormat();
  const { professionalId } = useProfessional();
  const nowMs = useNow().getTime();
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

function LastSync({ patient }: { patient: PatientListItem }): ReactNode {
  const { t } = useTranslation('patients');
  const { formatRelative } = useFormat();
  const text = patient.lastSyncAt
    ? formatRelative(patient.lastSyncAt)
    : t(patient.isActivated ? 'sync.never' : 'sync.notActivated');

  return patient.isSyncOverdue ? (
    <Group gap={4} wrap="nowrap" c="warning" fw={600}>
      <CloudOff size={16} role="img" aria-label={t('filters.syncOverdue')} />
      {text}
    </Group>
  ) : (
    <Text c="dimmed">{text}</Text>
  );
}
