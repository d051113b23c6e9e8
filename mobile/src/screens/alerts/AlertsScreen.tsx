import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchButton';
import { ALERT_TYPES, type Alert } from '../../domain/alert';
import type { RootScreenProps } from '../../navigation/routes';
import { alertStore } from '../../stores/alertStore';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';
import { ScheduleNote } from './ScheduleNote';
import { useNotificationPermission } from './useNotificationPermission';

function compareAlerts(first: Alert, second: Alert): number {
  return (
    first.symbol.localeCompare(second.symbol) ||
    ALERT_TYPES.indexOf(first.type) - ALERT_TYPES.indexOf(second.type)
  );
}

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const access = useNotificationPermission();
  const alerts = Object.values(useStore(alertStore)).sort(compareAlerts);

  return (
    <Screen title={t('alerts.title')} actions={<SearchButton />}>
      {access.isDenied && <PermissionBanner />}
      <List
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item }) => <AlertRow alert={item} access={access} />}
        ListFooterComponent={alerts.length > 0 ? <ScheduleNote className="p-4" /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title={t('alerts.emptyTitle')}
            hint={t('alerts.emptyHint')}
            action={{ label: t('alerts.findStock'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
