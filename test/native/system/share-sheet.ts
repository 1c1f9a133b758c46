import { File } from 'expo-file-system';
import { isAModalPresented } from './modal';

// The native half of expo-sharing. Files are in the memory of expo-file-system's own mock.

/** Called with each file as it was when handed over. */
export const shareSheet = jest.fn();

globalThis.expo.modules.ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    if (isAModalPresented()) throw new Error('A sheet is still presented');
    const file = new File(uri);
    shareSheet({ name: file.name, mimeType, text: await file.text() });
  },
};
