import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { startJobRunner } from './runner';

const server = setUpTestServer();

// The scheduler follows the system clock, so the test waits for the start of the next minute.
it('runs one occurrence of a job once across two instances', { timeout: 150_000 }, async () => {
  let runCount = 0;
  const job = { name: 'countRuns', cron: '* * * * *', run: async () => void (runCount += 1) };
  const runners = await Promise.all([
    startJobRunner(server.services, [job]),
    startJobRunner(server.services, [job]),
  ]);

  const scheduledTimes = await Promise.all(
    runners.map(
      runner =>
        new Promise(resolve =>
          runner.events.once('cron:scheduled', event => resolve(event.timestamp)),
        ),
    ),
  );
  await expect
    .poll(
      async () => (await server.services.pool.query('SELECT FROM graphile_worker.jobs')).rowCount,
      { timeout: 20_000 },
    )
    .toBe(0);
  await Promise.all(runners.map(runner => runner.stop()));

  expect(runCount).toBe(new Set(scheduledTimes).size);
});
