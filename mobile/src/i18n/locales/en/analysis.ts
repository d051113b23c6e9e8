export const analysis = {
  analyse: 'Analyse',
  offline: 'Reconnect to analyse a chart.',
  quota: {
    remaining_one: '{{count}} free analysis left today',
    remaining_other: '{{count}} free analyses left today',
    unlimited: 'Unlimited',
    seePlans: 'See plans',
    inProgress: 'Your remaining free analyses are in progress. Wait for them to finish.',
    notCounted: 'Only finished analyses count towards the free limit.',
  },
  picker: {
    pick: 'Pick screenshot',
    change: 'Change screenshot',
    hint: 'Any price chart works. Keep the price axis in view.',
    unreadable: 'Couldn’t use this image. Pick another one, or free up storage.',
    deniedTitle: 'Photo access is off',
    deniedHint:
      'Allow access to pick a chart screenshot. PennyLoupe reads only the image that you choose.',
    openSettings: 'Open Settings',
  },
  ticker: {
    label: 'Ticker (optional)',
    placeholder: 'e.g. SNDL',
    hint: 'With a ticker, levels are compared with market data.',
  },
  features: {
    title: 'What you get',
    sections: {
      title: 'Trend, patterns and 8 sections',
      hint: 'Volume, swings, momentum and more, in plain words.',
    },
    levels: {
      title: 'Checked support and resistance',
      hint: 'Prices that aren’t on the chart are left out.',
    },
  },
  consent: {
    title: 'Send this image for analysis?',
    message:
      'The image and ticker go to PennyLoupe’s server and its AI model provider. PennyLoupe doesn’t store them; the provider may keep them under its own policy. Crop out account details first.',
    confirm: 'Send',
  },
  progress: {
    title: 'Reading the chart…',
    hint: 'This can take a minute. If you go back, the result will be in History.',
  },
  failures: {
    notAChart: {
      title: "This doesn't look like a price chart",
      hint: 'Pick a screenshot that shows candles or a price line.',
    },
    timeout: {
      title: 'The analysis took too long',
      hint: 'The AI model didn’t answer in time. Try again.',
    },
    refused: {
      title: 'The AI model declined this image',
      hint: 'Crop the screenshot to just the chart and pick it again.',
    },
    invalidImage: {
      title: 'The image couldn’t be read',
      hint: 'Take a new screenshot and pick that one.',
    },
    capacity: {
      title: 'Today’s capacity is used up',
      hint: 'The service has reached its daily total for all users. It resets at midnight UTC.',
    },
    busy: {
      title: 'Too many analyses right now',
      hint: 'Wait a moment, then try again.',
    },
    network: {
      title: 'The connection was lost',
      hint: 'Check your connection, then try again.',
    },
    cancelled: {
      title: 'Analysis cancelled',
      hint: 'You can run it again or delete it.',
    },
    interrupted: {
      title: 'The analysis was interrupted',
      hint: 'The app closed before the result arrived.',
    },
    server: {
      title: 'The analysis failed',
      hint: 'The problem is on our side. Try again in a moment.',
    },
  },
  trends: {
    uptrend: 'Uptrend',
    downtrend: 'Downtrend',
    sideways: 'Sideways',
  },
  result: {
    title: 'Chart analysis',
    tickerTitle: '{{ticker}} analysis',
    time: '{{day}}, {{time}}',
    trend: 'Trend',
    confidence: 'Confidence',
    confidenceHint: 'Confidence is how clearly the chart could be read, not the odds of a move.',
    noPatterns: 'No clear pattern',
    sampleTitle: 'Sample analysis',
    sampleHint: 'No AI model read your image.',
    disclaimer: 'An AI description of the chart, which can be wrong. Not financial advice.',
  },
  levels: {
    support: 'Support',
    resistance: 'Resistance',
    confirmed: 'In market data',
    unconfirmed: 'Read from image',
    confirmedHint: 'A ticked level is near a swing high or low of the past year.',
    none: 'No clear support or resistance on this chart.',
    dropped_one: '{{count}} level was left out because it is off the price axis.',
    dropped_other: '{{count}} levels were left out because they are off the price axis.',
    unavailable: 'No price levels',
    axisUnreadable: 'The price axis couldn’t be read, so any number would be a guess.',
    lastPriceUnreadable:
      'The last price couldn’t be read, so support can’t be told from resistance.',
  },
  market: {
    title: 'From market data',
    dailyCandle: 'Daily chart, {{date}}',
    openStock: 'Open {{ticker}}',
    unconfirmed: 'Not confirmed by market data',
    unknownTicker: 'We have no stock with the ticker {{ticker}}.',
    lastPriceUnreadable: 'The image shows no last price to compare with {{ticker}}.',
    priceMismatch:
      'The last price in the image, {{imagePrice}}, doesn’t match {{ticker}} at {{quotePrice}}. It may be an old chart or another stock.',
  },
  candlestickPatterns: {
    bearishEngulfing: 'Bearish engulfing',
    bearishMarubozu: 'Bearish marubozu',
    bullishEngulfing: 'Bullish engulfing',
    bullishMarubozu: 'Bullish marubozu',
    darkCloudCover: 'Dark cloud cover',
    doji: 'Doji',
    eveningStar: 'Evening star',
    hammer: 'Hammer',
    hangingMan: 'Hanging man',
    invertedHammer: 'Inverted hammer',
    morningStar: 'Morning star',
    piercingLine: 'Piercing line',
    shootingStar: 'Shooting star',
    threeBlackCrows: 'Three black crows',
    threeWhiteSoldiers: 'Three white soldiers',
  },
  image: {
    title: 'Chart image',
    enlarge: 'Enlarge chart image',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  history: {
    title: 'History',
    recent: 'Recent',
    today: 'Today',
    confidence: 'Confidence {{confidence}}%',
    emptyTitle: 'No analyses yet',
    emptyHint: 'Each analysis is saved here, on this phone only.',
    emptyAction: 'Analyse a chart',
  },
  deletion: {
    title: 'Delete this analysis?',
    message: 'The result and its copy of the image will be removed from this phone.',
    named: 'Delete {{title}}, {{time}}',
  },
};
