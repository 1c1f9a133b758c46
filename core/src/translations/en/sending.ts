export const recipients = {
  add: 'Add recipient',
  edit: 'Edit recipient',
  editNamed: 'Edit {{name}}',
  search: 'Search recipients',
  empty: 'Add someone you send money to.',
  emptyText: 'To a bank or wallet abroad, or to any U.S. bank account.',
  payoutType: 'Send to their',
  payoutTypes: { wallet: 'Wallet', bank: 'Bank' },
  clabeBank: 'Bank: {{bank}}',
  name: 'Full name on the account',
  nameHint: 'Banks check it, so spell it as they have it.',
  nickname: 'Nickname (optional)',
  country: 'Where they live',
  doubts: {
    unlisted_bank: "We don't know this CLABE's bank. Check its first three digits.",
    unusual_length:
      "This bank's account numbers usually have a different length. Check the number.",
  },

  save: 'Save recipient',
  saved: 'Recipient saved',
  confirmChange: 'Change where money for {{name}} goes, to {{account}}',
  delete: 'Delete recipient',
  deleteQuestion: 'Delete {{name}}?',
  deleteConsequence:
    'Past transfers stay in your activity, and any on their way will still arrive.',
  deleted: 'Recipient deleted',
  correct: 'Correct the details',
  clear: 'Clear',
  alreadySaved: 'You already have this account as {{name}}.',
  useSaved: 'Use {{name}}',
  deleteStopsPlans:
    "{{name}} is in one or more of your plans, which can't be sent until you edit them.",
  purpose: "What it's for",
  whereTo: 'Where are you sending to?',
  searchCountries: 'Search countries',
  notServed: 'We can\'t send to "{{query}}" yet',
  cryptoWallet: 'Crypto wallet',
  sendTo: 'Send to',
  theyReceive: 'They receive: {{currency}}',
  paste: 'Paste their message',
  nothingPasted:
    'We found no account in what you copied. Copy the message with their details, or type them in.',
  scan: 'Scan a QR code',
  noCamera: "We can't use the camera. Allow it in your settings, or paste the address instead.",
  fields: {
    bankCode: 'Bank',
    routingNumber: 'Routing number',
    sortCode: 'Sort code',
    ifsc: 'IFSC',
    accountNumber: 'Account number',
    accountType: 'Account type',
    walletProvider: 'Wallet',
    mobile: 'Mobile number',
    clabe: 'CLABE',
    iban: 'IBAN',
    upiId: 'UPI ID',
    network: 'Network',
    walletAddress: 'Wallet address',
    documentType: 'Their ID',
    documentNumber: 'ID number',
  },
  hints: {
    routingNumber: '9 digits. If their bank has two, use the one for ACH, not wires.',
    ifsc: '11 letters and digits, from their passbook or bank app',
    mobile: 'The number that their account is registered to',
    clabe: "18 digits. It's in their bank's app, and is not the card's number.",
    iban: 'It starts with two letters for the country.',
    upiId: 'It looks like name@bank.',
    network: 'Ask them which one. On the wrong network, the money can be lost.',
    documentNumber: 'Colombian banks check it against the account.',
  },
  choices: {
    checking: 'Checking',
    savings: 'Savings',
    CC: "Citizen's ID (cédula)",
    CE: "Foreigner's ID",
    TI: "Minor's ID",
    NIT: 'Tax number (NIT)',
    PP: 'Passport',
  },
} as const;

