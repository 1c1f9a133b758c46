import type { NoticeKind } from '../../rules/notifications';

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
  closedAccount: {
    subject: 'We are holding {{cents, usd}} for you',
    text: 'Money reached your Family Account after you closed it. It now holds {{cents, usd}} in U.S. dollars, which is yours.\n\nTo claim it, write to {{supportEmail}} from this address, or call {{supportPhone}}. We will check who you are, and pay it to an account that you choose.\n\nIf your pay still goes to the closed account, give your employer your new details.',
  },
  statement: {
    subject: 'Your {{month, month}} statement',
    text: "Your statement for {{month, month}} is attached. Its closing balance is {{cents, usd}}.\n\nIt covers the month in U.S. Central time, as our bank requires. The statements in the app use your own time zone, so a payment near midnight at the month's end can fall in another month there.",
  },
  authorization: {
    subject: 'Your authorization to add {{cents, usd}} from your bank',
    text: 'You gave this authorization on {{when}}. Keep this copy.',
  },
  planAuthorization: {
    subject: 'Your authorization for an automatic plan',
    rights:
      'To stop a payment, skip it or pause the plan in the app before it goes, or contact us at least three business days before, at {{supportPhone}} or {{supportEmail}}.\n\nYou have a right to notice of each payment whose amount varies. You have chosen a maximum instead: a payment above it is not made until you confirm it. You get a receipt for every transfer.',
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
    text: 'Open the app to see what you can do next.',
  },
  code_needed: {
    subject: 'Your money is waiting for a code',
    text: 'Open the app in the next few minutes, and enter the code that our payment partner texts you. Never give it to anyone.',
  },
  money_arrived: {
    subject: 'You received {{cents, usd}}',
    text: '{{cents, usd}} from {{name}} is now in your balance.',
  },
  deposit_reversed: {
    subject: 'A payment of {{cents, usd}} was taken back',
    text: "{{cents, usd}} from {{name}} went back to the sender's bank, so it is not in your balance.",
  },
  transfer_completed: {
    subject: '{{name}} has your money',
    text: 'Your transfer to {{name}} was delivered. It cost {{cents, usd}} in all.',
  },
  move_completed: {
    subject: '{{amount, money}} has arrived',
    text: 'It is in your own bank account or wallet.',
  },
  transfer_undelivered: {
    subject: "Your transfer to {{name}} wasn't delivered",
    text: '{{amount, money}}, fee included, is back in your balance. Open the transfer in the app to see why.',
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
    text: 'A purchase was {{cents, usd}} over their monthly limit. Open the app to cover it, and to see any later tries.',
  },
  more_asked: {
    subject: '{{name}} asks for {{amount, money}} more',
    text: 'You can add it to their limit for this month, or say no.',
  },
  more_granted: {
    subject: '{{name}} added {{amount, money}} for this month',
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
    subject: '{{amount, money}} at {{merchant}}',
    text: "Paid with your card. If that wasn't you, freeze it now.",
  },
  member_purchase: {
    subject: '{{cents, usd}} at {{merchant}}',
    text: "Paid with {{name}}'s card.",
  },
  purchase_refunded: {
    subject: '{{merchant}} refunded {{amount, money}}',
    text: 'It is back in the balance.',
  },
  purchase_declined: {
    subject: 'Your card was declined at {{merchant}}',
    text: '{{amount, money}} was not paid. {{why}}',
  },
  pin_changed: {
    subject: 'Your PIN was changed',
    text: "If that wasn't you, freeze your card and contact us at once.",
  },
  pin_reset: {
    subject: 'Your PIN was reset',
    text: "If that wasn't you, open the app within 24 hours and undo it with your old PIN. Until then, money can only go to people you have paid before.",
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
    text: 'Once any transfers, purchases and disputes have finished, we close any account of your own, erase your data and sign you out. Move your direct deposits elsewhere now. Until it closes, you can change your mind in the app.',
  },
  withdraw_again: {
    subject: "Your account can't close yet",
    text: 'Money moved after you asked for deletion, so the balance is no longer zero.',
  },
  credit_taken_back: {
    subject: 'We took back a credit of {{amount, money}}',
    text: 'The payment that it was for has now come back to you, so you had it twice.',
  },
  deposit_held: {
    subject: 'A payment of {{cents, usd}} is held',
    text: '{{cents, usd}} from {{name}} needs a check, and is not in your balance for now. Open it to contact support.',
  },
  reward_paid: {
    subject: 'You earned {{cents, usd}} in rewards',
    text: "Last month's rewards are now in your balance.",
  },
  credit_given: {
    subject: 'Support paid back {{amount, money}}',
    text: 'It is in the balance. Open it to see what it was for.',
  },
  credit_withdrawn: {
    subject: 'Support took back a credit of {{amount, money}}',
    text: 'The payment that it was for has now come back by itself, so the account had it twice.',
  },
  balance_corrected_up: {
    subject: 'We added {{cents, usd}} to your balance',
    text: 'This corrects a mistake in our records. You do not need to do anything.',
  },
  balance_corrected_down: {
    subject: 'We took {{cents, usd}} from your balance',
    text: 'This corrects a mistake in our records. If you want to know more, or think that it is wrong, open it and tap Report a problem.',
  },
  transfer_delivered_late: {
    subject: '{{name}} got your transfer after all',
    text: "Our payment partner delivered it after we had given you {{cents, usd}} back, so don't send it again. We have not charged you for it, and will tell you if we do.",
  },
  transfer_delayed: {
    subject: 'Your transfer to {{name}} is delayed',
    text: "We are following it up, so don't send it again. If it isn't delivered, you get all {{amount, money}} back.",
  },
  member_sent: {
    subject: '{{name}} sent {{cents, usd}}',
    text: 'It goes to {{recipient}}. That amount includes the fee, and came from your balance.',
  },
  member_send_undone: {
    subject: "{{name}}'s transfer was not delivered",
    text: 'The {{cents, usd}} for {{recipient}} is back in your balance.',
  },
  balance_too_low: {
    subject: "{{name}}'s card was declined: your balance is too low",
    text: 'They tried to pay {{cents, usd}} at {{merchant}}. Add money, and they can try again.',
  },
  member_not_verified: {
    subject: "We couldn't confirm {{name}}'s identity",
    text: "They can't use the account for now. Their app tells them what they can do next.",
  },
  former_member_left: {
    subject: 'A member left your account',
    text: 'They had their data deleted, so we no longer show their name. What they spent stays in your activity.',
  },
  shared_account_closed: {
    subject: 'An account that you shared has closed',
    text: 'Its owner closed it, and your card for it is cancelled. You can still sign in, and open an account of your own.',
  },
  recipient_added: {
    subject: '{{name}} was added to your recipients',
    text: "This was done on a device that has never given your PIN. If it wasn't you, sign that device out and delete the recipient.",
  },
  recipient_renamed: {
    subject: 'Your recipient {{name}} was edited',
    text: "This was done on a device that has never given your PIN. If it wasn't you, sign that device out and check your recipients.",
  },
  recipient_deleted: {
    subject: '{{name}} was deleted from your recipients',
    text: "This was done on a device that has never given your PIN. If it wasn't you, sign that device out and check your recipients.",
  },
  deletion_withdrawn: {
    subject: 'Your account stays open',
    text: 'Your request for deletion was withdrawn, or its payout did not go. Nothing was erased. You can order a new card, and invite your family again. Any money from your jars is now in your balance.',
  },
  closing_payout_waiting: {
    subject: '{{cents, usd}} goes to {{name}} in 48 hours',
    text: "It is all that your account holds, and the account then closes. If you didn't ask for this, open it and cancel it now.",
  },
  late_transfer_charged: {
    subject: 'We charged {{cents, usd}} for the transfer to {{name}}',
    text: 'They got the money after we had refunded it to you, so we took it from your balance again. There is no fee.',
  },
  identity_incomplete: {
    subject: 'We need a little more to confirm your identity',
    text: "Open the app to see what is missing. You don't have to start again. Until it is done, no money can be spent or sent.",
  },
  partner_login_needed: {
    subject: 'Confirm a code to keep receiving euros',
    text: 'European rules ask for a texted code about every six months. Open the app to get yours.',
  },
  deposit_needs_answer: {
    subject: '{{cents, usd}} is waiting for your answer',
    text: 'We have a question about the wallet that sent it. Open it, and answer in the app.',
  },
  card_not_issued: {
    subject: "Your card couldn't be made",
    text: "The card's bank didn't accept the order. The rest of your account works as before. Support can tell you more.",
  },
  contact_details_changed: {
    subject: 'Your address or phone number was changed',
    text: "If that wasn't you, contact us at once.",
  },
  member_send_completed: {
    subject: 'A transfer from your account reached {{name}}',
    text: 'A member of your family sent it. It cost {{cents, usd}} in all.',
  },
  bank_added: {
    subject: 'You linked {{name}}',
    text: "Within two business days, a small payment with a code will show at that bank. Type the code in the app. If this wasn't you, change your PIN.",
  },
  bank_failed: {
    subject: "We couldn't reach {{name}}",
    text: "Our payment with your code didn't arrive. Check the numbers, and link the bank again.",
  },
  debit_returned: {
    subject: '{{cents, usd}} from {{name}} is not in your balance',
    text: "The debit was not paid, or your bank took it back. Open the app to see why. We won't try again unless you ask.",
  },
  plan_coming: {
    subject: 'Your plan goes on {{day, day}}',
    text: 'It is for {{name}}, and goes by itself. To stop it this time, open it and skip it.',
  },
  plan_coming_short: {
    subject: 'You are {{cents, usd}} short for your plan',
    text: 'Your plan for {{name}} goes by itself on {{day, day}}. Add money before then, or skip it.',
  },
  plan_ran: {
    subject: 'Your plan went by itself',
    text: 'It took {{cents, usd}} from the balance, for {{name}}.',
  },
  plan_lacks_money: {
    subject: 'Your plan is waiting for {{cents, usd}} more',
    text: 'Nothing has gone to {{name}} yet. For three days from when it was due, we try again each time that money comes.',
  },
  plan_balance_low: {
    subject: 'Your plan is waiting for money',
    text: "The family's balance is too low, so nothing has gone to {{name}} yet. For three days from when it was due, we try again when money arrives.",
  },
  plan_delayed: {
    subject: 'Your plan is delayed',
    text: "Nothing has gone to {{name}} yet, because our payment partner can't take it right now. We keep trying, and will tell you.",
  },
  plan_too_costly: {
    subject: 'Your plan needs your OK',
    text: 'It now comes to {{cents, usd}}, which is more than you allowed. Nothing goes to {{name}} until you confirm it.',
  },
  plan_may_have_gone: {
    subject: 'Your plan may already have been sent',
    text: 'After a technical problem, we cannot tell whether your plan recently went to {{name}}. We paused it, so that nobody is paid twice. Ask whether the money arrived before you resume it.',
  },
  plan_needs_tap: {
    subject: "Your plan couldn't go by itself",
    text: 'Nothing has gone to {{name}}. Open it to see why, and to send it yourself.',
  },
  plan_authorization_ended: {
    subject: 'Your plan is no longer automatic',
    text: 'A recipient in it was changed or deleted, or you may no longer send from this account. Nothing goes by itself until you authorize it again.',
  },
  rate_reached: {
    subject: 'A dollar now buys {{buys, rate}}',
    text: 'You asked us to tell you. Rates keep moving, so check the price before you send.',
  },
  purchase_partly_paid: {
    subject: 'Only {{amount, money}} was paid at {{merchant}}',
    text: 'That was all that your card could spend. The shop asks for the rest in another way.',
  },
  purchase_needs_approval: {
    subject: 'Are you paying {{amount, money}} at {{merchant}}?',
    text: 'Open the app in the next few minutes to approve or refuse it.',
  },
  dispute_credited: {
    subject: '{{amount, money}} is back while we look into it',
    text: 'This credit for {{merchant}} is provisional. If the charge turns out to be right, we tell you before we take it back.',
  },
  dispute_won: {
    subject: 'You won your dispute with {{merchant}}',
    text: 'The {{amount, money}} is in the balance, and stays there.',
  },
  dispute_lost: {
    subject: 'The charge at {{merchant}} stands',
    text: 'The card network did not reverse it. Write to us in your case to see what was relied on, or to add something.',
  },
  dispute_credit_ends: {
    subject: 'The charge at {{merchant}} stands',
    text: 'We will take back the provisional {{amount, money}} on {{day, day}}. Write to us in your case to see what was relied on, or to add something.',
  },
  dispute_credit_ended: {
    subject: 'We took back the provisional {{amount, money}}',
    text: 'The charge at {{merchant}} stands, as we told you.',
  },
  plastic_ordered: {
    subject: 'You ordered a plastic card',
    text: "We tell you when it is in the mail. If this wasn't you, change your PIN and contact us.",
  },
  plastic_shipped: {
    subject: 'Your plastic card is on its way',
    text: 'When it comes, activate it in the app.',
  },
  plastic_renewed: {
    subject: 'A new plastic card is coming',
    text: 'Yours expires soon, so we are posting a new one to the address in your profile, for free. When it comes, activate it in the app.',
  },
  card_renewed: {
    subject: 'Your card has a new expiry date',
    text: 'Its number is the same, but its date and security code are new. Update them where the card is saved.',
  },
  card_pin_blocked: {
    subject: "Your card's PIN is blocked",
    text: "It was typed wrongly too many times. Unblock it in the app. If that wasn't you, freeze the card.",
  },
  plan_coming_costly: {
    subject: 'Your plan may need your OK on {{day, day}}',
    text: "At today's rate, your plan for {{name}} costs more than you allow. It goes by itself only if the rate improves or you allow more.",
  },
  plastic_cancelled: {
    subject: 'Your plastic card is cancelled',
    text: 'Nobody can use it now. You can order a new one in the app.',
  },
  bill_covered: {
    subject: '{{name}} is covering your bill at {{merchant}}',
    text: "Pay the {{amount, money}} again with the same card, within 48 hours. It won't use your allowance.",
  },
  cover_withdrawn: {
    subject: 'Your bill at {{merchant}} is no longer covered',
    text: 'A payment there now counts toward your allowance.',
  },
  transfer_arrived: {
    subject: '{{name}} sent you {{amount, money}}',
    text: 'It has arrived in your own bank account or wallet.',
  },
  made_deputy: {
    subject: 'You are now a deputy',
    text: "You will hear of the family's requests and declines, and can answer them. What you give counts toward your own monthly limit.",
  },
  deputy_gave: {
    subject: '{{name}} gave a member {{cents, usd}} more',
    text: "It is for this month, and counts toward {{name}}'s own limit.",
  },
  deputy_covered: {
    subject: '{{name}} covered a bill of {{cents, usd}}',
    text: 'You can take it back until it is paid.',
  },
  deputy_declined: {
    subject: "{{name}} said no to a member's request",
    text: 'You can still give extra yourself.',
  },
  deputy_withdrew: {
    subject: '{{name}} is no longer covering a bill of {{cents, usd}}',
    text: 'Nothing was paid.',
  },
  deputy_froze: {
    subject: "{{name}} froze a member's card",
    text: 'You can unfreeze it in Family.',
  },
  deputy_unfroze: {
    subject: "{{name}} unfroze a member's card",
    text: 'It can be used again.',
  },
  passkey_added: {
    subject: 'A passkey was added to your account',
    text: "It can sign in and confirm payments. If that wasn't you, contact us at once.",
  },
  transfer_in_review: {
    subject: 'We are checking your transfer to {{name}}',
    text: "To protect you, the {{amount, money}} won't leave until our team has checked it. We may call you, but we never ask for your PIN or a code. If you didn't send it, cancel it and contact us at once.",
  },
} satisfies Record<NoticeKind, object>;
