import pg from 'pg';

import { ConfigError } from '../src/config.js';

/** Starts the comment on the `public` schema of a database that the dev entry filled. */
const MARKER_PREFIX = 'PennyLoupe development data ';
const LOCK_KEY = `hashtext('pennyloupe development server')`;

interface DatabaseState {
  marker: string | null;
  hasTables: boolean;
  /** Only the production worker uses the job queue, so the database may hold live data. */
  hasJobQueue: boolean;
}

async function readDatabaseState(client: pg.ClientBase): Promise<DatabaseState> {
  const { rows } = await client.query<{ name: string; comment: string | null; hasTables: boolean }>(
    `select nspname as name, obj_description(oid, 'pg_namespace') as comment,
            exists (select from pg_tables where schemaname = nspname) as "hasTables"
     from pg_namespace
     where nspname not in ('pg_catalog', 'information_schema')`,
  );
  const comment = rows.find(({ name }) => name === 'public')?.comment;
  return {
    marker: comment?.startsWith(MARKER_PREFIX) ? comment : null,
    hasTables: rows.some(({ hasTables }) => hasTables),
    hasJobQueue: rows.some(({ name }) => name === 'graphile_worker'),
  };
}

async function resetDatabase(client: pg.ClientBase, marker: string): Promise<void> {
  const { rowCount } = await client.query(`select where pg_try_advisory_lock(${LOCK_KEY})`);
  if (rowCount === 0) {
    throw new ConfigError(
      'Another development server uses the database of DATABASE_URL with different data. ' +
        'Stop it, or set DATABASE_URL to another database name.',
    );
  }
  await client.query(`
    drop schema if exists public, drizzle cascade;
    create schema public;
    comment on schema public is ${pg.escapeLiteral(marker)};
    select pg_advisory_unlock(${LOCK_KEY})`);
}

/**
 * Reserves the database for the data that `fingerprint` identifies, for as long as `client` stays
 * connected. It empties a database that holds other development data, and refuses any other.
 */
export async function claimDatabase(client: pg.ClientBase, fingerprint: string): Promise<void> {
  await client.query(`select pg_advisory_lock_shared(${LOCK_KEY})`);
  const { marker, hasTables, hasJobQueue } = await readDatabaseState(client);
  if (hasJobQueue || (hasTables && marker === null)) {
    throw new ConfigError(
      'The database of DATABASE_URL has tables that the development server did not create, and ' +
        'was left unchanged. Set DATABASE_URL to a new database name.',
    );
  }
  if (marker !== MARKER_PREFIX + fingerprint) {
    await resetDatabase(client, MARKER_PREFIX + fingerprint);
  }
}
