import { Badge, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone: Tone;
  /** Read in place of the bare number, such as "5 open alerts". */
  label: string;
}

/** A navigation badge. It renders nothing for a count of zero. */
export function CountBadge({ count, tone, label }: CountBadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <Badge component="span" color={tone} miw={28} px={8} pos="relative">
      <span aria-hidden>{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}</span>
      <VisuallyHidden>{label}</VisuallyHidden>
    </Badge>
  );
}
