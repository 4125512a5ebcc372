import { SimpleGrid, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import { SectionCard } from '../../shared/ui';

/** Two charts a row on a desktop; a single chart takes the whole row. */
export function ChartGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <SimpleGrid minColWidth="min(100%, 26rem)" autoFlow="auto-fit">
      {children}
    </SimpleGrid>
  );
}

export function ChartGridSkeleton(): ReactNode {
  return (
    <ChartGrid>
      {[0, 1].map(index => (
        <SectionCard key={index}>
          <Skeleton height={20} width="35%" mb="sm" />
          <Skeleton height={28} width="25%" mb="md" />
          <Skeleton height={210} />
        </SectionCard>
      ))}
    </ChartGrid>
  );
}
