import type { Translation } from '../../Translation';
import type { signal as english } from '../en/signal';

export const signal: Translation<typeof english> = {
  title: '訊號',
  score: '分數 {{score}}',
  ratings: {
    strongBuy: '強力買進',
    buy: '買進',
    hold: '持有',
    sell: '賣出',
    strongSell: '強力賣出',
  },
  noRating: '暫無評等',
  noRatingReasons: {
    shortHistory: '評等需要 50 個交易日的價格，此股資料不足。',
    flatPrice: '價格已連續 15 個交易日不變，無法計算 RSI。',
    unverifiedGap: '最新的價格跳漲未經證實，指標可能造成誤導。',
  },
  rsi: {
    label: 'RSI',
    positive: '超賣',
    neutral: '中性',
    negative: '超買',
    explanation: '急跌後低於 30，急漲後高於 70。',
  },
  sma: {
    label: '50 日均線',
    positive: '在其上方',
    neutral: '持平',
    negative: '在其下方',
    explanation: '價格高於均線，表示趨勢向上。',
  },
  macd: {
    label: 'MACD',
    positive: '高於訊號線',
    neutral: '與訊號線持平',
    negative: '低於訊號線',
    explanation: '高於訊號線表示動能在改善。',
  },
  analysts: '分析師',
  analystCount: '分析師（{{analystCount}} 位）',
  targetPrice: '平均目標價 {{price}}',
  noCoverage: '暫無追蹤',
  unavailable: '無法取得',
  consensusFailure: '分析師觀點載入失敗，未計入評等。',
  trackRecord:
    '出現相同讀數的 5 美元以下股票，一週後上漲的比例為 {{gainPct}}%（{{sampleCount}} 個樣本），同價位全部股票為 {{baselinePct}}%。',
  notAdvice: '不構成投資建議',
};
