import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY, WEB_BUILD_DIRECTORY } from './locations';
import { isConfidentialLine, isErrorLine } from './serverLog';

export interface Login {
  email: string;
  password: string;
}

async function readJson(response: Response, requestLine: string) {
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${requestLine} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** A JSON client for a test's set-up. It throws on any error status. */
function createJsonClient(baseUrl: string, getAccessToken?: () => Promise<string>) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(getAccessToken && { Authorization: `Bearer ${await getAccessToken()}` }),
      },
      body: JSON.stringify(body),
    });
    return readJson(response, `${method} ${path}`);
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown = {}) => sendRequest('POST', path, body),
    put: (path: string, body: unknown = {}) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown = {}) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/**
 * Refreshes for each request, so that moving the clock never leaves it with an expired token.
 * The session is a browser's, because the app would offer to sign out another phone.
 */
function createAccessTokenSource(baseUrl: string, { email, password }: Login) {
  let cookie = '';
  return async () => {
    const path = cookie ? '/auth/refresh' : '/auth/login';
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Cookie: cookie },
      body: JSON.stringify(cookie ? {} : { email, password, client: 'web' }),
    });
    const { accessToken } = await readJson(response, `POST ${path}`);
    [cookie] = response.headers.get('Set-Cookie').split(';');
    return accessToken;
  };
}

/** Starts the real server, through its dev entry, on an empty database. */
export async function startServer() {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/e2eServer.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, WEB_DIRECTORY: WEB_BUILD_DIRECTORY },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const output = createInterface(serverProcess.stdout);
  const [url] = await Promise.race([once(output, 'line'), exit]);
  if (typeof url !== 'string') {
    throw new Error(`The server exited at start with status ${url}`);
  }
  const api = createJsonClient(url);
  const confidentialLogLines: string[] = [];
  output.on('line', line => {
    if (isErrorLine(line)) {
      console.error(line);
    }
    if (isConfidentialLine(line)) {
      confidentialLogLines.push(line);
    }
  });

  function createApi(login: Login) {
    const client = createJsonClient(url, createAccessTokenSource(url, login));

    /** Applies one operation as the patient's other phone would. */
    async function pushOperation(type: string, payload: unknown, occurredAt?: string) {
      occurredAt ??= (await api.get('/dev/clock')).now;
      const { results } = await client.post('/sync', {
        operations: [{ id: randomUUID(), type, payload, occurredAt }],
      });
      if (results[0].status !== 'applied') {
        throw new Error(`${type} was not applied: ${JSON.stringify(results[0])}`);
      }
    }

    return { ...client, pushOperation };
  }

  async function stopServer() {
    serverProcess.stdin.end();
    await exit;
  }

  return { url, api, createApi, confidentialLogLines, stop: stopServer };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
export type UserApi = ReturnType<Server['createApi']>;
