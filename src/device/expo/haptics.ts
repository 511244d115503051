import * as Haptics from 'expo-haptics';

import type { HapticService } from '../haptics';

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const expoHaptics: HapticService = {
  play(pattern) {
    void (pattern === 'selection'
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(FEEDBACK_TYPES[pattern]));
  },
};
