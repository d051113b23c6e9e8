import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STEP_NUMBERS = [1, 2, 3] as const;

export function StepProgress({
  stepNumber,
}: {
  stepNumber: (typeof STEP_NUMBERS)[number];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { stepNumber, stepCount: STEP_NUMBERS.length })}
      className="flex-row gap-1 pr-0.5"
    >
      {STEP_NUMBERS.map((segmentNumber) => (
        <View
          key={segmentNumber}
          className={`h-1 w-4 rounded-full ${segmentNumber <= stepNumber ? 'bg-highlight' : 'bg-borderStrong'}`}
        />
      ))}
    </View>
  );
}
