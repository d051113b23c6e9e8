import type { ScreenerFilter } from './screenerFilter';
import type { TradingStyle } from './settings';

/** Each scan is named after its condition, never after an action. */
const SCANS = {
  tripleVolume: { style: 'day', filter: { minRelativeVolume: 3, minDollarVolume: 100_000 } },
  gapUp: { style: 'day', filter: { minGapPct: 10, minDollarVolume: 100_000 } },
  gapDown: { style: 'day', filter: { maxGapPct: -10, minDollarVolume: 100_000 } },
  strongMomentum: {
    style: 'swing',
    filter: { minRsi: 55, maxRsi: 70, sma50Position: 'above', minLiquidity: 'medium' },
  },
  nearYearHigh: { style: 'swing', filter: { maxPctBelowHigh52: 5, minLiquidity: 'medium' } },
  oversold: { style: 'swing', filter: { maxRsi: 30, minLiquidity: 'medium' } },
  liquidSmallCaps: {
    style: 'long',
    filter: { capTiers: ['small'], minLiquidity: 'high', excludeRecentReverseSplits: true },
  },
  smallCapUptrend: {
    style: 'long',
    filter: { capTiers: ['small'], sma50Position: 'above', minLiquidity: 'medium' },
  },
} satisfies Record<string, { style: TradingStyle; filter: Partial<ScreenerFilter> }>;

type ScanId = keyof typeof SCANS;

interface BuiltInScan {
  id: ScanId;
  filter: Partial<ScreenerFilter>;
}

/** Returns every scan under the user's price cap, those that suit `style` first. */
export function listBuiltInScans(style: TradingStyle, maxPrice: number): BuiltInScan[] {
  const ids = Object.keys(SCANS) as ScanId[];
  const orderedIds = [
    ...ids.filter((id) => SCANS[id].style === style),
    ...ids.filter((id) => SCANS[id].style !== style),
  ];
  return orderedIds.map((id) => ({ id, filter: { ...SCANS[id].filter, maxPrice } }));
}
