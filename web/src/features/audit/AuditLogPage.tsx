import { Button, Center, Group, Table, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Eye, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { DataTable, IconCircle, NoResults, QueryState, SectionCard } from '../../shared/ui';
import { AuditFilters, useAuditFilter } from './AuditFilters';

const COLUMNS = ['time', 'professional', 'action', 'patient'] as const;

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const filter = useAuditFilter();
  const entriesQuery = useInfiniteQuery({
    queryKey: ['auditEntries', filter],
    queryFn: ({ pageParam }) =>
      api.get('/audit-entries', { query: { ...filter, beforeId: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <SectionCard title={t('common:centreTabs.auditLog')} description={t('description')}>
      <AuditFilters />
      <QueryState query={entriesQuery} empty={<NoResults />}>
        {entries => (
          <DataTable label={t('entries')} columns={COLUMNS.map(column => t(`columns.${column}`))}>
            {entries.map(entry => (
              <AuditRow key={entry.id} entry={entry} />
            ))}
          </DataTable>
        )}
      </QueryState>
      {entriesQuery.hasNextPage && (
        <Center mt="md">
          <Button
            variant="default"
            loading={entriesQuery.isFetchingNextPage}
            onClick={() => void entriesQuery.fetchNextPage()}
          >
            {t('common:actions.showMore')}
          </Button>
        </Center>
      )}
    </SectionCard>
  );
}

function TwoLineText({ text, detail }: { text: ReactNode; detail: ReactNode }): ReactNode {
  return (
    <div>
      <Text>{text}</Text>
      <Text size="xs" c="dimmed">
        {detail}
      </Text>
    </div>
  );
}

function AuditRow({ entry }: { entry: Schemas['AuditEntry'] }): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const { formatDayTime } = useFormat();
  const { professional, patient, isWrite } = entry;
  // A socket event's name holds a colon, which i18next would read as a namespace.
  const actionText = t(`actions.${entry.action}`, {
    nsSeparator: false,
    defaultValue: t(isWrite ? 'otherWrite' : 'otherRead'),
  });

  return (
    <Table.Tr>
      <Table.Td c="dimmed">{formatDayTime(entry.createdAt)}</Table.Td>
      <Table.Td>
        <TwoLineText text={professional.name} detail={t(`common:roles.${professional.role}`)} />
      </Table.Td>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <IconCircle
            size={32}
            icon={isWrite ? Pencil : Eye}
            tone={isWrite ? 'accent' : 'neutral'}
          />
          <TwoLineText text={actionText} detail={entry.subject?.replaceAll('_', ' ')} />
        </Group>
      </Table.Td>
      <Table.Td>
        {patient && <TwoLineText text={patient.name} detail={patient.recordNumber} />}
      </Table.Td>
    </Table.Tr>
  );
}
