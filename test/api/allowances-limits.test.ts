import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { dollars, invite, narrowTerms, pesos, setTerms } from '../support/invitations';
import { outcome, verdict } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { world, url, anyone, person, family, goTo } = await startApi();

const limitOf = async (who) => (await who.spending()).limitCents;
const inPesos = { monthlyLimit: pesos(10_000_00) };

test('one limit covers purchases, sends and fees, and a cancelled send frees its part', async () => {
  const { nanay } = await family({ canSend: true });
  await nanay.buy(150_00);
  expect((await nanay.quote({ sourceCents: 48_02 })).refusal).toEqual({
    code: 'monthly_limit',
    leftCents: 50_00,
  });
  const { id } = await nanay.send({ sourceCents: 48_01 });
  expect(verdict(await nanay.buy(1))).toBe('limit');
  await nanay.post(`/v1/transfers/${id}/cancel`);
  expect((await nanay.spending()).spentCents).toBe(150_00);
});

test('the owner may limit their own card, and keeps every permission', async () => {
  const { maria } = await family();
  const [{ id: memberId }] = await maria.members();
  await narrowTerms(maria, { memberId }, { monthlyLimit: dollars(30_00) });
  expect(verdict(await maria.buy(30_01))).toBe('limit');
  expect(await maria.spending()).toMatchObject({
    limitCents: 30_00,
    canSend: true,
    visibility: 'everything',
  });
});

test('giving less needs no PIN, and takes effect at once', async () => {
  const { maria, nanay } = await family({ canSend: true });
  await narrowTerms(maria, nanay, { monthlyLimit: dollars(0), visibility: 'allowance' });
  expect(await nanay.spending()).toMatchObject({ limitCents: 0, canSend: false });
  expect(await nanay.balance()).toBeNull();
  expect(verdict(await nanay.buy(1))).toBe('limit');
});

test.each([
  { monthlyLimit: dollars(200_01) },
  { monthlyLimit: null },
  inPesos,
  { canSend: true },
  { visibility: 'everything' },
])('changing to %j needs the PIN', async (changes) => {
  const { maria, nanay } = await family();
  expect(outcome(await narrowTerms(maria, nanay, changes))).toBe('confirmation_required');
  expect(await nanay.spending()).not.toMatchObject(changes);
  await setTerms(maria, nanay, changes);
  expect(await nanay.spending()).toMatchObject(changes);
});

test.each([undefined, {}, dollars(-1), dollars(1.5), { minor: 100_00, currency: 'EUR' }])(
  'a limit of %j is refused for someone in Manila',
  async (monthlyLimit) => {
    const { maria, nanay } = await family();
    expect(outcome(await setTerms(maria, nanay, { monthlyLimit }))).toBe('invalid_input');
  },
);

test('without the PIN, fewer pesos never become more dollars', async () => {
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, inPesos);
  await world.behave({ rates: 'moved' });
  expect(outcome(await narrowTerms(maria, nanay, { monthlyLimit: pesos(9_999_00) }))).toBe('ok');
  expect(await limitOf(nanay)).toBe(177_30);
});

test("a limit resets at the member's own midnight", async () => {
  await goTo('2027-03-31T15:59:59Z');
  const { maria, nanay } = await family();
  await maria.buy(10_00);
  await nanay.buy(200_00);
  expect(verdict(await nanay.buy(1))).toBe('limit');
  expect((await nanay.spending()).resetsOn).toBe('2027-04-01');

  await goTo('2027-03-31T16:00:00Z');
  expect(await nanay.spending()).toMatchObject({ spentCents: 0, resetsOn: '2027-05-01' });
  expect(verdict(await nanay.buy(200_00))).toBe('approved');
  await goTo('2027-04-01T06:59:59Z');
  expect((await maria.spending()).spentCents).toBe(10_00);
  await goTo('2027-04-01T07:00:00Z');
  expect((await maria.spending()).spentCents).toBe(0);
});

test("a limit in pesos is converted when set, and again at each month's start", async () => {
  await goTo('2027-05-31T15:00:00Z');
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, inPesos);
  expect(await nanay.spending()).toMatchObject({
    limitCents: 177_30,
    local: { currency: 'PHP', rate: '56.400000' },
  });

  await world.behave({ rates: 'moved' });
  await goTo('2027-05-31T15:59:59Z');
  expect(await limitOf(nanay)).toBe(177_30);
  await goTo('2027-05-31T16:00:00Z');
  expect(await limitOf(nanay)).toBe(178_73);
  await world.behave({ rates: 'work' });
  await goTo('2027-06-15T16:00:00Z');
  expect(await limitOf(nanay)).toBe(178_73);
  await goTo('2027-06-30T16:00:00Z');
  expect(await limitOf(nanay)).toBe(177_30);
});

test("while rates are down last month's dollars stand, and other changes do not lose the conversion", async () => {
  await goTo('2027-07-31T15:00:00Z');
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, inPesos);
  await world.behave({ rates: 'fail' });
  await goTo('2027-07-31T16:00:00Z');
  expect(outcome(await setTerms(maria, nanay, { monthlyLimit: pesos(5_000_00) }))).toBe(
    'rates_unavailable',
  );
  expect(outcome(await narrowTerms(maria, nanay, { ...inPesos, nickname: 'Inay' }))).toBe('ok');
  expect(await limitOf(nanay)).toBe(177_30);

  await world.behave({ rates: 'moved' });
  await goTo('2027-07-31T16:01:00Z');
  expect(await limitOf(nanay)).toBe(178_73);
});

test("someone whose month began before the owner's has their limit converted on joining", async () => {
  await goTo('2027-09-28T12:00:00Z');
  const [maria, lola] = [await person(), await signIn(url)];
  const { id } = (await invite(maria, { email: lola.email, ...inPesos })).body;
  await world.behave({ rates: 'moved' });
  await goTo('2027-09-30T18:00:00Z');
  await lola.post(`/v1/invitations/${id}/accept`, { timeZone: 'Asia/Manila' });
  await world.runDue();
  expect((await maria.members())[1].spending.limitCents).toBe(178_73);
});

test('a send returned next month frees none of the new month', async () => {
  await goTo('2027-12-31T15:00:00Z');
  const { nanay } = await family({ canSend: true });
  const { id: transferId } = await nanay.send({ sourceCents: 100_00 });
  await world.advance(15);
  expect((await nanay.spending()).resetsOn).toBe('2028-01-01');
  await goTo('2027-12-31T17:00:00Z');
  await nanay.buy(30_00);
  await anyone.post('/dev/payouts/return', { transferId });
  expect(await nanay.balance()).toBe(470_00);
  expect((await nanay.spending()).spentCents).toBe(30_00);
});
