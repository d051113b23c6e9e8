export const news = {
  title: 'News',
  stockTitle: '{{ticker}} news',
  sourceFilter: 'Source',
  sources: {
    all: 'All',
    news: 'Articles',
    reddit: 'Reddit',
  },
  caution: 'Stories about small stocks can be paid promotion.',
  age: {
    now: 'Just now',
    minutes: '{{minutes}} min ago',
    hours: '{{hours}} h ago',
  },
  openStock: 'Open {{ticker}}',
  seeAll: 'See all news',
  showAllSources: 'Show all sources',
  failure: 'News couldn’t be loaded.',
  noStockNews: 'No recent news about this stock.',
  empty: {
    title: 'No recent stories',
    hint: 'Pull down to check again.',
  },
  redditUnavailable: {
    title: 'Reddit posts are unavailable',
    hint: 'PennyLoupe has no access to Reddit right now. Articles still work.',
  },
  browser: {
    previousPage: 'Previous page',
    openInSystemBrowser: 'Open in browser',
    noSystemBrowser: 'No browser could open this link.',
    failureTitle: 'Can’t open this page',
    failureHint: 'Try again, or open it in your browser.',
    offlineHint: 'You’re offline. Reconnect, then retry.',
    invalidLinkHint: 'Its link is not a web address. Go back and choose another story.',
  },
};
