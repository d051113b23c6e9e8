import { i18n } from '../../../i18n/i18n';
import { describeRiskFlag } from './describeRiskFlag';

const SPLIT = { date: '2026-03-09', newShares: 1, oldShares: 20, splitCount: 1 };

describe('describeRiskFlag', () => {
  it.each([
    ['lowLiquidity', { medianDollarVolume: 8200 }, /about \$8\.2K trades/],
    ['recentReverseSplit', SPLIT, /^Reverse split .* 20 shares became 1 on 9 Mar\./],
    ['recentReverseSplit', { ...SPLIT, splitCount: 3 }, /^3 reverse splits/],
    ['recentReverseSplit', { ...SPLIT, newShares: 0.04, oldShares: 1 }, /25 shares became 1/],
    ['belowMinimumBid', { sessionCount: 46 }, /Under \$1 for 46 trading days/],
    ['subPennyPrice', { priceUsd: 0.0004 }, /At \$0\.0004,/],
    ['limitedDisclosure', { exchange: 'PINK' }, /on OTCID \/ Pink/],
    ['deepDrawdown', { drawdownPct: 99.7, high52: 250 }, /^99% below .* was 250\.00p/],
    [
      'unverifiedPriceGap',
      { date: '2026-07-01', previousClose: 2, open: 9 },
      /2\.00p to 9\.00p .* 1 Jul/,
    ],
    ['noRecentTrades', { lastTradeDate: '2026-06-20' }, /last traded on 20 Jun/],
    ['noRecentTrades', { lastTradeDate: null }, /no trade on record/],
    ['spikeWithoutNews', { changePct: 82.4, relativeVolume: 14.2 }, /^Up 82% .* 14\.2×/],
    ['mentionSpike', { mentions: 40, previousMentions: 6 }, /40 mentions in a day, up from 6/],
  ])('states the evidence of %s %j', (code, evidence, expectedText) => {
    jest.useFakeTimers({ now: Date.parse('2026-07-10') });

    const { title, detail } = describeRiskFlag({ code, ...evidence }, i18n.t, {
      language: 'en',
      currency: 'GBX',
    });

    expect(`${title} ${detail}`).toMatch(expectedText);
  });
});
