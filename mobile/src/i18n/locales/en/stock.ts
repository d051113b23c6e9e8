export const stock = {
  analyseChart: 'Analyse this chart',
  lastTrade: 'No trades since {{date}}, so this price may be out of date.',
  unverifiedGap:
    'This stock opened at four or more times its previous close, with no split on record and too little volume to confirm it. That is usually an unreported split or a data error, so no change is shown.',
  renamed: {
    title: '{{oldTicker}} now trades as {{newTicker}}',
    hint: 'Your watchlists, alerts and drawings follow the new ticker.',
  },
  unavailable: {
    title: 'This stock is unavailable',
    hint: 'It may have been delisted. Try searching for the company by name.',
  },
  volume: 'Volume',
  marketCap: 'Market cap',
  liquidity: 'Liquidity',
  liquidityGrades: {
    low: 'Low',
    medium: 'Medium',
    high: 'High',
  },
  keyFigures: 'Key figures',
  yearRange: '52-week range',
  dayRange: 'Day range',
  open: 'Open',
  previousClose: 'Previous close',
  averageVolume: '20-day average volume',
  relativeVolume: 'Relative volume',
  tradedValue: 'Traded on a normal day',
  float: 'Float',
  floatRotation: 'Float rotation',
  sector: 'Sector',
  industry: 'Industry',
  explanations: {
    tradedValue: 'Sets the liquidity grade. More makes it easier to sell.',
    float: 'Shares the public can trade. Fewer means bigger swings.',
    floatRotation: 'How many times the float changed hands this session.',
  },
};
