import type { Translation } from '../../Translation';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {
  movers: '异动榜',
  screener: '选股',
  watchlists: '自选',
  analysis: 'AI 分析',
  more: '更多',
};
