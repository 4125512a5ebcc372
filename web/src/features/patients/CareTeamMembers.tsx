import { ActionIcon, Group, Stack } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { UserMinus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { PersonSummary } from '../../shared/ui';

export type CareTeamMember = Schemas['CareTeam']['members'][number];

interface CareTeamMembersProps {
  members: CareTeamMember[];
  onRemove?: (member: CareTeamMember) => void;
}

export function CareTeamMembers({ members, onRemove }: CareTeamMembersProps): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  const { formatDate } = useFormat();

  return (
    <Stack component="ul" gap="sm" m={0} p={0}>
      {members.map(member => (
        <Group component="li" key={member.id} justify="space-between" wrap="nowrap">
          <PersonSummary
            name={member.name}
            detail={t('careTeam.memberSince', {
              role: t(`common:roles.${member.role}`),
              date: formatDate(member.grantedAt),
            })}
          />
          {onRemove && (
            <ActionIcon
              size={40}
              aria-label={t('careTeam.remove', { name: member.name })}
              onClick={() => onRemove(member)}
            >
              <UserMinus size={20} />
            </ActionIcon>
          )}
        </Group>
      ))}
    </Stack>
  );
}
