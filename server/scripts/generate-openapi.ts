import { writeFile } from 'node:fs/promises';

import { API_ROUTES } from '../src/app.js';
import { buildOpenApiDocument } from '../src/http/openapi.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const document = buildOpenApiDocument(API_ROUTES.map(({ contract }) => contract));
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
