import type { Translation } from '../../Translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  title: '搜尋',
  placeholder: '股票代號或公司名稱',
  startTitle: '尋找股票',
  startHint: '輸入股票代號或公司英文名稱的開頭。',
  emptyTitle: '找不到符合「{{query}}」的股票',
  emptyHint: '請檢查拼字。不包含基金和 ETF。',
};
