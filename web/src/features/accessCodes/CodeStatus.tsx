import { Group, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { Ban, Check, Clock, Hourglass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { StatusBadge } from '../../shared/ui';

const APPEARANCES = {
  issued: { tone: 'primary', icon: Clock },
  used: { tone: 'success', icon: Check },
  revoked: { tone: 'neutral', icon: Ban },
  expired: { tone: 'warning', icon: Hourglass },
} as const;

export function CodeStatus({ code }: { code: Schemas['AccessCode'] }): ReactNode {
  const { t } = useTranslation('accessCodes');
  const { formatDateTime } = useFormat();
  const time = formatDateTime(code.usedAt ?? code.revokedAt ?? code.expiresAt);

  return (
    <Group gap="xs">
      <StatusBadge {...APPEARANCES[code.status]}>{t(`statuses.${code.status}`)}</StatusBadge>
      <Text size="xs" c="dimmed">
        {code.status === 'issued' ? t('until', { time }) : time}
      </Text>
    </Group>
  );
}
