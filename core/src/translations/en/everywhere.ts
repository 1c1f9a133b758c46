export const appName = 'Family Account';

export const actions = {
  back: 'Back',
  choose: 'Choose',
  close: 'Close',
  continue: 'Continue',
  copy: 'Copy {{label}}',
  copied: '{{label}} copied',
  notCopied: "Couldn't copy. Press and hold the text instead.",
  goBack: 'No, go back',
  noMatch: 'Nothing matches "{{query}}"',
  save: 'Save',
  saved: 'Saved',
  ok: 'OK',
  search: 'Search',
  tryAgain: 'Try again',
  discard: {
    label: 'Discard changes',
    question: 'Leave without saving?',
    consequence: 'What you changed here will be lost.',
    declining: 'Keep editing',
  },
} as const;

export const connection = {
  loading: 'Loading',
  offline: "You're offline.",
  offlineSince: "You're offline. Last updated {{when}}",
  unreachable: "We can't reach the server. Check your connection and try again.",
  failed: "That didn't work. Try again.",
  crashed: "This screen couldn't be shown",
  crashedText: 'If you were sending money, look in Activity before you send it again.',
  unanswered:
    "We can't reach the server, and can't tell if that went through. Check your connection, and if nothing has changed, try again.",
  unknownValue: 'Update the app to see this',
  unknownNotice: 'New notification',
  update: 'Update the app',
} as const;

export const confirmation = {
  title: 'Enter your PIN',
  pin: 'PIN',
  newPin: 'New {{length}}-digit PIN',
  repeatHint: 'Got it. Type it once more, to be sure.',
  repeatPin: 'The same PIN again',
} as const;

export const account = {
  none: "You aren't on any account",
  ownText: 'An account of your own is free, and your identity is already confirmed.',
  openOwn: 'Open my own account',
  goToOwn: 'Go to my account',
  maySpendOnly: "The account's owner hasn't turned on sending for you",
  maySpendOnlyText: 'You can still spend with your card.',
  nothingMoreSent:
    'Nothing more can be sent from it, and nothing was taken from any other account.',
  paysFrom: 'Pays from',
} as const;

export const fees = {
  monthly: 'Monthly fee',
  perPurchase: 'Per purchase',
  atmWithdrawal: 'ATM withdrawal',
  cashReload: 'Cash reload',
  balanceInquiry: 'Balance inquiry',
  customerService: 'Customer service',
  inactivity: 'Inactivity',
  send: 'Each send abroad',
  notOffered: 'N/A',
  sendInUs: 'Each send to a U.S. bank',
  sendIn: 'Each send in {{currency}}',
  plasticCard: 'Each plastic card',
} as const;

export const rails = {
  ach: 'ACH',
  wire: 'Wire',
  sepa: 'SEPA',
  spei: 'SPEI',
  usdc: 'USDC',
  instapay: 'InstaPay',
  pesonet: 'PESONet',
  sepa_standard: 'SEPA',
  us_instant: 'Instant transfer',
  faster_payments: 'Faster Payments',
  upi: 'UPI',
  neft: 'NEFT',
  mobile_money: 'Mobile wallet',
  bank_transfer: 'Bank transfer',
  bank_debit: 'Bank debit',
} as const;
