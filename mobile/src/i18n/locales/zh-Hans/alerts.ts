import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '预警',
  stockTitle: '{{ticker}} 预警',
  types: {
    volumeSurge: '成交放量',
    newHigh: '创 52 周新高',
    newLow: '创 52 周新低',
    priceAbove: '股价涨到',
    priceBelow: '股价跌到',
  },
  conditions: {
    priceAbove: '涨到 {{price}}',
    priceBelow: '跌到 {{price}}',
  },
  hints: {
    volumeSurge: '成交量达到 20 日均量的 3 倍',
    newHigh: '股价达到一年来最高',
    newLow: '股价跌至一年来最低',
    priceAbove: '股价上涨到你设定的价位',
    priceBelow: '股价下跌到你设定的价位',
  },
  status: {
    paused: '已暂停',
    unchecked: '尚未检查',
    checked: '{{time}} 已检查',
    fired: '{{time}} 已通知',
  },
  scheduleNote:
    '每条预警每个交易日最多通知一次，依据的是延迟行情。应用打开时每分钟检查一次；在后台时由手机决定何时检查，最快每 15 分钟一次，有时会间隔数小时。',
  priceLabel: '价格（{{currency}}）',
  pence: '便士',
  latestPrice: '最新价为 {{price}}。',
  edit: '编辑{{alert}}',
  delete: '删除{{alert}}',
  deleted: '已删除预警',
  emptyTitle: '还没有预警',
  emptyHint: '打开一只股票并点按铃铛，异动时就会通知你。',
  findStock: '查找股票',
  unavailableTitle: '该股票已无行情',
  unavailableHint: '它可能已退市，无法再检查其预警。',
  permission: {
    title: '通知已关闭',
    message: '允许通知后才能使用预警。',
    openSettings: '打开设置',
  },
  quietHours: {
    title: '免打扰时段',
    off: '关闭',
    toggle: '暂停预警通知',
    hint: '每天生效，按手机时区计算',
    start: '开始',
    end: '结束',
    emptyRange: '开始和结束时间不能相同',
  },
};
