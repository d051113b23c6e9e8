import type { ChartReading, Language } from '../../src/providers/vision-model.js';

export const SAMPLE_TEXTS: Record<Language, Pick<ChartReading, 'patterns' | 'sections'>> = {
  en: {
    patterns: ['Ascending triangle', 'Bullish engulfing'],
    sections: {
      overview:
        'A daily candlestick chart of about three months. Price climbed in steps from its low and now sits just under its recent high.',
      volume:
        'Volume grew on rising days and faded on falling ones, so most shares changed hands during the advances.',
      priceSwings:
        'Each pullback ended above the one before it. The swings have narrowed as price nears the top of its range.',
      marketPhase:
        'The chart looks like an early advance that followed several quiet weeks of sideways trading.',
      patterns:
        'Level highs over rising lows form an ascending triangle. The latest pullback ended with a bullish engulfing candle.',
      indicators:
        'Price is above its moving average, which slopes upward. No oscillator is drawn on this chart.',
      momentum:
        'Momentum turned up at the last low. The newest candles have smaller bodies, so the pace has eased.',
      levelsAndBreakouts:
        'Price has stalled twice at the recent high without closing above it. The latest swing lows have acted as support.',
    },
  },
  'zh-Hans': {
    patterns: ['上升三角形', '看涨吞没'],
    sections: {
      overview: '这是一张约三个月的日K线图。股价自低点逐级上行，目前略低于近期高点。',
      volume: '上涨日放量，下跌日缩量，成交主要集中在上涨阶段。',
      priceSwings: '每次回调的低点都高于前一次。随着股价接近区间顶部，波幅逐渐收窄。',
      marketPhase: '经过数周清淡的横盘整理后，走势呈现上升初期的特征。',
      patterns: '高点持平、低点抬高，构成上升三角形。最近一次回调以看涨吞没形态结束。',
      indicators: '股价位于向上倾斜的均线之上。图中未显示摆动指标。',
      momentum: '动能在上一个低点转强。最近几根K线实体变小，涨势有所放缓。',
      levelsAndBreakouts: '股价两次在近期高点受阻，收盘均未突破。最近的波段低点起到了支撑作用。',
    },
  },
  'zh-Hant': {
    patterns: ['上升三角形', '多頭吞噬'],
    sections: {
      overview: '這是一張約三個月的日K線圖。股價自低點逐步走高，目前略低於近期高點。',
      volume: '上漲日量增，下跌日量縮，成交主要集中在上漲階段。',
      priceSwings: '每次回檔的低點都高於前一次。隨著股價接近區間頂部，波幅逐漸收斂。',
      marketPhase: '經過數週清淡的橫盤整理後，走勢呈現初升段的特徵。',
      patterns: '高點持平、低點墊高，構成上升三角形。最近一次回檔以多頭吞噬型態結束。',
      indicators: '股價位於上揚的均線之上。圖中未顯示擺盪指標。',
      momentum: '動能在上一個低點轉強。最近幾根K線實體變小，漲勢略為放緩。',
      levelsAndBreakouts: '股價兩度在近期高點遇壓，收盤皆未突破。最近的波段低點發揮了支撐作用。',
    },
  },
  ja: {
    patterns: ['上昇三角形', '陽の包み足'],
    sections: {
      overview:
        '約3か月の日足チャートです。株価は安値から段階的に上昇し、直近高値の少し下にあります。',
      volume: '出来高は上昇日に増え、下落日に減っています。売買の多くは上昇局面で行われました。',
      priceSwings:
        '押し目の安値は切り上がっています。レンジ上限に近づくにつれ、値幅は縮小しています。',
      marketPhase: '数週間の静かなもみ合いを経た、上昇の初期段階に見えます。',
      patterns:
        '水平な高値と切り上がる安値が上昇三角形を作っています。直近の押し目は陽の包み足で終わりました。',
      indicators: '株価は上向きの移動平均線より上にあります。オシレーターは表示されていません。',
      momentum:
        '直近の安値で勢いが上向きました。最近のローソク足は実体が小さく、ペースは緩んでいます。',
      levelsAndBreakouts:
        '直近高値で2度上値を抑えられ、終値では超えていません。最近の押し安値がサポートになっています。',
    },
  },
};
