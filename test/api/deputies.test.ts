import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { activePlastic } from '../support/cards';
import { cover, declinedBill, HOSPITAL, makeDeputy } from '../support/deputies';
import { dollars, narrowTerms, setTerms } from '../support/invitations';
import { atOnce, outcome, tally, verdict } from '../support/outcomes';
import { authorizationRequest, postAuthorization } from '../support/partners';

const { world, url, person, member, goTo } = await startApi();

/** Maria has $5,000. Nanay may spend $200 a month, and Jose, the deputy, $2,000. */
async function family() {
  const maria = await person({ balanceCents: 5_000_00 });
  const [nanay, jose] = [
    await member(maria, { nickname: 'Nanay', monthlyLimitCents: 200_00 }),
    await member(maria),
  ];
  await makeDeputy(maria, jose);
  return { maria, nanay, jose };
}
const pay = async (who, cents, till?) =>
  verdict(await who.buy(cents, { merchant: HOSPITAL, ...till }));
const spent = async (who) => (await who.spending()).spentCents;

test('naming a deputy needs the PIN, and they must go on seeing everything', async () => {
  const { maria, nanay, jose } = await family();
  expect((await setTerms(maria, nanay, { isDeputy: true })).body.data.fields).toEqual({
    isDeputy: 'deputy_sees_everything',
  });
  await setTerms(maria, nanay, { visibility: 'everything' });
  expect(
    outcome(await narrowTerms(maria, nanay, { visibility: 'everything', isDeputy: true })),
  ).toBe('confirmation_required');
  expect((await narrowTerms(maria, jose, { visibility: 'everything' })).body.isDeputy).toBe(true);
  expect((await narrowTerms(maria, jose, { visibility: 'balance' })).body.isDeputy).toBe(false);
});

test("a deputy hears of others' declines and requests, and answers them out of his own limit", async () => {
  const { maria, nanay, jose } = await family();
  await nanay.post(`/v1/accounts/${maria.accountId}/limit-requests`, {
    ...dollars(30_00),
    reason: 'Rice',
  });
  const { id, amountCents } = await declinedBill(jose, nanay, 250_00);
  expect((await jose.noticeKinds()).slice(0, 2)).toEqual(['limit_reached', 'more_asked']);

  const grant = (cents) => jose.confirm(`/v1/limit-requests/${id}/grant`, { amountCents: cents });
  expect((await grant(2_000_01)).body.data).toEqual({
    code: 'over_own_limit',
    leftCents: 2_000_00,
  });
  expect((await nanay.spending()).limitCents).toBe(200_00);
  await grant(amountCents);
  expect([await spent(jose), await pay(nanay, 250_00), await pay(jose, 1_950_01)]).toEqual([
    50_00,
    'approved',
    'limit',
  ]);
  expect(await maria.noticeKinds()).toContain('deputy_gave');
});

test("a deputy cannot answer his own request or the owner's, or give unasked", async () => {
  const { maria, nanay, jose } = await family();
  const [{ id: ownersId }] = await maria.members();
  await setTerms(maria, { memberId: ownersId });
  for (const who of [jose, maria])
    expect(outcome(await cover(jose, await declinedBill(maria, who, 2_500_00)))).toBe(
      'not_allowed',
    );
  expect(
    outcome(
      await jose.confirm(`/v1/members/${nanay.memberId}/extras`, {
        ...dollars(1_00),
        extraId: ownersId,
      }),
    ),
  ).toBe('not_allowed');
});

test('a cover is for one purchase, on that card, at that merchant, for at most 2% more', async () => {
  const { maria, nanay } = await family();
  const cardId = await activePlastic(world, nanay);
  await cover(maria, await declinedBill(maria, nanay, 1_000_00));
  expect([
    await pay(nanay, 1_020_01),
    await pay(nanay, 1_000_00, { cardId }),
    await pay(nanay, 1_000_00, { merchant: 'Gadget Hut' }),
  ]).toEqual(['limit', 'limit', 'limit']);

  expect(
    (await atOnce(3, () => pay(nanay, 1_020_00))).toSorted((a, b) => a.localeCompare(b)),
  ).toEqual(['approved', 'limit', 'limit']);
  expect([await spent(nanay), await pay(nanay, 195_00)]).toEqual([5_00, 'approved']);
});

test('owner and deputy answering at once cover it once', async () => {
  const { maria, nanay, jose } = await family();
  const bill = await declinedBill(maria, nanay, 1_000_00);
  expect(tally(await Promise.all([cover(maria, bill), cover(jose, bill)]))).toEqual({ ok: 2 });
  expect(outcome(await maria.confirm(`/v1/limit-requests/${bill.id}/grant`, bill))).toBe(
    'request_answered',
  );
  expect([await pay(nanay, 1_000_00), await pay(nanay, 1_000_00)]).toEqual(['approved', 'limit']);
  expect((await maria.get(`/v1/members/${nanay.memberId}/gifts`)).items).toMatchObject([
    { cents: 1_000_00, cover: { state: 'used' } },
  ]);
});

test('a freeze, a block or a low balance still declines it, and leaves the cover open', async () => {
  const { maria, nanay } = await family();
  await cover(maria, await declinedBill(maria, nanay, 5_000_01));
  expect(await pay(nanay, 5_000_01)).toBe('balance');
  await narrowTerms(maria, nanay, { blockedCategories: ['online'] });
  expect(await pay(nanay, 900_00, { isOnline: true })).toBe('blocked');
  await nanay.post(`/v1/cards/${nanay.cardId}/freeze`);
  expect(await pay(nanay, 900_00)).toBe('frozen');
  await nanay.confirm(`/v1/cards/${nanay.cardId}/unfreeze`);
  expect(await pay(nanay, 900_00)).toBe('approved');
});

