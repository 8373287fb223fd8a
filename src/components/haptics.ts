import * as Haptics from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(type: keyof typeof FEEDBACK_TYPES): void {
  // A device without a vibration motor rejects.
  Haptics.notificationAsync(FEEDBACK_TYPES[type]).catch(() => undefined);
}
