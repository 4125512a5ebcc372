import type { ReactNode } from 'react';

export function MessagesBadge(): ReactNode {
  return null;
}
