import { Button, Group, Select, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api, useApiMutation } from '../../shared/api';
import { useProfessional } from '../../shared/session';
import { ConfirmDialog } from '../../shared/ui';
import { useColleagueSelect } from '../staff/useColleagueSelect';
import { CareTeamMembers, type CareTeamMember } from './CareTeamMembers';

const CARE_LINK_PATHS = {
  member: '/patients/{patientId}/care-team/{professionalId}',
  administrator: '/centre/care-teams/{patientId}/{professionalId}',
} as const;

interface CareTeamEditorProps {
  patientId: string;
  members: CareTeamMember[];
  actingAs: keyof typeof CARE_LINK_PATHS;
}

export function CareTeamEditor({ patientId, members, actingAs }: CareTeamEditorProps): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  const navigate = useNavigate();
  const viewer = useProfessional();
  const colleagueSelect = useColleagueSelect(members.map(member => member.id));
  const [colleagueId, setColleagueId] = useState<string | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<CareTeamMember | null>(null);
  const path = CARE_LINK_PATHS[actingAs];
  const isLeaving = memberToRemove?.id === viewer.professionalId;
  const addition = useApiMutation({
    mutationFn: (professionalId: string) =>
      api.put(path, { params: { patientId, professionalId } }),
    successMessage: t('careTeam.added'),
    onSuccess: () => setColleagueId(null),
  });
  const removal = useApiMutation({
    mutationFn: (professionalId: string) =>
      api.delete(path, { params: { patientId, professionalId } }),
    successMessage: t('careTeam.removed'),
    onSuccess: () =>
      isLeaving && actingAs === 'member' ? navigate('/patients') : setMemberToRemove(null),
  });

  return (
    <Stack>
      <CareTeamMembers
        members={members}
        onRemove={members.length > 1 ? setMemberToRemove : undefined}
      />
      {members.length === 1 && (
        <Text size="xs" c="warning">
          {t('careTeam.soleMember')}
        </Text>
      )}
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <Select
          flex={1}
          aria-label={t('careTeam.addColleague')}
          placeholder={t('careTeam.addColleague')}
          value={colleagueId}
          onChange={setColleagueId}
          {...colleagueSelect}
        />
        <Button
          variant="light"
          disabled={!colleagueId}
          loading={addition.isPending}
          onClick={() => colleagueId && addition.mutate(colleagueId)}
        >
          {t('common:actions.add')}
        </Button>
      </Group>
      {memberToRemove && (
        <ConfirmDialog
          opened
          title={t('careTeam.removeTitle', { name: memberToRemove.name })}
          confirmLabel={t('common:actions.remove')}
          isDestructive
          isPending={removal.isPending}
          onConfirm={() => removal.mutate(memberToRemove.id)}
          onClose={() => setMemberToRemove(null)}
        >
          {t(isLeaving ? 'careTeam.leaveMessage' : 'careTeam.removeMessage')}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
