import { Group, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Stack gap="lg" py="sm">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Group key={rowIndex} gap="sm" wrap="nowrap">
          <Skeleton circle height={40} flex="none" />
          <Stack gap="xs" flex={1}>
            <Skeleton height={12} width="35%" />
            <Skeleton height={10} width="70%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}
