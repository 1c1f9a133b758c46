import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { confirmation } from '../partners/grid/people';
import { inSpain } from '../partners/grid/samples';
import { jobsTried } from '../support/notices';
import { inTurn, outcome } from '../support/outcomes';
import { startSystem } from './system';

const system = await startSystem();
const { grid, person, signIn, advance, subjectsTo, mailTo } = system;

async function detailsOf(who, rail) {
  const path = `/v1/accounts/${who.accountId}/receiving-details`;
  await who.post(path, { rail });
  await advance();
  return (await who.get(path)).items.find((each) => each.rail === rail);
}

async function loggedInOwner() {
  const jose = await person(inSpain);
  await jose.logIn();
  return jose;
}

test('an EU owner gets dollar details at once, and euro and USDC details after one texted code', async () => {
  const jose = await person(inSpain);
  const states = () =>
    inTurn(3, async (index) => (await detailsOf(jose, ['ach_wire', 'sepa', 'usdc'][index])).state);
  expect(await states()).toEqual(['active', 'needs_login', 'needs_login']);

  await jose.post('/v1/partner-login/codes');
  expect(outcome(await jose.try('POST', '/v1/partner-login', { code: '123456' }))).toBe(
    'code_wrong',
  );
  expect(await jose.logIn()).toBe('ok');
  expect(await states()).toEqual(['active', 'active', 'active']);
  expect((await detailsOf(jose, 'spei')).state).toBe('unavailable');
});

test('euros that arrive after the login has lapsed wait for a new one', async () => {
  const jose = await loggedInOwner();
  grid.customerOf(jose.userId).login.isLive = false;
  await jose.receive({ rail: 'sepa', amountMinor: 100_00 });
  await inTurn(2, () => advance(10));
  expect(
    (await subjectsTo(jose)).filter((subject) => subject.startsWith('Confirm a code')),
  ).toHaveLength(1);

  await jose.logIn();
  await advance();
  expect(await jose.me()).toMatchObject({
    needsPartnerLogin: false,
    challenges: [{ about: 'deposit' }],
  });
});

test('wrong PINs on a new device count as failed sign-ins at Grid, short of its lockout, which a PIN reset lifts', async () => {
  const jose = await loggedInOwner();
  const wrongPin = { confirmation: { pin: '730518' } };
  await jose.try('POST', '/v1/sessions/current/pin', wrongPin);
  const newDevice = await signIn(jose.email);
  await inTurn(3, () => newDevice.try('POST', '/v1/sessions/current/pin', wrongPin));
  await newDevice.post('/v1/sessions/current/pin', { confirmation: { pin: sampleIdentity.pin } });
  const another = await signIn(jose.email);
  await inTurn(3, () => another.try('POST', '/v1/sessions/current/pin', wrongPin));
  await jobsTried(system);
  expect(grid.customerOf(jose.userId).login.failures).toBe(4);
  grid.customerOf(jose.userId).login.failures = 5;
  expect(await jose.logIn()).toBe('codes_locked');

  await jose.post('/v1/me/pin-reset/codes');
  const code = (await mailTo(jose)).at(-1).subject.slice(-6);
  await jose.post('/v1/me/pin-reset', { ...sampleIdentity, code, newPin: '730518' });
  await jobsTried(system);
  await advance();
  expect(await jose.me()).toMatchObject({ needsPartnerLogin: true });
  expect(await jose.logIn()).toBe('ok');
});

async function heldUsdc() {
  const jose = await loggedInOwner();
  await jose.receive({ rail: 'usdc', amountMinor: 50_000_000, sender: `0x${'c3'.repeat(20)}` });
  const [{ id }] = await jose.activity();
  return {
    jose,
    read: () =>
      jose
        .get(`/v1/transactions/${id}`)
        .then(({ depositState: state, depositNeeds: needs }) => ({ state, needs })),
    declare: async (declaration) => {
      const reply = await jose.post(`/v1/deposits/${id}/declaration`, {
        ...declaration,
        confirmation,
      });
      await grid.webhooks.deliver();
      return reply;
    },
  };
}

test.each([
  [{ origin: 'exchange', name: 'Coinbase' }, 'pending'],
  [{ origin: 'someone_else', name: 'Ana Ruiz', country: 'ES' }, 'reversed'],
])('USDC from an unknown wallet waits for a declaration (%#)', async (declaration, state) => {
  const { jose, read, declare } = await heldUsdc();
  expect(await read()).toMatchObject({ state: 'held', needs: 'declaration' });
  expect(await subjectsTo(jose)).toContain('$50.00 is waiting for your answer');

  expect(await declare(declaration)).toEqual({ proofUrl: null });
  expect([await read(), await jose.balance()]).toMatchObject([{ state, needs: null }, 0]);
});

test("the owner's own wallet is proved on Grid's page, which can be asked for again", async () => {
  const { jose, read, declare } = await heldUsdc();
  const proofUrl = 'https://grid.example/liveness';
  expect(await inTurn(2, () => declare({ origin: 'own_wallet' }))).toEqual([
    { proofUrl },
    { proofUrl },
  ]);
  expect(await read()).toMatchObject({ state: 'held', needs: 'wallet_proof' });
  await grid.proveWallets(jose.userId);
  await advance();
  // It is credited only once the owner has let it be converted.
  expect(await jose.balance()).toBe(0);
  const [{ id }] = (await jose.me()).challenges;
  await jose.post(`/v1/challenges/${id}/answers`, { code: grid.codesSentTo(inSpain.phone).at(-1) });
  await advance();
  expect(await jose.balance()).toBe(50_00);
});

test('two weeks before a login ends, the owner is asked for a new one', async () => {
  const jose = await loggedInOwner();
  const isAsked = async () =>
    (await subjectsTo(jose)).includes('Confirm a code to keep receiving euros');
  await advance(165 * 86_400);
  expect(await isAsked()).toBe(false);
  await advance(86_400 + 1);
  expect(await isAsked()).toBe(true);
});
