export const mail = {
  code: {
    subject: 'Your sign-in code is {{code}}',
    text: 'Your sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes. We will never ask you for it, so give it to nobody. If you did not ask for a code, you can ignore this email.',
  },
};

export const notices = {
  new_sign_in: {
    subject: 'New sign-in to your account',
    text: 'Someone has just signed in to your account on another device. If that was not you, change your email password and contact us. Nobody can move your money without your PIN.',
  },
  identity_approved: {
    subject: 'Your account is ready',
    text: 'We have confirmed your identity. You can now get paid and send money.',
  },
  identity_rejected: {
    subject: "We couldn't confirm your identity",
    text: 'Open the app to see what to fix, and try again.',
  },
  money_arrived: {
    subject: 'You received {{cents, usd}}',
    text: '{{cents, usd}} from {{name}} is now in your balance.',
  },
  deposit_reversed: {
    subject: 'A payment of {{cents, usd}} was taken back',
    text: "The sender's bank took back {{cents, usd}} from {{name}}, so it has left your balance.",
  },
  transfer_completed: {
    subject: '{{name}} has your money',
    text: 'Your transfer to {{name}} was delivered. It cost {{cents, usd}} in all.',
  },
  transfer_undelivered: {
    subject: "Your transfer to {{name}} wasn't delivered",
    text: '{{cents, usd}}, fee included, is back in your balance. Open the transfer in the app to see why.',
  },
};

export type NoticeKind = keyof typeof notices;
