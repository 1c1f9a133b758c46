// Who gets what, written from docs/rules.md and docs/family-and-cards.md and never from the code.
//
// stranger    has no session
// expired     is the owner, on a session that has run out
// newcomer    has signed in, and given neither details nor a PIN
// neighbour   owns another account
// invitee     is invited to see everything and send, and has not answered
// removed     could see everything and send
// unverified  will see everything and send, once their identity is approved
// allowance, balance and everything are the levels of member. All but balance may send.
// deputy      gets what `everything` does, unless a row says otherwise

const all = (outcome, ...kinds) => Object.fromEntries(kinds.map((kind) => [kind, outcome]));

const signedOut = ['stranger', 'expired'];
const outsiders = ['newcomer', 'neighbour', 'invitee', 'removed'];
const levels = ['allowance', 'balance', 'everything'];

export const signedIn = (outcome = 'ok') => ({
  ...all('session_expired', ...signedOut),
  ...all(outcome, ...outsiders, 'unverified', ...levels, 'owner'),
});

export const anyone = { ...signedIn(), ...all('ok', ...signedOut) };

/** What is one person's own does not exist for anyone else, the account's owner included. */
export const privateTo = (kind) => ({
  ...signedIn('not_found'),
  deputy: 'not_found',
  [kind]: 'ok',
});

export const members = {
  ...signedIn(),
  ...all('not_found', ...outsiders),
  removed: 'membership_ended',
  unverified: 'verification_pending',
};
export const senders = { ...members, balance: 'not_allowed' };
export const thoseWhoSeeAll = { ...members, ...all('not_allowed', 'allowance', 'balance') };
export const theOwner = { ...members, ...all('not_allowed', ...levels) };

export const carers = { ...theOwner, deputy: 'ok' };

/** One person's card, transfer or transaction shows to them and to those who see everything. */
export const viewersOf = (kind) => ({
  ...members,
  ...all('not_found', 'allowance', 'balance'),
  [kind]: 'ok',
});
export const ownerAnd = (kind) => ({ ...viewersOf(kind), everything: 'not_allowed' });
export const holderAlone = (kind) => ({ ...ownerAnd(kind), owner: 'not_allowed', [kind]: 'ok' });

/** Everyone gives their own PIN, and the newcomer has none to give. */
export const withPin = (audience) => ({ ...audience, newcomer: 'confirmation_required' });
