import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RATING_SCORES, RATINGS, type Rating } from '../../../domain/signal';
import { useTheme } from '../../../theme/ThemeProvider';
import { getDirectionColor } from '../../../theme/tokens';

/** Five steps from strong sell to strong buy. The card's heading names the rating. */
export function RatingScale({ rating }: { rating: Rating | undefined }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="flex-row gap-1 pb-1.5 pt-1">
      {RATINGS.map((step) => {
        const color = step === rating ? getDirectionColor(RATING_SCORES[step]) : 'borderStrong';
        return (
          <View
            key={step}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: colors[color] }}
          />
        );
      })}
    </View>
  );
}
