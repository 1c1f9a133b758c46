import type { NoticeKind } from '../../rules/notices';

export const mail = {
  code: {
    sign_in: 'Your sign-in code is {{code}}',
    pin_reset: 'Your PIN reset code is {{code}}',
    email_change: 'Your new-address code is {{code}}',
    text: '{{subject}}.\n\nIt works once, for {{minutes}} minutes. We will never ask you for it, so give it to nobody. If you did not ask for a code, you can ignore this email.',
  },
  receipt: {
    subject: 'Receipt: {{amount}} to {{name}}',
    text: 'Your receipt for sending {{amount}} to {{name}} is attached. Its reference is {{reference}}.',
  },
  invitation: {
    subject: '{{name}} invited you to their Family Account',
    text: '{{name}} would like to share their U.S. dollar account with you, with a card of your own.\n\nOpen this link, and sign in with this email address:\n{{link}}\n\nThe invitation lasts 7 days. If you do not know them, ignore this email.',
  },
};

export const notices = {
  new_sign_in: {
    subject: 'New sign-in to your account',
    text: 'Your account was just signed in to on a new device. If that was not you, change your email password and contact us. Nobody can move your money without your PIN.',
  },
  identity_approved: {
    subject: 'Your account is ready',
    text: 'We have confirmed your identity, so you can start using the app.',
  },
  identity_rejected: {
    subject: "We couldn't confirm your identity",
    text: 'Open the app to see what to fix, and try again.',
  },
  code_needed: {
    subject: 'Your money is waiting for a code',
    text: 'Open the app, and enter the code that our payment partner texts you. Never give it to anyone.',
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
  plan_due: {
    subject: 'Time to send to {{name}}',
    text: 'Your plan is ready. Nothing is sent until you confirm it.',
  },
  plan_needs_mending: {
    subject: 'Your plan is due, and needs a look',
    text: 'Someone in it was deleted or changed. Edit the plan, and then send it.',
  },
  case_answered: {
    subject: 'Support has answered you',
    text: 'Open your case to read the answer.',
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
  card_frozen: {
    subject: '{{name}} froze your card',
    text: 'It is declined everywhere until they unfreeze it.',
  },
  card_unfrozen: {
    subject: '{{name}} unfroze your card',
    text: 'You can use it again, unless you froze it too.',
  },
  limit_changed: {
    subject: '{{name}} changed your monthly limit',
    text: 'Home shows what you can spend now.',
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
  account_closing: {
    subject: '{{name}} is closing their account',
    text: 'Your card for it is cancelled. You can still sign in, and open an account of your own.',
  },
  invited: {
    subject: '{{name}} invited you',
    text: 'They would like to share their account with you, with a card of your own.',
  },
  purchase_made: {
    subject: '{{cents, usd}} at {{merchant}}',
    text: "Paid with your card. If that wasn't you, freeze it now.",
  },
  member_purchase: {
    subject: '{{cents, usd}} at {{merchant}}',
    text: "Paid with {{name}}'s card.",
  },
  purchase_refunded: {
    subject: '{{merchant}} refunded {{cents, usd}}',
    text: 'It is back in the balance.',
  },
  purchase_declined: {
    subject: 'Your card was declined at {{merchant}}',
    text: '{{cents, usd}} was not paid. Open it to see why.',
  },
  pin_changed: {
    subject: 'Your PIN was changed',
    text: "If that wasn't you, freeze your card and contact us at once.",
  },
  pin_reset: {
    subject: 'Your PIN was reset',
    text: "If that wasn't you, open the app on your usual device within 24 hours and undo it. Until then, money can only go to people you have paid before.",
  },
  pin_reset_undone: {
    subject: 'Your old PIN is back',
    text: "The reset was undone, and devices that didn't know your PIN were signed out. Change your email password too.",
  },
  email_changed: {
    subject: 'Your email address was changed',
    text: "You now sign in with the new address. If that wasn't you, contact us at once.",
  },
  access_restored: {
    subject: 'Support restored your access',
    text: "Every device was signed out. If you didn't ask for this, contact us within 24 hours.",
  },
  account_frozen: {
    subject: 'Your account is frozen',
    text: 'No money can leave it for now. Open the app to contact support.',
  },
  account_unfrozen: {
    subject: 'Your account is open again',
    text: 'You can spend and send as before.',
  },
  deletion_requested: {
    subject: "We're deleting your data",
    text: 'Once any transfers and purchases under way have finished, we close your account, erase your data and sign you out.',
  },
  withdraw_again: {
    subject: "Your account can't close yet",
    text: 'Money moved after you asked for deletion, so the balance is no longer zero.',
  },
  credit_taken_back: {
    subject: 'We took back a credit of {{cents, usd}}',
    text: 'The payment that it was for has now come back to you, so you had it twice.',
  },
} satisfies Record<NoticeKind, object>;
