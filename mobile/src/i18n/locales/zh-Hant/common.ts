import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  back: '返回',
  cancel: '取消',
  close: '關閉',
  delete: '刪除',
  done: '完成',
  retry: '重試',
  save: '儲存',
  undo: '復原',
  loading: '載入中',
  sample: '範例資料',
  clearText: '清除文字',
  showExplanation: '顯示說明',
  hideExplanation: '隱藏說明',
  name: '名稱',
  nameRequired: '請輸入名稱',
  nameTooLong: '最多 {{maxLength}} 個字元',
  lastUpdated: '上次更新 {{time}}',
  offlineRefresh: '目前離線，連線後才能重新整理。',
  discard: {
    title: '要捨棄變更嗎？',
    message: '你輸入的內容尚未儲存。',
    confirm: '捨棄',
  },
  failures: {
    offline: {
      title: '沒有網路連線',
      hint: '目前離線，恢復連線後會自動載入。',
    },
    unreachable: {
      title: '無法連上伺服器',
      hint: '請檢查網路，稍後會自動重試。',
    },
    rateLimited: {
      title: '請求太過頻繁',
      hint: '請稍候，稍後會自動重試。',
    },
    serverError: {
      title: '暫時無法取得資料',
      hint: '伺服器發生問題，請稍後再試。',
    },
  },
  failedWrite: {
    title: '變更尚未儲存',
    hint: '請釋出手機儲存空間後重試。',
  },
  recovery: {
    crash: {
      title: '發生錯誤',
      hint: '你的自選清單、策略和警示不受影響。',
    },
    storage: {
      title: '無法讀取已儲存的資料',
      hint: '資料並未刪除。請釋出儲存空間或重新啟動手機後重試。',
    },
  },
  numberErrors: {
    notANumber: '請輸入數字，例如 0.50 或 50萬',
    ambiguousSeparator: '無法判斷分隔符號是千分位還是小數點，請寫成 1250 或 1.25 的形式',
    tooLarge: '數值太大',
    negative: '請輸入 0 以上的數字',
    notPositive: '請輸入大於 0 的數字',
    notPercent: '請輸入 0 到 100 之間的數字',
    notInteger: '請輸入整數',
    minAboveMax: '下限不能高於上限',
  },
};
