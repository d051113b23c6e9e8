import type { Translation } from '../../Translation';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {
  movers: '排行榜',
  screener: '選股',
  watchlists: '自選股',
  analysis: 'AI 分析',
  more: '更多',
};
