// An independent implementation of the screener, to which a property test compares the SQL.

const EARLIEST_TRADE_DATE = '2026-06-10';
const GRADE_RANKS = { low: 1, medium: 2, high: 3 };

function isWithinRange(value, min, max) {
  if (min === undefined && max === undefined) {
    return true;
  }
  return typeof value === 'number' && value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

function isSelected(value, selection = []) {
  return selection.length === 0 || selection.includes(value);
}

function getCapTier(marketCap) {
  if (marketCap === null || marketCap >= 2e9) {
    return null;
  }
  if (marketCap >= 300e6) {
    return 'small';
  }
  return marketCap >= 50e6 ? 'micro' : 'nano';
}

function getSma50Position({ price, sma50 }) {
  if (sma50 === null || price === sma50) {
    return null;
  }
  return price > sma50 ? 'above' : 'below';
}

function matchesFilter(row, filter) {
  return (
    row.lastTradeDate !== null &&
    row.lastTradeDate >= EARLIEST_TRADE_DATE &&
    isWithinRange(row.priceUsd, filter.minPrice, filter.maxPrice) &&
    isWithinRange(row.volume, filter.minVolume) &&
    isSelected(getCapTier(row.marketCap), filter.capTiers) &&
    isSelected(row.sector, filter.sectors) &&
    isSelected(row.industry, filter.industries) &&
    isSelected(row.exchange, filter.exchanges) &&
    isWithinRange(row.changePct, filter.minChangePct, filter.maxChangePct) &&
    isWithinRange(row.relativeVolume, filter.minRelativeVolume) &&
    isWithinRange(row.gapPct, filter.minGapPct, filter.maxGapPct) &&
    isWithinRange(row.dollarVolume, filter.minDollarVolume) &&
    isWithinRange(row.rsi14, filter.minRsi, filter.maxRsi) &&
    isWithinRange(row.pctBelowHigh52, undefined, filter.maxPctBelowHigh52) &&
    isWithinRange(GRADE_RANKS[row.liquidityGrade], GRADE_RANKS[filter.minLiquidity]) &&
    (!filter.sma50Position || filter.sma50Position === getSma50Position(row)) &&
    !(filter.excludeRecentReverseSplits && row.riskFlags.includes('recentReverseSplit'))
  );
}

/** Returns the matching symbols in result order, as of DEFAULT_TEST_TIME. */
export function screenInMemory(rows, { sort = 'changePct', ...filter }): string[] {
  const getSortValue = (row) => row[sort === 'price' ? 'priceUsd' : sort] ?? -Number.MAX_VALUE;
  return rows
    .filter((row) => matchesFilter(row, filter))
    .sort((a, b) => getSortValue(b) - getSortValue(a) || a.symbol.localeCompare(b.symbol))
    .map(({ symbol }) => symbol);
}
