export const walletProviders = ['gcash', 'maya', 'grabpay', 'shopeepay', 'palawanpay'] as const;

export type WalletProvider = (typeof walletProviders)[number];

/** Philippine mobile wallets. Each is paid by mobile number, over InstaPay. */
export const walletNames: Record<WalletProvider, string> = {
  gcash: 'GCash',
  maya: 'Maya',
  grabpay: 'GrabPay',
  shopeepay: 'ShopeePay',
  palawanpay: 'PalawanPay',
};
