import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  retry: '再試行',
  save: '保存',
  undo: '元に戻す',
  loading: '読み込み中',
  sample: 'サンプル',
  clearText: '入力を消去',
  showExplanation: '説明を表示',
  hideExplanation: '説明を隠す',
  name: '名前',
  nameRequired: '名前を入力してください',
  nameTooLong: '{{maxLength}}文字以内で入力してください',
  lastUpdated: '最終更新 {{time}}',
  offlineRefresh: 'オフラインです。接続すると更新できます。',
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄',
  },
  failures: {
    offline: {
      title: 'インターネットに接続されていません',
      hint: '接続が戻ると自動的に読み込みます。',
    },
    unreachable: {
      title: 'サーバーに接続できません',
      hint: '通信状況をご確認ください。まもなく再試行します。',
    },
    rateLimited: {
      title: 'アクセスが集中しています',
      hint: 'しばらくお待ちください。まもなく再試行します。',
    },
    serverError: {
      title: 'データを取得できません',
      hint: 'サーバー側で問題が発生しています。少し待ってからお試しください。',
    },
  },
  failedWrite: {
    title: '変更を保存できていません',
    hint: '端末の空き容量を増やしてから再試行してください。',
  },
  recovery: {
    crash: {
      title: '問題が発生しました',
      hint: 'ウォッチリスト、保存した条件、アラートは失われていません。',
    },
    storage: {
      title: '保存データを開けません',
      hint: 'データは削除されていません。空き容量を増やすか端末を再起動してから再試行してください。',
    },
  },
  numberErrors: {
    notANumber: '0.50 や 50万 のように数値で入力してください',
    ambiguousSeparator:
      '区切り記号が桁区切りか小数点か判断できません。1250 や 1.25 のように入力してください',
    tooLarge: '数値が大きすぎます',
    negative: '0以上で入力してください',
    notPositive: '0より大きい数値を入力してください',
    notPercent: '0〜100で入力してください',
    notInteger: '整数で入力してください',
    minAboveMax: '下限は上限以下にしてください',
  },
};
