// Creates and migrates the development database, and seeds the demo centre once.
import { timeZoneSchema } from '@senda/domain';
import { DatabaseUnreachableError } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';
import { closeServices } from '../src/services';
import { createDatabaseIfAbsent, DEVELOPMENT_DATABASE_URL } from './databases';
import { DEMO_CENTRE_ID, seedDemoCentre } from './demo/seed';
import { createDevServices } from './devServices';

try {
  await createDatabaseIfAbsent(DEVELOPMENT_DATABASE_URL);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
await migrateDatabase(DEVELOPMENT_DATABASE_URL);

const { services, clock } = createDevServices();
if ((await services.prisma.centre.count({ where: { id: DEMO_CENTRE_ID } })) === 0) {
  // In any zone but this computer's, the preview would ask whether the patient is travelling.
  const timeZone = timeZoneSchema
    .catch('UTC')
    .parse(new Intl.DateTimeFormat().resolvedOptions().timeZone);
  console.log(`Seeding the demo centre with three months of history in ${timeZone}...`);
  await seedDemoCentre(services, clock, { timeZone });
}
await closeServices(services);
