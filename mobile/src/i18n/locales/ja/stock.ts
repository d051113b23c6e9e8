import type { Translation } from '../../Translation';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  analyseChart: 'このチャートを分析',
  lastTrade: '{{date}}を最後に取引がないため、この価格は古い可能性があります。',
  unverifiedGap:
    '始値が前日終値の4倍以上ですが、株式併合の記録がなく、裏付けとなる出来高もありません。未報告の併合かデータの誤りであることが多いため、騰落率は表示しません。',
  renamed: {
    title: '{{oldTicker}}は{{newTicker}}に変更されました',
    hint: 'ウォッチリスト、アラート、描画は新しいティッカーに引き継がれます。',
  },
  unavailable: {
    title: 'この銘柄は表示できません',
    hint: '上場廃止の可能性があります。会社名で検索してみてください。',
  },
  volume: '出来高',
  marketCap: '時価総額',
  liquidity: '流動性',
  liquidityGrades: {
    low: '低',
    medium: '中',
    high: '高',
  },
  keyFigures: '主要データ',
  yearRange: '52週レンジ',
  dayRange: '当日レンジ',
  open: '始値',
  previousClose: '前日終値',
  averageVolume: '20日平均出来高',
  relativeVolume: '出来高倍率',
  tradedValue: '普段の売買代金',
  float: '浮動株数',
  floatRotation: '浮動株回転率',
  sector: 'セクター',
  industry: '業種',
  explanations: {
    tradedValue: '流動性の基準です。多いほど売りやすくなります。',
    float: '市場で売買できる株数。少ないほど値動きが荒くなります。',
    floatRotation: 'この取引日に浮動株が何回転したかを示します。',
  },
};
