import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '../navigation/useHardwareBack';
import { useServices } from '../services/ServicesContext';

/**
 * Returns a function that closes the sheet. While `hasUnsavedInput`, it and Android's back button
 * ask first, and iOS ignores a swipe down. `usePreventRemove` is unsuitable: Android cannot refuse
 * a swipe, so it would keep the route of a sheet that is already gone.
 */
export function useSheetClose(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();

  const confirmClose = useCallback(() => {
    void requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.goBack();
      }
    });
  }, [navigation, requestConfirmation, t]);

  useHardwareBack(hasUnsavedInput, confirmClose);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedInput });
  }, [navigation, hasUnsavedInput]);

  return hasUnsavedInput ? confirmClose : () => navigation.goBack();
}
