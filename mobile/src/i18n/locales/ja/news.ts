import type { Translation } from '../../Translation';
import type { news as english } from '../en/news';

export const news: Translation<typeof english> = {
  title: 'ニュース',
  stockTitle: '{{ticker}}のニュース',
  sourceFilter: '情報源',
  sources: {
    all: 'すべて',
    news: '記事',
    reddit: 'Reddit',
  },
  caution: '小型株の記事や投稿は、有料の宣伝の場合があります。',
  age: {
    now: 'たった今',
    minutes: '{{minutes}}分前',
    hours: '{{hours}}時間前',
  },
  openStock: '{{ticker}}を開く',
  seeAll: 'ニュースをすべて見る',
  showAllSources: 'すべての情報源を表示',
  failure: 'ニュースを読み込めませんでした。',
  noStockNews: 'この銘柄の最近のニュースはありません。',
  empty: {
    title: '最近の記事や投稿はありません',
    hint: '下に引くと更新できます。',
  },
  redditUnavailable: {
    title: 'Redditの投稿は利用できません',
    hint: '現在Redditにアクセスできません。記事はご利用いただけます。',
  },
  browser: {
    previousPage: '前のページ',
    openInSystemBrowser: 'ブラウザで開く',
    noSystemBrowser: 'このリンクを開けるブラウザがありません。',
    failureTitle: 'このページを開けません',
    failureHint: '再試行するか、ブラウザで開いてください。',
    offlineHint: 'オフラインです。接続してから再試行してください。',
    invalidLinkHint: 'リンクがウェブのアドレスではありません。戻ってほかの記事を選んでください。',
  },
};
