const path = require('node:path');

const SCRIPTS = '\\.[jt]sx?$';

// Published as ES modules or as source, which Metro compiles too.
const compiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@orpc',
  '@standard-server',
  '@openapi-spec',
  '@legendapp',
  '@noble',
  '@scure',
  '@sentry',
  'jotai',
  'lucide-react-native',
  'uqr',
  'uuid',
];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPTS];
  // The app has no Babel configuration for the preset to find.
  const caller = { ...options.caller, engine: 'hermes' };
  // Metro puts what `import()` loads into a phone's one bundle.
  const plugins = ['babel-plugin-dynamic-import-node'];
  const babel = [transformer, { ...options, caller, plugins, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/native', '<rootDir>/mobile/src', '<rootDir>/core/src'],
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${compiled.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, '@testing-library/react-native/dont-cleanup-after-each'],
    // The installation comes first, since Expo's modules read it as they load.
    setupFilesAfterEnv: [
      '<rootDir>/test/native/system/installation.ts',
      '<rootDir>/test/native/support/setup.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  globalSetup: './support/start-server.cjs',
  globalTeardown: './support/stop-server.cjs',
  // With a cold cache, a file's first test waits for Babel to compile the app.
  testTimeout: 180_000,
};
