import { IANAZone } from 'luxon';
import { describe, expect, it } from 'vitest';

import { EXCHANGES, getMarket, getMarketCode, MARKETS } from './exchanges.js';

describe('the exchange table', () => {
  it('has more than 50 markets', () => {
    expect(MARKETS.length).toBeGreaterThan(50);
  });

  it('has the US venues and OTC tiers', () => {
    const codes = EXCHANGES.filter(({ market }) => market === 'US').map(({ code }) => code);

    expect(codes).toEqual(['NASDAQ', 'NYSE', 'AMEX', 'OTCQX', 'OTCQB', 'PINK', 'GREY', 'OTC']);
  });

  it('has no duplicate code', () => {
    expect(new Set(EXCHANGES.map(({ code }) => code)).size).toBe(EXCHANGES.length);
  });

  it('has only valid time zones', () => {
    expect(MARKETS.filter(({ timeZone }) => !IANAZone.isValidZone(timeZone))).toEqual([]);
  });

  it('opens every market before it closes', () => {
    expect(MARKETS.filter(({ openTime, closeTime }) => openTime >= closeTime)).toEqual([]);
  });
});

describe('getMarket', () => {
  it('names an unknown code in its error', () => {
    expect(() => getMarket('NYSE')).toThrow('market (NYSE) is not in the market table');
  });
});

describe('getMarketCode', () => {
  it.each([
    ['BRK-B.US', 'US'],
    ['BA.LSE', 'LSE'],
    ['BT.A.LSE', 'LSE'],
  ])('returns the suffix of %s', (symbol, expected) => {
    expect(getMarketCode(symbol)).toBe(expected);
  });
});
