import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  step: 'ステップ {{stepNumber}}/{{stepCount}}',
  tagline: '小型株を、もっと近くで',
  introduction:
    '動いている低位株やOTC銘柄を見つけ、値動きの裏にあるリスクまで確認できます。登録は不要です。',
  next: '次へ',
  profileTitle: '取引について',
  profileHint:
    'ランキング、スクリーニング条件、チャートの初期設定に使います。後から「その他」で変更できます。',
  acceptRisk: 'リスクを理解し、同意します',
  continue: '続ける',
};
