import { parseConfig } from '../src/config.js';
import { runEntryPoint } from '../src/entry-point.js';
import { devConfigSchema } from './config.js';
import { runDevServer } from './dev-server.js';

await runEntryPoint(() => runDevServer(parseConfig(devConfigSchema, process.env)));

// A refresh may be in progress. PostgreSQL rolls it back, and the next start repeats it.
process.exit(0);
