import {
  SECTION_KEYS,
  type ChartReading,
  type Language,
  type SectionKey,
} from '../providers/vision-model.js';
import type { AnalysisResult } from './schemas.js';

const SECTION_TITLES: Record<SectionKey, Record<Language, string>> = {
  overview: { en: 'Overview', 'zh-Hans': '概览', 'zh-Hant': '概覽', ja: '概要' },
  volume: { en: 'Volume', 'zh-Hans': '成交量', 'zh-Hant': '成交量', ja: '出来高' },
  priceSwings: { en: 'Price swings', 'zh-Hans': '价格波动', 'zh-Hant': '價格波動', ja: '値動き' },
  marketPhase: { en: 'Market phase', 'zh-Hans': '市场阶段', 'zh-Hant': '市場階段', ja: '相場局面' },
  patterns: { en: 'Patterns', 'zh-Hans': '形态', 'zh-Hant': '型態', ja: 'パターン' },
  indicators: {
    en: 'Indicators',
    'zh-Hans': '技术指标',
    'zh-Hant': '技術指標',
    ja: 'テクニカル指標',
  },
  momentum: { en: 'Momentum', 'zh-Hans': '动能', 'zh-Hant': '動能', ja: 'モメンタム' },
  levelsAndBreakouts: {
    en: 'Levels and breakouts',
    'zh-Hans': '关键价位与突破',
    'zh-Hant': '關鍵價位與突破',
    ja: '節目とブレイクアウト',
  },
};

const OMITTED_BODY: Record<Language, string> = {
  en: 'Left out, because it relied on a price that could not be checked.',
  'zh-Hans': '此部分依据的价格无法核实，因此未予显示。',
  'zh-Hant': '此部分依據的價格無法核實，因此未予顯示。',
  ja: '確認できない価格に基づく内容だったため、省略しました。',
};

const NUMBER_PATTERN = /\d+(?:,\d{3})*(?:\.\d+)?%?/g;

/** A percentage converts to NaN, so it equals no level. */
function citesAnyLevel(sentence: string, levels: number[]): boolean {
  const numerals = sentence.normalize('NFKC').match(NUMBER_PATTERN) ?? [];
  return numerals.some((numeral) => levels.includes(Number(numeral.replaceAll(',', ''))));
}

/**
 * Returns the 8 sections in display order. The prompt allows no price in their text; if the model
 * cites one of `droppedLevels` regardless, that sentence is removed.
 */
export function buildSections(
  bodies: ChartReading['sections'],
  language: Language,
  droppedLevels: number[],
): AnalysisResult['sections'] {
  const segmenter = new Intl.Segmenter(language, { granularity: 'sentence' });
  return SECTION_KEYS.map((key) => {
    const body = Array.from(segmenter.segment(bodies[key]), ({ segment }) => segment)
      .filter((sentence) => !citesAnyLevel(sentence, droppedLevels))
      .join('')
      .trim();
    return { key, title: SECTION_TITLES[key][language], body: body || OMITTED_BODY[language] };
  });
}
