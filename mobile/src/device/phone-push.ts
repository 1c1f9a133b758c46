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
  async nameChannels(names) {
    if (Platform.OS !== 'android') return;
    const system = load();
    for (const [id, name] of Object.entries(names))
      await system.setNotificationChannelAsync(id, {
        name,
        importance: system.AndroidImportance.HIGH,
      });
  },

  async getToken({ ask }) {
    const system = load();
    // Without a handler, a notification is dropped while the app is open.
    system.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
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

/** Empties the tray, and stops pushes on the device itself in case our server could not be told of a sign-out. */
export const stopPushes = () =>
  Promise.all([load().dismissAllNotificationsAsync(), load().unregisterForNotificationsAsync()]);
