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
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    ...(appleWallet && { entitlements: { 'com.apple.developer.payment-pass-provisioning': true } }),
  },
  android: {
    package: ANDROID_PACKAGE,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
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
    'expo-localization',
    'expo-notifications',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: 'Face ID unlocks the app, and confirms transfers in place of your PIN.' },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera takes the photos of you and your ID for the identity check, and reads QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'You can choose photos of you and your ID for the identity check.',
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
