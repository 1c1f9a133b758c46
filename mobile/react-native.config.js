// The wallet's native code is linked only where the operator has that wallet's approval. On Android
// it would not even compile without Google's private SDK.
module.exports = {
  dependencies: {
    '@expensify/react-native-wallet': {
      platforms: {
        ...(process.env.APPLE_WALLET_APPROVED !== 'true' && { ios: null }),
        ...(!process.env.GOOGLE_TAP_AND_PAY_SDK && { android: null }),
      },
    },
  },
};
