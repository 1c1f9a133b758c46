import Constants from 'expo-constants';
import * as Updates from 'expo-updates';
import { Linking, Platform } from 'react-native';

/** Installs an over-the-air update if there is one, and otherwise opens the store. */
export async function updateApp(): Promise<void> {
  const fetched = Updates.isEnabled ? await Updates.fetchUpdateAsync().catch(() => null) : null;
  if (fetched?.isNew) return Updates.reloadAsync();

  const { ios, android } = Constants.expoConfig ?? {};
  await Linking.openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? 'https://apps.apple.com')
      : `https://play.google.com/store/apps/details?id=${android?.package ?? ''}`,
  );
}
