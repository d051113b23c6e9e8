import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Consensus } from '../../../api/stockQueries';
import type { Resource } from '../../../api/useResource';
import { RetryNotice } from '../../../components/RetryNotice';
import { RATING_SCORES } from '../../../domain/signal';
import { formatCurrencyPrice } from '../../../format/price';
import { VoteRow } from './VoteRow';

interface AnalystRowProps {
  resource: Resource<Consensus>;
  currency: string;
}

export function AnalystRow({ resource, currency }: AnalystRowProps): ReactNode {
  const { t } = useTranslation();
  const { data, failure } = resource;
  const label = t('signal.analysts');

  if (!data) {
    return (
      <>
        <VoteRow
          label={label}
          reading={t(failure ? 'signal.unavailable' : 'common.loading')}
          vote={null}
        />
        {failure && (
          <RetryNotice
            message={t('signal.consensusFailure')}
            failure={failure}
            onRetry={resource.refresh}
          />
        )}
      </>
    );
  }
  if (data.consensus === null) {
    return <VoteRow label={label} reading={t('signal.noCoverage')} vote={null} />;
  }

  const { consensus, analystCount, targetPrice } = data;
  return (
    <VoteRow
      label={t('signal.analystCount', { analystCount })}
      reading={t(`signal.ratings.${consensus}`)}
      vote={RATING_SCORES[consensus]}
      note={
        targetPrice !== null &&
        t('signal.targetPrice', { price: formatCurrencyPrice(targetPrice, currency) })
      }
    />
  );
}
