import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Device } from './device';

// Loads the module on first use, because importing it throws in Expo Go on Android. This also keeps
// it out of the web bundle.
function load(): typeof Notifications {
  if (Platform.OS !== 'web') return require('expo-notifications');
  throw new Error('A browser is not a phone');
}

export const push: Device['push'] = {
  async getToken({ ask }) {
    const system = load();
    // Android shows the permission prompt only once a notification channel exists.
    if (Platform.OS === 'android')
      await system.setNotificationChannelAsync('default', {
        name: 'Family Account',
        importance: system.AndroidImportance.HIGH,
      });
    const { granted } = await (ask
      ? system.requestPermissionsAsync()
      : system.getPermissionsAsync());
    return granted ? (await system.getExpoPushTokenAsync()).data : null;
  },

  onTap(listener) {
    const system = load();
    function hear(tap: Notifications.NotificationResponse | null) {
      if (!tap) return;
      system.clearLastNotificationResponse();
      listener(tap.notification.request.content.data);
    }
    hear(system.getLastNotificationResponse());
    const subscription = system.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};

/** Stops pushes on the device itself, in case our server could not be told of a sign-out. */
export const stopPushes = () => load().unregisterForNotificationsAsync();
