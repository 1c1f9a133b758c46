export const walletProviders = ['gcash', 'maya', 'grabpay', 'shopeepay', 'palawanpay'] as const;

export type WalletProvider = (typeof walletProviders)[number];

/** Each is on InstaPay and is paid by mobile number. */
export const walletNames: Record<WalletProvider, string> = {
  gcash: 'GCash',
  maya: 'Maya',
  grabpay: 'GrabPay',
  shopeepay: 'ShopeePay',
  palawanpay: 'PalawanPay',
};
