import type { Translation } from '../../Translation';
import type { glossary as english } from '../en/glossary';

export const glossary: Translation<typeof english> = {
  title: '名詞解釋',
  introduction: '用白話說明 PennyLoupe 裡的常見名詞。',
  topics: {
    pennyStock: {
      title: '低價股（雞蛋水餃股）',
      body: '股價約低於 5 美元的小公司股票。股價低不代表划算。',
    },
    otc: {
      title: 'OTC（店頭市場）',
      body: '不在交易所，而是透過造市商買賣。OTCQX 的門檻最高，其次是 OTCQB；粉紅單與灰色市場的公司可能幾乎不揭露資訊。',
    },
    marketCap: {
      title: '市值',
      body: '公司所有股份的總價值。奈米型低於 5000 萬美元，微型為 5000 萬至 3 億美元，小型為 3 億至 20 億美元。',
    },
    volume: {
      title: '成交量與量比',
      body: '成交量是一天內成交的股數。量比 3× 表示達到前 20 個交易日均量的 3 倍。',
    },
    liquidity: {
      title: '流動性',
      body: '在不影響股價的情況下買賣的難易度。每天的成交金額越小，越難出場。',
    },
    float: {
      title: '流通股數',
      body: '大眾可以自由買賣的股份。籌碼少，幾筆委託就能讓股價大起大落。',
    },
    gap: {
      title: '跳空',
      body: '前一天收盤價與當天開盤價之間的缺口，常因消息面而起。',
    },
    candlestick: {
      title: 'K 線',
      body: '線圖上的一個週期。實體是開盤價到收盤價，上下影線是最高價與最低價。',
    },
    levels: {
      title: '支撐與壓力',
      body: '過去止跌的價位是支撐，漲勢受阻的價位是壓力。穿越這些價位稱為突破。',
    },
    movingAverage: {
      title: '均線',
      body: '最近若干天（如 50 天）收盤價的平均。股價站上均線，通常表示趨勢向上。',
    },
    rsi: {
      title: 'RSI（相對強弱指標）',
      body: '比較近期漲幅與跌幅，數值介於 0 到 100。70 以上稱為超買，30 以下稱為超賣，兩者都可能鈍化很久。',
    },
    macd: {
      title: 'MACD',
      body: '快慢兩條均線的差距。高於訊號線表示上漲動能增強，低於訊號線表示轉弱。',
    },
    reverseSplit: {
      title: '反分割',
      body: '把多股併成一股，股價變高但持股價值不變。公司常藉此避免下市。',
    },
    dilution: {
      title: '股權稀釋',
      body: '公司發行新股籌資，原有每股所占的權益因而變小。',
    },
    pumpAndDump: {
      title: '拉高出貨',
      body: '一種詐騙手法：先吹捧自己持有的股票，趁上漲賣出，讓後進的買家套牢。',
    },
  },
};
