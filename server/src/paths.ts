import { fileURLToPath } from 'node:url';

// The built server in `dist/` is at the same depth as this file, so these paths hold for both.
const pathTo = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

export const sourceFolder = pathTo('../src/');
export const migrationsFolder = pathTo('../migrations/');
export const webAppFolder = pathTo('../../mobile/dist/web/');
