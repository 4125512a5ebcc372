import { Group, Progress, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format';

const LOW_ADHERENCE_RATIO = 0.9;

interface AdherenceBarProps {
  /** Taken ÷ due, from 0 to 1; null when no dose was due. */
  ratio: number | null;
  width?: number;
}

export function AdherenceBar({ ratio, width = 76 }: AdherenceBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();

  if (ratio === null) {
    return (
      <Text c="dimmed" pos="relative">
        <span aria-hidden>–</span>
        <VisuallyHidden>{t('adherence.noDoses')}</VisuallyHidden>
      </Text>
    );
  }
  const isLow = ratio < LOW_ADHERENCE_RATIO;
  return (
    <Group gap="xs" wrap="nowrap">
      <Progress
        value={ratio * 100}
        color={isLow ? 'warning' : 'success'}
        w={width}
        aria-label={t('adherence.label')}
      />
      <Text fw={600} c={isLow ? 'warning' : undefined}>
        {formatPercent(ratio)}
      </Text>
    </Group>
  );
}
