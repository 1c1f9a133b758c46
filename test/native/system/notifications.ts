import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { services } from './network';

// The native half of expo-notifications, and the service of Expo's that issues its tokens.

/** `answer` is what the person says when the system asks. It asks once. */
export const notifications = {};

let hasChannel, deviceToken, lastTap;

const expoTokenFor = (token) => `ExponentPushToken[${token}]`;

export function resetNotifications() {
  hasChannel = false;
  deviceToken = randomUUID();
  lastTap = null;
  Object.assign(notifications, {
    permission: 'undetermined',
    answer: 'granted',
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

const permission = () => ({
  status: notifications.permission,
  granted: notifications.permission === 'granted',
  canAskAgain: notifications.permission !== 'denied',
  expires: 'never',
});

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      hasChannel = true;
      return { id, ...channel };
    },
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      const asks = Platform.OS === 'ios' || hasChannel;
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
