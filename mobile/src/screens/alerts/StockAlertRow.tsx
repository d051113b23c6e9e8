import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAlertCondition, describeAlertStatus } from '../../alerts/alertText';
import type { Quote } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { ToggleRow } from '../../components/ToggleRow';
import { isPriceAlertType, type AlertType } from '../../domain/alert';
import { saveAlert, updateAlert } from '../../stores/alertStore';
import { useLanguage } from '../../stores/settingsStore';
import type { NotificationAccess } from './useNotificationPermission';
import { useStockAlert } from './useStockAlert';

interface StockAlertRowProps {
  quote: Quote;
  type: AlertType;
  access: NotificationAccess;
}

export function StockAlertRow({ quote, type, access }: StockAlertRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const alert = useStockAlert(quote, type);
  const label = alert ? describeAlertCondition(alert, t) : t(`alerts.types.${type}`);

  function enableAlert(): void {
    if (isPriceAlertType(type) && !alert) {
      navigation.navigate('PriceAlert', { quote, type });
    } else {
      saveAlert(quote, type, alert?.threshold ?? null);
    }
  }

  function toggleAlert(): void {
    if (alert?.enabled) {
      updateAlert(alert.id, { enabled: false });
    } else {
      access.runWithPermission(enableAlert);
    }
  }

  return (
    <ToggleRow
      label={label}
      description={alert ? describeAlertStatus(alert, t, language) : t(`alerts.hints.${type}`)}
      isOn={alert?.enabled ?? false}
      isDisabled={access.isDenied}
      onChange={toggleAlert}
    >
      {alert && isPriceAlertType(type) && (
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('alerts.edit', { alert: label })}
          onPress={() => navigation.navigate('PriceAlert', { quote, type })}
        />
      )}
    </ToggleRow>
  );
}
