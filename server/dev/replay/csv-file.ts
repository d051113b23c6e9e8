import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';
import type { z } from 'zod';

import { ConfigError } from '../../src/config.js';

function parseRow<CsvRecord>(
  recordSchema: z.ZodType<CsvRecord>,
  header: string[],
  row: string[],
  rowNumber: number,
): CsvRecord {
  const fields: Record<string, string | undefined> = {};
  header.forEach((column, index) => {
    fields[column] = row[index];
  });
  const result = recordSchema.safeParse(fields);
  if (!result.success) {
    const descriptions = result.error.issues.map(({ path, message }) => {
      const column = path.join('.');
      const value = fields[column];
      return value === undefined
        ? `column ${column} is missing`
        : `${column} (${value}): ${message}`;
    });
    throw new Error(`row ${rowNumber}: ${descriptions.join('; ')}`);
  }
  return result.data;
}

/**
 * Passes each record of a CSV file to `handleRecord`. Row 1 is the header, and a `.gz` file is
 * decompressed. Throws a `ConfigError` that names the file, and the row of an invalid record.
 */
export async function readCsvFile<CsvRecord>(
  path: string,
  recordSchema: z.ZodType<CsvRecord>,
  handleRecord: (record: CsvRecord) => void,
): Promise<void> {
  const decompressor = path.endsWith('.gz') ? createGunzip() : new PassThrough();
  // The parser's own `columns` and `onRecord` options make a large file several times slower.
  const parser = parse({ bom: true, skipEmptyLines: true });
  const handleRows = async (rows: AsyncIterable<string[]>): Promise<void> => {
    let header: string[] | undefined;
    let rowNumber = 0;
    for await (const row of rows) {
      rowNumber++;
      if (header) {
        handleRecord(parseRow(recordSchema, header, row, rowNumber));
      }
      header ??= row;
    }
  };
  try {
    await Promise.all([handleRows(parser), pipeline(createReadStream(path), decompressor, parser)]);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new ConfigError(`Cannot read the replay file ${path}: ${reason}`);
  }
}
