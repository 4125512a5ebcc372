import type { Database } from '../../database/client';
import type { Services } from '../../services';

export interface CentreWrite {
  transaction: Database;
  contentVersion: number;
  now: Date;
}

/** Runs a change to the centre's content, details or consent terms, and prompts its clients to sync. */
export async function writeCentreData<Result>(
  services: Services,
  centreId: string,
  action: (write: CentreWrite) => Promise<Result>,
): Promise<Result> {
  const result = await services.prisma.$transaction(async transaction => {
    const { contentVersion } = await transaction.centre.update({
      where: { id: centreId },
      data: { contentVersion: { increment: 1 } },
    });
    return action({ transaction, contentVersion, now: services.clock.now() });
  });
  services.realtime.toCentre(centreId).emit('content:changed');
  return result;
}
