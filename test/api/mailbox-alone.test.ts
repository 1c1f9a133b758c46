import { randomUUID } from 'node:crypto';
import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { readCard } from '../support/cards';
import { contractRoutes } from '../support/contract-routes';
import { dollars, invite, narrowTerms } from '../support/invitations';
import { byId, outcome } from '../support/outcomes';
import { makePlan } from '../support/plans';
import { bdo } from '../support/recipients';
import { NEW_PIN, resetPin, tryPin } from '../support/security';
import { latestCode, newEmail, signIn } from '../support/signing-in';

const { world, url, family } = await startApi();

/** A family with something at stake behind every guard, and a new session that lacks the PIN. */
async function freshSignInAs(whom) {
  const { maria, nanay } = await family({ canSend: true, visibility: 'allowance' });
  const holder = { owner: maria, member: nanay }[whom];
  const sent = await holder.send({ sourceCents: 10_00 });
  await world.advance(15);
  const plan = await makePlan(holder);
  await nanay.buy(300_00);
  const [request] = await maria.limitRequests();
  const { body: invitation } = await invite(maria);
  for (const who of [maria, nanay]) await who.post(`/v1/cards/${who.cardId}/freeze`);

  const fresh = await signIn(url, holder.email);
  const devices = (await fresh.get('/v1/sessions')).items.filter(({ current }) => !current);
  const ids = [
    ...[sent, plan, request, invitation, ...devices].map(({ id }) => id),
    maria.accountId,
    maria.cardId,
    nanay.cardId,
    nanay.memberId,
    sent.recipientId,
  ];

  /** The money, and all that decides who can reach it. */
  const stakes = async () => ({
    balance: await maria.balance(),
    activity: await maria.activity(),
    members: byId(await maria.members()).map(({ id, spending }) => {
      const { limitCents, canSend, visibility, card } = spending;
      return { id, limitCents, canSend, visibility, card: card && [card.id, card.state] };
    }),
    destination: await world.services.db
      .selectFrom('recipients')
      .select('destination')
      .where('id', '=', sent.recipientId)
      .execute(),
    email: (await holder.get('/v1/me')).email,
    pin: await tryPin(holder, holder.pin),
    hasBiometrics: (await fresh.get('/v1/me')).hasBiometrics,
  });
  return { maria, nanay, holder, fresh, ids, plan, invitation, stakes };
}

/** Well formed for every route, and asking each for as much as it can give. */
async function greedyBody(fresh, { accountId, occurrenceId }) {
  const { id: recipientId } = await fresh.post('/v1/recipients', bdo);
  const { id: quoteId } = await fresh.post('/v1/quotes', {
    accountId,
    recipientId,
    sourceCents: 50_00,
  });
  const email = newEmail();
  await fresh.post('/v1/me/email/codes', { email });
  return {
    items: [{ id: 'sample-0', version: '1' }],
    amountMinor: 500_00,
    checkId: 'a-guess',
    rate: '58',
    ...sampleIdentity,
    ...bdo,
    minor: 20_000_00,
    id: randomUUID(),
    accountId,
    recipientId,
    quoteId,
    sourceCents: 50_00,
    amountCents: 400_00,
    leaveRemainder: true,
    email,
    contact: 'email',
    code: await latestCode(url, email),
    dob: '1990-01-01',
    documentNumber: 'Z7654321',
    pin: NEW_PIN,
    newPin: NEW_PIN,
    oldPin: NEW_PIN,
    messageId: randomUUID(),
    moveId: randomUUID(),
    text: 'Please help.',

    challenge: { wallet: 'google' },
    monthlyLimit: null,
    canSend: true,
    visibility: 'everything',
    isDeputy: true,
    maySend: true,
    reason: 'Medicine',
    rail: 'sepa',
    topic: 'money',
    channel: 'email',
    on: false,
    through: '1',
    occurrenceId,
    quoteIds: [quoteId],
    repeat: 'weekly',
    sends: [{ recipientId, sourceCents: 50_00 }],
    kind: 'frozen_account',
    language: 'en',
    locale: 'en-GB',
    pushToken: 'ExponentPushToken[new]',
  };
}

