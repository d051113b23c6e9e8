import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';
import type { z } from 'zod';

import { parseInput } from '../../src/http/validation.js';

export class ReplayFileError extends Error {
  override readonly name = 'ReplayFileError';
}

/**
 * Passes each record of a CSV file with a header to `handleRecord`. A `.gz` file is decompressed.
 * Throws a `ReplayFileError` that names the file, and the line of an invalid record.
 */
export async function readCsvFile<CsvRecord>(
  path: string,
  recordSchema: z.ZodType<CsvRecord>,
  handleRecord: (record: CsvRecord) => void,
): Promise<void> {
  const parser = parse({
    bom: true,
    columns: true,
    skipEmptyLines: true,
    onRecord: (fields, { lines }) => {
      try {
        handleRecord(parseInput(recordSchema, fields));
        return null;
      } catch (error) {
        throw addLocation(`line ${lines}`, error);
      }
    },
  });
  try {
    const decompressor = path.endsWith('.gz') ? createGunzip() : new PassThrough();
    await pipeline(createReadStream(path), decompressor, parser);
  } catch (error) {
    throw addLocation(`Cannot read the replay file ${path}`, error);
  }
}

function addLocation(location: string, error: unknown): ReplayFileError {
  return new ReplayFileError(
    `${location}: ${error instanceof Error ? error.message : String(error)}`,
  );
}
