import type { z } from 'zod';

import { systemClock } from './clock.js';
import { ConfigError, type processConfigSchema } from './config.js';
import { closeDatabase, connectDatabase } from './database/client.js';
import { isDatabaseUnavailable } from './database/errors.js';
import type { CoreDependencies } from './dependencies.js';
import { createLogger } from './logger.js';

/** Exits with status 1 when `main` rejects. Node's own report could print a credential. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (error instanceof ConfigError) {
      console.error(error.message);
    } else {
      const message = isDatabaseUnavailable(error)
        ? 'PostgreSQL is not reachable at DATABASE_URL'
        : 'The process failed';
      createLogger('fatal', process.stderr).fatal({ err: error }, message);
    }
    process.exit(1);
  }
}

/** Closes the database when `action` settles. */
export async function runWithDependencies(
  config: z.infer<typeof processConfigSchema>,
  action: (dependencies: CoreDependencies) => Promise<void>,
): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, logger);
  try {
    await action({ database, clock: systemClock, logger });
  } finally {
    await closeDatabase(database);
  }
}
