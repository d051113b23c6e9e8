import { eq } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { feedCursors } from './tables.js';

export type FeedCursor = typeof feedCursors.$inferSelect;

export async function loadFeedCursors(
  database: Database,
  kind: FeedCursor['kind'],
): Promise<FeedCursor[]> {
  return database.select().from(feedCursors).where(eq(feedCursors.kind, kind));
}