test("a deputy's cover counts in full while open, then for what it paid, and the excess is hers", async () => {
  const { nanay, jose } = await family();
  await cover(jose, await declinedBill(jose, nanay, 1_000_00));
  const counted = async () => [await spent(jose), await spent(nanay)];
  expect(await counted()).toEqual([1_020_00, 0]);
  const purchase = await nanay.buy(1_000_00, { merchant: HOSPITAL });
  expect(await counted()).toEqual([1_000_00, 0]);
  await nanay.changePurchase(purchase, 'clear', 1_050_00);
  expect(await counted()).toEqual([1_020_00, 30_00]);
  await nanay.changePurchase(purchase, 'refund', 450_00);
  expect(await counted()).toEqual([600_00, 0]);
});

test.each([
  ['is withdrawn', ({ maria }, { id }) => maria.delete(`/v1/covers/${id}`)],
  ['is 48 hours old', () => world.advance(48 * 3_600)],
  [
    'came from someone who is no longer a deputy',
    ({ maria, jose }) => makeDeputy(maria, jose, { isDeputy: false }),
  ],
])('a cover that %s approves nothing, and frees his limit', async (_how, end) => {
  const people = await family();
  const { nanay, jose } = people;
  const bill = await declinedBill(jose, nanay, 1_000_00);
  await cover(jose, bill);
  expect(await nanay.limitRequests()).toMatchObject([{ state: 'covered', answeredBy: 'Jose' }]);
  await end(people, bill);
  expect([await nanay.limitRequests(), await spent(jose), await pay(nanay, 1_000_00)]).toEqual([
    [],
    0,
    'limit',
  ]);
});

test("a deputy freezes a member's card and lifts that freeze, but not the owner's", async () => {
  const { maria, nanay, jose } = await family();
  const card = `/v1/cards/${nanay.cardId}`;
  expect(outcome(await jose.try('POST', `/v1/cards/${maria.cardId}/freeze`))).toBe('not_allowed');
  await jose.post(`${card}/freeze`);
  expect([await pay(nanay, 1_00), outcome(await nanay.confirm(`${card}/unfreeze`))]).toEqual([
    'frozen',
    'frozen_by_deputy',
  ]);
  await jose.confirm(`${card}/unfreeze`);
  expect((await maria.noticeKinds()).slice(0, 2)).toEqual(['deputy_unfroze', 'deputy_froze']);
  expect(await pay(nanay, 1_00)).toBe('approved');

  await maria.post(`${card}/freeze`);
  await jose.post(`${card}/freeze`);
  expect(outcome(await jose.confirm(`${card}/unfreeze`))).toBe('frozen_by_owner');
});

test('a member is given the phone numbers of the owner and the deputy, and no others', async () => {
  const { nanay } = await family();
  const phones = Object.fromEntries(
    (await nanay.members()).map(({ nickname, phone }) => [nickname ?? 'owner', phone]),
  );
  expect(phones).toEqual({
    owner: expect.stringMatching(/^\+1/),
    Jose: expect.stringMatching(/^\+\d+$/),
    Nanay: null,
  });
});

test("giving extra under a request's id does not make answering that request free", async () => {
  const { maria, nanay, jose } = await family();
  const { id } = await declinedBill(maria, nanay, 1_200_00);
  await maria.confirm(`/v1/members/${nanay.memberId}/extras`, { ...dollars(1), extraId: id });

  await jose.confirm(`/v1/limit-requests/${id}/grant`, { amountCents: 1_000_00 });
  expect(await spent(jose)).toBe(1_000_00);
});

test('the unused part of a cover goes back to the deputy, and pays for no later increase', async () => {
  const { maria, nanay, jose } = await family();
  await cover(jose, await declinedBill(maria, nanay, 1_000_00));
  const bill = await nanay.buy(300_00, { merchant: HOSPITAL });

  const increase = async () =>
    await postAuthorization(
      url,
      authorizationRequest(nanay, 200_00, { purchaseId: bill.purchaseId, merchant: HOSPITAL }),
    );
  expect([await increase(), await increase()].map(({ body }) => body.reason)).toEqual([
    undefined,
    'limit',
  ]);
  expect([await spent(jose), await spent(nanay)]).toEqual([300_00, 200_00]);
});

test("medicine from the hospital's own pharmacy does not use up the cover", async () => {
  const { maria, nanay, jose } = await family();
  await cover(jose, await declinedBill(maria, nanay, 1_000_00));

  expect([await pay(nanay, 15_07), await pay(nanay, 1_000_00)]).toEqual(['approved', 'approved']);
  expect([await spent(jose), await spent(nanay)]).toEqual([1_000_00, 15_07]);
});

test("a deputy's cover does not replace the owner's", async () => {
  const { maria, nanay, jose } = await family();
  await cover(maria, await declinedBill(maria, nanay, 1_000_00));
  const second = await declinedBill(maria, nanay, 1_500_00);
  await cover(jose, second);
  await jose.delete(`/v1/covers/${second.id}`);

  expect(await pay(nanay, 1_000_00)).toBe('approved');
});

test('a bill that is declined just before the month ends can be covered just after', async () => {
  await goTo('2027-08-31T23:00:00+08:00');
  const { maria, nanay, jose } = await family();
  await declinedBill(maria, nanay, 1_000_00);
  await goTo('2027-09-01T01:00:00+08:00');

  expect(outcome(await cover(jose, (await jose.limitRequests())[0]))).toBe('ok');
  expect(await pay(nanay, 1_000_00)).toBe('approved');
});
