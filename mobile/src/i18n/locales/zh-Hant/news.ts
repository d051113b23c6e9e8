import type { Translation } from '../../Translation';
import type { news as english } from '../en/news';

export const news: Translation<typeof english> = {
  title: '新聞',
  stockTitle: '{{ticker}} 新聞',
  sourceFilter: '來源',
  sources: {
    all: '全部',
    news: '報導',
    reddit: 'Reddit',
  },
  caution: '小型股的報導和貼文可能是付費宣傳。',
  age: {
    now: '剛剛',
    minutes: '{{minutes}} 分鐘前',
    hours: '{{hours}} 小時前',
  },
  openStock: '查看 {{ticker}}',
  seeAll: '查看全部新聞',
  showAllSources: '顯示全部來源',
  failure: '無法載入新聞。',
  noStockNews: '這檔股票近期沒有新聞。',
  empty: {
    title: '近期沒有內容',
    hint: '下拉即可重新整理。',
  },
  redditUnavailable: {
    title: '目前無法提供 Reddit 貼文',
    hint: 'PennyLoupe 目前無法存取 Reddit，報導不受影響。',
  },
  browser: {
    previousPage: '上一頁',
    openInSystemBrowser: '在瀏覽器中開啟',
    noSystemBrowser: '沒有可開啟此連結的瀏覽器。',
    failureTitle: '無法開啟此頁面',
    failureHint: '請重試，或在瀏覽器中開啟。',
    offlineHint: '目前處於離線狀態，請連線後重試。',
    invalidLinkHint: '此連結不是網址，請返回並選擇其他內容。',
  },
};
