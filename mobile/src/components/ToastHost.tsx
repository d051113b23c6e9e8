import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../stores/toastStore';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and a screen's pinned footer. */
const BOTTOM_OFFSET = 140;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(BOTTOM_OFFSET, useKeyboardHeight() + 16);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      role="alert"
      className="absolute inset-x-4 flex-row items-center gap-3 rounded-card border border-highlight bg-highlightSurface px-4"
      style={{ bottom, pointerEvents: action ? 'auto' : 'none' }}
    >
      <AppText className="flex-1 py-3">{message}</AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
