import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../stores/toastStore';
import { useTheme } from '../theme/ThemeProvider';

/** Returns the `refreshControl` of a scroll view. Offline, a pull shows a message instead. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { RefreshControl } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    if (!isOnline) {
      showToast({ message: t('common.offlineRefresh') });
      return;
    }
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textTertiary}
      colors={[colors.highlight]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
