import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: NodeJS.ErrnoException) {
    const { host } = new URL(databaseUrl);
    super(
      `Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}): start it, or set DATABASE_URL to its address and credentials.`,
      { cause },
    );
  }
}

/** Runs `action` on a connection of its own, outside any pool. */
export async function withConnection<Result>(
  databaseUrl: string,
  action: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}
