import type { ExpoConfig } from 'expo/config';

// docs/phone-builds.md describes these settings. The bundles export without any of them.
const {
  EXPO_PUBLIC_API_URL,
  IOS_BUNDLE_ID,
  ANDROID_PACKAGE,
  EAS_PROJECT_ID,
  GOOGLE_SERVICES_FILE,
  APPLE_WALLET_APPROVED,
  GOOGLE_TAP_AND_PAY_SDK,
  CARD_NETWORK,
  APP_STORE_URL,
  UPDATES_URL,
  UPDATES_CERTIFICATE_FILE,
} = process.env;

const BRAND_COLOR = '#0E4D54';

const linkHost = EXPO_PUBLIC_API_URL ? new URL(EXPO_PUBLIC_API_URL).hostname : undefined;
const appleWallet = APPLE_WALLET_APPROVED === 'true';
const googleWallet = Boolean(GOOGLE_TAP_AND_PAY_SDK);
const anyWallet = appleWallet || googleWallet;

if ((IOS_BUNDLE_ID || ANDROID_PACKAGE) && !EXPO_PUBLIC_API_URL?.startsWith('https://'))
  throw new Error('A phone build needs an https:// address in EXPO_PUBLIC_API_URL.');
if (anyWallet && CARD_NETWORK !== 'visa' && CARD_NETWORK !== 'mastercard')
  throw new Error('A build with a wallet needs CARD_NETWORK to be visa or mastercard.');

if (UPDATES_URL && !UPDATES_CERTIFICATE_FILE)
  throw new Error('Over-the-air updates must be signed. Set UPDATES_CERTIFICATE_FILE.');

/** What iOS shows when it asks for a permission. The Spanish and Filipino are model-written. */
const reasons = {
  en: {
    NSCameraUsageDescription:
      'The camera takes the photos of you and your ID for the identity check, and reads QR codes.',
    NSPhotoLibraryUsageDescription:
      'You can choose photos of you and your ID for the identity check.',
    NSFaceIDUsageDescription:
      'Face ID unlocks the app, and confirms transfers in place of your PIN.',
  },
  es: {
    NSCameraUsageDescription:
      'La cámara toma tu foto y la de tu identificación para verificar tu identidad, y lee códigos QR.',
    NSPhotoLibraryUsageDescription:
      'Puedes elegir fotos tuyas y de tu identificación para verificar tu identidad.',
    NSFaceIDUsageDescription: 'Face ID desbloquea la app y confirma envíos en lugar de tu PIN.',
  },
  fil: {
    NSCameraUsageDescription:
      'Kinukunan ka ng camera at ang ID mo para sa identity check, at binabasa nito ang mga QR code.',
    NSPhotoLibraryUsageDescription:
      'Puwede kang pumili ng litrato mo at ng ID mo para sa identity check.',
    NSFaceIDUsageDescription:
      'Ina-unlock ng Face ID ang app, at kinukumpirma ang padala kapalit ng PIN mo.',
  },
};

const walletPlugin: [string, object] = [
  '@expensify/react-native-wallet',
  // Its Apple half writes the entitlement into Info.plist, where it has no effect.
  { googleTapAndPaySdkPath: GOOGLE_TAP_AND_PAY_SDK, enableApplePayProvisioning: false },
];

export default {
  name: 'Family Account',
  slug: 'family-account',
  scheme: 'familyaccount',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(reasons).map(([language, ios]) => [language, { ios }]),
  ),
  updates: UPDATES_URL
    ? {
        url: UPDATES_URL,
        codeSigningCertificate: UPDATES_CERTIFICATE_FILE,
        codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
      }
    : { enabled: false },
  ...(UPDATES_URL && { runtimeVersion: { policy: 'fingerprint' } }),
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID,
    appStoreUrl: APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`, `webcredentials:${linkHost}`] }),
    ...(appleWallet && { entitlements: { 'com.apple.developer.payment-pass-provisioning': true } }),
  },
  android: {
    package: ANDROID_PACKAGE,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
    // Expo's template and libraries ask for these. The system's photo picker needs none of them.
    blockedPermissions: [
      'READ_MEDIA_IMAGES',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
    ...(linkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: linkHost, pathPrefix: '/invitations/' },
        },
      ],
    }),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND_COLOR },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(reasons) }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: reasons.en.NSFaceIDUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: reasons.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ...(googleWallet ? [walletPlugin] : []),
  ],
  extra: {
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
    wallets: {
      ...(appleWallet && { ios: { network: CARD_NETWORK } }),
      ...(googleWallet && { android: { network: CARD_NETWORK } }),
    },
  },
} satisfies ExpoConfig;