export const send = {
  to: 'Send to {{name}}',
  title: 'Send',
  change: 'Change',
  again: 'Send again',
  note: 'Note (optional)',
  noteHint: "Only you see this. It isn't on the receipt, or sent with the money.",
  youSend: 'You send',
  theyGet: 'They get',
  available: '{{cents, usd}} available',
  maximum: 'Send the maximum',
  arrival: {
    instant: 'Arrives in seconds',
    business_day: 'Arrives the same or next business day',
    minutes: 'Arrives within minutes',
    two_business_days: 'Arrives within 2 business days',
  },
  figures: {
    amount: 'Transfer Amount',
    fees: 'Transfer Fees',
    total: 'Total',
    rate: 'Exchange Rate',
    rateValue: '1 USD = {{rate}} {{currency}}',
    toRecipient: 'Total to Recipient',
  },
  rateHeld: 'Rate held for {{seconds}} s',
  renewing: 'Getting a new rate…',

  review: 'Review',
  gets: '{{name}} gets',
  warnings: {
    first_send: 'Your first send to this account. Check the number with them.',
    repeat_send: 'You sent this same amount here within the last day.',
    wallet_ceiling:
      "This takes your sends to this wallet over ₱100,000 this month. If that's past its limit, the money comes back to you.",
    failed_before:
      'Your last send to this account came back, because the account was closed or its details were wrong. It is likely to come back again.',
    added_elsewhere:
      "This recipient was added on another device ({{device}}), without your PIN. If that wasn't you, don't send.",
    earlier_send_delayed:
      'Your last send to this account is delayed, and may still arrive. If you send now, they could get both.',
  },
  rights:
    'You can cancel for a full refund within 30 minutes, unless the money has been delivered, which can take only seconds. If the account number is wrong, you could lose the money.',
  priceChanged: 'The rate changed. Nothing was sent.',
  deal: '{{amount}} for {{cents, usd}}',
  wasAndIs: 'It was {{was}}. It is now {{is}}.',
  confirm: 'Confirm and send',
  amountTo: '{{amount}} to {{name}}',
  allTogether: 'All together',
  confirmPurpose: 'Send {{sends}} for {{total}}',
  notSent: 'Not sent',
  safeToRetry:
    "We have no record of this send so far. It's safe to confirm again. It can't be sent twice.",
  unknownOutcome:
    "We lost the connection, and are finding out whether this was sent. It can't be sent twice.",
  wentThrough: 'Your transfer did go through.',
  earlierInstead: "Your earlier transfer went through, so we didn't send this one.",
  refusedFor: '{{name}}: {{reason}}',
  cameBack: 'An earlier transfer was not delivered.',
  foundText: 'It is the one of {{when}}: {{amount}} to {{name}}.',
  enterAgain: 'Enter the amount',
  amountChanged: 'The amount changed. Nothing was sent.',
  thisIsAnother: 'An earlier transfer was sent. The one below is new.',
  mayGetLess:
    "Recipient may receive less due to fees charged by the recipient's bank and foreign taxes.",
  message: 'Reference for them',
  messageField: 'Reference for them (optional)',
  messageHint: 'It goes with the money, as for rent or a bill. Up to {{longest}} characters.',
  plainMessageHint:
    'It goes with the money. Up to {{longest}} letters and digits. Banks drop spaces and punctuation.',
  cannotBeUndone: "This can't be undone. Check the address, and that it takes USDC on {{network}}.",
  checkNumber: 'If the details are wrong, you could lose the money.',
  toOwn: 'To your own account, {{name}}',
} as const;

const laterStates = {
  processing: 'Processing',
  completed: 'Completed',
  failed: 'Failed',
  cancelled: 'Cancelled',
  returned: 'Returned',
} as const;

