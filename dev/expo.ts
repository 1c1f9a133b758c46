import { spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a workspace, told to reach for no outside host and open no window. */
export function expo(workspace: 'mobile' | 'dev/app', args: string[], options: SpawnOptions = {}) {
  // With more room for short-lived objects, bundling takes less time.
  return spawn(process.execPath, ['--max-semi-space-size=128', cli, ...args], {
    cwd: fileURLToPath(new URL(`../${workspace}`, import.meta.url)),
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...options.env,
    },
  });
}
