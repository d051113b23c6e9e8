import type { Translation } from '../../Translation';
import type { risk as english } from '../en/risk';

export const risk: Translation<typeof english> = {
  title: '風險',
  count_other: '{{count}} 項須知風險',
  noFlags: '我們的檢查未發現風險標記，但這不代表此股安全：低價股可能急跌。',
  failure: '風險檢查載入失敗。',
  flags: {
    lowLiquidity: {
      title: '可能難以賣出',
      detail: '平常日成交額僅約 {{tradedValue}}，小額委託也可能影響價格。',
    },
    recentReverseSplit: {
      title_other: '過去一年反分割 {{count}} 次',
      detail: '{{date}}每 {{oldShares}} 股併為 1 股。公司常在股價長期下跌後這樣做。',
    },
    belowMinimumBid: {
      title: '連續 {{sessionCount}} 個交易日低於 1 美元',
      detail: '股價持續低於 1 美元，可能遭那斯達克下市。',
    },
    subPennyPrice: {
      title: '股價不到 1 美分',
      detail: '股價僅 {{price}}，買賣價差就可能吃掉大部分本金。',
    },
    limitedDisclosure: {
      title: '公開資訊很少',
      detail: '{{exchange}} 的公司無須公布經查核的財報。',
    },
    deepDrawdown: {
      title: '較 52 週高點下跌 {{drawdownPct}}%',
      detail: '高點為 {{high}}。跌幅這麼大的股票仍可能繼續下跌。',
    },
    unverifiedPriceGap: {
      title: '未經證實的價格跳漲',
      detail:
        '{{date}}價格隔夜從 {{previousClose}} 跳至 {{open}}，可能是未申報的反分割或資料錯誤。',
    },
    noRecentTrades: {
      title: '近期沒有成交',
      detail: '最後成交日為{{date}}，可能找不到買家。',
      detail_undated: '沒有任何成交紀錄，可能找不到買家。',
    },
    spikeWithoutNews: {
      title: '無新聞卻上漲 {{changePct}}%',
      detail: '一週內上漲，成交量達平時的 {{multiple}}。被炒作的股票常如此，隨後暴跌。',
    },
    mentionSpike: {
      title: 'Reddit 關注度驟增',
      detail:
        '一天內被提及 {{mentions}} 次，前一天為 {{previousMentions}} 次。熱度來得快，去得也快。',
    },
  },
};
