import type { TFunction } from 'i18next';

import type { Mover, MoverKind } from '../../api/types';
import type { Language } from '../../domain/language';
import {
  formatCompactUsd,
  formatDecimal,
  formatMultiple,
  formatSignedDecimal,
} from '../../format/number';

function formatMentions({ mentions, mentionChange24h }: Mover, t: TFunction): string | null {
  if (mentions === undefined) {
    return null;
  }
  const countText = t('movers.badges.mentions', { count: mentions });
  return mentionChange24h ? `${countText} ${formatSignedDecimal(mentionChange24h, 0)}` : countText;
}

/** Returns the figure that explains why `mover` is in the list, or null when it is unknown. */
export function formatMoverBadge(
  kind: MoverKind,
  mover: Mover,
  t: TFunction,
  language: Language,
): string | null {
  switch (kind) {
    case 'gainers':
    case 'losers':
    case 'volumeSurge':
      return mover.relativeVolume === null
        ? null
        : t('quote.relativeVolume', { multiple: formatMultiple(mover.relativeVolume) });
    case 'volatile':
      return t('movers.badges.range', { percent: formatDecimal(mover.dayRangePct, 0) });
    case 'mostActive':
      return mover.dollarVolume === null ? null : formatCompactUsd(mover.dollarVolume, language);
    case 'newHighs':
      return t('movers.badges.newHigh');
    case 'newLows':
      return t('movers.badges.newLow');
    case 'overbought':
      return `RSI ${formatDecimal(mover.rsi14, 0)}`;
    case 'redditTrending':
      return formatMentions(mover, t);
  }
}
