import { expect, test } from 'vitest';
import { isSentBy, noticeKinds } from './notifications';

test.each([
  [
    'money',
    [
      'money_arrived',
      'deposit_reversed',
      'credit_given',
      'credit_withdrawn',
      'deposit_held',
      'reward_paid',
      'transfer_arrived',
    ],
  ],
  [
    'transfers',
    [
      'transfer_completed',
      'move_completed',
      'transfer_undelivered',
      'plan_due',
      'plan_needs_mending',
      'plan_ran',
      'transfer_delayed',
      'member_sent',
      'member_send_undone',
      'member_send_completed',
    ],
  ],
  [
    'purchases',
    [
      'purchase_made',
      'purchase_partly_paid',
      'purchase_declined',
      'purchase_refunded',
      'member_purchase',
    ],
  ],
  [
    'family',
    [
      'limit_reached',
      'more_asked',
      'more_granted',
      'more_declined',
      'card_frozen',
      'card_unfrozen',
      'limit_changed',
      'invited',
      'invitation_accepted',
      'invitation_declined',
      'member_left',
      'member_removed',
      'account_closing',
      'balance_too_low',
      'member_not_verified',
      'former_member_left',
      'bill_covered',
      'cover_withdrawn',
      'made_deputy',
      'shared_account_closed',
    ],
  ],
  ['identity', ['identity_approved', 'identity_rejected', 'identity_incomplete']],
  ['security', []],
])('turning off %s silences only %j', (topic, kinds) => {
  const choices = { [`${topic}.push`]: false };
  const silenced = noticeKinds.filter((kind) => !isSentBy('push', kind, choices));
  expect(new Set(silenced)).toEqual(new Set(kinds));
});