export const transfer = {
  title: 'Transfer',
  recipient: 'Recipient',
  dateAvailable: 'Date Available',
  states: { pending: 'Pending', ...laterStates, delayed: 'Delayed' },
  steps: { pending: 'Confirmed', ...laterStates },
  headlines: {
    pending: 'Pending, for {{name}}',
    processing: 'On its way to {{name}}',
    completed: 'Delivered to {{name}}',
    failed: 'Not delivered to {{name}}',
    cancelled: 'Cancelled, and not sent to {{name}}',
    returned: 'Came back from {{name}}',
  },
  failures: {
    account_not_found:
      "Their bank or wallet couldn't find that account. Check the number with them.",
    account_closed: 'That account is closed. Ask them for another.',
    name_mismatch: "The name didn't match the account. Check its spelling with them.",
    recipient_limit: "Their account can't take this much right now. Try less, or another account.",
    not_started: "Our payment partner didn't answer in time. You can send it again.",
    price_moved: 'The exchange rate jumped before this could leave. You can send it again.',
    not_authorized:
      "The code that was texted to the account's owner wasn't entered in time. You can send it again.",
    other: "Their bank or wallet didn't accept it. Check the details with them.",
    our_fault: 'A problem on our side kept this from leaving. We are sorry. You can send it again.',
    declined:
      "Our payment partner or their bank declined this transfer. Sending it again won't help, so contact support.",
    agreements_needed:
      "The account's owner has to accept our payment partner's new terms first, in Settings, under Agreements.",
    sender_unverified:
      "Our payment partner has to check the account owner's identity again first. Contact support to get that done.",
    stopped: 'We stopped this to protect your account. Contact support before you send it again.',
  },
  refunded: '{{amount, money}}, fee included, is back in your balance.',
  cancel: 'Cancel transfer',
  cancelling: 'Cancelling…',
  cancellingText:
    "We had already passed this on. It may still be delivered. If it isn't, you get it all back.",
  stopThroughSupport: 'To cancel it now, tell support within 30 minutes of sending.',
  deliveredAfterRefund:
    "Our payment partner delivered this after we had refunded you {{cents, usd}}. Don't send it again.",
  awaitsOwnersCode:
    "This is waiting for the account's owner to enter a security code. We have told them. If they don't within a few minutes, the money goes back.",
  tooLateToCancel: 'It had already left when you cancelled.',
  delayed: 'This is taking longer than it should.',
  getHelp: 'Get help',
  delayedText:
    "Our payment partner hasn't delivered it yet, and we keep asking. Don't send it again. If it isn't delivered, you get it all back, fee included.",
  stopWhenDelayed:
    'To cancel it, ask support. It has already left us, so they have to ask for it back.',
  delayedByUs:
    "The problem is on our side, and we are working on it. If this hasn't left by {{until, moment}}, you get it all back, fee included. You can also cancel it now.",
  bankReference: "Bank's tracking number",
  speiKey: 'Tracking key (clave de rastreo)',
  inReview: 'We are checking that this is really you.',
  inReviewText:
    "Our team has been alerted, and may call you. If it hasn't left by {{until, moment}}, you get it all back, fee included. You can also cancel it now.",
} as const;

export const purposes = {
  family_support: 'Family support',
  self: 'My own account',
  goods_or_services: 'Goods or services',
  bills: 'Rent or bills',
  education: 'School or tuition',
  medical: 'Medical costs',
  gift: 'A gift',
  loan: 'A loan payment',
  property: 'Buying a home or land',
  tax: 'Taxes',
  travel: 'Travel',
  salary: 'Wages',
  donation: 'A donation',
  other: 'Something else',
} as const;

export const currencies = {
  PHP: { name: 'Philippine pesos', in: 'In pesos' },
  MXN: { name: 'Mexican pesos', in: 'In pesos' },
  EUR: { name: 'Euros', in: 'In euros' },
  USD: { name: 'U.S. dollars', in: 'In dollars' },
  USDC: { name: 'USDC', in: 'In USDC' },
  INR: { name: 'Indian rupees', in: 'In rupees' },
  GTQ: { name: 'Quetzales', in: 'In quetzales' },
  COP: { name: 'Colombian pesos', in: 'In pesos' },
  GBP: { name: 'Pounds', in: 'In pounds' },
  VND: { name: 'Vietnamese dong', in: 'In dong' },
} as const;

export const price = {
  title: "Today's price",
  note: 'We charge nothing else. Rates change during the day, and you see the exact price before you send.',
} as const;

export const tracking = {
  share: 'Share a tracking link',
  shareText: '{{name}} can follow it without the app',
  link: 'Link',
  switchOff: 'Switch the link off',
  switchedOff: 'The link no longer works',
  title: 'Follow a transfer',
  from: '{{name}} sent you',
  states: {
    pending: 'Being sent',
    processing: 'On its way',
    delayed: 'Delayed',
    completed: 'Delivered',
    failed: 'Not delivered',
    cancelled: 'Cancelled',
    returned: 'Sent back',
  },
  toAccount: 'To the account ending in {{lastFour}}',
  expectedBy: 'Expected by {{day}}',
  arrivedOn: 'Arrived on {{day}}',
  delayedText: 'It is taking longer than it should. {{name}} has been told.',
  wentBack: 'The money went back to {{name}}.',
  checkAgain: 'Check again',
  gone: 'This link no longer works',
  goneText: 'Ask the sender for a new one.',
  neverAsk: 'You never have to pay, or give a code, to receive this money.',
} as const;
