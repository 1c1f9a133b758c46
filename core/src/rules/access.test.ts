import { expect, test } from 'vitest';
import { accessRefusal, may } from './access';

test.each([
  [{ role: 'owner', canSend: false }, ['view', 'view_all', 'send']],
  [{ role: 'member', canSend: true }, ['view', 'send']],
  [{ role: 'member', canSend: false }, ['view']],
])('%j may %j', (membership, granted) => {
  const standing = { ...membership, kycState: 'approved' };
  expect(['view', 'view_all', 'send'].filter((act) => may(standing, act))).toEqual(granted);
});

test.each([
  ['none', 'verification_required'],
  ['pending', 'verification_pending'],
  ['rejected', 'verification_required'],
])('an owner whose identity check is %s is refused with %s', (kycState, code) => {
  expect(accessRefusal({ kycState, role: 'owner', canSend: true }, 'view')).toEqual({ code });
});
