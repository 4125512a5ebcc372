import { Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="md" py={40} px="md" ta="center">
      <IconCircle icon={icon} tone={tone} size={72} />
      <Stack gap={4} maw={440}>
        <Text size="lg" fw={600}>
          {title}
        </Text>
        {description && <Text c="dimmed">{description}</Text>}
      </Stack>
      {action}
    </Stack>
  );
}
