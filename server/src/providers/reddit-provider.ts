/** A post or a comment. Its author never leaves the provider. */
export interface RedditItem {
  id: string;
  createdAt: Date;
  /** The title and body of a post, or the body of a comment. */
  text: string;
  /** Null for a comment. */
  post: { title: string; url: string } | null;
}

export interface RedditListing {
  items: RedditItem[];
  /** No item is missing after this time. Reddit lists only the latest 1,000 items of each kind. */
  coveredSince: Date;
}

/** Every method rejects with a `ProviderError`. */
export interface RedditProvider {
  readonly isSample: boolean;
  /** Returns what members wrote since `since`, without removed, adult or moderator items. */
  fetchItems(subreddit: string, since: Date): Promise<RedditListing>;
  /** Returns those of `itemIds` that have been deleted or removed. */
  fetchRemovedItemIds(itemIds: string[]): Promise<string[]>;
}
