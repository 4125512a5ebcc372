import type { QueryOf } from '@senda/api-client';
import { useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useUrlState } from '../../shared/routing';
import { DataTable, EmptyState, Pager, QueryState, useIsCompactLayout } from '../../shared/ui';
import { AlertRow } from './AlertRow';
import { CloseAlertModal } from './CloseAlertModal';
import type { Alert } from './queries';

const PAGE_SIZE = 25;

const VIEW_FILTERS = {
  open: { status: 'open' },
  assigned: { status: 'open', assignee: 'me' },
  unassigned: { status: 'open', assignee: 'none' },
  closed: { status: 'closed' },
} satisfies Record<string, QueryOf<'get', '/alerts'>>;

export function AlertQueue({ view }: { view: keyof typeof VIEW_FILTERS }): ReactNode {
  const { t } = useTranslation('alerts');
  const { page, setPage } = useUrlState();
  const isCompact = useIsCompactLayout();
  const [closingAlert, setClosingAlert] = useState<Alert | null>(null);
  const query = { ...VIEW_FILTERS[view], limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE };
  const alertsQuery = useQuery({
    queryKey: queryKeys.worklist('alerts', query),
    queryFn: ({ signal }) => api.get('/alerts', { query, signal }),
  });
  const openColumns = isCompact
    ? [t('columns.assignee')]
    : [t('columns.due'), t('columns.assignee')];
  const lastColumns =
    view === 'closed' ? [t('closure.outcome'), t('columns.closedBy')] : openColumns;

  return (
    <>
      <QueryState
        query={alertsQuery}
        isEmpty={({ items }) => items.length === 0 && page === 1}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t(`empty.${view}`)}
            description={t('empty.description')}
          />
        }
      >
        {({ items, hasMore }) => (
          <>
            <DataTable
              label={t('title')}
              columns={[t('columns.alert'), t('columns.patient'), ...lastColumns]}
            >
              {items.map(alert => (
                <AlertRow
                  key={alert.id}
                  alert={alert}
                  isCompact={isCompact}
                  onRequestClosure={() => setClosingAlert(alert)}
                />
              ))}
            </DataTable>
            <Pager page={page} hasNextPage={hasMore} onChange={setPage} />
          </>
        )}
      </QueryState>
      {closingAlert && (
        <CloseAlertModal initialAlert={closingAlert} onClose={() => setClosingAlert(null)} />
      )}
    </>
  );
}
