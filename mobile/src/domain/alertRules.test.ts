import { buildAlert } from '../../test/buildAlert';
import { buildQuote } from '../../test/buildQuote';
import { adjustAlertForSplits, shouldFireAlert } from './alertRules';

const SURGE_FIELDS = { volume: 300_000, avgVolume20: 100_000 };

function evaluateAlert(alertFields, quoteFields, time = '2026-07-10T21:00:00Z') {
  return shouldFireAlert(buildAlert(alertFields), buildQuote(quoteFields), new Date(time));
}

describe('shouldFireAlert', () => {
  it.each([
    [{ type: 'volumeSurge' }, SURGE_FIELDS],
    [{ type: 'newHigh' }, { price: 6, high52: 6 }],
    [{ type: 'newLow' }, { price: 1, low52: 1 }],
    [{ type: 'priceAbove', threshold: 0.0004 }, { price: 0.0004 }],
    [
      { type: 'priceBelow', threshold: 250 },
      { price: 250, priceUsd: 3.125 },
    ],
  ])('fires %j at its boundary %j', (alertFields, quoteFields) => {
    expect(evaluateAlert(alertFields, quoteFields)).toBe(true);
  });

  it.each([
    [{ type: 'volumeSurge' }, { volume: 299_999, avgVolume20: 100_000 }],
    [{ type: 'newHigh' }, { price: 5.99, high52: 6 }],
    [{ type: 'newLow' }, { price: 1.01, low52: 1 }],
    [{ type: 'priceAbove', threshold: 0.0004 }, { price: 0.0003 }],
    [
      { type: 'priceBelow', threshold: 249 },
      { price: 250, priceUsd: 3.125 },
    ],
  ])('does not fire %j before its boundary, at %j', (alertFields, quoteFields) => {
    expect(evaluateAlert(alertFields, quoteFields)).toBe(false);
  });

  it.each([
    ['volumeSurge', { avgVolume20: null }],
    ['volumeSurge', { avgVolume20: 0 }],
    ['newHigh', { high52: null }],
    ['newLow', { low52: null }],
  ])('does not fire %s without a reference value: %j', (type, quoteFields) => {
    expect(evaluateAlert({ type }, quoteFields)).toBe(false);
  });

  it.each(['priceBelow', 'newLow'])('does not fire %s for a price of 0', (type) => {
    expect(evaluateAlert({ type, threshold: 0.1 }, { price: 0 })).toBe(false);
  });

  it.each(['newHigh', 'newLow'])('does not fire %s for a price that never moves', (type) => {
    const quoteFields = { price: 0.0001, high52: 0.0001, low52: 0.0001, changePct: 0, rsi14: null };

    expect(evaluateAlert({ type }, quoteFields)).toBe(false);
  });

  it.each(['isStale', 'hasUnverifiedGap'])('does not fire for a quote with %s', (fieldName) => {
    expect(evaluateAlert({}, { ...SURGE_FIELDS, [fieldName]: true })).toBe(false);
  });

  it('does not fire a paused alert', () => {
    expect(evaluateAlert({ enabled: false }, SURGE_FIELDS)).toBe(false);
  });

  it.each([
    ['2026-07-11T00:00:00Z', true],
    ['2026-07-11T00:01:00Z', false],
  ])('returns, at %s, %s for a quote from the close at 20:00', (time, expectedResult) => {
    expect(evaluateAlert({}, SURGE_FIELDS, time)).toBe(expectedResult);
  });

  it.each([
    ['2026-07-09', true],
    ['2026-07-10', false],
  ])(
    'returns, after firing in session %s, %s for session 2026-07-10',
    (lastFiredSessionDate, expectedResult) => {
      expect(evaluateAlert({ lastFiredSessionDate }, SURGE_FIELDS)).toBe(expectedResult);
    },
  );
});

describe('adjustAlertForSplits', () => {
  const alert = buildAlert({ type: 'priceAbove', threshold: 0.07, thresholdDate: '2026-07-09' });
  const quote = buildQuote({ splits: [{ date: '2026-07-10', newShares: 1, oldShares: 100 }] });

  it('multiplies the threshold by the ratio of a reverse split', () => {
    expect(adjustAlertForSplits(alert, quote).threshold).toBe(7);
  });

  it('applies a split once', () => {
    expect(adjustAlertForSplits(adjustAlertForSplits(alert, quote), quote).threshold).toBe(7);
  });

  it('applies a split that is recorded after its session was checked', () => {
    const checkedAlert = adjustAlertForSplits(alert, { ...quote, splits: [] });

    expect(adjustAlertForSplits(checkedAlert, quote).threshold).toBe(7);
  });
});
