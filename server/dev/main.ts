import { ConfigError, parseConfig } from '../src/config.js';
import { devConfigSchema } from './config.js';
import { runDevServer } from './dev-server.js';
import { ReplayFileError } from './replay/csv-file.js';

try {
  await runDevServer(parseConfig(devConfigSchema, process.env));
  // A refresh may be in progress. PostgreSQL rolls it back, and the next start repeats it.
  process.exit(0);
} catch (error) {
  const isSetupError = error instanceof ConfigError || error instanceof ReplayFileError;
  console.error(isSetupError ? error.message : error);
  process.exit(1);
}
