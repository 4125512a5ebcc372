import { ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon: Icon, tone, size = 44 }: IconCircleProps): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius="50%">
      <Icon size={Math.round(size * 0.48)} strokeWidth={1.8} />
    </ThemeIcon>
  );
}
