export const mail = {
  code: {
    subject: 'Your sign-in code is {{code}}',
    text: 'Your sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes. We will never ask you for it, so give it to nobody. If you did not ask for a code, you can ignore this email.',
  },
  invitation: {
    subject: '{{name}} invited you to their Family Account',
    text: '{{name}} would like to share their U.S. dollar account with you, with a card of your own.\n\nOpen this link, and sign in with this email address:\n{{link}}\n\nThe invitation lasts 7 days. If you do not know them, ignore this email.',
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
  limit_reached: {
    subject: "{{name}}'s card was declined",
    text: 'A purchase was {{cents, usd}} over their monthly limit. You can add that for this month.',
  },
  more_asked: {
    subject: '{{name}} asks for {{cents, usd}} more',
    text: 'You can add it to their limit for this month, or say no.',
  },
  more_granted: {
    subject: '{{name}} added {{cents, usd}} for this month',
    text: 'If your card was declined, try it again now.',
  },
  more_declined: {
    subject: "{{name}} couldn't add more this time",
    text: 'Your monthly limit stays as it is.',
  },
  invitation_accepted: {
    subject: '{{name}} joined your account',
    text: 'They can order their card once their identity is confirmed.',
  },
  invitation_declined: {
    subject: '{{name}} declined your invitation',
    text: 'Their place in your account is free again.',
  },
  member_left: {
    subject: '{{name}} left your account',
    text: 'Their card is cancelled. What they spent stays in your activity.',
  },
  member_removed: {
    subject: "You are no longer on {{name}}'s account",
    text: 'Your card for it is cancelled. You can still sign in, and open an account of your own.',
  },
};

export type NoticeKind = keyof typeof notices;
