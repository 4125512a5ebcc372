import { systemClock } from '../clock';
import { parseConfig } from '../config';
import { migrateDatabase } from '../database/migrations';
import { createLogger } from '../logger';
import { closeServices, createServices, type Services } from '../services';

/**
 * Runs a production entry point on a migrated database.
 * On failure it prints the error's message and exits with status 1.
 */
export async function runCommand(command: (services: Services) => Promise<void>): Promise<void> {
  try {
    const config = parseConfig(process.env);
    const logger = createLogger(config.logLevel);
    await migrateDatabase(config.databaseUrl);
    const services = createServices({ config, logger, clock: systemClock });
    await command(services);
    await closeServices(services);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
