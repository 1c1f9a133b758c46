import { newEmail } from './signing-in';

export const dollars = (minor) => ({ minor, currency: 'USD' });
export const pesos = (minor) => ({ minor, currency: 'PHP' });

export const terms = (changes = {}) => ({
  nickname: 'Nanay',
  monthlyLimit: dollars(200_00),
  canSend: false,
  visibility: 'balance',
  ...changes,
});

export const invitation = (changes = {}) => ({
  email: newEmail(),
  country: 'PH',
  ...terms(changes),
});

export const invite = (owner, changes?) =>
  owner.confirm(`/v1/accounts/${owner.accountId}/members`, invitation(changes));

/** With the PIN. */
export const setTerms = (owner, { memberId }, changes?) =>
  owner.try('PUT', `/v1/members/${memberId}`, {
    ...terms(changes),
    confirmation: { pin: owner.pin },
  });

/** Without the PIN. */
export const narrowTerms = (owner, { memberId }, changes?) =>
  owner.try('PATCH', `/v1/members/${memberId}`, terms(changes));
