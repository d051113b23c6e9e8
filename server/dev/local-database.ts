import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pennyloupe_dev';

const CONNECTION_TIMEOUT_MS = 5000;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

async function queryServer(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}
