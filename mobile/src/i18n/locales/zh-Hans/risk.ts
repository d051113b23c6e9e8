import type { Translation } from '../../Translation';
import type { risk as english } from '../en/risk';

export const risk: Translation<typeof english> = {
  title: '风险',
  count_other: '{{count}} 项须知风险',
  noFlags: '我们的检查未发现风险标记，但这不代表该股安全：低价股可能急跌。',
  failure: '风险检查加载失败。',
  flags: {
    lowLiquidity: {
      title: '可能难以卖出',
      detail: '日常成交额仅约 {{tradedValue}}，小额订单也可能影响价格。',
    },
    recentReverseSplit: {
      title_other: '过去一年合股 {{count}} 次',
      detail: '{{date}}每 {{oldShares}} 股合为 1 股。公司常在股价长期下跌后这样做。',
    },
    belowMinimumBid: {
      title: '连续 {{sessionCount}} 个交易日低于 1 美元',
      detail: '股价持续低于 1 美元，可能被纳斯达克退市。',
    },
    subPennyPrice: {
      title: '股价不足 1 美分',
      detail: '股价仅 {{price}}，买卖价差就可能吃掉大部分本金。',
    },
    limitedDisclosure: {
      title: '公开信息很少',
      detail: '{{exchange}} 的公司无须公布经审计的财报。',
    },
    deepDrawdown: {
      title: '较 52 周高点下跌 {{drawdownPct}}%',
      detail: '高点为 {{high}}。跌幅如此之大的股票仍可能继续下跌。',
    },
    unverifiedPriceGap: {
      title: '未经证实的价格跳涨',
      detail: '{{date}}价格隔夜从 {{previousClose}} 跳至 {{open}}，可能是未披露的合股或数据错误。',
    },
    noRecentTrades: {
      title: '近期没有成交',
      detail: '最后成交日为{{date}}，可能找不到买家。',
      detail_undated: '没有任何成交记录，可能找不到买家。',
    },
    spikeWithoutNews: {
      title: '无资讯却上涨 {{changePct}}%',
      detail: '一周内上涨，成交量达平时的 {{multiple}}。被炒作的股票常如此，随后暴跌。',
    },
    mentionSpike: {
      title: 'Reddit 关注度骤增',
      detail:
        '一天内被提及 {{mentions}} 次，前一天为 {{previousMentions}} 次。热度来得快，去得也快。',
    },
  },
};
