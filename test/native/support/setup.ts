import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { resetAppState } from '../system/app-state';
import { resetCamera } from '../system/camera';
import { resetKeystore } from '../system/keystore';
import { resetModals } from '../system/modal';
import { resetNetwork } from '../system/network';
import { resetNotifications } from '../system/notifications';
import { resetScreenCapture } from '../system/screen-capture';
import { shareSheet } from '../system/share-sheet';
import { endTimers } from '../system/timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: require('../system/camera').CameraView,
}));

jest.mock('react-native-webview', () => require('../system/web-view'));

configure({ asyncUtilTimeout: 20_000 });

// React takes a stack for each element that it makes, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

// React reports a crash on `process`, and nothing listens to the copy that Jest hands a test.
process.on('uncaughtException', (error) => console.error(error));

beforeEach(async () => {
  jest.clearAllMocks();
  resetAppState();
  resetCamera();
  resetKeystore();
  resetModals();
  resetNotifications();
  resetScreenCapture();
  shareSheet.mockReset();
  await AsyncStorage.clear();
});

afterEach(async () => {
  // The library's own cleanup yields first, which lets a reply reach the app outside `act`.
  await cleanupAsync();
  resetNetwork();
  endTimers();
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
