import { randomUUID } from 'node:crypto';
import { gcash } from '../../support/callers';
import { bbva, bdo, spanishBank, usBank, usdcWallet } from '../../support/recipients';
import {
  anyone,
  ownerAnd,
  privateTo,
  senders,
  signedIn,
  thoseWhoSeeAll,
  viewersOf,
  withPin,
  members,
} from './audiences';

const owners = privateTo('owner');

const account = ({ accountId }) => ({ accountId });
const ownersTransfer = ({ transfer }) => ({ id: transfer.id });
const membersTransfer = (family) => ({ id: family.membersTransfer.id });

const ownRecipient = async (who) =>
  (await who.try('POST', '/v1/recipients', gcash)).body.id ?? randomUUID();

const newPlan = async ({ accountId }, who) => ({
  id: randomUUID(),
  accountId,
  sends: [{ recipientId: await ownRecipient(who), targetMinor: 500_00 }],
  repeat: 'weekly',
  startsOn: '2027-04-01',
  timeZone: 'Asia/Manila',
});

async function quotedPlan({ callers, occurrence }) {
  const { items } = await callers.owner.post(`/v1/plans/${occurrence.id}/quotes`, occurrence);
  return { ...occurrence, quoteIds: items.map(({ id }) => id) };
}

export const sendingRows = [
  ['GET /v1/rates', signedIn(), () => ({ currency: 'PHP' })],
  ['GET /v1/rate-alerts', signedIn()],
  ['POST /v1/rate-alerts', signedIn(), () => ({ currency: 'PHP', rate: '59.5' })],
  ['DELETE /v1/rate-alerts/{id}', owners, ({ rateAlert: { id } }) => ({ id })],
  [
    'GET /v1/accounts/{accountId}/overview',
    members,
    ({ accountId }) => ({ accountId, month: '2027-03' }),
  ],

  ['GET /v1/recipients', signedIn()],
  ['GET /v1/institutions', anyone, () => ({ currency: 'PHP' })],
  ['GET /v1/price', anyone, () => ({ currency: 'PHP', sourceCents: '500' })],
  ...[gcash, bdo, spanishBank, usBank, usdcWallet].map((recipient) => [
    'POST /v1/recipients',
    signedIn(),
    () => recipient,
  ]),
  [
    'PATCH /v1/recipients/{id}',
    owners,
    ({ recipientId: id }) => ({ id, name: 'Luz', country: 'PH' }),
  ],
  ['PUT /v1/recipients/{id}', withPin(owners), ({ recipientId: id }) => ({ id, ...bbva })],
  [
    'POST /v1/recipients/{id}/accepted-name',
    { ...owners, owner: 'recipient_changed' },
    ({ recipientId: id }) => ({ id, checkId: 'of-another-name' }),
  ],
  ['DELETE /v1/recipients/{id}', owners, ({ recipientId: id }) => ({ id })],

  ['GET /v1/recent-sends', signedIn()],
  ['GET /v1/accounts/{accountId}/maximum-send', senders, account],
  [
    'POST /v1/quotes',
    senders,
    async ({ accountId }, who) => ({
      accountId,
      recipientId: await ownRecipient(who),
      sourceCents: 5_00,
    }),
  ],
  // To the owner's recipient.
  [
    'POST /v1/quotes',
    { ...senders, allowance: 'not_found', everything: 'not_found' },
    ({ accountId, recipientId }) => ({ accountId, recipientId, targetMinor: 500_00 }),
  ],
  [
    'POST /v1/transfers',
    withPin(owners),
    ({ quote }) => ({ id: randomUUID(), quoteId: quote.id, note: 'For rent' }),
  ],
  ['GET /v1/transfers/{id}', viewersOf('owner'), ownersTransfer],
  ['GET /v1/transfers/{id}', viewersOf('allowance'), membersTransfer],
  ['GET /v1/transfers/{id}/receipt', viewersOf('owner'), ownersTransfer],
  ['POST /v1/transfers/{id}/tracking-link', privateTo('allowance'), membersTransfer],
  ['DELETE /v1/transfers/{id}/tracking-link', owners, ownersTransfer],
  ['POST /v1/transfers/{id}/cancel', ownerAnd('owner'), ownersTransfer],
  ['POST /v1/transfers/{id}/cancel', ownerAnd('allowance'), membersTransfer],
  ['POST /v1/challenges/{id}/codes', owners, ({ challenge: { id } }) => ({ id })],
  ['POST /v1/challenges/{id}/answers', owners, ({ challenge }) => challenge],

  ['GET /v1/accounts/{accountId}/plans', senders, account],
  ['PUT /v1/plans/{id}', withPin(senders), newPlan],
  // A plan that waits for pay would tell of deposits.
  [
    'PUT /v1/plans/{id}',
    withPin(thoseWhoSeeAll),
    async (family, who) => ({
      ...(await newPlan(family, who)),
      repeat: 'payday',
      aboveCents: 100_00,
    }),
  ],
  // Over the owner's plan.
  [
    'PUT /v1/plans/{id}',
    withPin({ ...senders, allowance: 'invalid_input', everything: 'invalid_input' }),
    async (family, who) => ({ ...(await newPlan(family, who)), id: family.occurrence.id }),
  ],
  ['PUT /v1/plans/{id}/paused', owners, ({ occurrence: { id } }) => ({ id, on: true })],
  ['POST /v1/plans/{id}/skip', owners, ({ occurrence }) => occurrence],
  ['POST /v1/plans/{id}/undo-skip', owners, ({ occurrence }) => occurrence],
  ['POST /v1/plans/{id}/quotes', owners, ({ occurrence }) => occurrence],
  ['POST /v1/plans/{id}/transfers', withPin(owners), quotedPlan],
  ['DELETE /v1/plans/{id}', owners, ({ occurrence: { id } }) => ({ id })],
];
