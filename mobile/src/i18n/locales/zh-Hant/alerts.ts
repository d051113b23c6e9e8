import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '警示',
  stockTitle: '{{ticker}} 警示',
  types: {
    volumeSurge: '成交爆量',
    newHigh: '創 52 週新高',
    newLow: '創 52 週新低',
    priceAbove: '股價漲至',
    priceBelow: '股價跌至',
  },
  conditions: {
    priceAbove: '漲至 {{price}}',
    priceBelow: '跌至 {{price}}',
  },
  hints: {
    volumeSurge: '成交量達 20 日均量的 3 倍',
    newHigh: '股價達到一年來最高',
    newLow: '股價跌至一年來最低',
    priceAbove: '股價上漲到你設定的價位',
    priceBelow: '股價下跌到你設定的價位',
  },
  status: {
    paused: '已暫停',
    unchecked: '尚未檢查',
    checked: '{{time}} 已檢查',
    fired: '{{time}} 已通知',
  },
  scheduleNote:
    '每則警示每個交易日最多通知一次，依據的是延遲報價。App 開啟時每分鐘檢查一次；在背景時由手機決定何時檢查，最快每 15 分鐘一次，有時會間隔數小時。',
  priceLabel: '價格（{{currency}}）',
  pence: '便士',
  latestPrice: '最新股價為 {{price}}。',
  edit: '編輯{{alert}}',
  delete: '刪除{{alert}}',
  deleted: '已刪除警示',
  emptyTitle: '還沒有警示',
  emptyHint: '開啟一檔股票並點一下鈴鐺，有變動時就會通知你。',
  findStock: '尋找股票',
  unavailableTitle: '這檔股票已無報價',
  unavailableHint: '它可能已下市，無法再檢查其警示。',
  permission: {
    title: '通知已關閉',
    message: '允許通知後才能使用警示。',
    openSettings: '開啟設定',
  },
  quietHours: {
    title: '勿擾時段',
    off: '關閉',
    toggle: '暫停警示通知',
    hint: '每天生效，依手機時區計算',
    start: '開始',
    end: '結束',
    emptyRange: '開始和結束時間不能相同',
  },
};
