import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { CircleCheck, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../../shared/api';
import { useUrlState } from '../../../shared/routing';
import {
  DataTable,
  EmptyState,
  ListSkeleton,
  NoResults,
  PageHeader,
  Pager,
  QueryState,
  SearchInput,
  SectionCard,
  useIsCompactLayout,
} from '../../../shared/ui';
import { SetupNotice } from '../../centre/SetupNotice';
import { CoverButton } from '../../staff/CoverButton';
import { CoverNotices } from '../../staff/CoverNotices';
import { NewPatientButton } from '../NewPatientButton';
import { FILTERS, SORTS, type PatientFilter } from './listOptions';
import { ListToolbar } from './ListToolbar';
import classes from './PatientList.module.css';
import { CompactPatientRow, PatientRow } from './PatientRow';
import { WorkloadTiles } from './WorkloadTiles';

const COLUMNS = [
  'patient',
  'treatment',
  'alerts',
  'waiting',
  'adherence',
  'unread',
  'lastSync',
] as const;
const COMPACT_COLUMNS = ['patient', 'treatment', 'alerts', 'adherence'] as const;
/** A sync that changes nothing, and the passing of time, send no event. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

export function PatientListPage(): ReactNode {
  const { t } = useTranslation('patients');
  const url = useUrlState();
  const isCompact = useIsCompactLayout();
  const query = {
    ...url.pageRange,
    q: url.getText('q'),
    filter: url.getOption('filter', FILTERS),
    sort: url.getOption('sort', SORTS),
  };
  const patientsQuery = useQuery({
    queryKey: queryKeys.worklist('patients', query),
    queryFn: () => api.get('/patients', { query }),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const countsQuery = useQuery({
    queryKey: queryKeys.worklist('patientCounts'),
    queryFn: () => api.get('/patients/counts'),
  });
  // An outdated zero would reassure falsely.
  const counts = countsQuery.isError ? undefined : countsQuery.data;
  const Row = isCompact ? CompactPatientRow : PatientRow;

  return (
    <>
      <PageHeader
        title={t('title')}
        actions={
          <>
            <SearchInput label={t('search')} value={query.q} onChange={q => url.update({ q })} />
            <CoverButton />
            <NewPatientButton />
          </>
        }
      />
      <SetupNotice />
      <CoverNotices />
      <WorkloadTiles
        counts={counts}
        activeFilter={query.filter}
        onSelect={filter => url.update({ filter })}
      />
      <SectionCard flex={1} pt="md" className={classes.list}>
        <ListToolbar
          counts={counts}
          filter={query.filter}
          sort={query.sort}
          onChange={url.update}
        />
        <QueryState
          query={patientsQuery}
          skeleton={<ListSkeleton rowCount={8} />}
          isEmpty={({ items }) => items.length === 0}
          empty={query.q || url.page > 1 ? <NoResults /> : <EmptyList filter={query.filter} />}
        >
          {({ items }) => (
            <DataTable
              label={t('title')}
              columns={(isCompact ? COMPACT_COLUMNS : COLUMNS).map(column =>
                t(`columns.${column}`),
              )}
              minWidth={680}
            >
              {items.map(patient => (
                <Row key={patient.id} patient={patient} />
              ))}
            </DataTable>
          )}
        </QueryState>
        <Pager
          page={url.page}
          hasNextPage={patientsQuery.data?.hasMore ?? false}
          onChange={url.setPage}
        />
      </SectionCard>
    </>
  );
}

function EmptyList({ filter }: { filter: PatientFilter }): ReactNode {
  const { t } = useTranslation('patients');

  return filter === 'all' ? (
    <EmptyState icon={Users} title={t('empty.title')} description={t('empty.description')} />
  ) : (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('empty.filteredTitle')}
      description={t('empty.filteredDescription', { filter: t(`filters.${filter}`) })}
    />
  );
}
