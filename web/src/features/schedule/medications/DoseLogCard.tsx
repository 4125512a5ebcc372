import { Table, Text } from '@mantine/core';
import { formatDose, getTaskStatus, MINUTE_MS, type Task, type TaskStatus } from '@senda/domain';
import { ClipboardList } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../../shared/format';
import {
  DataTable,
  EmptyState,
  Pager,
  QueryState,
  SectionCard,
  StatusBadge,
  type Tone,
} from '../../../shared/ui';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { useMedications, useTasks } from '../queries';

const PAGE_SIZE = 10;
/** A receipt this much later than the intake is worth showing: the phone was probably offline. */
const LATE_RECEIPT_MS = 10 * MINUTE_MS;

const STATUS_TONES: Record<TaskStatus, Tone> = {
  pending: 'primary',
  postponed: 'accent',
  done: 'success',
  skipped: 'warning',
  missed: 'danger',
  withheld: 'accent',
  cancelled: 'neutral',
};

function DoseRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { patient } = usePatientRecord();
  const { language, formatDayTime } = useFormat(patient.timeZone);
  const medication = useMedications(patient.id).data?.find(({ id }) => id === task.refId);
  const status = getTaskStatus(task, useNow());
  const { doneAt, receivedAt, skipReason, cancelReason } = task;
  const isReceivedLate =
    doneAt && receivedAt && Date.parse(receivedAt) - Date.parse(doneAt) > LATE_RECEIPT_MS;
  const remarks = [
    task.isAsNeeded && t('doses.asNeeded'),
    doneAt && cancelReason && t('doses.notRequested'),
    status === 'withheld' && t('doses.underStopRule'),
    skipReason && t(`doses.skipReasons.${skipReason}`),
    task.notes,
    task.isTimeUncertain && t('doses.timeUncertain'),
    isReceivedLate && t('doses.received', { time: formatDayTime(receivedAt) }),
    ...task.history
      .filter(event => event.action === 'undone')
      .map(event => t('doses.undone', { time: formatDayTime(event.occurredAt) })),
  ];

  return (
    <Table.Tr>
      <Table.Td>{task.isAsNeeded ? '–' : formatDayTime(task.dueAt)}</Table.Td>
      <Table.Td>
        <Text fw={500}>{medication ? getDrugName(medication) : task.title}</Text>
        {task.dose && (
          <Text size="xs" c="dimmed">
            {formatDose(task.dose, language)}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <StatusBadge tone={STATUS_TONES[status]}>{t(`doses.statuses.${status}`)}</StatusBadge>
      </Table.Td>
      <Table.Td>{doneAt ? formatDayTime(doneAt) : '–'}</Table.Td>
      <Table.Td c="dimmed" w={{ lg: '28%' }}>
        {remarks.filter(Boolean).join(' · ')}
      </Table.Td>
    </Table.Tr>
  );
}

export function DoseLogCard(): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, period } = usePatientRecord();
  const query = useTasks(patient.id, {
    fromDate: period.fromDate,
    toDate: period.toDate,
    kind: 'dose',
  });
  const [requestedPage, setRequestedPage] = useState(1);
  const doses = (query.data ?? [])
    .filter(task => task.status !== 'cancelled' || task.cancelReason === 'held')
    .reverse();
  const pageCount = Math.ceil(doses.length / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);
  const columns = (['due', 'drug', 'status', 'taken', 'remarks'] as const).map(column =>
    t(`doses.columns.${column}`),
  );

  return (
    <SectionCard title={t('sections.doses')}>
      <QueryState
        query={query}
        isCompact
        isEmpty={() => doses.length === 0}
        empty={<EmptyState icon={ClipboardList} title={t('doses.empty')} />}
      >
        {() => (
          <>
            <DataTable isStackedOnPhone label={t('sections.doses')} columns={columns}>
              {doses.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(task => (
                <DoseRow key={task.id} task={task} />
              ))}
            </DataTable>
            <Pager page={page} hasNextPage={page < pageCount} onChange={setRequestedPage} />
          </>
        )}
      </QueryState>
    </SectionCard>
  );
}
