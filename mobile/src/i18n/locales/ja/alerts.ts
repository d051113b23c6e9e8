import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: 'アラート',
  stockTitle: '{{ticker}}のアラート',
  types: {
    volumeSurge: '出来高急増',
    newHigh: '52週高値を更新',
    newLow: '52週安値を更新',
    priceAbove: '指定価格以上',
    priceBelow: '指定価格以下',
  },
  conditions: {
    priceAbove: '{{price}}以上',
    priceBelow: '{{price}}以下',
  },
  hints: {
    volumeSurge: '出来高が20日平均の3倍に達したとき',
    newHigh: '過去1年の最高値に達したとき',
    newLow: '過去1年の最安値に達したとき',
    priceAbove: '株価が指定した価格まで上がったとき',
    priceBelow: '株価が指定した価格まで下がったとき',
  },
  status: {
    paused: '停止中',
    unchecked: '未確認',
    checked: '{{time}}に確認',
    fired: '{{time}}に通知',
  },
  scheduleNote:
    '各アラートの通知は遅延株価に基づき、1取引日につき最大1回です。アプリを開いている間は毎分確認します。バックグラウンドでの確認時刻は端末が決めるため、最短で15分ごと、数時間空くこともあります。',
  priceLabel: '価格（{{currency}}）',
  pence: 'ペンス',
  latestPrice: '直近の株価は{{price}}です。',
  edit: '{{alert}}を編集',
  delete: '{{alert}}を削除',
  deleted: 'アラートを削除しました',
  emptyTitle: 'アラートはありません',
  emptyHint: '銘柄を開いてベルをタップすると、動きがあったときにお知らせします。',
  findStock: '銘柄を探す',
  unavailableTitle: 'この銘柄は表示できません',
  unavailableHint: '上場廃止の可能性があり、アラートを確認できません。',
  permission: {
    title: '通知がオフになっています',
    message: 'アラートを使うには通知を許可してください。',
    openSettings: '設定を開く',
  },
  quietHours: {
    title: '通知しない時間帯',
    off: 'オフ',
    toggle: 'アラートを通知しない',
    hint: '毎日、端末のタイムゾーンで適用されます',
    start: '開始',
    end: '終了',
    emptyRange: '開始と終了は別の時刻にしてください',
  },
};
