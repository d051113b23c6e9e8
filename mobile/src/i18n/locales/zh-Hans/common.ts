import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  delete: '删除',
  done: '完成',
  retry: '重试',
  save: '保存',
  undo: '撤销',
  loading: '加载中',
  sample: '示例数据',
  clearText: '清除文字',
  showExplanation: '显示说明',
  hideExplanation: '隐藏说明',
  name: '名称',
  nameRequired: '请输入名称',
  nameTooLong: '最多 {{maxLength}} 个字符',
  lastUpdated: '最后更新 {{time}}',
  offlineRefresh: '当前离线，联网后才能刷新。',
  discard: {
    title: '放弃更改？',
    message: '你输入的内容尚未保存。',
    confirm: '放弃',
  },
  failures: {
    offline: {
      title: '无网络连接',
      hint: '当前离线，联网后会自动加载。',
    },
    unreachable: {
      title: '无法连接服务器',
      hint: '请检查网络，稍后会自动重试。',
    },
    rateLimited: {
      title: '请求过于频繁',
      hint: '请稍候，稍后会自动重试。',
    },
    serverError: {
      title: '暂时无法获取数据',
      hint: '服务器出现问题，请稍后重试。',
    },
  },
  failedWrite: {
    title: '更改尚未保存',
    hint: '请清理手机存储空间后重试。',
  },
  recovery: {
    crash: {
      title: '出错了',
      hint: '你的自选、方案和预警不受影响。',
    },
    storage: {
      title: '无法读取已保存的数据',
      hint: '数据没有被删除。请清理存储空间或重启手机后重试。',
    },
  },
  numberErrors: {
    notANumber: '请输入数字，例如 0.50 或 50万',
    ambiguousSeparator: '无法判断分隔符是千位符还是小数点，请写成 1250 或 1.25 的形式',
    tooLarge: '数值过大',
    negative: '请输入不小于 0 的数',
    notPositive: '请输入大于 0 的数',
    notPercent: '请输入 0 到 100 之间的数',
    notInteger: '请输入整数',
    minAboveMax: '下限不能高于上限',
  },
};
