import { File } from 'expo-file-system';

// The native half of expo-sharing. Files are in the memory of expo-file-system's own mock.

/** Called with each file as it was when handed over. */
export const shareSheet = jest.fn();

globalThis.expo.modules.ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    shareSheet({ name: file.name, mimeType, text: await file.text() });
  },
};
