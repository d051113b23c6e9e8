import type { Translation } from '../../Translation';
import type { signal as english } from '../en/signal';

export const signal: Translation<typeof english> = {
  title: '信号',
  score: '得分 {{score}}',
  ratings: {
    strongBuy: '强力买入',
    buy: '买入',
    hold: '持有',
    sell: '卖出',
    strongSell: '强力卖出',
  },
  noRating: '暂无评级',
  noRatingReasons: {
    shortHistory: '评级需要 50 个交易日的价格，该股数据不足。',
    flatPrice: '价格已连续 15 个交易日不变，无法计算 RSI。',
    unverifiedGap: '最新的价格跳涨未经证实，指标可能造成误导。',
  },
  rsi: {
    label: 'RSI',
    positive: '超卖',
    neutral: '中性',
    negative: '超买',
    explanation: '急跌后低于 30，急涨后高于 70。',
  },
  sma: {
    label: '50 日均线',
    positive: '在其上方',
    neutral: '持平',
    negative: '在其下方',
    explanation: '价格高于均线，表明趋势向上。',
  },
  macd: {
    label: 'MACD',
    positive: '高于信号线',
    neutral: '与信号线持平',
    negative: '低于信号线',
    explanation: '高于信号线表示动量在改善。',
  },
  analysts: '分析师',
  analystCount: '分析师（{{analystCount}} 位）',
  targetPrice: '平均目标价 {{price}}',
  noCoverage: '暂无覆盖',
  unavailable: '无法获取',
  consensusFailure: '分析师观点加载失败，未计入评级。',
  trackRecord:
    '出现相同读数的 5 美元及以下股票，一周后上涨的比例为 {{gainPct}}%（{{sampleCount}} 个样本），同价位全部股票为 {{baselinePct}}%。',
  notAdvice: '不构成投资建议',
};
