import type { Translation } from '../../Translation';
import type { paywall as english } from '../en/paywall';

export const paywall: Translation<typeof english> = {
  title: '方案',
  plan: '方案',
  heading: '圖表分析，不限次數',
  freeQuota: '免費方案每天可分析 {{limit}} 次。',
  quotaExhausted: '今天的 {{limit}} 次免費分析已用完，將於零點恢復。',
  benefits: {
    noLimit: 'AI 分析不設每日次數限制',
    checkedLevels: '價位與行情資料核對',
    noAccount: '無需註冊帳號',
  },
  planNames: {
    none: '免費',
    weekly: '每週訂閱',
    lifetime: '終身',
  },
  weeklyUntil: '每週訂閱，至{{date}}',
  offers: {
    weekly: {
      hint: '每週自動續訂，可隨時取消。',
      buy: '以每週 {{price}} 訂閱',
    },
    lifetime: {
      hint: '一次付費，永久使用。',
      buy: '以 {{price}} 購買',
    },
  },
  purchaseFailed: '購買未成功。請檢查付款方式後重試。',
  activeTitle: '你可以不限次數地分析',
  activeHint: '目前方案：{{plan}}',
  offline: '恢復連線後才能購買或回復方案。',
  loadFailedTitle: '無法載入方案',
  loadFailedHint: '商店沒有回應，請稍後重試。',
  unavailableTitle: '此版本暫不提供付費方案',
  unavailableHint: '免費分析次數仍會每天恢復。',
  restore: {
    action: '回復購買項目',
    pending: '正在回復…',
    done: '已回復購買項目',
    empty: '找不到購買紀錄',
    failed: '無法連線至商店，請重試。',
  },
  terms: {
    title: '條款',
    payment:
      '費用將從你的商店帳號扣款。每週訂閱會自動續訂，如需取消，請至少在到期前 24 小時前往商店設定操作。終身方案為一次性付費。',
    capacity:
      '不限次數僅適用於個人使用。服務設有每小時頻率限制及所有使用者共用的每日容量；容量用完後，所有方案的分析都會暫停至 UTC 零點。',
    advice: '分析僅供學習參考，不構成投資建議。',
  },
};
