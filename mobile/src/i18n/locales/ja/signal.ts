import type { Translation } from '../../Translation';
import type { signal as english } from '../en/signal';

export const signal: Translation<typeof english> = {
  title: 'シグナル',
  score: 'スコア {{score}}',
  ratings: {
    strongBuy: '強い買い',
    buy: '買い',
    hold: '中立',
    sell: '売り',
    strongSell: '強い売り',
  },
  noRating: '評価なし',
  noRatingReasons: {
    shortHistory: '評価には50営業日分の株価が必要ですが、この銘柄はまだ足りません。',
    flatPrice: '株価が15営業日動いていないため、RSIを計算できません。',
    unverifiedGap: '直近の急騰が未確認のため、指標は当てになりません。',
  },
  rsi: {
    label: 'RSI',
    positive: '売られすぎ',
    neutral: '中立圏',
    negative: '買われすぎ',
    explanation: '急落で30未満、急騰で70超になります。',
  },
  sma: {
    label: '50日移動平均',
    positive: '上回る',
    neutral: '同水準',
    negative: '下回る',
    explanation: '株価が平均を上回ると上昇傾向とされます。',
  },
  macd: {
    label: 'MACD',
    positive: 'シグナル線より上',
    neutral: 'シグナル線と同じ',
    negative: 'シグナル線より下',
    explanation: 'シグナル線より上なら勢いが上向いています。',
  },
  analysts: 'アナリスト',
  analystCount: 'アナリスト（{{analystCount}}人）',
  targetPrice: '平均目標株価 {{price}}',
  noCoverage: 'カバーなし',
  unavailable: '取得できません',
  consensusFailure: 'アナリストの見解を読み込めず、評価に含めていません。',
  trackRecord:
    '指標が同じ状態だった5ドル以下の銘柄が1週間後に上昇した割合は{{gainPct}}%（{{sampleCount}}件）、5ドル以下の全銘柄では{{baselinePct}}%でした。',
  notAdvice: '投資助言ではありません',
};
