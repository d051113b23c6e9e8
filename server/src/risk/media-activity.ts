import type { Database } from '../database/client.js';
import { loadMentionWindows, type MentionWindows } from '../mentions/queries.js';
import { loadLatestArticleTimes, loadNewsCoverageStart } from '../news/news-coverage.js';

/** The news and Reddit inputs of the risk flags. The maps are by symbol. */
export interface MediaActivity {
  /** Null when the news feed is not current. */
  newsCoverageStart: Date | null;
  latestArticleTimes: Map<string, Date>;
  mentionWindows: Map<string, MentionWindows>;
}

export async function loadMediaActivity(database: Database, now: Date): Promise<MediaActivity> {
  return {
    newsCoverageStart: await loadNewsCoverageStart(database, now),
    latestArticleTimes: await loadLatestArticleTimes(database),
    mentionWindows: await loadMentionWindows(database, now),
  };
}
