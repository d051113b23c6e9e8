import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConsensus } from '../../../api/stockQueries';
import type { Quote } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { useExplanation } from '../../../components/useExplanation';
import { computeSignal, getNoRatingReason, getVotes, RATING_SCORES } from '../../../domain/signal';
import { formatDecimal, formatSignedDecimal, MISSING_VALUE } from '../../../format/number';
import { formatCurrencyPrice } from '../../../format/price';
import { getDirectionColor } from '../../../theme/tokens';
import { AnalystRow } from './AnalystRow';
import { RatingScale } from './RatingScale';
import { TrackRecord } from './TrackRecord';
import { VoteRow } from './VoteRow';

const INPUT_NAMES = ['rsi', 'sma', 'macd'] as const;
const VOTE_NAMES = { [-2]: 'negative', 0: 'neutral', 2: 'positive' } as const;

export function SignalCard({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const explanation = useExplanation();
  const consensus = useConsensus(quote.symbol);
  const votes = getVotes(quote);
  const signal = computeSignal(votes, consensus.data?.consensus ?? null);
  // The consensus can change the rating, so none is shown until its request has an outcome.
  const shownSignal = consensus.data || consensus.failure ? signal : null;
  const inputValues = {
    rsi: quote.rsi14 === null ? '' : formatDecimal(quote.rsi14, 1),
    sma: quote.sma50 === null ? '' : formatCurrencyPrice(quote.sma50, quote.currency),
    macd: '',
  };

  return (
    <Card className="gap-1">
      <CardHeading title={t('signal.title')} infoButton={explanation.infoButton}>
        {shownSignal && (
          <View accessible className="flex-row items-baseline gap-2">
            <AppText variant="monoCaption" color="textTertiary">
              {t('signal.score', { score: formatSignedDecimal(shownSignal.score, 1) })}
            </AppText>
            <AppText variant="strong" color={getDirectionColor(RATING_SCORES[shownSignal.rating])}>
              {t(`signal.ratings.${shownSignal.rating}`)}
            </AppText>
          </View>
        )}
        {!signal && (
          <AppText variant="strong" color="textSecondary">
            {t('signal.noRating')}
          </AppText>
        )}
      </CardHeading>
      <RatingScale rating={shownSignal?.rating} />
      {!signal && (
        <AppText variant="caption" color="textSecondary" className="pb-1">
          {t(`signal.noRatingReasons.${getNoRatingReason(quote)}`)}
        </AppText>
      )}
      {INPUT_NAMES.map((name) => {
        const vote = votes[name];
        return (
          <VoteRow
            key={name}
            label={`${t(`signal.${name}.label`)} ${inputValues[name]}`.trim()}
            reading={vote === null ? MISSING_VALUE : t(`signal.${name}.${VOTE_NAMES[vote]}`)}
            vote={vote}
            note={explanation.isVisible && t(`signal.${name}.explanation`)}
          />
        );
      })}
      <AnalystRow resource={consensus} currency={quote.currency} />
      <View className="gap-1 pt-1">
        {signal && <TrackRecord symbol={quote.symbol} />}
        <AppText variant="caption" color="textTertiary">
          {t('signal.notAdvice')}
        </AppText>
      </View>
    </Card>
  );
}
