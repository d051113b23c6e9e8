import { parseConfig, processConfigSchema } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { runEntryPoint, runWithDependencies } from './entry-point.js';
import { migrateJobQueue } from './jobs/scheduler/job-queue.js';

await runEntryPoint(async () => {
  const config = parseConfig(processConfigSchema, process.env);

  await runWithDependencies(config, async ({ database, logger }) => {
    await applyMigrations(database);
    await migrateJobQueue(config.DATABASE_URL, logger);
    logger.info('The database schema is up to date');
  });
});
