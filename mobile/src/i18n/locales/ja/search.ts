import type { Translation } from '../../Translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  title: '検索',
  placeholder: 'ティッカーまたは会社名',
  startTitle: '銘柄を探す',
  startHint: 'ティッカーか、英語の会社名の先頭を入力してください。',
  emptyTitle: '「{{query}}」に一致する銘柄はありません',
  emptyHint: 'つづりをご確認ください。投資信託とETFは対象外です。',
};
