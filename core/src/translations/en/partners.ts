export const contacts = {
  email: {
    title: 'Confirm your email',
    sentTo:
      'Where you live, our payment partner has to check your email too. It sent a code to {{address}}.',
  },
  phone: {
    title: 'Confirm your mobile number',
    sentTo: 'Our payment partner texted a code to {{address}}.',
  },
  changed: 'It has changed, so our payment partner needs to check it with a code.',
  sendCode: 'Send me the code',
} as const;

export const challenge = {
  screen: 'Security check',
  title: 'Enter your code',
  enter: 'Enter the code',
  waiting: {
    transfer: '{{amount}} for {{name}} is waiting for your code.',
    deposit: '{{amount}} from {{name}} is waiting for your code.',
  },
  headline: { transfer: 'For {{name}}', deposit: 'From {{name}}' },
  how: 'Our payment partner texts you a code before it moves your money. If you have none from the last few minutes, ask for a new one.',
  another: 'That code was right. One more is needed, and has just been texted to you.',
  accepted: 'Code accepted',
  overText: 'If it ran out of time, any money that you were sending is back in your balance.',
  sentByMember:
    '{{name}} is sending this, for {{cents, usd}} from your balance. It needs your code in the next few minutes.',
} as const;

export const railUnavailable = {
  title: "You can't be paid this way yet",
  text: 'Choose one of the other tabs.',
  again: 'Check again',
} as const;

export const agreements = {
  title: 'Agreements',
  providedBy: 'Account provided by {{partnerBank}}.',
  kinds: {
    electronic_records: 'E-Sign Consent',
    terms: 'Terms of Service',
    account: 'Accountholder Agreement',
    privacy: 'Privacy Policy',
    card: 'Cardholder Agreement',
    other: 'Further terms',
  },
  boxes: {
    electronic: 'I consent to receive all disclosures, agreements and records electronically.',
    terms: 'I accept the fees and the terms below, and acknowledge the privacy policies.',
    card: 'I accept the Cardholder Agreement.',
  },
  acceptedOn: '{{party}} · Accepted {{day}}',
  accept: 'Accept',
  changed: 'Some of your agreements are new or have changed.',
  review: 'Review them',
  unchanged: 'Already accepted',
} as const;

export const partnerLogin = {
  title: 'One security step first',
  why: 'In Europe, you confirm a texted code before your account can take euros or USDC. It lasts about six months.',
  start: 'Text me a code',
  sent: 'Our payment partner has texted a code to your mobile number.',
  due: 'Confirm a texted code to keep receiving euros and USDC.',
  done: 'No code is needed now',
  ownerMust: "The account's owner has to open this tab first, and confirm a code.",
} as const;

export const walletDeclaration = {
  declaration: {
    title: 'Where did this come from?',
    why: 'In Europe we must know whose wallet sent USDC before we can add it to your balance.',
  },
  wallet_proof: {
    title: 'Show that the wallet is yours',
    why: 'Our payment partner does a short check with your camera. The money arrives soon after.',
  },
  origin: 'It came from',
  origins: {
    exchange: 'An exchange, such as Coinbase',
    own_wallet: 'My own wallet',
    someone_else: "Someone else's wallet",
  },
  names: { exchange: 'Name of the exchange', someone_else: 'Their full name' },
  country: 'Where they live',
  purpose: 'Say where this payment came from',
  open: 'Open the check',
} as const;

export const nameCheck = {
  match: 'Name matches',
  close: 'The name is not quite the same',
  different: 'This account has another name',
  heldBy:
    'It belongs to {{nameAtBank}}, but it is saved as {{name}}. Money sent to the wrong person may be lost.',
  notShown:
    "Their bank doesn't have it as {{name}}, and won't tell us the name. Money sent to the wrong person may be lost.",
  accept: "It's the right person",
  atBank: 'Name that their bank has',
  acceptNamed: "It's the right account for {{name}}",
} as const;
