import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@senda/domain';
import type { Prisma } from '../src/generated/prisma/client';
import type { Services } from '../src/services';

/** Inserts an open amber alert that no record raised, for tests that only need one to exist. */
export function insertAlert(
  { prisma, clock }: Services,
  patientId: string,
  columns: Partial<Prisma.AlertUncheckedCreateInput> = {},
) {
  return prisma.alert.create({
    data: {
      patientId,
      sourceType: 'measure',
      sourceId: randomUUID(),
      level: 'amber',
      cause: randomUUID(),
      severity: 0,
      title: { en: 'Pain 8', es: 'Dolor 8' },
      raisedAt: clock.now(),
      dueAt: new Date(clock.now().getTime() + HOUR_MS),
      ...columns,
    },
  });
}
