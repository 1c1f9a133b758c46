import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first because it takes less processor time. */
const names = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Which browser Playwright launches: the one in the setting, else on `PATH`, else an installed Chrome. */
export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
