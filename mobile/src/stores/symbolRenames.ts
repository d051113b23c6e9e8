import type { ApiResponse } from '../api/types';
import { renameWatchlistSymbol } from './watchlistStore';

/** Makes every saved record follow its stock to the new symbol. */
export function applySymbolRenames(renames: ApiResponse<'/quotes'>['renamedSymbols']): void {
  for (const { oldSymbol, newSymbol } of renames) {
    renameWatchlistSymbol(oldSymbol, newSymbol);
  }
}
