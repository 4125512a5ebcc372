import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { createRealtime } from './realtime';

const server = setUpTestServer();

it('closes while its connection to the database is still opening', async () => {
  const { config, logger } = server.services;

  const realtime = createRealtime(config, logger);

  await expect(realtime.close()).resolves.toBeUndefined();
});
