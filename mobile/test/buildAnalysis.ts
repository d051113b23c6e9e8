export const SECTION_TITLE_BY_KEY = {
  overview: 'Overview',
  volume: 'Volume',
  priceSwings: 'Price swings',
  marketPhase: 'Market phase',
  patterns: 'Patterns',
  indicators: 'Indicators',
  momentum: 'Momentum',
  levelsAndBreakouts: 'Levels and breakouts',
};

export function buildMarketCheck(overrides = {}) {
  return {
    status: 'matched',
    symbol: 'ABC.US',
    ticker: 'ABC',
    currency: 'USD',
    price: 0.7,
    confirmedLevels: [],
    candlestickPatterns: [],
    ...overrides,
  };
}

/** Returns a response of POST /analyses. */
export function buildAnalysisResult(overrides = {}) {
  return {
    trend: 'uptrend',
    confidence: 72,
    patterns: ['Double bottom'],
    supports: [0.6],
    resistances: [0.86],
    sections: Object.entries(SECTION_TITLE_BY_KEY).map(([key, title]) => ({
      key,
      title,
      body: `Text of ${key}.`,
    })),
    lastPrice: 0.7,
    levelStatus: 'checked',
    droppedLevelCount: 0,
    marketCheck: null,
    isSample: false,
    ...overrides,
  };
}

/** Returns a stored analysis, which is done unless `status` says otherwise. */
export function buildAnalysis({ id = 'first', status = 'done', ...overrides } = {}) {
  return {
    id,
    status,
    imageUri: `${id}.jpg`,
    imageAspectRatio: 2,
    ticker: null,
    symbol: null,
    createdAt: '2026-07-10T20:00:00.000Z',
    ...(status === 'done' && buildAnalysisResult()),
    ...(status === 'failed' && { errorCode: 'timeout' }),
    ...overrides,
  };
}
