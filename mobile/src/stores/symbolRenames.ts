import type { ApiResponse } from '../api/types';
import { renameAlertSymbol } from './alertStore';
import { renameDrawingSymbol } from './drawingStore';
import { renameWatchlistSymbol } from './watchlistStore';

/** Makes every saved record follow its stock to the new symbol. */
export function applySymbolRenames(renames: ApiResponse<'/quotes'>['renamedSymbols']): void {
  for (const { oldSymbol, newSymbol } of renames) {
    renameAlertSymbol(oldSymbol, newSymbol);
    renameDrawingSymbol(oldSymbol, newSymbol);
    renameWatchlistSymbol(oldSymbol, newSymbol);
  }
}
