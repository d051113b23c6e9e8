import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useLanguage } from '../stores/settingsStore';
import { describeQuoteRow, type QuoteRowFields } from './quoteRowFields';
import { QuoteSummary } from './QuoteSummary';

interface QuoteRowProps extends QuoteRowFields {
  onPress: (symbol: string) => void;
}

export const QuoteRow = memo(function QuoteRow({ onPress, ...fields }: QuoteRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Pressable
      role="button"
      aria-label={describeQuoteRow(fields, t, language)}
      onPress={() => onPress(fields.symbol)}
      className="min-h-16 justify-center border-b border-border px-4 py-2 active:bg-surfaceRaised"
    >
      <QuoteSummary {...fields} />
    </Pressable>
  );
});
