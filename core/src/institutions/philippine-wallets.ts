import type { Institution } from './institution';

export const philippineWallets: readonly Institution[] = [
  { code: 'gcash', name: 'GCash' },
  { code: 'maya', name: 'Maya', isAlsoAName: true },
  { code: 'grabpay', name: 'GrabPay' },
  { code: 'shopeepay', name: 'ShopeePay' },
  { code: 'palawanpay', name: 'PalawanPay' },
];
