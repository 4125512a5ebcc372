import { Button, Table, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { AlarmClockCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import {
  DataTable,
  EmptyState,
  Pager,
  PersonSummary,
  QueryState,
  StatusBadge,
} from '../../shared/ui';
import { LEVEL_APPEARANCES } from './alertAppearance';
import { DueTime } from './DueTime';
import { useAlertCounts } from './queries';

const PAGE_SIZE = 25;
const COLUMNS = ['patient', 'level', 'due', 'assignee', 'careTeam'] as const;

function getCareTeamUrl(patient: { id: string; recordNumber: string }): string {
  const search = new URLSearchParams({ q: patient.recordNumber, patientId: patient.id });
  return `/centre/care-teams?${search.toString()}`;
}

/** The administrator's view, which has no clinical content. */
export function CentreOverdueAlerts(): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatList } = useFormat();
  const { page, setPage } = useUrlState();
  // No socket event reaches an administrator outside the care team, so the polled count refetches.
  const overdueCount = useAlertCounts().data?.centreOverdueCount;
  const overdueQuery = useQuery({
    queryKey: queryKeys.worklist('overdueAlerts', page, overdueCount),
    queryFn: () =>
      api.get('/alerts/overdue', { query: { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE } }),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState
      query={overdueQuery}
      isEmpty={({ totalCount }) => totalCount === 0}
      empty={<EmptyState icon={AlarmClockCheck} tone="success" title={t('empty.overdue')} />}
    >
      {({ items, totalCount }) => (
        <>
          <Text c="dimmed" my="xs">
            {t('overdue.description')}
          </Text>
          <DataTable
            label={t('views.overdue')}
            columns={COLUMNS.map(column => t(`columns.${column}`))}
            hasActions
          >
            {items.map(alert => (
              <Table.Tr key={alert.id}>
                <Table.Td>
                  <PersonSummary name={alert.patient.name} detail={alert.patient.recordNumber} />
                </Table.Td>
                <Table.Td>
                  <StatusBadge {...LEVEL_APPEARANCES[alert.level]}>
                    {t(`levels.${alert.level}`)}
                  </StatusBadge>
                </Table.Td>
                <Table.Td>
                  <DueTime dueAt={alert.dueAt} />
                </Table.Td>
                <Table.Td>{alert.assignee?.name ?? t('assignment.nobody')}</Table.Td>
                <Table.Td>{formatList(alert.careTeam.map(member => member.name))}</Table.Td>
                <Table.Td>
                  <Button component={Link} to={getCareTeamUrl(alert.patient)} variant="default">
                    {t('overdue.editCareTeam')}
                  </Button>
                </Table.Td>
              </Table.Tr>
            ))}
          </DataTable>
          <Pager page={page} hasNextPage={page * PAGE_SIZE < totalCount} onChange={setPage} />
        </>
      )}
    </QueryState>
  );
}
