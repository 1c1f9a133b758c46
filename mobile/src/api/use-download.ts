import { useDevice, type SavedFile } from '../device/device';
import type { CallContext } from './connection';

/** Makes a call whose reply is a file, and hands the file to the person. */
export function useDownload() {
  const { saveFile } = useDevice();
  return async (call: (options: { context: CallContext }) => Promise<unknown>) => {
    const files: SavedFile[] = [];
    await call({ context: { onFile: (file) => files.push(file) } });
    for (const file of files) await saveFile(file);
  };
}
