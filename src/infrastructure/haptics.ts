import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services/device/core';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playResult: (result) => void notificationAsync(FEEDBACK_TYPES[result]),
};
