import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CandleRange } from '../../../api/stockQueries';
import { AppText } from '../../../components/AppText';
import { getSelectionClasses } from '../../../components/selectionClasses';
import { CANDLE_RANGES } from './ranges';

interface RangePickerProps {
  selectedRange: CandleRange;
  onSelect: (range: CandleRange) => void;
}

/** It extends into the gutter, so that seven touch targets fit a narrow phone. */
export function RangePicker({ selectedRange, onSelect }: RangePickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('chart.range')} className="-mx-2.5 flex-row">
      {CANDLE_RANGES.map((range) => {
        const isSelected = range === selectedRange;
        const classes = isSelected ? getSelectionClasses(true) : 'border-background bg-background';
        return (
          <Pressable
            key={range}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`chart.rangeNames.${range}`)}
            onPress={() => onSelect(range)}
            className="min-h-11 flex-1 items-center justify-center active:opacity-70"
          >
            <View className={`min-w-10 items-center rounded-full border px-1 py-[5px] ${classes}`}>
              <AppText
                variant="monoSmall"
                color={isSelected ? 'highlight' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`chart.ranges.${range}`)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
