import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../shared/format';
import { getToneColor } from '../../shared/theme';

export function DueTime({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatDuration } = useFormat();
  const remainingMs = Date.parse(dueAt) - useNow().getTime();

  return remainingMs < 0 ? (
    <Text span fw={600} c={getToneColor('danger')}>
      {t('overdueBy', { duration: formatDuration(-remainingMs) })}
    </Text>
  ) : (
    <Text span>{t('dueIn', { duration: formatDuration(remainingMs) })}</Text>
  );
}
