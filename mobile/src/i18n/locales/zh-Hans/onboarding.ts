import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  step: '第 {{stepNumber}} 步，共 {{stepCount}} 步',
  tagline: '小盘股，看得更清',
  introduction: '发现正在异动的低价股和 OTC 股票，看清每次涨跌背后的风险。无需注册。',
  next: '下一步',
  profileTitle: '你的交易方式',
  profileHint: '我们会据此设置初始的榜单、选股条件和图表，之后可在“更多”中修改。',
  acceptRisk: '我已了解并接受上述风险',
  continue: '继续',
};
