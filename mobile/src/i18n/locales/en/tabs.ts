export const tabs = {
  movers: 'Movers',
  screener: 'Screener',
  watchlists: 'Watchlists',
  analysis: 'AI Analysis',
  more: 'More',
};
