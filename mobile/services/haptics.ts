import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate is no fault.
const ignore = (): void => {};

export const haptics = {
  tick: (): void => void selectionAsync().catch(ignore),
  good: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  bad: (): void => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
