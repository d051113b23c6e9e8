import type { Translation } from '../../Translation';
import type { risk as english } from '../en/risk';

export const risk: Translation<typeof english> = {
  title: 'リスク',
  count_other: '知っておきたいリスク {{count}}件',
  noFlags:
    'チェック項目に該当はありませんが、安全という意味ではありません。低位株は急落することがあります。',
  failure: 'リスク情報を読み込めませんでした。',
  flags: {
    lowLiquidity: {
      title: '売りにくい可能性',
      detail: '普段の売買代金は1日約{{tradedValue}}で、小さな注文でも株価が動きます。',
    },
    recentReverseSplit: {
      title_other: '過去1年に株式併合{{count}}回',
      detail: '{{date}}に{{oldShares}}株が1株になりました。長い下落の後によく行われます。',
    },
    belowMinimumBid: {
      title: '{{sessionCount}}営業日連続で1ドル未満',
      detail: '1ドル未満が続くと、ナスダックで上場廃止になることがあります。',
    },
    subPennyPrice: {
      title: '株価が1セント未満',
      detail: '{{price}}では、買値と売値の差だけで大きな損になることがあります。',
    },
    limitedDisclosure: {
      title: '公開情報が少ない',
      detail: '{{exchange}}の企業には、監査済み決算の公表義務がありません。',
    },
    deepDrawdown: {
      title: '52週高値から{{drawdownPct}}%下落',
      detail: '高値は{{high}}でした。ここまで下げた銘柄も、さらに下がることがあります。',
    },
    unverifiedPriceGap: {
      title: '未確認の急騰',
      detail:
        '{{date}}に{{previousClose}}から{{open}}へ飛びました。未報告の併合かデータの誤りの可能性があります。',
    },
    noRecentTrades: {
      title: '最近の取引なし',
      detail: '最後の取引は{{date}}です。買い手が見つからないことがあります。',
      detail_undated: '取引の記録がありません。買い手が見つからないことがあります。',
    },
    spikeWithoutNews: {
      title: 'ニュースなしで{{changePct}}%上昇',
      detail:
        '普段の{{multiple}}の出来高を伴い1週間で上昇しました。買いあおり銘柄に多く、その後急落しがちです。',
    },
    mentionSpike: {
      title: 'Redditで急に話題に',
      detail:
        '1日の言及が{{previousMentions}}件から{{mentions}}件に増えました。人気はすぐ冷めることがあります。',
    },
  },
};
