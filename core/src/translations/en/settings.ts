export const settings = {
  title: 'Settings',
  security: 'Security',
  biometrics: 'Face or fingerprint',
  biometricsText: 'Confirm with biometrics in place of your PIN',
  noBiometrics: 'Not available on this device, so you confirm with your PIN',
  biometricsPurpose: 'Turn on face or fingerprint',
  simpleView: 'Simple view',
  simpleViewText: 'One large number and three buttons',
  signOut: 'Sign out',
} as const;
