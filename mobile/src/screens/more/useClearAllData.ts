import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAllAnalyses } from '../../analyses/analysisLifecycle';
import { useServices } from '../../services/ServicesContext';
import { clearStores } from '../../stores/persistedStores';
import { dismissToast, showToast } from '../../stores/toastStore';

/** Returns a function that asks first. The reset settings return the app to onboarding. */
export function useClearAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();

  async function clearAllData(): Promise<void> {
    // A pending Undo could restore a record.
    dismissToast();
    deleteAllAnalyses(services);
    queryClient.clear();
    await Promise.all([
      clearStores(),
      services.backgroundRefresh.setEnabled(false),
      services.notifier.clearNotifications(),
    ]);
  }

  return async () => {
    const isConfirmed = await services.requestConfirmation({
      title: t('settings.clearData.title'),
      message: t('settings.clearData.message'),
      confirmLabel: t('settings.clearData.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearAllData().catch(() => showToast({ message: t('settings.clearData.failure') }));
    }
  };
}
