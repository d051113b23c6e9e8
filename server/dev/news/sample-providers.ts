import type { Clock } from '../../src/clock.js';
import type { Listing, NewsProvider } from '../../src/providers/market-data-provider.js';
import type { RedditProvider } from '../../src/providers/reddit-provider.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { getItem } from '../sample-market/get-item.js';
import { SeededRandom } from '../sample-market/random.js';
import { HEADLINE_PREDICATES, listComments, listPostTitles } from './sample-texts.js';

const ARTICLE_INTERVAL_MS = 30 * MINUTE_MS;
const REDDIT_ITEM_INTERVAL_MS = 4 * MINUTE_MS;
const POST_PROBABILITY = 0.03;

/** The other mentions go to stocks that are drawn anew for each topic. */
const MOVER_MENTION_PROBABILITY = 0.4;
/** Topics change this often, so that some counts rise and others fall. */
const TOPIC_DURATION_MS = 12 * HOUR_MS;

export type SampleStock = Pick<Listing, 'symbol' | 'ticker' | 'name'>;

interface Publication {
  /** Counts intervals since 1970, so overlapping polls return the same items. */
  sequenceNumber: number;
  time: Date;
  random: SeededRandom;
}

/** Returns one publication per interval between `since` and `now`, at an irregular offset. */
function listPublications(
  feedName: string,
  intervalMs: number,
  since: Date,
  now: Date,
): Publication[] {
  const firstNumber = Math.floor(since.getTime() / intervalMs);
  const length = Math.floor(now.getTime() / intervalMs) - firstNumber + 1;
  return Array.from({ length }, (_, index) => {
    const sequenceNumber = firstNumber + index;
    const random = new SeededRandom(...Buffer.from(feedName), sequenceNumber);
    const time = new Date((sequenceNumber + random.drawFraction()) * intervalMs);
    return { sequenceNumber, time, random };
  }).filter(({ time }) => time >= since && time <= now);
}

/** Publishes an article about each of `stocks` in turn. */
export function createSampleNewsProvider(stocks: SampleStock[], clock: Clock): NewsProvider {
  return {
    isSample: true,
    fetchNews(since, symbol) {
      const publications = listPublications('news', ARTICLE_INTERVAL_MS, since, clock.now());
      const articles = publications.map(({ sequenceNumber, time, random }) => {
        const stock = getItem(stocks, sequenceNumber % stocks.length);
        return {
          title: `${stock.name} ${random.drawItem(HEADLINE_PREDICATES)}`,
          url: `https://newswire.example/${sequenceNumber}`,
          symbols: [stock.symbol],
          publishedAt: time,
        };
      });
      return Promise.resolve(
        articles.filter(({ symbols }) => symbol === undefined || symbols.includes(symbol)),
      );
    },
  };
}

/** `stocks` starts with the largest movers. */
function drawDiscussedStock(stocks: SampleStock[], { time, random }: Publication): SampleStock {
  // The exponent concentrates the mentions on a few stocks.
  const rank = Math.floor(random.drawFraction() ** 3 * stocks.length);
  const topicNumber = Math.floor(time.getTime() / TOPIC_DURATION_MS);
  return random.drawBoolean(MOVER_MENTION_PROBABILITY)
    ? getItem(stocks, rank)
    : new SeededRandom(topicNumber, rank).drawItem(stocks);
}

export function createSampleRedditProvider(stocks: SampleStock[], clock: Clock): RedditProvider {
  return {
    isSample: true,
    fetchItems(subreddit, since) {
      const publications = listPublications(subreddit, REDDIT_ITEM_INTERVAL_MS, since, clock.now());
      const items = publications.map((publication) => {
        const { sequenceNumber, time, random } = publication;
        const id = `${subreddit}-${sequenceNumber}`;
        const cashtag = `$${drawDiscussedStock(stocks, publication).ticker}`;
        const isPost = random.drawBoolean(POST_PROBABILITY);
        const text = random.drawItem(isPost ? listPostTitles(cashtag) : listComments(cashtag));
        const post = isPost ? { title: text, url: `https://forum.example/${id}` } : null;
        return { id, createdAt: time, text, post };
      });
      return Promise.resolve({ items, coveredSince: since });
    },
    fetchRemovedItemIds: () => Promise.resolve([]),
  };
}
