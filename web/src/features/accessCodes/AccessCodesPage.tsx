import { SegmentedControl, Table } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { getNextCodeKind } from '@senda/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Ban, KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import {
  DataTable,
  EmptyState,
  NoResults,
  PageHeader,
  Pager,
  PersonSummary,
  QueryState,
  RowMenu,
  SearchInput,
  SectionCard,
} from '../../shared/ui';
import { SetupNotice } from '../centre/SetupNotice';
import { NewPatientButton } from '../patients/NewPatientButton';
import { CodeActionDialog, type CodeAction } from './CodeActionDialog';
import { CodeStatus } from './CodeStatus';

const STATUSES = ['all', 'issued', 'used', 'expired', 'revoked'] as const;

export function AccessCodesPage(): ReactNode {
  const { t } = useTranslation(['accessCodes', 'patients']);
  const [action, setAction] = useState<CodeAction | null>(null);
  const url = useUrlState();
  const status = url.getOption('status', STATUSES);
  const query = {
    ...url.pageRange,
    q: url.getText('q'),
    status: status === 'all' ? undefined : status,
  };
  const codesQuery = useQuery({
    queryKey: queryKeys.worklist('accessCodes', query),
    queryFn: () => api.get('/access-codes', { query }),
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <PageHeader
        title={t('title')}
        actions={
          <>
            <SearchInput
              label={t('patients:search')}
              value={query.q}
              onChange={q => url.update({ q })}
            />
            <NewPatientButton />
          </>
        }
      />
      <SetupNotice />
      <SectionCard>
        <SegmentedControl
          mb="xs"
          aria-label={t('columns.status')}
          value={status}
          data={STATUSES.map(value => ({ value, label: t(`filters.${value}`) }))}
          onChange={value => url.update({ status: value })}
        />
        <QueryState
          query={codesQuery}
          isEmpty={({ items }) => items.length === 0}
          empty={
            query.q || query.status ? (
              <NoResults />
            ) : (
              <EmptyState
                icon={KeyRound}
                title={t('empty.title')}
                description={t('empty.description')}
              />
            )
          }
        >
          {({ items }) => (
            <DataTable
              label={t('title')}
              columns={[
                t('columns.patient'),
                t('columns.kind'),
                t('columns.issued'),
                t('columns.status'),
              ]}
              hasActions
            >
              {items.map(code => (
                <CodeRow key={code.id} code={code} onSelectAction={setAction} />
              ))}
            </DataTable>
          )}
        </QueryState>
        <Pager
          page={url.page}
          hasNextPage={codesQuery.data?.hasMore ?? false}
          onChange={url.setPage}
        />
      </SectionCard>
      {action && <CodeActionDialog action={action} onClose={() => setAction(null)} />}
    </>
  );
}

interface CodeRowProps {
  code: Schemas['AccessCode'];
  onSelectAction: (action: CodeAction) => void;
}

function CodeRow({ code, onSelectAction }: CodeRowProps): ReactNode {
  const { t } = useTranslation('accessCodes');
  const { formatDayTime } = useFormat();
  const { patient } = code;

  return (
    <Table.Tr>
      <Table.Td>
        <PersonSummary
          name={patient.name}
          detail={patient.recordNumber}
          to={`/patients/${patient.id}/care-team`}
        />
      </Table.Td>
      <Table.Td>{t(`kinds.${code.kind}`)}</Table.Td>
      <Table.Td c="dimmed">{formatDayTime(code.issuedAt)}</Table.Td>
      <Table.Td>
        <CodeStatus code={code} />
      </Table.Td>
      <Table.Td>
        <RowMenu
          name={patient.name}
          actions={[
            {
              label: t(`issue.actions.${getNextCodeKind(patient)}`),
              icon: KeyRound,
              isAvailable: true,
              onSelect: () => onSelectAction({ type: 'issue', patient }),
            },
            {
              label: t('revoke.action'),
              icon: Ban,
              isAvailable: code.status === 'issued',
              isDestructive: true,
              onSelect: () => onSelectAction({ type: 'revoke', patient, codeId: code.id }),
            },
          ]}
        />
      </Table.Td>
    </Table.Tr>
  );
}
