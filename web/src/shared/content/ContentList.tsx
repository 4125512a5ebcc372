import { Anchor, Box, Button, Group, SegmentedControl, Table, Text } from '@mantine/core';
import type { ContentBodyOf, ContentKind } from '@senda/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { queryKeys } from '../api';
import { useFormat } from '../format';
import { useUrlState } from '../routing';
import { DataTable, LinkRow, NoResults, Pager, QueryState, SearchInput, SectionCard } from '../ui';
import { fetchEntries, getLatestBody } from './contentApi';
import { ContentStatus } from './ContentStatus';
import { NewContentModal } from './NewContentModal';
import { useCanEditContent } from './useCanEditContent';

const STATUSES = ['all', 'draft'] as const;

interface ContentListProps<Kind extends ContentKind> {
  kind: Kind;
  /** Names the table, such as "Drugs". */
  label: string;
  describeItem: (
    body: ContentBodyOf<Kind>,
    key: string,
  ) => { title: string; detail?: ReactNode; leading?: ReactNode };
  /** Adds a button that asks for a name, saves `createBody(name)` as a draft and opens it. */
  creation?: { label: string; createBody: (name: string) => ContentBodyOf<Kind> };
}

/** Lists one kind of content. A row links to the child path `:key`, which holds the editor. */
export function ContentList<Kind extends ContentKind>({
  kind,
  label,
  describeItem,
  creation,
}: ContentListProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const { formatDay, language } = useFormat();
  const canEdit = useCanEditContent(kind);
  const [isCreating, setIsCreating] = useState(false);
  const url = useUrlState();
  const filter = {
    q: url.getText('q'),
    status: url.getOption('status', STATUSES),
    language,
    ...url.pageRange,
  };
  const entriesQuery = useQuery({
    queryKey: queryKeys.content('entries', kind, filter),
    queryFn: () => fetchEntries(kind, filter),
    placeholderData: keepPreviousData,
  });

  return (
    <SectionCard>
      <Group justify="space-between" gap="sm" mb="xs">
        <SegmentedControl
          aria-label={t('content.status')}
          value={filter.status}
          data={STATUSES.map(status => ({ value: status, label: t(`content.filters.${status}`) }))}
          onChange={status => url.update({ status })}
        />
        <Group gap="sm" miw={0}>
          <SearchInput
            label={t('content.search')}
            value={filter.q}
            onChange={q => url.update({ q })}
          />
          {creation && canEdit && (
            <Button leftSection={<Plus size={18} />} onClick={() => setIsCreating(true)}>
              {creation.label}
            </Button>
          )}
        </Group>
      </Group>
      <QueryState
        query={entriesQuery}
        isEmpty={({ totalCount }) => totalCount === 0}
        empty={<NoResults />}
      >
        {({ items, totalCount }) => (
          <>
            <DataTable
              label={label}
              columns={[t('content.name'), t('content.status'), t('content.lastChange')]}
            >
              {items.map(entry => {
                const { title, detail, leading } = describeItem(getLatestBody(entry), entry.key);
                const changedAt = entry.draft?.updatedAt ?? entry.published?.publishedAt;
                return (
                  <LinkRow key={entry.key} to={entry.key}>
                    <Table.Td>
                      <Group gap="sm" wrap="nowrap">
                        {leading}
                        <Box miw={0}>
                          <Anchor component={Link} to={entry.key} c="inherit" fw={600}>
                            {title || t('content.untitled')}
                          </Anchor>
                          <Text component="div" size="xs" c="dimmed">
                            {detail}
                          </Text>
                        </Box>
                      </Group>
                    </Table.Td>
                    <Table.Td>
                      <ContentStatus entry={entry} />
                    </Table.Td>
                    <Table.Td c="dimmed">{changedAt && formatDay(changedAt)}</Table.Td>
                  </LinkRow>
                );
              })}
            </DataTable>
            <Pager
              page={url.page}
              hasNextPage={filter.offset + filter.limit < totalCount}
              onChange={url.setPage}
            />
          </>
        )}
      </QueryState>
      {creation && isCreating && (
        <NewContentModal
          kind={kind}
          title={creation.label}
          createBody={creation.createBody}
          onClose={() => setIsCreating(false)}
        />
      )}
    </SectionCard>
  );
}
