import type { Translation } from '../../Translation';
import type { quote as english } from '../en/quote';

export const quote: Translation<typeof english> = {
  delayed: '15分遅延',
  close: '{{date}}終値',
  asOf: '{{time}}時点',
  volume: '出来高 {{volume}}',
  relativeVolume: '{{multiple}} 出来高',
  riskMark: '注意すべきリスクあり',
  new: '新着',
};
