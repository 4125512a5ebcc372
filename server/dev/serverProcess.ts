import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { DEVELOPMENT_ENVIRONMENT } from './environment';

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Sends `signal` and returns the exit status, which is null when the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs Node with `nodeArguments`, and resolves when the process has logged its port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      ...DEVELOPMENT_ENVIRONMENT,
      NODE_ENV: 'production',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit') as Promise<[number | null]>;

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }

  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port && child.pid) {
      lines.close();
      // An unread pipe would fill and block the server's logger.
      child.stdout.resume();
      return { url: `http://127.0.0.1:${port}`, port, pid: child.pid, stop: stopProcess };
    }
  }
  throw new Error(`node ${nodeArguments.join(' ')} exited before it listened`);
}
