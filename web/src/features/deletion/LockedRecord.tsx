import { Button, Group, Stack, Text } from '@mantine/core';
import { getDeletionDeadline } from '@senda/domain';
import { Lock, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../shared/format';
import { useAccount, useCentre } from '../../shared/session';
import { EmptyState, SectionCard } from '../../shared/ui';

function EmergencyHelp(): ReactNode {
  const { t } = useTranslation('deletion');
  const centre = useCentre();

  return (
    <Stack gap="sm" mt="md">
      <Text fw={600}>{t('locked.help')}</Text>
      <Group gap="sm" justify="center">
        {(['urgentPhone', 'emergencyPhone'] as const).map(name => (
          <Button
            key={name}
            component="a"
            href={`tel:${centre[name].replace(/[^\d+]/g, '')}`}
            color="danger"
            variant={name === 'urgentPhone' ? 'filled' : 'light'}
            leftSection={<Phone size={18} />}
          >
            {t(`locked.${name}`, { phone: centre[name] })}
          </Button>
        ))}
      </Group>
    </Stack>
  );
}

export function LockedRecord(): ReactNode {
  const { t } = useTranslation('deletion');
  const account = useAccount();
  const { formatDate } = useFormat();

  if (account.kind === 'patient') {
    const { deletionRequestedAt } = account;
    const deadlineText = deletionRequestedAt
      ? t('locked.deadline', { date: formatDate(getDeletionDeadline(deletionRequestedAt)) })
      : '';
    return (
      <SectionCard>
        <EmptyState
          icon={Lock}
          title={t('locked.ownTitle')}
          description={`${t('locked.ownDescription')} ${deadlineText}`}
          action={<EmergencyHelp />}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard>
      <EmptyState
        icon={Lock}
        title={t('locked.title')}
        description={t('locked.description')}
        action={
          <Button
            component={Link}
            to={account.isAdministrator ? '/centre/deletion-requests' : '/patients'}
            variant="default"
          >
            {t(account.isAdministrator ? 'locked.openQueue' : 'locked.back')}
          </Button>
        }
      />
    </SectionCard>
  );
}