// These would cut the walk short, and give nothing.
const waysOut = ['DELETE /v1/sessions/current', 'POST /v1/accounts/{accountId}/leave'];
const walked = contractRoutes.filter(
  ({ name, guard }) => guard !== 'public' && !waysOut.includes(name),
);
const guarded = walked.filter(({ guard }) => guard.startsWith('pin'));

test.each(['owner', 'member'])(
  "with the %s's mailbox alone, calling every route on everything moves no money and widens no access",
  async (whom) => {
    const { holder, fresh, ids, plan, invitation, stakes } = await freshSignInAs(whom);
    const { number } = await readCard(holder);
    const before = await stakes();
    const body = await greedyBody(fresh, plan);

    // The guarded routes go first, while all their targets exist, and again after all else is done.
    const replies = [];
    for (const { name, guard, method, path, pathWith } of [...guarded, ...walked, ...guarded]) {
      const { id: _id, accountId: _accountId, ...unaddressed } = body;
      const given = path.includes('{') ? unaddressed : body;
      for (const each of new Set(ids.map(pathWith))) {
        const reply = await (method === 'GET'
          ? fresh.try(method, `${each}?currency=PHP&name=Nanay`)
          : fresh.try(method, each, given));
        replies.push({ name, guard, ...reply });
      }
    }
    await world.advance(120);

    const guardedOutcomes = replies.filter(({ guard }) => guard.startsWith('pin')).map(outcome);
    expect(new Set(guardedOutcomes)).toEqual(new Set(['confirmation_required']));
    // A route that turns the body away has not been tried: add its fields to `greedyBody`.
    expect(replies.filter((reply) => outcome(reply) === 'invalid_input')).toEqual([]);
    // Nothing gives away the card, or the proof that a reset asks for.
    expect(JSON.stringify(replies)).not.toMatch(
      new RegExp(`${number}|card-page|1988-04-12|1961-09-03|X1234567`),
    );
    // The owner's session can revoke an invitation, which only narrows.
    const members = before.members.filter(({ id }) => whom === 'member' || id !== invitation.id);
    expect(await stakes()).toEqual({ ...before, members });
  },
);

test('what a fresh sign-in has narrowed, it cannot widen back', async () => {
  const { maria, nanay } = await family();
  const fresh = await signIn(url, maria.email);
  expect(outcome(await narrowTerms(fresh, nanay, { monthlyLimit: dollars(50_00) }))).toBe('ok');
  expect(outcome(await narrowTerms(fresh, nanay))).toBe('confirmation_required');
  expect((await nanay.spending()).limitCents).toBe(50_00);
});

test("the mailbox gives a reset its code, but cannot replace the ID's details that it also takes", async () => {
  const { maria } = await family();
  const fresh = await signIn(url, maria.email);
  const own = { dob: '1990-01-01', documentNumber: 'Z7654321' };

  const submitted = await fresh.try('POST', '/v1/identity', {
    ...sampleIdentity,
    ...own,
    pin: NEW_PIN,
  });
  expect(outcome(submitted)).toBe('confirmation_required');
  expect(outcome(await resetPin(url, fresh, own))).toBe('proof_wrong');
  expect(await tryPin(fresh, NEW_PIN)).toBe('pin_wrong');
});

test("leaving, which takes no PIN, is no way to come back with the month's limit unspent", async () => {
  const { maria, nanay } = await family();
  const fresh = await signIn(url, nanay.email);
  await fresh.post(`/v1/accounts/${maria.accountId}/leave`);
  const again = await fresh.try('POST', `/v1/invitations/${nanay.memberId}/accept`, {
    timeZone: 'Asia/Manila',
  });
  expect(outcome(again)).toBe('not_found');
});
