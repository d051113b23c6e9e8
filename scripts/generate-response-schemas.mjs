// Extracts each route's response schema from openapi.json, so that the app validates responses
// against the same contract that its types come from.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

const INPUT_FILE = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_FILE = new URL('../mobile/src/api/generatedSchemas.json', import.meta.url);

const documentText = await readFile(INPUT_FILE, 'utf8');
const { paths, components } = JSON.parse(
  documentText.replaceAll('#/components/schemas/', '#/$defs/'),
);

const responses = Object.fromEntries(
  Object.entries(paths).map(([path, { get, post }]) => [
    path,
    (get ?? post).responses[200].content['application/json'].schema,
  ]),
);
const schemas = { responses, $defs: components.schemas };
const hash = createHash('sha256').update(JSON.stringify(schemas)).digest('hex').slice(0, 12);

await writeFile(OUTPUT_FILE, `${JSON.stringify({ hash, ...schemas }, null, 2)}\n`);
