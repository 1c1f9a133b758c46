import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';
import { services } from './network';

// The native half of expo-notifications, and the service of Expo's that issues its tokens.

/** `answer` is what the person says when the system asks. It asks once. */
export const notifications = {};

let deviceToken, lastTap;

const expoTokenFor = (token) => `ExponentPushToken[${token}]`;

export function resetNotifications() {
  deviceToken = randomUUID();
  lastTap = null;
  Object.assign(notifications, {
    permission: 'undetermined',
    answer: 'granted',
    channels: [],
    tray: [],
    token: expoTokenFor(deviceToken),
  });
}

/** The system keeps the tap, for an app that is not yet running. */
export async function tapPush({ title, body, data }) {
  const payload = Platform.OS === 'ios' ? { data } : { dataString: JSON.stringify(data) };
  lastTap = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request: { identifier: randomUUID(), content: { title, body, ...payload } } },
  };
  await act(async () => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', lastTap));
}

export async function receiveInForeground(title) {
  const notification = { request: { identifier: title, content: { title } } };
  await act(async () =>
    DeviceEventEmitter.emit('onHandleNotification', { id: title, notification }),
  );
}

const permission = () => ({
  status: notifications.permission,
  granted: notifications.permission === 'granted',
  canAskAgain: notifications.permission !== 'denied',
  expires: 'never',
});

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationsHandlerModule: {
    addListener() {},
    removeListeners() {},
    handleNotificationAsync: async (id, { shouldShowBanner }) =>
      shouldShowBanner && notifications.tray.push(id),
  },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => void (notifications.tray = []),
  },
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      notifications.channels.push(id);
      return { id, ...channel };
    },
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      const asks = Platform.OS === 'ios' || notifications.channels.length > 0;
      if (asks && notifications.permission === 'undetermined')
        notifications.permission = notifications.answer;
      return permission();
    },
  },
  ExpoPushTokenManager: {
    addListener() {},
    removeListeners() {},
    getDevicePushTokenAsync: async () => deviceToken,
  },
  NotificationsServerRegistrationModule: {
    getInstallationIdAsync: async () => 'sample-installation',
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => {},
  },
  ExpoNotificationsEmitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => void (lastTap = null),
  },
});

services.set('https://exp.host/--/api/v2/push/getExpoPushToken', (asked) => ({
  data: { expoPushToken: expoTokenFor(asked.deviceToken) },
}));
