import { Button, Group, Modal, Select, Table } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api';
import { useUrlState } from '../../shared/routing';
import {
  DataTable,
  EmptyState,
  NoResults,
  Pager,
  PersonSummary,
  QueryState,
  SearchInput,
  SectionCard,
  StatusBadge,
} from '../../shared/ui';
import { useColleagueSelect } from '../staff/useColleagueSelect';
import { CareTeamEditor } from './CareTeamEditor';

/** The administrators' view of every patient: identity and care team, and nothing clinical. */
export function CareTeamsPage(): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  const colleagueSelect = useColleagueSelect([]);
  const url = useUrlState();
  const query = {
    ...url.pageRange,
    q: url.getText('q'),
    memberId: url.getText('memberId') || undefined,
  };
  const careTeamsQuery = useQuery({
    queryKey: ['careTeams', query],
    queryFn: () => api.get('/centre/care-teams', { query }),
    placeholderData: keepPreviousData,
  });
  const openTeam = careTeamsQuery.data?.items.find(
    team => team.patientId === url.getText('patientId'),
  );

  function selectPatient(patientId: string): void {
    url.update({ patientId, page: url.getText('page') });
  }

  return (
    <SectionCard title={t('common:centreTabs.careTeams')} description={t('careTeams.description')}>
      <Group gap="sm" mb="xs">
        <SearchInput
          label={t('search')}
          value={query.q}
          onChange={q => url.update({ q, patientId: '' })}
        />
        <Select
          aria-label={t('careTeams.member')}
          placeholder={t('careTeams.anyMember')}
          radius="xl"
          clearable
          value={query.memberId ?? null}
          onChange={memberId => url.update({ memberId: memberId ?? '', patientId: '' })}
          {...colleagueSelect}
        />
      </Group>
      <QueryState
        query={careTeamsQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={
          query.q || query.memberId ? (
            <NoResults />
          ) : (
            <EmptyState icon={Users} title={t('empty.title')} description={t('careTeams.empty')} />
          )
        }
      >
        {({ items }) => (
          <DataTable
            label={t('title')}
            columns={[t('columns.patient'), t('careTeam.title')]}
            hasActions
          >
            {items.map(team => (
              <Table.Tr key={team.patientId}>
                <Table.Td>
                  <PersonSummary
                    name={team.name}
                    detail={
                      team.isDischarged
                        ? `${team.recordNumber} · ${t('statuses.discharged')}`
                        : team.recordNumber
                    }
                  />
                </Table.Td>
                <Table.Td>
                  <Group gap={6}>
                    {team.members.map(member => (
                      <StatusBadge key={member.id} tone="neutral">
                        {member.name}
                      </StatusBadge>
                    ))}
                  </Group>
                </Table.Td>
                <Table.Td>
                  <Button
                    variant="default"
                    aria-label={t('careTeams.editNamed', { name: team.name })}
                    onClick={() => selectPatient(team.patientId)}
                  >
                    {t('common:actions.edit')}
                  </Button>
                </Table.Td>
              </Table.Tr>
            ))}
          </DataTable>
        )}
      </QueryState>
      <Pager
        page={url.page}
        hasNextPage={careTeamsQuery.data?.hasMore ?? false}
        onChange={url.setPage}
      />
      {openTeam && (
        <Modal
          opened
          title={t('careTeams.modalTitle', { name: openTeam.name })}
          onClose={() => selectPatient('')}
        >
          <CareTeamEditor
            patientId={openTeam.patientId}
            members={openTeam.members}
            actingAs="administrator"
          />
        </Modal>
      )}
    </SectionCard>
  );
}
