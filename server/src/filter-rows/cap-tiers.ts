/** `none` is an unknown market cap, or one above the small tier. */
export const CAP_TIERS = ['nano', 'micro', 'small', 'none'] as const;

/** Each limit belongs to the next tier. */
export const CAP_TIER_LIMITS_USD = { nano: 50_000_000, micro: 300_000_000, small: 2_000_000_000 };

export function getCapTier(marketCapUsd: number | null): (typeof CAP_TIERS)[number] {
  if (marketCapUsd === null || marketCapUsd >= CAP_TIER_LIMITS_USD.small) {
    return 'none';
  }
  if (marketCapUsd >= CAP_TIER_LIMITS_USD.micro) {
    return 'small';
  }
  return marketCapUsd >= CAP_TIER_LIMITS_USD.nano ? 'micro' : 'nano';
}
