import type { Translation } from '../../Translation';
import type { glossary as english } from '../en/glossary';

export const glossary: Translation<typeof english> = {
  title: '术语表',
  introduction: '用大白话解释 PennyLoupe 中的常见术语。',
  topics: {
    pennyStock: {
      title: '低价股（仙股）',
      body: '股价约低于 5 美元的小公司股票。价格低不等于便宜。',
    },
    otc: {
      title: 'OTC（场外市场）',
      body: '不在交易所而是通过做市商交易。OTCQX 的要求最严，其次是 OTCQB；粉单和灰色市场的公司可能几乎不披露信息。',
    },
    marketCap: {
      title: '市值',
      body: '公司全部股份的总价值。超微盘低于 5000 万美元，微盘为 5000 万至 3 亿美元，小盘为 3 亿至 20 亿美元。',
    },
    volume: {
      title: '成交量与量比',
      body: '成交量是一天内成交的股数。量比 3× 表示达到前 20 个交易日均量的 3 倍。',
    },
    liquidity: {
      title: '流动性',
      body: '在不影响价格的情况下买卖的难易程度。每天的成交额越小，越难脱手。',
    },
    float: {
      title: '流通股',
      body: '公众可以自由买卖的股份。流通盘小，少量订单就能让股价大起大落。',
    },
    gap: {
      title: '跳空',
      body: '前一天收盘价与当天开盘价之间的缺口，常由消息引起。',
    },
    candlestick: {
      title: 'K 线',
      body: '图表上的一个周期。实体表示开盘价到收盘价，影线表示最高价和最低价。',
    },
    levels: {
      title: '支撑位与阻力位',
      body: '以往止跌的价位是支撑位，上涨受阻的价位是阻力位。穿过这些价位称为突破。',
    },
    movingAverage: {
      title: '均线',
      body: '最近若干天（如 50 天）收盘价的平均值。股价在均线上方，通常表示趋势向上。',
    },
    rsi: {
      title: 'RSI（相对强弱指标）',
      body: '比较近期涨幅与跌幅，取值 0 到 100。70 以上称为超买，30 以下称为超卖，两种状态都可能持续很久。',
    },
    macd: {
      title: 'MACD',
      body: '快慢两条均线之差。高于信号线表示上涨动能增强，低于信号线表示减弱。',
    },
    reverseSplit: {
      title: '合股',
      body: '把多股合为一股，股价变高但持仓价值不变。公司常借此避免退市。',
    },
    dilution: {
      title: '股权稀释',
      body: '公司增发新股融资，原有每股所占的权益随之变小。',
    },
    pumpAndDump: {
      title: '拉高出货',
      body: '一种骗局：先吹捧自己持有的股票，趁上涨卖出，让后来的买家接盘。',
    },
  },
};
