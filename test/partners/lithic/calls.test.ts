import { inspect } from 'node:util';
import { lithicCards } from '@family/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applicant, cardOrder, issuedCard } from '../card-holders';
import { hasSpecifications } from '../specification';
import { patiently } from '../time-limit';
import { startLithic } from './lithic-test';

const { lithic, issuer } = await startLithic();

test('a card whose reply never came is not made again', async () => {
  const order = await cardOrder(issuer);
  const made = () => lithic.cards.filter((card) => card.account_token === order.cardHolderId);
  const timeLimit = new AbortController();
  lithic.behave({ api: 'hang_after' });
  const first = issuer.createCard(order, timeLimit.signal);
  await vi.waitUntil(() => made().length > 0, 30_000);
  timeLimit.abort();
  await expect(first).rejects.toThrow('Lithic did not answer in time');

  lithic.behaveNormally();
  const { partnerCardId } = await issuer.createCard(order, patiently());
  expect(made()).toMatchObject([{ token: partnerCardId }]);
});

test.each([400, 429, 500, 503])(
  'a %i is not retried, and its error quotes nothing',
  async (api) => {
    const { partnerCardId } = await issuedCard(issuer);
    const challenge = { wallet: 'google', deviceId: 'marias-phone', walletAccountId: 'account' };
    const before = lithic.requests.length;
    lithic.behave({ api });

    const [{ reason }] = await Promise.allSettled([
      issuer.provisionWallet(partnerCardId, challenge, patiently()),
    ]);
    expect(reason.message).toMatch(new RegExp(`^Lithic answered ${api} to request [\\da-f-]{36}$`));
    expect(inspect(reason, { depth: null })).not.toContain('marias-phone');
    expect(lithic.requests).toHaveLength(before + 1);
  },
);

test('no holder is made while the search for one fails', async () => {
  const before = lithic.requests.length;
  lithic.behave({ api: 429 });
  await expect(issuer.registerCardHolder(applicant(), patiently())).rejects.toThrow('429');
  expect(lithic.requests.slice(before)).toMatchObject([{ method: 'GET' }]);
});

test.each([
  ['details', { type: 'CARD_EMBED' }],
  ['pin', { type: 'PIN_SETTING_EMBED', max_pin_length: 4 }],
])("a session for a card's %s works only on our own site", async (purpose, kind) => {
  const { partnerCardId } = await issuedCard(issuer);
  const origin = 'https://app.example.com';
  expect(await issuer.openCardSession(partnerCardId, { purpose, origin }, patiently())).toMatch(
    /^session\+/,
  );
  expect(lithic.requests.at(-1).body).toEqual({ ...kind, target_origin: origin });
});

test("Apple's pass comes in its three parts", async () => {
  const { partnerCardId } = await issuedCard(issuer);
  const challenge = { wallet: 'apple', certificate: 'YQ==', nonce: 'Yg==', nonceSignature: 'Yw==' };
  expect(await issuer.provisionWallet(partnerCardId, challenge, patiently())).toEqual({
    payload: btoa('pass'),
    activationData: btoa('activation'),
    ephemeralPublicKey: btoa('key'),
  });
});

test("the SDK's own environment variables change nothing", async () => {
  vi.stubEnv('LITHIC_BASE_URL', `${lithic.settings.baseUrl}/elsewhere`);
  vi.stubEnv('LITHIC_CUSTOM_HEADERS', 'Authorization: another key\nX-Extra: 1');
  vi.stubEnv('LITHIC_LOG', 'debug');
  const logs = ['debug', 'info', 'warn', 'error'].map((level) => vi.spyOn(console, level));
  onTestFinished(() => void vi.unstubAllEnvs().restoreAllMocks());

  await issuedCard(lithicCards(lithic.settings));
  expect(lithic.requests.at(-1).headers).not.toHaveProperty('x-extra');
  expect(logs.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('an empty address is refused at the start', () => {
  expect(() => lithicCards({ ...lithic.settings, baseUrl: '' })).toThrow('Invalid URL');
});

test.runIf(hasSpecifications)('traffic that breaks the specification is caught', async () => {
  lithic.behave({ holders: 'MAYBE', events: 'hold' });
  await issuer.registerCardHolder(applicant({ country: 'PH', phone: undefined }), patiently());
  await lithic.webhooks.emit({ event_type: 'card.created' });
  expect(lithic.violations.splice(0)).toEqual([
    expect.stringMatching(/^POST \/v1\/account_holders: .*'phone_number'/),
    expect.stringMatching(/^200 to POST \/v1\/account_holders: body\/status/),
    expect.stringMatching(/^webhook card.created: .*'card_token'/),
  ]);
});
