import type { RedditItem } from '../reddit-provider.js';
import type { ListingChild } from './schemas.js';

const REDDIT_ORIGIN = 'https://www.reddit.com';
const REMOVED_TEXTS = new Set(['[deleted]', '[removed]']);

export function isRemoved({ kind, data }: ListingChild): boolean {
  return kind === 't1'
    ? REMOVED_TEXTS.has(data.body)
    : REMOVED_TEXTS.has(data.selftext) || typeof data.removed_by_category === 'string';
}

/** Moderator items are left out because automated replies repeat the tickers of their post. */
export function isMemberDiscussion(child: ListingChild): boolean {
  const { author, distinguished, stickied, over_18: isAdult } = child.data;
  const isModeratorItem = stickied || distinguished !== null || author === 'AutoModerator';
  return !isModeratorItem && !isAdult && !isRemoved(child);
}

export function convertToItem({ kind, data }: ListingChild): RedditItem {
  const item = { id: data.name, createdAt: data.created_utc };
  if (kind === 't1') {
    return { ...item, text: data.body, post: null };
  }
  const url = new URL(REDDIT_ORIGIN);
  url.pathname = data.permalink;
  return {
    ...item,
    text: `${data.title}\n${data.selftext}`,
    post: { title: data.title, url: url.href },
  };
}
