import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';

const webDirectory = mkdtempSync(path.join(tmpdir(), 'senda-web-'));
writeFileSync(path.join(webDirectory, 'index.html'), '<!doctype html>');
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = setUpTestServer({ environment: { WEB_DIRECTORY: webDirectory } });

it.each(['/web/', '/web/patients'])('forbids the browser to store the page at %s', async url => {
  const response = await server.api.get(url).expect(200);

  expect(response.headers['cache-control']).toBe('no-store');
});
