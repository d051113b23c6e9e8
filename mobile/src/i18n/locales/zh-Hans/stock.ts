import type { Translation } from '../../Translation';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  analyseChart: '分析此图表',
  lastTrade: '{{date}}之后没有成交，此价格可能已过时。',
  unverifiedGap:
    '该股开盘价达到前收盘价的四倍或以上，但没有拆合股记录，成交量也不足以证实。这通常是未披露的合股或数据错误，因此不显示涨跌幅。',
  renamed: {
    title: '{{oldTicker}} 已更改代码为 {{newTicker}}',
    hint: '自选、预警和画线已转到新代码。',
  },
  unavailable: {
    title: '无法获取该股票',
    hint: '它可能已退市。请尝试按公司名称搜索。',
  },
  volume: '成交量',
  marketCap: '市值',
  liquidity: '流动性',
  liquidityGrades: {
    low: '低',
    medium: '中',
    high: '高',
  },
  keyFigures: '关键数据',
  yearRange: '52 周区间',
  dayRange: '当日区间',
  open: '开盘价',
  previousClose: '前收盘价',
  averageVolume: '20 日均量',
  relativeVolume: '量比',
  tradedValue: '日常成交额',
  float: '流通股',
  floatRotation: '流通股换手倍数',
  sector: '板块',
  industry: '行业',
  explanations: {
    tradedValue: '决定流动性等级。金额越大，越容易卖出。',
    float: '公众可交易的股数。越少，波动越大。',
    floatRotation: '本交易日流通股换手的次数。',
  },
};
