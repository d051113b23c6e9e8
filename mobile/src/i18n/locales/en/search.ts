export const search = {
  title: 'Search',
  placeholder: 'Ticker or company name',
  startTitle: 'Find any stock',
  startHint: 'Type a ticker or the start of a company’s name.',
  emptyTitle: 'No stocks match “{{query}}”',
  emptyHint: 'Check the spelling. Funds and ETFs are not included.',
};
