import { z } from 'zod';

import { formatUtcDate } from '../../time.js';
import type { NewsArticle } from '../market-data-provider.js';
import { replaceNotFound } from '../not-found.js';
import type { EodhdClient } from './client.js';
import { codeSchema, optionalTextSchema } from './fields.js';

/** The route's maximum. A request costs the same at any size. */
const GENERAL_FEED_LIMIT = 1000;
const SYMBOL_FEED_LIMIT = 50;

const articleRowSchema = z
  .object({
    date: z.iso.datetime({ offset: true }),
    title: optionalTextSchema.pipe(z.string()),
    link: z.url({ protocol: /^https?$/, normalize: true }),
    symbols: z.array(z.string()).nullish(),
  })
  .transform(({ date, title, link, symbols }) => ({
    title,
    url: link,
    symbols: (symbols ?? []).filter((symbol) => codeSchema.safeParse(symbol).success),
    publishedAt: new Date(date),
  }));

/** Returns the newest articles when more than the limit were published since `since`. */
export async function fetchNews(
  client: EodhdClient,
  since: Date,
  symbol?: string,
): Promise<NewsArticle[]> {
  const query = {
    s: symbol,
    from: formatUtcDate(since),
    limit: symbol === undefined ? GENERAL_FEED_LIMIT : SYMBOL_FEED_LIMIT,
  };
  const response = client.fetchRows({ route: 'news', query, callCount: 10 }, articleRowSchema);
  const articles = await (symbol === undefined ? response : replaceNotFound(response, []));
  return articles.filter(({ publishedAt }) => publishedAt >= since);
}
