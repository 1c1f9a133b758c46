import { expect, test } from 'vitest';
import { accessRefusal, may } from './access';

const permissions = ['view_own', 'view_balance', 'view_all', 'send', 'manage'];

test.each([
  [{ role: 'owner', canSend: false, visibility: 'allowance' }, permissions],
  [
    { role: 'member', canSend: true, visibility: 'everything' },
    ['view_own', 'view_balance', 'view_all', 'send'],
  ],
  [{ role: 'member', canSend: false, visibility: 'balance' }, ['view_own', 'view_balance']],
  [{ role: 'member', canSend: true, visibility: 'allowance' }, ['view_own', 'send']],
])('%j may %j', (membership, granted) => {
  const access = { ...membership, kycState: 'approved' };
  expect(permissions.filter((act) => may(access, act))).toEqual(granted);
});

test.each([
  ['none', 'verification_required'],
  ['pending', 'verification_pending'],
  ['rejected', 'verification_required'],
])('an owner whose identity check is %s is refused with %s', (kycState, code) => {
  expect(accessRefusal({ kycState, role: 'owner', canSend: true }, 'view_own')).toEqual({ code });
});
