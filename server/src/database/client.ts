import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits 'error' on its client, and also on the pool when the client is
  // idle. Either event ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Removed a closed connection from the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
