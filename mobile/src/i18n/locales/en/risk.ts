export const risk = {
  title: 'Risks',
  count_one: '{{count}} risk to know',
  count_other: '{{count}} risks to know',
  noFlags:
    'Our checks raised no flags. That doesn’t make this stock safe: low-priced stocks can fall fast.',
  failure: 'The risk checks didn’t load.',
  flags: {
    lowLiquidity: {
      title: 'Can be hard to sell',
      detail:
        'Only about {{tradedValue}} trades on a normal day, so even a small order can move the price.',
    },
    recentReverseSplit: {
      title_one: 'Reverse split in the past year',
      title_other: '{{count}} reverse splits in the past year',
      detail:
        '{{oldShares}} shares became 1 on {{date}}. Companies often do this after a long fall.',
    },
    belowMinimumBid: {
      title: 'Under $1 for {{sessionCount}} trading days',
      detail: 'Nasdaq can delist a stock that stays under $1.',
    },
    subPennyPrice: {
      title: 'Costs less than a cent',
      detail:
        'At {{price}}, the gap between buying and selling prices can take much of your money.',
    },
    limitedDisclosure: {
      title: 'Little public information',
      detail: 'Companies on {{exchange}} don’t have to publish audited accounts.',
    },
    deepDrawdown: {
      title: '{{drawdownPct}}% below its 52-week high',
      detail: 'The high was {{high}}. A stock that has fallen this far can keep falling.',
    },
    unverifiedPriceGap: {
      title: 'Unverified price jump',
      detail:
        'It went from {{previousClose}} to {{open}} overnight on {{date}}, which may be an unreported split or a data error.',
    },
    noRecentTrades: {
      title: 'No recent trades',
      detail: 'It last traded on {{date}}. You may not find a buyer.',
      detail_undated: 'We have no trade on record. You may not find a buyer.',
    },
    spikeWithoutNews: {
      title: 'Up {{changePct}}% with no news',
      detail:
        'It rose within a week on {{multiple}} its usual volume. Promoted stocks often do this, then collapse.',
    },
    mentionSpike: {
      title: 'Sudden attention on Reddit',
      detail:
        '{{mentions}} mentions in a day, up from {{previousMentions}}. Hype can fade as fast as it came.',
    },
  },
};
