export const partnerTerms = {
  read: "Read our payment partner's terms",
  consent:
    "I accept these fees and the payment partner's terms, and agree to get documents electronically.",
} as const;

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
} as const;
