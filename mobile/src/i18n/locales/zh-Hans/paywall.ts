import type { Translation } from '../../Translation';
import type { paywall as english } from '../en/paywall';

export const paywall: Translation<typeof english> = {
  title: '套餐',
  plan: '套餐',
  heading: '图表分析，不限次数',
  freeQuota: '免费套餐每天可分析 {{limit}} 次。',
  quotaExhausted: '今天的 {{limit}} 次免费分析已用完，将于零点恢复。',
  benefits: {
    noLimit: 'AI 分析不设每日次数限制',
    checkedLevels: '价位与行情数据核对',
    noAccount: '无需注册账号',
  },
  planNames: {
    none: '免费',
    weekly: '按周订阅',
    lifetime: '终身',
  },
  weeklyUntil: '按周订阅，至{{date}}',
  offers: {
    weekly: {
      hint: '每周自动续订，可随时取消。',
      buy: '以每周 {{price}} 订阅',
    },
    lifetime: {
      hint: '一次付费，永久使用。',
      buy: '以 {{price}} 购买',
    },
  },
  purchaseFailed: '购买未成功。请检查付款方式后重试。',
  activeTitle: '你可以不限次数地分析',
  activeHint: '当前套餐：{{plan}}',
  offline: '恢复联网后才能购买或恢复套餐。',
  loadFailedTitle: '无法加载套餐',
  loadFailedHint: '应用商店没有响应，请稍后重试。',
  unavailableTitle: '此版本暂不提供付费套餐',
  unavailableHint: '免费分析次数仍会每天恢复。',
  restore: {
    action: '恢复购买',
    pending: '正在恢复…',
    done: '已恢复购买',
    empty: '未找到购买记录',
    failed: '无法连接应用商店，请重试。',
  },
  terms: {
    title: '条款',
    payment:
      '费用将从你的应用商店账户扣除。按周订阅会自动续订，如需取消，请至少在到期前 24 小时前往商店设置操作。终身套餐为一次性付费。',
    capacity:
      '不限次数仅适用于个人使用。服务设有每小时频率限制及所有用户共享的每日容量；容量用完后，所有套餐的分析都会暂停至 UTC 零点。',
    advice: '分析仅供学习参考，不构成投资建议。',
  },
};
