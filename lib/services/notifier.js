import { Platform } from 'react-native';
import { api } from '../api';
import { showLocalNotification } from '../device/notifications';
import { vibrateForAttention } from '../device/vibration';

export function showReadyNotification(orderId) {
  return showLocalNotification({
    title: 'Your order is ready',
    body: 'Open Handstamp for your pickup code.',
    path: `/tracker/${orderId}`,
  });
}

export const notifier = {
  register: (token) => api.account.registerDevice({ token, platform: Platform.OS }),
  async onReady(orderId) {
    vibrateForAttention();
    // Phones get the server's push. Browsers have no push token, so they notify locally.
    if (Platform.OS === 'web') await showReadyNotification(orderId);
  },
};
