export const glossary = {
  title: 'Glossary',
  introduction: 'The terms you’ll meet in PennyLoupe, in plain words.',
  topics: {
    pennyStock: {
      title: 'Penny stock',
      body: 'A share in a small company that costs less than about $5. A low price does not make it good value.',
    },
    otc: {
      title: 'OTC (over the counter)',
      body: 'Trading through dealers instead of an exchange. OTCQX asks the most of its companies, then OTCQB; those on Pink and Grey may publish very little.',
    },
    marketCap: {
      title: 'Market cap',
      body: 'The value of all a company’s shares. Nano is under $50M, micro is $50M to $300M, and small is $300M to $2B.',
    },
    volume: {
      title: 'Volume and relative volume',
      body: 'Volume is the number of shares traded in a day. “3× vol” means three times the average of the previous 20 trading days.',
    },
    liquidity: {
      title: 'Liquidity',
      body: 'How easily you can buy or sell without moving the price. The less money changes hands each day, the harder it is to get out.',
    },
    float: {
      title: 'Float',
      body: 'The shares that the public can trade. With a small float, a few orders can move the price a long way.',
    },
    gap: {
      title: 'Gap',
      body: 'The jump between one day’s closing price and the next day’s opening price, often after news.',
    },
    candlestick: {
      title: 'Candlestick',
      body: 'One period on a chart. The body runs from the open to the close, and the thin lines reach the high and the low.',
    },
    levels: {
      title: 'Support and resistance',
      body: 'Prices at which earlier falls stopped (support) or earlier rises stalled (resistance). A move through one is a breakout.',
    },
    movingAverage: {
      title: 'Moving average',
      body: 'The average closing price of recent days, such as the last 50. A price above it suggests a rising trend.',
    },
    rsi: {
      title: 'RSI',
      body: 'Compares recent gains with recent losses, from 0 to 100. Around 70 and above is called overbought, and around 30 and below oversold. Either can last a long time.',
    },
    macd: {
      title: 'MACD',
      body: 'The distance between a fast and a slow moving average. Above its signal line, upward momentum is building; below it, fading.',
    },
    reverseSplit: {
      title: 'Reverse split',
      body: 'Several shares become one, so the price rises while your holding is worth the same. Companies often do it to avoid being delisted.',
    },
    dilution: {
      title: 'Dilution',
      body: 'A company sells new shares to raise money, so each existing share owns less of it.',
    },
    pumpAndDump: {
      title: 'Pump and dump',
      body: 'A fraud in which promoters hype a stock they own, sell into the rise, and leave later buyers with the fall.',
    },
  },
};
