import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { formatSignedDecimal } from '../../../format/number';
import { getDirectionColor } from '../../../theme/tokens';
import { FigureRow } from '../FigureRow';

interface VoteRowProps {
  label: string;
  reading: string;
  vote: number | null;
  note?: string | false;
}

/** One input of the signal: what it reads, and how it votes. */
export function VoteRow({ reading, vote, ...rowProps }: VoteRowProps): ReactNode {
  const color = vote === null ? 'textTertiary' : getDirectionColor(vote);
  return (
    <FigureRow {...rowProps}>
      <AppText color={color}>{reading}</AppText>
      {vote !== null && (
        <AppText variant="monoSmall" color={color} className="min-w-4 text-right">
          {formatSignedDecimal(vote, 0)}
        </AppText>
      )}
    </FigureRow>
  );
}
