import { Button, Menu } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ChevronDown, UserRoundCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useProfessional } from '../../shared/session';
import type { Alert } from './queries';
import { useAssignAlert } from './useAssignAlert';

export function AssigneeControl({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { professionalId } = useProfessional();
  const assignment = useAssignAlert(alert);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const patientId = alert.patient.id;
  const careTeamQuery = useQuery({
    queryKey: queryKeys.patient(patientId, 'assignees'),
    queryFn: () => api.get('/patients/{patientId}/care-team', { params: { patientId } }),
    enabled: isMenuOpen,
  });
  const buttonProps = alert.level === 'red' ? { color: 'danger' } : { variant: 'light' };

  return (
    <Menu opened={isMenuOpen} onChange={setIsMenuOpen}>
      {alert.assignee ? (
        <Menu.Target>
          <Button
            variant="subtle"
            color="neutral"
            px="sm"
            maw={200}
            aria-label={t('assignment.current', { name: alert.assignee.name })}
            leftSection={<UserRoundCheck size={18} />}
            rightSection={<ChevronDown size={16} />}
            loading={assignment.isPending}
          >
            {alert.assignee.name}
          </Button>
        </Menu.Target>
      ) : (
        <Button.Group>
          <Button
            {...buttonProps}
            pr={4}
            loading={assignment.isPending}
            onClick={() => assignment.mutate(professionalId)}
          >
            {t('assignment.toMe')}
          </Button>
          <Menu.Target>
            <Button {...buttonProps} px={10} aria-label={t('assignment.toColleague')}>
              <ChevronDown size={16} />
            </Button>
          </Menu.Target>
        </Button.Group>
      )}
      <Menu.Dropdown>
        <Menu.Label>{t('assignment.menu')}</Menu.Label>
        {!careTeamQuery.data && (
          <Menu.Item disabled>
            {t(careTeamQuery.error ? 'common:states.loadFailed' : 'common:states.loading')}
          </Menu.Item>
        )}
        {careTeamQuery.data?.items.map(member => (
          <Menu.Item
            key={member.id}
            disabled={member.id === alert.assignee?.id}
            onClick={() => assignment.mutate(member.id)}
          >
            {member.name} · {t(`common:roles.${member.role}`)}
          </Menu.Item>
        ))}
        {alert.assignee && (
          <Menu.Item onClick={() => assignment.mutate(null)}>{t('assignment.nobody')}</Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
