import type { Translation } from '../../Translation';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  analyseChart: '分析這張圖表',
  lastTrade: '{{date}}之後沒有成交，此價格可能已過時。',
  unverifiedGap:
    '此股開盤價達前收盤價的四倍以上，但沒有分割紀錄，成交量也不足以證實。這通常是未申報的反分割或資料錯誤，因此不顯示漲跌幅。',
  renamed: {
    title: '{{oldTicker}} 已更改代號為 {{newTicker}}',
    hint: '自選股、警示和畫線已轉到新代號。',
  },
  unavailable: {
    title: '無法取得這檔股票',
    hint: '它可能已下市。請試著以公司名稱搜尋。',
  },
  volume: '成交量',
  marketCap: '市值',
  liquidity: '流動性',
  liquidityGrades: {
    low: '低',
    medium: '中',
    high: '高',
  },
  keyFigures: '關鍵數據',
  yearRange: '52 週區間',
  dayRange: '當日區間',
  open: '開盤價',
  previousClose: '前收盤價',
  averageVolume: '20 日均量',
  relativeVolume: '量比',
  tradedValue: '平常日成交額',
  float: '流通股',
  floatRotation: '流通股週轉倍數',
  sector: '類股',
  industry: '產業',
  explanations: {
    tradedValue: '決定流動性等級。金額越大，越容易賣出。',
    float: '大眾可交易的股數。越少，波動越大。',
    floatRotation: '本交易日流通股換手的次數。',
  },
};
