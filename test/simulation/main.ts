// Drives the app's sync code against the real server under seeded faults. See docs/sync.md.
import initSqlJs from 'sql.js';
import { z } from 'zod';
import { createCentre } from '../../e2e/support/centre';
import { startServer, type Server } from '../../e2e/support/server';
import { Statistics } from './ledger';
import { Random } from './random';
import { runEpisode } from './runEpisode';

const OPERATIONS_PER_EPISODE = 1000;

const environmentSchema = z.object({
  SIMULATION_SEED: z.string().min(1).default('1'),
  SIMULATION_OPERATIONS: z.coerce.number().int().min(1).default(100_000),
});

async function runSimulation(server: Server, seed: string, totalCount: number): Promise<void> {
  const statistics = new Statistics();
  const options = {
    server,
    centre: await createCentre(server),
    sqlJs: await initSqlJs(),
    statistics,
  };
  let completedCount = 0;
  for (let episodeNumber = 1; completedCount < totalCount; episodeNumber += 1) {
    const operationCount = Math.min(OPERATIONS_PER_EPISODE, totalCount - completedCount);
    completedCount += await runEpisode({
      ...options,
      operationCount,
      random: new Random(`${seed}/${episodeNumber}`),
    });
    console.log(
      `Seed ${seed}, episode ${episodeNumber}: ${completedCount} operations, ${Math.round(process.uptime())} s`,
    );
  }
  for (const [name, count] of [...statistics.countsByName].sort()) {
    console.log(`${String(count).padStart(8)}  ${name}`);
  }
  console.log(`Passed: ${completedCount} operations, none lost or doubled, all devices equal.`);
}

async function main(): Promise<void> {
  const { SIMULATION_SEED: seed, SIMULATION_OPERATIONS: totalCount } = environmentSchema.parse(
    process.env,
  );
  // The limit counts by the system clock, and weeks of requests arrive here within a minute.
  process.env.REQUESTS_PER_MINUTE = '1000000';
  const server = await startServer();
  try {
    await runSimulation(server, seed, totalCount);
  } catch (error) {
    console.error(`Failed with SIMULATION_SEED=${seed}`, error);
    process.exitCode = 1;
  }
  await server.stop();
  // A failed episode leaves its sockets reconnecting.
  process.exit();
}

void main();
