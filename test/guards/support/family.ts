import { randomUUID } from 'node:crypto';
import { approvedPerson, sampleIdentity } from '@family/dev';
import { addMoney, provedBank } from '../../support/banks';
import { caller } from '../../support/callers';
import { activePlastic, onlinePurchase, printedLast4 } from '../../support/cards';
import { cover, declinedBill, makeDeputy } from '../../support/deputies';
import { dollars, invite } from '../../support/invitations';
import { jarWith } from '../../support/jars';
import { inbox, signIn } from '../../support/signing-in';

export const SPANISH_PHONE = '+34612345678';
const timeZone = 'Asia/Manila';
const trusted = { visibility: 'everything', canSend: true } as const;
const monthlyLimitCents = 200_00;

/** One family with one of everything that a request can name, and each kind of caller. */
export async function oneFamily(api) {
  const { url, person, member } = api;
  // In the EU, so that a send waits for the owner's code.
  const { email } = await approvedPerson(api.world, {
    identity: { country: 'ES', phone: SPANISH_PHONE },
  });
  const owner = await person({ email, balanceCents: 900_00 });
  const removed = await member(owner, trusted);
  await owner.confirm(`/v1/members/${removed.memberId}/remove`);
  const invitee = await person();
  const joined = await members(api, owner);
  const { body: invitation } = await whileAway(api, joined.balance, () =>
    invite(owner, { email: invitee.email, ...trusted }),
  );

  const deputy = await whileAway(api, joined.balance, () =>
    whileAway(api, joined.allowance, () => member(owner)),
  );
  await makeDeputy(owner, deputy, { canSend: true });
  await deputy.confirm('/v1/sessions/current/pin');

  const callers = {
    stranger: caller(url),
    newcomer: await signIn(url),
    neighbour: await person({ balanceCents: 50_00 }),
    invitee,
    removed,
    ...joined,
    deputy,
    owner,
  };
  const bank = await provedBank(api.world, owner);
  await owner.post(`/v1/accounts/${owner.accountId}/receiving-details`, { rail: 'ach_wire' });
  const challenge = await challengedSend(api, callers.everything);
  const things = await thingsOf(callers);
  const { body: debit } = await addMoney(owner, bank, 5_00);
  const plasticId = await activePlastic(api.world, callers.balance);
  const plastic = { id: plasticId, last4: await printedLast4(api.world, plasticId) };
  const approval = await onlinePurchase(callers.balance, 5_00);
  const covered = await declinedBill(owner, callers.allowance, 300_00);
  await cover(deputy, covered);
  const bill = await declinedBill(owner, callers.balance, 300_00);
  const expired = await expiredSession(api, owner);
  return {
    url,
    callers: { ...callers, expired },
    invitation,
    challenge,
    bank,
    debit,
    plastic,
    approval,
    covered,
    bill,
    ...things,
  };
}

async function members(api, owner) {
  const everything = await api.member(owner, { monthlyLimitCents, ...trusted });
  // A session's first right PIN is recorded, which would look like a change by a refused call.
  await everything.confirm('/v1/me/export');
  return {
    unverified: await unverifiedMember(api, owner),
    allowance: await api.member(owner, {
      monthlyLimitCents,
      visibility: 'allowance',
      canSend: true,
    }),
    balance: await api.member(owner, { monthlyLimitCents, visibility: 'balance', canSend: false }),
    everything,
  };
}

async function unverifiedMember({ url, world }, owner) {
  const who = await signIn(url);
  const { body } = await invite(owner, { email: who.email, ...trusted });
  await who.post(`/v1/invitations/${body.id}/accept`, { timeZone });
  await who.post('/v1/identity', sampleIdentity);
  await world.behave({ identity: 'wait' });
  return { ...who, pin: sampleIdentity.pin };
}

/** An account seats five and the invitee is the sixth, so a member steps out for a moment. */
async function whileAway({ world: { services } }, { memberId }, act) {
  const setState = (state) =>
    services.db.updateTable('memberships').set({ state }).where('id', '=', memberId).execute();
  await setState('removed');
  return act().finally(() => setState('active'));
}

async function challengedSend({ url, world }, sender) {
  const { id } = await sender.send({ sourceCents: 5_00 });
  await world.advance(15);
  const [{ subject }] = await inbox(url, SPANISH_PHONE);
  return { id, code: subject.slice(-6) };
}

async function thingsOf({ owner, allowance, balance }) {
  const { accountId, pin } = owner;
  const transfer = await owner.send({ sourceCents: 100_00 });
  const { recipientId } = transfer;
  const plan = await owner.put(`/v1/plans/${randomUUID()}`, {
    accountId,
    sends: [{ recipientId, sourceCents: 5_00 }],
    repeat: 'weekly',
    timeZone,
    confirmation: { pin },
  });
  await balance.post(`/v1/accounts/${accountId}/limit-requests`, {
    ...dollars(5_00),
    reason: 'Rice',
  });
  return {
    accountId,
    recipientId,
    transfer,
    transaction: (await owner.activity('?type=send')).find(({ refId }) => refId === transfer.id),
    deposit: (await owner.activity('?type=receive'))[0],
    jar: await jarWith(owner, 10_00),
    rateAlert: await owner.post('/v1/rate-alerts', { currency: 'PHP', rate: '58' }),
    membersTransfer: await allowance.send({ sourceCents: 5_00 }),
    quote: await owner.quote({ sourceCents: 5_00 }),
    occurrence: { id: plan.id, occurrenceId: plan.occurrenceId },
    limitRequest: (await owner.limitRequests())[0],
    device: (await owner.get('/v1/sessions')).items[0],
  };
}

/** One of the owner's, which has just run out and is not yet swept away. */
async function expiredSession({ url, world: { services } }, { email, pin }) {
  const session = await signIn(url, email, 'Old phone');
  await services.db
    .updateTable('sessions')
    .set({ expiresAt: services.clock.now() })
    .where('deviceName', '=', 'Old phone')
    .execute();
  return { ...session, pin };
}
