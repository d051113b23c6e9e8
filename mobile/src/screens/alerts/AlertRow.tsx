import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describeAlertCondition, describeAlertStatus } from '../../alerts/alertText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Toggle } from '../../components/Toggle';
import type { Alert } from '../../domain/alert';
import { getTicker } from '../../domain/symbol';
import { getMarketLabel } from '../../i18n/marketNames';
import { alertStore, findAlert, updateAlert } from '../../stores/alertStore';
import { useLanguage } from '../../stores/settingsStore';
import { showToast } from '../../stores/toastStore';
import type { NotificationAccess } from './useNotificationPermission';

export function AlertRow({
  alert,
  access,
}: {
  alert: Alert;
  access: NotificationAccess;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, symbol, type } = alert;
  const condition = describeAlertCondition(alert, t);
  const label = `${getTicker(symbol)} ${condition}`;

  function setEnabled(enabled: boolean): void {
    if (enabled) {
      access.runWithPermission(() => updateAlert(id, { enabled }));
    } else {
      updateAlert(id, { enabled });
    }
  }

  function restoreAlert(): void {
    if (!findAlert(symbol, type)) {
      alertStore.put(alert);
    }
  }

  function deleteAlert(): void {
    alertStore.remove(id);
    showToast({
      message: t('alerts.deleted'),
      action: { label: t('common.undo'), onPress: restoreAlert },
    });
  }

  return (
    <View className="flex-row items-center gap-1 border-b border-border pr-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('StockAlerts', { symbol })}
        className="flex-1 py-3 pl-4 pr-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <AppText variant="mono">{getTicker(symbol)}</AppText>
          <Badge label={getMarketLabel(symbol)} />
        </View>
        <AppText>{condition}</AppText>
        <AppText variant="caption" color="textTertiary">
          {describeAlertStatus(alert, t, language)}
        </AppText>
      </Pressable>
      <View>
        <Toggle
          label={label}
          isOn={alert.enabled}
          isDisabled={access.isDenied}
          onChange={setEnabled}
        />
      </View>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('alerts.delete', { alert: label })}
        onPress={deleteAlert}
      />
    </View>
  );
}
