import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  tick(): void {
    selectionAsync().catch(() => {});
  },
  success(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
};
