import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Services } from '../services';
import type { Job } from './job';

const MAX_ATTEMPTS = 5;
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

async function runJob(services: Services, job: Job): Promise<void> {
  const startTime = performance.now();
  try {
    await job.run(services);
    services.logger.info({ job: job.name, durationMs: Math.round(performance.now() - startTime) });
  } catch (error) {
    services.logger.error({ job: job.name, err: error }, 'Job failed');
    // The queue stores the thrown message, and the original one can quote patient data.
    throw new Error(`Job ${job.name} failed; see the server log`, { cause: error });
  }
}

export function startJobRunner(services: Services, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: services.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (String(level) === 'error') {
        services.logger.error(message);
      }
    }),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, (): Promise<void> => runJob(services, job)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.map(job => ({
        task: job.name,
        match: job.cron,
        // `jobKey` merges the occurrences that were missed during an outage into one run.
        options: {
          maxAttempts: MAX_ATTEMPTS,
          backfillPeriod: BACKFILL_PERIOD_MS,
          jobKey: job.name,
          jobKeyMode: 'replace',
        },
      })),
    ),
  });
}
