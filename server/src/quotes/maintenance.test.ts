import { expect, it } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { vacuumQuotes } from './maintenance.js';

const dependencies = await setUpTestDependencies();
const { database } = dependencies;

it('marks rewritten pages as visible to index-only scans', async () => {
  await insertQuotes(dependencies, [{ price: 1 }]);
  await insertQuotes(dependencies, [{ price: 2 }]);

  await vacuumQuotes(database);

  const { rows } = await database.$client.query(
    `select relpages, relallvisible from pg_class where relname = 'filter_rows'`,
  );
  expect(rows).toEqual([{ relpages: 1, relallvisible: 1 }]);
});
