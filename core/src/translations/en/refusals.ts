import type { RefusalCode } from '../../refusals';

export const refusals: Record<RefusalCode, string> = {
  invalid_input: 'Some details need fixing.',
  not_json: 'The request must be JSON.',
  bad_signature: "The webhook's signature is wrong.",
  https_required: 'Use HTTPS.',
  not_in_that_state: 'Nothing has that id, or it is not in a state for that.',
  code_wrong: 'That code is wrong or has expired. Check it, or ask for a new one.',
  session_expired: 'Your session has ended. Sign in again.',
  confirmation_required: 'Confirm this with your PIN.',
  pin_wrong: 'Wrong PIN. Tries left: {{triesLeft}}.',
  pin_locked: 'Too many wrong PINs. Try again after {{until, moment}}.',
  biometrics_unknown: "Biometrics didn't work on this phone. Use your PIN.",
  not_allowed: "The account's owner hasn't allowed this for you.",
  verification_pending: 'Verification in progress.',
  verification_required: 'Verify your identity first.',
  account_frozen: 'This account is frozen, so no money can leave it. Contact support.',
  not_found: "We couldn't find that.",
  identity_already_submitted: 'We already have your details.',
  contact_unconfirmed: 'Enter the code from our payment partner first.',
  challenge_over: 'This is no longer waiting for a code.',
  codes_locked:
    'Too many codes were tried or asked for. Try again later. If this goes on, reset your PIN.',
  quote_expired: 'That rate has expired. Nothing was sent.',
  quote_used: 'That quote was already sent.',
  recipient_changed: "This recipient's details have changed. Nothing was sent.",
  not_cancellable: "This transfer is no longer pending, so it can't be cancelled.",
  too_large: 'That is too much data for one request.',
  too_many_recipients: 'You can save up to {{most}} recipients. Delete one first.',
  too_many_plans: 'You can have up to {{most}} plans. Delete one first.',
  occurrence_over: 'This one was already sent or skipped.',
  plan_changed: 'This plan has changed, so nothing was sent. Open it again.',
  case_answered: 'This case already has that answer.',
  too_late_to_report:
    'Problems can be reported here for {{days}} days. For anything older, contact support from Help.',
  amount_too_small: 'The least you can send is {{minCents, usd}}.',
  amount_too_large: 'The most you can send at once is {{maxCents, usd}}.',
  institution_unlisted: "We can't send to this bank or wallet yet. Ask them for another account.",
  account_number_unpayable:
    "We can't send to an account number of this length. Check it with them.",
  corridor_paused: 'Sending in this currency is paused for now. Try again later.',
  partner_unavailable: "We couldn't reach our payment partner. Try again in a moment.",
  insufficient_balance: 'Insufficient balance (fee {{feeCents, usd}}).',
  daily_cap:
    'This is over your 24-hour limit. You can send {{leftCents, usd}} now, and more after {{freesAt, moment}}.',
  monthly_limit: 'With fees, this is over your monthly limit. You have {{leftCents, usd}} left.',
  frozen_by_owner: "The account's owner froze this card, and only they can unfreeze it.",
  card_not_ready: 'This card is still being made. Try again in a moment.',
  plastic_exists:
    'You already have a plastic card, or one is on its way. You can have one at a time.',
  card_cancelled: 'This card was cancelled.',
  issuer_unavailable: "We couldn't reach the card's bank. Try again in a moment.",
  family_full: 'An account has at most 5 members, counting you and open invitations.',
  invitation_expired: 'This invitation has expired. Ask for a new one.',
  owner_stays: "The owner can't be removed from their own account.",
  request_answered: 'This request was already answered, or its month is over.',
  proof_wrong: "That date of birth and ID number don't match what you gave us.",
  reset_hold:
    'Your PIN was just reset. To keep your money safe, this has to wait until {{until, moment}}.',
  email_taken: 'That address already has a sign-in of its own.',
  leaving: "You've asked us to delete your data, so this isn't possible any more.",
  withdraw_first: 'Withdraw the {{leftCents, usd}} in your account first.',
  balance_owed: 'Your balance is below zero. Add {{owedCents, usd}} first.',
  rates_unavailable: 'Rates unavailable, try again',
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  verification_unavailable: "We couldn't send your details for checking. Try again in a moment.",
  too_many_requests: 'Too many tries. Try again after {{until, moment}}.',
  credit_too_large: 'The most that this case can be credited now is {{maxCents, usd}}.',
  membership_ended: 'You are no longer on this account.',
  changed_elsewhere:
    'This was just changed on another device, so nothing was saved. Check it, and try again.',
  currency_changed:
    'This recipient now receives another currency. Nothing was sent. Enter the amount again.',
  needs_second_operator: 'Another operator must approve this, from their own login.',
  case_credited: 'This case already has a credit.',
  already_closed: 'Your account has already closed.',
  too_many_open_requests:
    'You already have {{most}} requests waiting for an answer. Withdraw one first.',
  plan_over_daily_cap:
    'This plan could never be sent, because the most you can send in a day is {{maxCents, usd}}.',
  agreements_needed: 'Accept the agreements first. You can find them in Settings.',
  agreements_changed: 'An agreement has just changed. Read it, and accept again.',
  identity_refused:
    "Our payment partner can't offer you an account. Contact support if you think that this is a mistake.",
  details_refused:
    "Our payment partner can't accept these details. It doesn't serve every country and state. If they are right, contact support.",
  card_refused:
    "The card's bank couldn't approve you for a card. The rest of your account works as before. Check your address in Settings, or contact support.",
  name_unconfirmed:
    "Their bank has another name for this account. Check that it's the right person.",
  name_check_pending: 'We are checking the name with their bank. You can send once it answers.',
  account_invalid: "Their bank or wallet doesn't know this account. Check the number with them.",
  partner_refused: "Our payment partner can't do this. Contact support.",
  amount_out_of_range: 'That amount is too small or too large for this way of paying.',
  problem_on_our_side: 'Something is wrong on our side, and we have been alerted. Try again later.',
  corridor_off: "We don't send this currency at the moment.",
  bank_code_wrong: "That isn't the code. Tries left: {{triesLeft}}.",
  debits_stopped:
    "Adding money from a bank is stopped, because your bank says that a debit wasn't authorized.",
  bank_not_proved: 'This bank is not ready to use.',
  debit_sent: 'This has already gone to your bank. Once it arrives, you can withdraw it for free.',
  too_many_banks:
    'You can link {{most}} banks a year. Your bank can still send money to your details under Receive.',
  debit_limit:
    'The most you can add now is {{leftCents, usd}}. The limit is {{dailyLimitCents, usd}} in any 24 hours.',
  jar_not_empty: 'Take its money out before you delete this jar.',
  too_many_jars: 'You can have up to {{most}} jars.',
  too_much_to_move: 'There is only {{maxCents, usd}} to move.',
  too_many_alerts: 'You can have up to {{most}} rate alerts. Delete one first.',
  plan_too_costly:
    'It came to {{costCents, usd}}, which is more than the {{maxCents, usd}} that you allowed.',
  plan_needs_code:
    "European rules ask for a texted code for each transfer, so it can't go by itself.",
  approval_over:
    "That purchase has already been answered, or its time ran out. Check the shop's page before you pay again.",
  frozen_by_deputy: "A deputy froze this card. They or the account's owner can unfreeze it.",
  over_own_limit:
    'That is more than the {{leftCents, usd}} left of your own monthly limit. Only the owner can give more.',
  cover_used: 'That bill has already been paid.',
  recipient_linked: 'That recipient is already linked to another member.',
  passkey_unknown: "That passkey didn't work. It may have been removed from your account.",
  too_many_passkeys: 'You can have up to {{most}} passkeys. Remove one first.',
  app_outdated:
    'This version of the app is too old. Update it to go on. Your money is not affected.',
  unknown: "That wasn't possible, and nothing was changed. Updating the app may help.",
};
