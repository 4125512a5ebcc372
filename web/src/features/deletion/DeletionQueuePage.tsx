import { Table } from '@mantine/core';
import { DELETION_DEADLINE_DAYS } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { DataTable, EmptyState, QueryState, SectionCard } from '../../shared/ui';
import { PendingRequestRow } from './PendingRequestRow';

export function DeletionQueuePage(): ReactNode {
  const { t } = useTranslation('deletion');
  const { formatDate } = useFormat();
  const query = useQuery({
    queryKey: queryKeys.worklist('deletionRequests'),
    queryFn: () => api.get('/deletion-requests'),
  });
  const confirmedRequests = query.data?.confirmed ?? [];

  return (
    <>
      <SectionCard
        title={t('queue.title')}
        description={t('queue.description', { dayCount: DELETION_DEADLINE_DAYS })}
      >
        <QueryState
          query={query}
          isEmpty={queue => queue.pending.length === 0}
          empty={
            <EmptyState
              icon={ShieldCheck}
              tone="success"
              title={t('queue.empty')}
              description={t('queue.emptyHint')}
            />
          }
        >
          {({ pending }) => (
            <DataTable
              label={t('queue.title')}
              columns={[
                t('queue.patient'),
                t('queue.requested'),
                t('queue.deadline'),
                t('queue.alerts'),
              ]}
              hasActions
            >
              {pending.map(request => (
                <PendingRequestRow key={request.id} request={request} />
              ))}
            </DataTable>
          )}
        </QueryState>
      </SectionCard>
      {confirmedRequests.length > 0 && (
        <SectionCard title={t('history.title')} description={t('history.description')}>
          <DataTable
            label={t('history.title')}
            columns={[
              t('queue.requested'),
              t('queue.deadline'),
              t('history.erased'),
              t('history.confirmedBy'),
            ]}
          >
            {confirmedRequests.map(request => (
              <Table.Tr key={request.id}>
                <Table.Td>{formatDate(request.requestedAt)}</Table.Td>
                <Table.Td>{formatDate(request.deadlineAt)}</Table.Td>
                <Table.Td>{request.confirmedAt && formatDate(request.confirmedAt)}</Table.Td>
                <Table.Td>{request.confirmedByName}</Table.Td>
              </Table.Tr>
            ))}
          </DataTable>
        </SectionCard>
      )}
    </>
  );
}
