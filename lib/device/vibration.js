import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

export function vibrateForSuccess() {
  return notificationAsync(NotificationFeedbackType.Success);
}

/** Long pulses, which cannot be mistaken for the short tap of success. */
export function vibrateForAttention() {
  Vibration.vibrate([0, 300, 120, 300]);
}
