export const deputy = {
  title: 'Deputy',
  text: "Sees everything, answers the family's requests within their own limit, and can freeze a card",
  countsForYou: 'What you give counts toward your own monthly limit.',
} as const;

export const cover = {
  offer: 'Cover the bill',
  about: 'Covering the bill leaves their allowance as it is.',
  purpose: 'Let {{name}} pay {{reason}} once, up to {{mostCents, usd}}, in the next 48 hours',
  done: '{{name}} can pay it now',
  toMember:
    "{{owner}} is covering the {{amount}} at {{reason}}. Pay again with the same card within two days. It won't use your allowance.",
  given: 'Extras and covered bills',
  extra: 'Extra for the month',
  by: 'From {{name}}',
  byYou: 'From you',
  states: { open: 'Covered until {{until, moment}}', used: 'Paid', ended: 'Not used' },
  withdraw: 'Take it back',
  withdrawQuestion: 'Stop covering this bill?',
  withdrawText: 'Their card will be declined for it again.',
} as const;

export const link = {
  title: 'Their bank or wallet',
  offer: 'Let them move their allowance there',
  addFirst: "First save {{name}}'s bank account or wallet as a recipient.",
  label: 'Which recipient is {{name}}?',
  hint: "What you send there then shows with {{name}}'s purchases, and they are told when it arrives.",
  nobody: 'None',
  purpose: 'Link {{name}} to {{recipient}}',
  allow: 'Can move money there',
  allowText: '{{name}} can send to this account only, within their limit and with their own PIN',
  allowPurpose: 'Let {{name}} move their allowance to {{recipient}}',
  moveTo: 'Move to my {{place}}',
  move: 'Move to my account',
  howMuch: 'How much',
  uses: 'From your allowance',
  figures: 'See the exchange rate',
  tooLittle: 'The least you can move is {{amount, money}}.',
  tooMuch: 'With the fee, that is more than you can spend now.',
  most: 'The most you can move now is {{amount, money}}.',
  ends: "After you save, {{name}} can't move money.",
  cannotMove: "Can't move money there",
  useMost: 'Use that amount',
  nothingLeft: 'Too little is left to move just now.',
  balanceTooLow:
    "The family's balance can't cover this just now. Try less, or ask {{name}} to add money.",
  askToCorrect: 'If these details are wrong, ask {{name}} to change them.',
  refused: "Your bank or wallet didn't accept it. Ask {{name}} to check its details.",
  cameBack: '{{amount, money}}, fee included, has come back.',
  ended: "You can't move money here now. Ask {{name}} to allow it.",
  headlines: {
    pending: 'Pending',
    processing: 'On its way to you',
    completed: 'Delivered to you',
    failed: 'Not delivered',
    cancelled: 'Cancelled, and not sent',
    returned: 'It came back',
  },
  moveIt: 'Move it',
  moved: 'It is on its way',
} as const;

export const urgent = {
  call: 'Call {{name}}',
  text: 'We alert our team at once',
  advice:
    'Say where you are and what you need. If someone is in danger, call your local emergency number first.',
  alerted: "Our team has been alerted, and will answer here today. If you can't wait, call us.",
  callUs: 'Call us, from any country',
  common: 'Common questions',
} as const;

export const questions = {
  declined: {
    question: 'My card was declined',
    answer:
      'No money was taken. Open the purchase in this app to see why. If it was over your limit, we have already asked your family, who can cover the bill in a moment. Then pay again with the same card.',
  },
  lost: {
    question: 'I lost my card or my phone',
    answer:
      "Freeze your card in this app, or ask the account's owner to. That stops it at once. If the card does not turn up, replace it. For a lost phone, sign in on another one, and sign the old one out in Settings.",
  },
  pin: {
    question: 'I forgot my PIN',
    answer:
      "The card's PIN has 4 digits. Open your card in this app to set a new one.\n\nThe app's PIN has 6 digits. To reset it you need your email, your date of birth and your ID's number.",
    reset: "Reset the app's PIN",
  },
  late: {
    question: "Money hasn't arrived",
    answer:
      "Open the transfer to see where it is, and the day that we promised. Large amounts, and some banks, wait for the next business day. If it can't be delivered, all of it comes back, with the fee.",
  },
  notMine: {
    question: "I didn't make this purchase",
    answer:
      'Freeze your card first. Then open the purchase and tap Report a problem. You have 120 days.',
  },
  cash: {
    question: 'How do I get cash?',
    answer:
      'Use a plastic card at an ATM, with its 4-digit PIN. If the machine offers to charge you in dollars, say no: its rate is usually worse.',
  },
} as const;
