import { Alert } from 'react-native';

import { i18n } from '../i18n/i18n';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
