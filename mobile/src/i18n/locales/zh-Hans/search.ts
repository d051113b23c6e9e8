import type { Translation } from '../../Translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  title: '搜索',
  placeholder: '股票代码或公司名称',
  startTitle: '查找股票',
  startHint: '输入股票代码或公司英文名称的开头。',
  emptyTitle: '没有与“{{query}}”匹配的股票',
  emptyHint: '请检查拼写。不包含基金和 ETF。',
};
