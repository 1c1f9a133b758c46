import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

function introspect(settings = {}) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://family.example',
    IOS_BUNDLE_ID: 'com.example.family',
    ANDROID_PACKAGE: 'com.example.family',
    ...settings,
  };
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: 'mobile',
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
  const { ios, android } = config['_internal'].modResults;
  const { manifest } = android.manifest;
  const metadata = Object.fromEntries(
    manifest.application[0]['meta-data'].map(({ $ }) => [
      $['android:name'],
      $['android:value'] ?? $['android:resource'],
    ]),
  );
  return {
    ...ios,
    locales: config.locales,
    permissions: manifest['uses-permission'].map(({ $ }) => $),
    metadata,
  };
}

const { infoPlist, entitlements, expoPlist, locales, permissions, metadata } = introspect();
const named = (isRemoved) =>
  new Set(
    permissions
      .filter((each) => (each['tools:node'] === 'remove') === isRemoved)
      .map((each) => each['android:name'].split('.').at(-1)),
  );

test("Android's manifest removes the permissions that we do not need, and has a notification icon", () => {
  expect(named(false)).toEqual(
    new Set(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']),
  );
  expect(named(true)).toEqual(
    new Set([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
  expect(metadata['expo.modules.notifications.default_notification_icon']).toBe(
    '@drawable/notification_icon',
  );
});

test('Info.plist declares the languages and the encryption, and each reason is translated', () => {
  expect(infoPlist).toMatchObject({
    CFBundleLocalizations: ['en', 'es', 'fil'],
    ITSAppUsesNonExemptEncryption: false,
  });
  const reasons = new Set(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')));
  for (const language of infoPlist.CFBundleLocalizations)
    expect(new Set(Object.keys(locales[language].ios))).toEqual(reasons);
  expect(entitlements['com.apple.developer.associated-domains']).toContain(
    'webcredentials:family.example',
  );
});

test('over-the-air updates are off until configured, and must then be signed', () => {
  expect([expoPlist.EXUpdatesEnabled, metadata['expo.modules.updates.ENABLED']]).toEqual([
    false,
    'false',
  ]);
  expect(() => introspect({ UPDATES_URL: 'https://updates.example' })).toThrow('must be signed');
});
