import { Client, escapeIdentifier } from 'pg';
import { SetupError } from './setupError';

const defaultDatabaseUrl = 'postgres://postgres@127.0.0.1:5432/hearthleaf';
const connectionTimeoutMs = 10_000;

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || defaultDatabaseUrl;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(`DATABASE_URL must have the form ${defaultDatabaseUrl}`);
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenance(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: connectionTimeoutMs,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runMaintenance(databaseUrl, async (client) => {
    const matches = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (matches.rowCount === 0) {
      await client
        .query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`)
        .catch((error: Error) => {
          throw new SetupError(`Cannot create the database ${databaseName}: ${error.message}.`);
        });
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenance(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}
