import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  step: '第 {{stepNumber}} 步，共 {{stepCount}} 步',
  tagline: '小型股，看得更仔細',
  introduction: '找出正在發動的低價股與 OTC 股票，看清每次漲跌背後的風險。免註冊。',
  next: '下一步',
  profileTitle: '你的交易方式',
  profileHint: '我們會依此設定初始的排行榜、選股條件與線圖，之後可在「更多」中變更。',
  acceptRisk: '我已瞭解並接受上述風險',
  continue: '繼續',
};
