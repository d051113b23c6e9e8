import type { Translation } from '../../Translation';
import type { quote as english } from '../en/quote';

export const quote: Translation<typeof english> = {
  delayed: '延迟15分钟',
  close: '{{date}}收盘',
  asOf: '截至 {{time}}',
  volume: '成交量 {{volume}}',
  relativeVolume: '{{multiple}} 量比',
  riskMark: '有风险提示',
  new: '新入选',
};
