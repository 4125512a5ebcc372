import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Browser } from '@playwright/test';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databases';
import { SERVER_DIRECTORY, WEB_BUILD_DIRECTORY } from './locations';
import { createPhone } from './phone';

async function runInServerDirectory(file: string, args: string[], env = process.env) {
  const { stdout } = await promisify(execFile)(file, args, { cwd: SERVER_DIRECTORY, env });
  return stdout;
}

/** Builds the server and starts it as an operator would: on an empty database, with the real clock. */
export async function startProductionServer() {
  await runInServerDirectory('npm', ['run', 'build']);
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    DATABASE_URL: await createTemporaryDatabase(),
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    ATTACHMENT_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'senda-attachments-')),
    WEB_DIRECTORY: WEB_BUILD_DIRECTORY,
  };
  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      line => line.includes('"Listening"') && resolve(JSON.parse(line).port),
    );
    void exit.then(([status]) => reject(new Error(`dist/main.js exited with status ${status}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    runScript: (name: string, args: string[]) =>
      runInServerDirectory('npm', ['run', name, '--', ...args], env),
    stop: async () => {
      serverProcess.kill('SIGTERM');
      await exit;
      await dropDatabase(env.DATABASE_URL);
      await rm(env.ATTACHMENT_DIRECTORY, { recursive: true });
    },
  };
}

/** A phone has no same-origin policy, so production sends no CORS header; the preview needs one. */
export async function createProductionPhone(browser: Browser, serverUrl: string) {
  const phone = await createPhone(browser, serverUrl);
  await phone.page.route(`${serverUrl}/**`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: { ...response.headers(), 'access-control-allow-origin': '*' },
    });
  });
  return phone;
}
