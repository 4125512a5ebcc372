import { Badge } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones';

interface StatusBadgeProps {
  tone: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function StatusBadge({ tone, icon: Icon, children }: StatusBadgeProps): ReactNode {
  return (
    <Badge component="span" color={tone} leftSection={Icon && <Icon size={14} />}>
      {children}
    </Badge>
  );
}
