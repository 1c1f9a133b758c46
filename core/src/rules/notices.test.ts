import { expect, test } from 'vitest';
import { goesBy, noticeKinds } from './notices';

test.each([
  ['money', ['money_arrived', 'deposit_reversed']],
  ['transfers', ['transfer_completed', 'transfer_undelivered', 'plan_due', 'plan_needs_mending']],
  ['purchases', ['purchase_made', 'purchase_declined', 'purchase_refunded', 'member_purchase']],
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
    ],
  ],
  ['identity', ['identity_approved', 'identity_rejected']],
  ['security', []],
])('turning off %s silences only %j', (topic, kinds) => {
  const choices = { [`${topic}.push`]: false };
  expect(noticeKinds.filter((kind) => !goesBy('push', kind, choices))).toEqual(kinds);
});
