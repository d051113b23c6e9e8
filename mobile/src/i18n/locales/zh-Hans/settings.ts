import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  sections: {
    trading: '交易',
    display: '显示',
    about: '帮助与说明',
  },
  labels: {
    language: '语言',
    theme: '主题',
    risingColor: '涨跌颜色',
    style: '交易风格',
    experience: '交易经验',
  },
  themes: {
    system: '自动',
    light: '浅色',
    dark: '深色',
  },
  risingColors: {
    green: {
      label: '绿涨红跌',
      description: '欧美市场的习惯。',
    },
    red: {
      label: '红涨绿跌',
      description: 'A 股市场的习惯。',
    },
  },
  styles: {
    day: {
      label: '日内交易',
      description: '当天买卖。关注 ${{price}} 以下的股票，优先显示放量和跳空条件。',
    },
    swing: {
      label: '波段交易',
      description: '持有数天到数周。关注 ${{price}} 以下的股票，优先显示动量和突破条件。',
    },
    long: {
      label: '长线投资',
      description: '持有数月或数年。关注 ${{price}} 以下的股票，优先显示流动性好的小盘股。',
    },
  },
  experiences: {
    new: {
      label: '新手',
      description: '每个榜单和指标都附有说明。',
    },
    some: {
      label: '有一定经验',
      description: '点一下即可查看说明。',
    },
    experienced: {
      label: '经验丰富',
      description: '数据优先，需要时再看说明。',
    },
  },
  priceCap: '价格上限',
  priceCapHint: '异动榜和内置选股条件只显示不高于此价格的股票。',
  riskNotice: {
    title: '风险提示',
    introduction:
      'PennyLoupe 仅供学习参考。榜单、信号和 AI 分析均不构成投资建议，投资决策由你自行负责。',
    loss: {
      title: '你可能损失全部本金',
      body: '低价股可能一天之内腰斩，不少公司会增发、合股甚至退市。',
    },
    liquidity: {
      title: '想卖时可能卖不出去',
      body: '低价股和 OTC 股票往往买盘稀少，还可能突然停牌。',
    },
    manipulation: {
      title: '热度可能是人为炒作',
      body: '有人会在网上吹捧小盘股，拉高后再出货给跟风的人。',
    },
    data: {
      title: '数据可能延迟或有误',
      body: '行情有延迟，AI 也会出错，过往表现不代表未来。下单前请以券商行情为准。',
    },
  },
  clearData: {
    label: '清除所有数据',
    title: '清除所有数据？',
    message:
      '将从本机删除你的自选、方案、预警、画线、分析记录和设置，且无法撤销。已购买的会员之后可以恢复。',
    failure: '部分数据未能清除，请重试。',
  },
  disclaimer: '仅供学习参考，不构成投资建议。',
};
