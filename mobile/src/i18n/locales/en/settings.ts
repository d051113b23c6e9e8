export const settings = {
  sections: {
    trading: 'Trading',
    display: 'Display',
    about: 'Good to know',
  },
  labels: {
    language: 'Language',
    theme: 'Theme',
    risingColor: 'Rising prices',
    style: 'Trading style',
    experience: 'Experience',
  },
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  risingColors: {
    green: {
      label: 'Green',
      description: 'Falling prices are red, as in the US and Europe.',
    },
    red: {
      label: 'Red',
      description: 'Falling prices are green, as in China and Japan.',
    },
  },
  styles: {
    day: {
      label: 'Day trading',
      description:
        'In and out within a day. Stocks under ${{price}}, with volume and gap scans first.',
    },
    swing: {
      label: 'Swing trading',
      description:
        'Days to weeks. Stocks under ${{price}}, with momentum and breakout scans first.',
    },
    long: {
      label: 'Long-term',
      description: 'Months or years. Stocks under ${{price}}, with liquid small caps first.',
    },
  },
  experiences: {
    new: {
      label: 'New to trading',
      description: 'Every list and indicator is explained.',
    },
    some: {
      label: 'Some experience',
      description: 'Explanations are one tap away.',
    },
    experienced: {
      label: 'Experienced',
      description: 'Figures first, explanations on request.',
    },
  },
  priceCap: 'Price cap',
  priceCapHint: 'Movers and the built-in scans show stocks up to this price.',
  riskNotice: {
    title: 'Risk notice',
    introduction:
      'PennyLoupe is for education only. Its lists, signals and AI analyses are not financial advice, and every decision is your own.',
    loss: {
      title: 'You can lose everything you invest',
      body: 'Low-priced stocks can halve in a day. Many issue new shares, reverse split or are delisted.',
    },
    liquidity: {
      title: 'You may be unable to sell',
      body: 'Penny and OTC stocks often have few buyers, and trading can be halted without warning.',
    },
    manipulation: {
      title: 'Hype is often paid for',
      body: 'Promoters talk up small stocks online, then sell to the people who believed them.',
    },
    data: {
      title: 'Data can be late or wrong',
      body: 'Prices are delayed, AI makes mistakes, and the past does not predict the future. Check with your broker before you trade.',
    },
  },
  clearData: {
    label: 'Clear all data',
    title: 'Clear all data?',
    message:
      'This deletes your watchlists, presets, alerts, drawings, analyses and settings from this phone, and can’t be undone. A paid plan can be restored afterwards.',
    failure: 'Some data could not be cleared. Please try again.',
  },
  disclaimer: 'For education only. Not financial advice.',
};
