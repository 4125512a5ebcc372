import { once } from 'node:events';
import { runCommand } from './cli/runCommand';
import { createApp } from './http/app';
import { startJobRunner } from './jobs/runner';
import { jobs } from './modules';
import { startServer } from './server';

await runCommand(async services => {
  const jobRunner = await startJobRunner(services, jobs);
  const server = await startServer(services, createApp(services));
  services.logger.info({ port: server.port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.logger.info('Draining');
  await Promise.all([server.stop(), jobRunner.stop()]);
});
