import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
