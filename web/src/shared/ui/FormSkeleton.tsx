import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }): ReactNode {
  return (
    <Stack gap="lg" py="xs">
      {Array.from({ length: fieldCount }, (_, fieldIndex) => (
        <Stack key={fieldIndex} gap="xs">
          <Skeleton height={12} width="25%" />
          <Skeleton height={40} />
        </Stack>
      ))}
    </Stack>
  );
}
