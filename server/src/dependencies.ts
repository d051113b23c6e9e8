import type { Clock } from './clock.js';
import type { Database } from './database/client.js';
import type { Logger } from './logger.js';

/** What every route and job may use. A feature that needs more extends this interface. */
export interface CoreDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}
