import { randomUUID } from 'node:crypto';
import { inBatangas } from '../../support/cards';
import { dollars, invitation, terms } from '../../support/invitations';
import {
  carers,
  holderAlone,
  members,
  ownerAnd,
  privateTo,
  signedIn,
  theOwner,
  viewersOf,
  withPin,
} from './audiences';

const account = ({ accountId }) => ({ accountId });
const theInvitation = (family) => ({ id: family.invitation.id });
const answer = (family) => ({ ...theInvitation(family), timeZone: 'Asia/Manila' });
const request = ({ limitRequest }) => ({ id: limitRequest.id });
const theApproval = ({ approval }) => ({ id: approval.id });
const aMember =
  (more?) =>
  ({ callers }) => ({ id: callers.balance.memberId, ...more });

/** The family is full, so when the owner's turn comes three members leave. */
const withRoom = (input) => async (family, who) => {
  const { owner, allowance, balance, deputy } = family.callers;
  for (const leaver of who === owner ? [allowance, balance, deputy] : [])
    await leaver.post(`/v1/accounts/${family.accountId}/leave`);
  return input(family);
};

const challenge = { wallet: 'google', deviceId: 'pixel', walletAccountId: 'wallet' };

function cardRows(holder) {
  const freezers = { ...ownerAnd(holder), deputy: holder === 'owner' ? 'not_allowed' : 'ok' };
  const card =
    (more?) =>
    ({ callers }) => ({ id: callers[holder].cardId, ...more });
  return [
    ['POST /v1/cards/{id}/freeze', freezers, card()],
    ['POST /v1/cards/{id}/unfreeze', withPin(freezers), card()],
    ['POST /v1/cards/{id}/replace', withPin(holderAlone(holder)), card()],
    ['POST /v1/cards/{id}/page', withPin(holderAlone(holder)), card({ purpose: 'details' })],
    ['POST /v1/cards/{id}/unblock-pin', withPin(holderAlone(holder)), card()],
    ['POST /v1/cards/{id}/wallet', withPin(holderAlone(holder)), card({ challenge })],
    ['PUT /v1/cards/{id}/wallet', holderAlone(holder), card()],
  ];
}

export const familyRows = [
  ['GET /v1/accounts/{accountId}/members', members, account],
  [
    'POST /v1/accounts/{accountId}/members',
    withPin(theOwner),
    withRoom(({ accountId }) => invitation({ accountId, simpleView: true })),
  ],
  ['POST /v1/invitations/{id}/resend', withPin(theOwner), withRoom(theInvitation)],
  ['DELETE /v1/invitations/{id}', theOwner, theInvitation],
  ['POST /v1/invitations/{id}/accept', privateTo('invitee'), answer],
  ['POST /v1/invitations/{id}/decline', privateTo('invitee'), answer],
  ['PATCH /v1/members/{id}', theOwner, aMember(terms({ visibility: 'allowance' }))],
  ['PUT /v1/members/{id}', withPin(theOwner), aMember(terms({ canSend: true }))],
  ['POST /v1/members/{id}/remove', withPin(theOwner), aMember()],
  [
    'POST /v1/accounts/{accountId}/leave',
    { ...members, unverified: 'ok', owner: 'owner_stays' },
    account,
  ],
  [
    'PUT /v1/accounts/{accountId}/simple-view',
    { ...members, unverified: 'ok', owner: 'not_allowed' },
    ({ accountId }) => ({ accountId, on: true }),
  ],

  ['GET /v1/accounts/{accountId}/limit-requests', members, account],
  [
    'POST /v1/accounts/{accountId}/limit-requests',
    { ...members, owner: 'not_allowed' },
    ({ accountId }) => ({ accountId, ...dollars(5_00), reason: 'Medicine' }),
  ],
  [
    'POST /v1/limit-requests/{id}/grant',
    withPin(carers),
    (family) => ({ ...request(family), amountCents: 5_00 }),
  ],
  [
    'POST /v1/members/{id}/extras',
    withPin(theOwner),
    aMember({ ...dollars(5_00), extraId: randomUUID() }),
  ],
  ['POST /v1/limit-requests/{id}/decline', carers, request],
  ['POST /v1/limit-requests/{id}/cover', withPin(carers), ({ bill }) => ({ id: bill.id })],
  ['DELETE /v1/covers/{id}', carers, ({ covered }) => ({ id: covered.id })],
  ['GET /v1/members/{id}/gifts', viewersOf('balance'), aMember()],
  [
    'PUT /v1/members/{id}/recipient',
    withPin(theOwner),
    (family) => aMember({ recipientId: family.recipientId, maySend: true })(family),
  ],
  ['DELETE /v1/members/{id}/recipient', theOwner, aMember()],
  ['DELETE /v1/limit-requests/{id}', privateTo('balance'), request],

  ['POST /v1/accounts/{accountId}/cards', withPin(members), account],
  ...cardRows('owner'),
  ...cardRows('balance'),
  [
    'POST /v1/accounts/{accountId}/plastic-cards',
    // This member already has one.
    { ...withPin(members), balance: 'plastic_exists' },
    ({ accountId }) => ({ accountId, ...inBatangas }),
  ],
  ['GET /v1/cards/{id}/mailing', holderAlone('balance'), ({ plastic: { id } }) => ({ id })],
  ['POST /v1/cards/{id}/activate', withPin(holderAlone('balance')), ({ plastic }) => plastic],
  ['POST /v1/cards/{id}/lost', holderAlone('balance'), ({ plastic: { id } }) => ({ id })],
  ['GET /v1/purchase-approvals', signedIn()],
  ['POST /v1/purchase-approvals/{id}/approve', withPin(privateTo('balance')), theApproval],
  ['POST /v1/purchase-approvals/{id}/refuse', privateTo('balance'), theApproval],
];
