import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { readCard, setCardPin } from '../support/cards';
import { everythingStored } from '../support/database-rows';
import { outcome, tally } from '../support/outcomes';
import { partnerCard } from '../support/partners';

const { world, url, person, family } = await startApi();

async function askForSecrets(who, cardId = who.cardId, confirmation = { pin: who.pin }) {
  const card = `/v1/cards/${cardId}`;
  return [
    await who.try('POST', `${card}/page`, { purpose: 'details', confirmation }),
    await who.try('POST', `${card}/page`, { purpose: 'pin', confirmation }),
    await who.try('POST', `${card}/wallet`, {
      challenge: { wallet: 'apple', nonce: 'once' },
      confirmation,
    }),
  ];
}
const markProvisioned = (who, cardId = who.cardId) => who.try('PUT', `/v1/cards/${cardId}/wallet`);

test('the number, CVV and PIN pass only through the issuer, and no secret is stored', async () => {
  const maria = await person();
  const { last4 } = (await maria.spending()).card;
  const [{ body: page }, , { body: pass }] = await askForSecrets(maria);
  const details = await readCard(maria);
  await setCardPin(maria, '7391');
  expect(page).toEqual({
    path: expect.stringMatching(/^\/card-page\/details\?language=en#[\w-]+$/),
  });
  expect(details.number).toMatch(new RegExp(`^9999 \\d{4} \\d{4} ${last4}$`));
  expect(atob(pass.payload)).toBe(`apple ${last4} once`);
  expect((await partnerCard(world, maria.cardId)).pin).toBe('7391');

  const stored = await everythingStored(world);
  expect(stored).toContain(`,${last4},`);
  expect(stored).not.toContain(details.number.replaceAll(' ', ''));
  expect(stored).not.toContain(page.path.split('#')[1]);
  expect(stored).not.toContain(pass.payload);
  expect(stored).not.toMatch(new RegExp(`[,("](${details.cvv}|7391)[,)"]`));
});

test('the page runs only our scripts, frames only the issuer, and can be framed only by the app', async () => {
  const page = await fetch(`${url}/card-page/pin?language=fil`);
  expect(page.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'; script-src 'self';.* frame-ancestors 'self' http\S+$/,
  );
  expect(page.headers.get('cache-control')).toBe('no-store');
  expect(await page.text()).toContain('<html lang="fil">');
  expect(await (await fetch(`${url}/card-page/pin?language="><script>`)).text()).toContain(
    '<html lang="en">',
  );
  for (const name of ['other', 'constructor', '__proto__'])
    expect((await fetch(`${url}/card-page/${name}`)).status).toBe(404);
});

test("a new PIN is noticed even if the issuer's webhook is lost", async () => {
  const maria = await person();
  await world.runDue();
  await world.behave({ events: 'lose' });
  await setCardPin(maria, '0739');
  expect((await maria.spending()).card.pinState).toBe('unset');
  await world.advance(600);
  expect((await maria.spending()).card.pinState).toBe('set');
});

test("each needs the holder's PIN, and not even the owner's will do", async () => {
  const { maria, nanay } = await family();
  expect(tally(await askForSecrets(nanay, nanay.cardId, {}))).toEqual({ confirmation_required: 3 });
  expect(tally(await askForSecrets(maria, nanay.cardId))).toEqual({ not_allowed: 3 });
  expect(tally(await askForSecrets(nanay, maria.cardId))).toEqual({ not_found: 3 });
  expect(outcome(await markProvisioned(maria, nanay.cardId))).toBe('not_allowed');
  expect(outcome(await maria.confirm(`/v1/cards/${nanay.cardId}/replace`))).toBe('not_allowed');
});

test.each(['fail', 'hang'])("when the issuer's calls %s, each says so", async (cards) => {
  const maria = await person();
  await world.behave({ cards });
  expect(tally(await askForSecrets(maria))).toEqual({ issuer_unavailable: 3 });
});

test('a card is in the wallet once the phone says so, and its replacement is not', async () => {
  const maria = await person();
  await askForSecrets(maria);
  expect((await maria.spending()).card.walletProvisioned).toBe(false);
  expect((await markProvisioned(maria)).body.walletProvisioned).toBe(true);
  expect((await maria.confirm(`/v1/cards/${maria.cardId}/replace`)).body.walletProvisioned).toBe(
    false,
  );
});

test('a cancelled or unissued card has no secrets, and is in no wallet', async () => {
  const maria = await person();
  const { id } = (await maria.confirm(`/v1/cards/${maria.cardId}/replace`)).body;
  expect(tally([...(await askForSecrets(maria)), await markProvisioned(maria)])).toEqual({
    card_cancelled: 4,
  });
  expect(tally([...(await askForSecrets(maria, id)), await markProvisioned(maria, id)])).toEqual({
    card_not_ready: 4,
  });
});
