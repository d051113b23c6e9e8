import type { Exchange } from '../src/api/types';

export function buildExchange(fields: Partial<Exchange> = {}): Exchange {
  return {
    code: 'NASDAQ',
    name: 'Nasdaq',
    market: 'US',
    country: 'US',
    currency: 'USD',
    timeZone: 'America/New_York',
    openTime: '09:30',
    closeTime: '16:00',
    isOpen: false,
    latestSessionDate: '2026-07-10',
    ...fields,
  };
}
