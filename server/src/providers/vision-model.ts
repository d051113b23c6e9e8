export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TRENDS = ['uptrend', 'downtrend', 'sideways'] as const;

/** The sections of every analysis, in display order. */
export const SECTION_KEYS = [
  'overview',
  'volume',
  'priceSwings',
  'marketPhase',
  'patterns',
  'indicators',
  'momentum',
  'levelsAndBreakouts',
] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

export interface EncodedImage {
  data: Buffer;
  mediaType: 'image/png' | 'image/jpeg';
}

export interface ChartReadingRequest {
  image: EncodedImage;
  /** Client text, which may name no listing. */
  ticker: string | null;
  language: Language;
  signal: AbortSignal;
}

/** What the model claims to see. No price in it has been verified. */
export interface ChartReading {
  trend: (typeof TRENDS)[number];
  /** How clearly the chart could be read, nominally from 0 to 100. */
  confidence: number;
  /** The lowest label of the price axis. */
  axisLow: number | null;
  /** The highest label of the price axis. */
  axisHigh: number | null;
  lastPrice: number | null;
  /** Support and resistance prices, most significant first. */
  levels: number[];
  patterns: string[];
  sections: Record<SectionKey, string>;
}

export interface VisionModel {
  /** True when the reading is invented, so that the app labels it. */
  readonly isSample: boolean;
  /**
   * Returns null when the image is not a price chart. Rejects with `signal.reason` once `signal`
   * aborts, and otherwise with a `ProviderError`.
   */
  readChart(request: ChartReadingRequest): Promise<ChartReading | null>;
}
