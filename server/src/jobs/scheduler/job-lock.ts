import type { ClientBase } from 'pg';

const LOCK_KEY_SQL = "hashtext('job'), hashtext($1)";

/**
 * Calls `action` unless another connection holds `lockName`. PostgreSQL releases the
 * lock when its connection closes, so a killed worker blocks nothing. If that happens while
 * `action` runs, its signal is aborted.
 */
export async function runWithJobLock(
  client: ClientBase,
  lockName: string,
  action: (lockSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const { rows } = await client.query<{ isLocked: boolean }>(
    `select pg_try_advisory_lock(${LOCK_KEY_SQL}) as "isLocked"`,
    [lockName],
  );
  if (!rows[0]?.isLocked) {
    return;
  }
  const controller = new AbortController();
  const abortAction = (): void => controller.abort();
  client.on('error', abortAction);
  try {
    await action(controller.signal);
  } finally {
    client.off('error', abortAction);
    await client.query(`select pg_advisory_unlock(${LOCK_KEY_SQL})`, [lockName]);
  }
}
