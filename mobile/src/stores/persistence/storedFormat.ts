import { z } from 'zod';

import { parseJson } from '../../domain/parseJson';
import { BACKUP_KEY_PREFIX, readEntries, STORE_KEY_PREFIX } from './storageKeys';
import { queueWrites } from './writeQueue';

/** Each record is stored as `{ version, data }` under `store/<name>/<id>`. */
export interface StoredFormat<Data> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
}

function getKeyPrefix(name: string): string {
  return `${STORE_KEY_PREFIX}${name}/`;
}

/** Returns the valid records by id. An unreadable one is copied to a backup key and skipped. */
export async function readRecords<Data>(format: StoredFormat<Data>): Promise<Record<string, Data>> {
  const keyPrefix = getKeyPrefix(format.name);
  const envelopeSchema = z.object({ version: z.literal(format.version), data: format.schema });
  const records: Record<string, Data> = {};

  for (const { key, text } of await readEntries(keyPrefix)) {
    const envelope = parseJson(text, envelopeSchema);
    if (envelope) {
      records[key.slice(keyPrefix.length)] = envelope.data;
    } else {
      queueWrites([[BACKUP_KEY_PREFIX + key, text]]);
    }
  }
  return records;
}

/** Writes each record under its id, or removes it when its data is undefined. */
export function writeRecords<Data>(
  { name, version }: StoredFormat<Data>,
  records: [id: string, data: Data | undefined][],
): void {
  queueWrites(
    records.map(([id, data]) => [
      getKeyPrefix(name) + id,
      data === undefined ? null : JSON.stringify({ version, data }),
    ]),
  );
}
