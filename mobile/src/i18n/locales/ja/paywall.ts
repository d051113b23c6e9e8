import type { Translation } from '../../Translation';
import type { paywall as english } from '../en/paywall';

export const paywall: Translation<typeof english> = {
  title: 'プラン',
  plan: 'プラン',
  heading: 'チャート分析を無制限に',
  freeQuota: '無料プランでは1日{{limit}}回まで分析できます。',
  quotaExhausted: '本日の無料分析{{limit}}回を使い切りました。0時にリセットされます。',
  benefits: {
    noLimit: 'AI分析の1日の回数制限なし',
    checkedLevels: '価格水準を市場データと照合',
    noAccount: 'アカウント登録は不要',
  },
  planNames: {
    none: '無料',
    weekly: '週額',
    lifetime: '買い切り',
  },
  weeklyUntil: '週額（{{date}}まで）',
  offers: {
    weekly: {
      hint: '毎週自動更新。いつでも解約できます。',
      buy: '週額{{price}}で登録',
    },
    lifetime: {
      hint: '1回のお支払いでずっと使えます。',
      buy: '{{price}}で購入',
    },
  },
  purchaseFailed: '購入を完了できませんでした。お支払い方法を確認して再試行してください。',
  activeTitle: '分析を無制限で利用できます',
  activeHint: 'ご利用中のプラン：{{plan}}',
  offline: '購入や復元には接続が必要です。',
  loadFailedTitle: 'プランを読み込めません',
  loadFailedHint: 'ストアが応答しません。少し待ってからお試しください。',
  unavailableTitle: 'このバージョンでは購入できません',
  unavailableHint: '無料の分析は引き続き毎日ご利用いただけます。',
  restore: {
    action: '購入を復元',
    pending: '復元中…',
    done: '購入を復元しました',
    empty: '購入履歴が見つかりません',
    failed: 'ストアに接続できません。再試行してください。',
  },
  terms: {
    title: 'ご利用条件',
    payment:
      '料金はストアのアカウントに請求されます。週額プランは、期間終了の24時間前までにストアの設定で解約しない限り自動更新されます。買い切りは1回のお支払いです。',
    capacity:
      '無制限は個人でのご利用が対象です。1時間あたりの頻度制限と、全ユーザー共通の1日の処理上限があり、処理上限に達するとどのプランでもUTCの0時まで分析を停止します。',
    advice: '分析は学習を目的としたもので、投資助言ではありません。',
  },
};
