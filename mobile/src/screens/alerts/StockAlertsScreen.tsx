import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotes } from '../../api/quoteQueries';
import { EmptyState } from '../../components/EmptyState';
import { ResourceContent } from '../../components/ResourceContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ALERT_TYPES } from '../../domain/alert';
import { getTicker } from '../../domain/symbol';
import type { RootScreenProps } from '../../navigation/routes';
import { PermissionBanner } from './PermissionBanner';
import { QuietHoursRow } from './QuietHoursRow';
import { ScheduleNote } from './ScheduleNote';
import { StockAlertRow } from './StockAlertRow';
import { useNotificationPermission } from './useNotificationPermission';

export function StockAlertsScreen({ route }: RootScreenProps<'StockAlerts'>): ReactNode {
  const { symbol } = route.params;
  const { t } = useTranslation();
  const access = useNotificationPermission();
  const quotes = useQuotes([symbol]);
  const quote = quotes.data?.items[0];

  return (
    <Screen
      title={t('alerts.stockTitle', { ticker: quote?.ticker ?? getTicker(symbol) })}
      subtitle={quote?.name}
    >
      {access.isDenied && <PermissionBanner />}
      <ResourceContent resource={quotes}>
        {() =>
          quote ? (
            <ScrollContent>
              <RowGroup>
                {ALERT_TYPES.map((type) => (
                  <StockAlertRow key={type} quote={quote} type={type} access={access} />
                ))}
              </RowGroup>
              <RowGroup>
                <QuietHoursRow />
              </RowGroup>
              <ScheduleNote />
            </ScrollContent>
          ) : (
            <EmptyState
              icon={BellOff}
              title={t('alerts.unavailableTitle')}
              hint={t('alerts.unavailableHint')}
            />
          )
        }
      </ResourceContent>
    </Screen>
  );
}
