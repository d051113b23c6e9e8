import type { Translation } from '../../Translation';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {
  movers: 'ランキング',
  screener: 'スクリーナー',
  watchlists: 'ウォッチリスト',
  analysis: 'AI分析',
  more: 'その他',
};
