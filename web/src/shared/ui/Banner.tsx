import { Box, Group, Paper, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { getToneColor, getToneTint, type Tone } from '../theme/tones';

const DEFAULT_ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: TriangleAlert,
  warning: CircleAlert,
  success: CircleCheck,
};

/** A default button's own fill is too close to the tints. */
const ACTION_COLORS = { '--mantine-color-default': 'var(--senda-surface)' };

interface BannerProps {
  tone: Tone;
  title?: ReactNode;
  icon?: LucideIcon;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, title, icon, actions, children }: BannerProps): ReactNode {
  const Icon = icon ?? DEFAULT_ICONS[tone] ?? Info;

  return (
    <Paper role={tone === 'danger' ? 'alert' : 'status'} bg={getToneTint(tone)} px="lg" py="sm">
      <Group gap="sm" justify="space-between">
        <Group gap="sm" wrap="nowrap" flex="1 1 24rem" miw={0}>
          <Icon size={22} color={getToneColor(tone)} />
          <Box miw={0}>
            {title && (
              <Text component="div" fw={600} size="md" c={getToneColor(tone)}>
                {title}
              </Text>
            )}
            {children && <Text component="div">{children}</Text>}
          </Box>
        </Group>
        {actions && (
          <Group gap="sm" ml="auto" style={ACTION_COLORS}>
            {actions}
          </Group>
        )}
      </Group>
    </Paper>
  );
}
