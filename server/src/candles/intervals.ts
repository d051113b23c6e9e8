import type { IntradayInterval } from '../providers/market-data-provider.js';

export const INTERVAL_MINUTE_COUNTS: Record<IntradayInterval, number> = { '5m': 5, '1h': 60 };
