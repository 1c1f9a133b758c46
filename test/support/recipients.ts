export const bdo = {
  name: 'Niño Peña',
  currency: 'PHP',
  payoutType: 'bank',
  bankCode: 'BNORPHMMXXX',
  accountNumber: '0000552086',
};

export const bbva = {
  name: 'Guadalupe Reyes',
  currency: 'MXN',
  payoutType: 'bank',
  clabe: '012180000000048213',
};

export const spanishBank = {
  name: 'Jose Santos',
  currency: 'EUR',
  payoutType: 'bank',
  iban: 'ES8999990001410000007310',
};

const toBank = { name: 'Walter Okafor', payoutType: 'bank' };
const toWallet = { name: 'Priya Sharma', payoutType: 'wallet' };

export const usBank = {
  ...toBank,
  currency: 'USD',
  routingNumber: '021000021',
  accountNumber: '771204586',
  accountType: 'checking',
};
export const usdcWallet = {
  ...toWallet,
  currency: 'USDC',
  country: 'PT',
  network: 'base',
  walletAddress: '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed',
};
export const upi = { ...toWallet, currency: 'INR', upiId: 'priya@okaxis' };

export const vietcombank = {
  name: 'Nguyễn Thị Hương',
  currency: 'VND',
  payoutType: 'bank',
  bankCode: 'BFTVVNVX',
  accountNumber: '0071001234567',
};

/** A recipient for each payout method, with what $100 buys at the bundled rate, and the rail that it goes by. */
// prettier-ignore
export const everyMethod = [
  [{ ...toWallet, currency: 'PHP', walletProvider: 'gcash', mobile: '+639175554567' }, 5_640_00, 'instapay'],
  [bdo, 5_640_00, 'instapay'],
  [bbva, 1_725_00, 'spei'],
  [spanishBank, 92_59, 'sepa'],
  [usBank, 100_00, 'us_instant'],
  [usdcWallet, 100_000_000, 'usdc'],
  [upi, 8_350_00, 'upi'],
  [{ ...toBank, currency: 'INR', ifsc: 'HDFC0000123', accountNumber: '50100123456789' }, 8_350_00, 'neft'],
  [{ ...toBank, currency: 'GTQ', bankCode: 'BRRLGTGC', accountNumber: '3445012345', accountType: 'savings', mobile: '+50251234567' }, 775_00, 'bank_transfer'],
  [{ ...toWallet, currency: 'COP', walletProvider: 'nequi', mobile: '+573001234567' }, 410_000_00, 'mobile_money'],
  [{ ...toBank, currency: 'COP', bankCode: '1007', accountNumber: '91234567801', accountType: 'savings', documentType: 'CC', documentNumber: '1020304050' }, 410_000_00, 'bank_transfer'],
  [{ ...toBank, currency: 'GBP', sortCode: '200000', accountNumber: '55779911' }, 79_00, 'faster_payments'],
  [vietcombank, 2_540_000, 'bank_transfer'],
].map(([recipient, targetMinor, rail]) => ({ method: `${recipient.currency} ${recipient.payoutType}`, recipient, targetMinor, rail }));
