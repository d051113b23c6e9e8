import { getTicker } from '../../domain/symbol';
import { useStartAnalysis } from './useStartAnalysis';

interface StockChartImage {
  /** A data URI. */
  imageUri: string;
  symbol: string;
}

/** Returns a function that analyses the app's own chart, under the same quota as a screenshot. */
export function useAnalyseChart(): (chartImage: StockChartImage) => Promise<void> {
  const { startAnalysis } = useStartAnalysis();
  return async ({ imageUri, symbol }) => {
    await startAnalysis({ sourceUri: imageUri, symbol, ticker: getTicker(symbol) });
  };
}
