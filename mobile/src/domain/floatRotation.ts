/** Returns how many times the float changed hands in the session, or null without a float. */
export function getFloatRotation(volume: number, floatShares: number | null): number | null {
  return floatShares === null || floatShares === 0 ? null : volume / floatShares;
}
