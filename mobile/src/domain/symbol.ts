/** Returns `BRK-B` for `BRK-B.US`. */
export function getTicker(symbol: string): string {
  return symbol.slice(0, symbol.lastIndexOf('.'));
}

/** Returns `US` for `BRK-B.US`. */
export function getMarketCode(symbol: string): string {
  return symbol.slice(symbol.lastIndexOf('.') + 1);
}
