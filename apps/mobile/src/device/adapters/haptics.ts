import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../deviceServices';

const PLAY_FUNCTION_BY_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    void PLAY_FUNCTION_BY_FEEDBACK[feedback]();
  },
};
