import { Group, Text } from '@mantine/core';
import { logo } from '@senda/theme';
import type { ReactNode } from 'react';

interface LogoProps {
  size?: number;
  /** Draws the mark in the surrounding text's colour, for use on a gradient. */
  isMonochrome?: boolean;
}

export function Logo({ size = 28, isMonochrome = false }: LogoProps): ReactNode {
  const color = isMonochrome ? 'currentColor' : 'var(--senda-accent)';

  return (
    <Group gap={size * 0.28} wrap="nowrap">
      <svg viewBox={logo.viewBox} width={size} height={size} aria-hidden>
        <path
          d={logo.path}
          fill="none"
          stroke={color}
          strokeWidth={logo.strokeWidth}
          strokeLinecap="round"
        />
        <circle {...logo.dot} fill={color} />
      </svg>
      <Text span fz={size * 0.86} fw={700} lh={1} lts="-0.02em">
        Senda
      </Text>
    </Group>
  );
}
