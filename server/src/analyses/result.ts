import type { ChartReading, Language } from '../providers/vision-model.js';
import { verifyLevels } from './levels.js';
import { checkAgainstMarket, type StockHistory } from './market-check.js';
import type { AnalysisResult } from './schemas.js';
import { buildSections } from './sections.js';

const MAX_PATTERN_COUNT = 6;

/** Converts the model's claims into a result whose prices have been verified. */
export function buildVerifiedResult(
  reading: ChartReading,
  language: Language,
  stockHistory: StockHistory | null,
): Omit<AnalysisResult, 'isSample'> {
  const verifiedLevels = verifyLevels(reading);
  const { droppedLevels, ...levelFields } = verifiedLevels;
  const patterns = new Set(reading.patterns.map((name) => name.trim()).filter(Boolean));
  return {
    trend: reading.trend,
    confidence: Math.min(100, Math.max(0, Math.round(reading.confidence))),
    patterns: [...patterns].slice(0, MAX_PATTERN_COUNT),
    ...levelFields,
    droppedLevelCount: new Set(droppedLevels).size,
    sections: buildSections(reading.sections, language, droppedLevels),
    marketCheck: stockHistory && checkAgainstMarket(verifiedLevels, reading, stockHistory),
  };
}
