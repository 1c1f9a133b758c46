import { NativeModulesProxy } from 'expo-modules-core';
import { NativeModules } from 'react-native';
import app from '../../../mobile/app.config';

// The native halves of expo-constants and expo-application, in a store build. jest-expo's are Expo Go's.

delete NativeModulesProxy.ExpoGo;
delete NativeModules.ExpoGo;

globalThis.expo.modules.ExponentConstants = {
  deviceName: "Maria's phone",
  executionEnvironment: 'bare',

  manifest: { ...app, extra: { ...app.extra, eas: { projectId: 'sample-project' } } },
};

globalThis.expo.modules.ExpoApplication = { applicationId: 'com.example.familyaccount' };

globalThis.expo.modules.ExpoDevice = { modelName: 'iPhone 13 mini' };
globalThis.expo.modules.ExpoUpdates = { isEnabled: false, initialContext: {}, addListener() {} };
