import { Anchor, Group, Table, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import {
  ArrowRightLeft,
  CalendarClock,
  CalendarX,
  KeyRound,
  Pencil,
  ShieldCheck,
  UserCheck,
  UserX,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../shared/format';
import { PersonSummary, RowMenu, StatusBadge } from '../../shared/ui';

const STATUS_TONES = { active: 'success', invited: 'primary', deactivated: 'neutral' } as const;

export type StaffAction =
  'edit' | 'issueCode' | 'arrangeCover' | 'endCover' | 'handOver' | 'deactivate' | 'reactivate';

interface StaffRowProps {
  member: Schemas['StaffMember'];
  onSelectAction: (action: StaffAction) => void;
}

export function StaffRow({ member, onSelectAction }: StaffRowProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const { formatDate } = useFormat();
  const { status, invitationExpiresAt, cover, patientCount, solePatientCount } = member;
  const isDeactivated = status === 'deactivated';
  const invitationText = invitationExpiresAt
    ? t('invitationUntil', { date: formatDate(invitationExpiresAt, 'short') })
    : t('invitationExpired');

  return (
    <Table.Tr>
      <Table.Td>
        <PersonSummary name={member.name} detail={member.email} />
      </Table.Td>
      <Table.Td>
        <Group gap="xs">
          {t(`common:roles.${member.role}`)}
          {member.isAdministrator && (
            <StatusBadge tone="accent" icon={ShieldCheck}>
              {t('fields.administrator')}
            </StatusBadge>
          )}
        </Group>
      </Table.Td>
      <Table.Td>
        <Group gap="xs">
          <StatusBadge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</StatusBadge>
          <Text size="xs" c="dimmed">
            {status === 'invited' && invitationText}
            {status === 'active' && member.isTotpEnabled && t('hasAuthenticator')}
          </Text>
        </Group>
      </Table.Td>
      <Table.Td miw={136}>
        {patientCount > 0 ? (
          <Anchor component={Link} to={`/centre/care-teams?memberId=${member.id}`}>
            {t('patientCount', { count: patientCount })}
          </Anchor>
        ) : (
          <Text c="dimmed">{t('noPatients')}</Text>
        )}
        {cover && (
          <Text size="xs" c="dimmed">
            {t('cover.summary', {
              name: cover.successor.name,
              date: formatDate(cover.endDate, 'short'),
            })}
          </Text>
        )}
        {solePatientCount > 0 && (
          <Text size="xs" c="warning">
            {t('solePatientCount', { count: solePatientCount })}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <RowMenu
          name={member.name}
          actions={[
            {
              label: t('edit.action'),
              icon: Pencil,
              isAvailable: !isDeactivated,
              onSelect: () => onSelectAction('edit'),
            },
            {
              label: t(status === 'invited' ? 'codes.invitation.action' : 'codes.recovery.action'),
              icon: KeyRound,
              isAvailable: !isDeactivated,
              onSelect: () => onSelectAction('issueCode'),
            },
            {
              label: t(cover ? 'cover.change' : 'cover.arrangeForColleague'),
              icon: CalendarClock,
              isAvailable: patientCount > 0,
              onSelect: () => onSelectAction('arrangeCover'),
            },
            {
              label: t('cover.end.action'),
              icon: CalendarX,
              isAvailable: cover !== null,
              onSelect: () => onSelectAction('endCover'),
            },
            {
              label: t('handover.action'),
              icon: ArrowRightLeft,
              isAvailable: patientCount > 0,
              onSelect: () => onSelectAction('handOver'),
            },
            {
              label: t('deactivation.action'),
              icon: UserX,
              isAvailable: !isDeactivated,
              isDestructive: true,
              onSelect: () => onSelectAction('deactivate'),
            },
            {
              label: t('reactivation.action'),
              icon: UserCheck,
              isAvailable: isDeactivated,
              onSelect: () => onSelectAction('reactivate'),
            },
          ]}
        />
      </Table.Td>
    </Table.Tr>
  );
}
