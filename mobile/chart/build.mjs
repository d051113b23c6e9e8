// Bundles the chart page into one HTML string, which the app imports.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const sourceDirectory = import.meta.dirname;

const { outputFiles } = await build({
  entryPoints: [path.join(sourceDirectory, 'main.ts')],
  bundle: true,
  minify: true,
  // Hermes stores a string at 2 bytes per character unless all of it is ASCII.
  charset: 'ascii',
  target: ['safari16', 'chrome100'],
  write: false,
});
const script = outputFiles[0].text;

const template = await readFile(path.join(sourceDirectory, 'page.html'), 'utf8');
const html = template
  .replace('SCRIPT_HASH', createHash('sha256').update(script).digest('base64'))
  .replace('<script></script>', () => `<script>${script}</script>`);

await writeFile(
  path.join(sourceDirectory, 'page.generated.ts'),
  `export const CHART_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
