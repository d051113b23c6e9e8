import type { Translation } from '../../Translation';
import type { quote as english } from '../en/quote';

export const quote: Translation<typeof english> = {
  delayed: '延遲15分鐘',
  close: '{{date}}收盤',
  asOf: '截至 {{time}}',
  volume: '成交量 {{volume}}',
  relativeVolume: '{{multiple}} 量比',
  riskMark: '有風險提醒',
  new: '新入選',
};
