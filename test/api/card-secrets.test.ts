import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { everythingStored } from '../support/database-rows';
import { outcome, tally } from '../support/outcomes';
import { partnerCard } from '../support/partners';

const { world, person, family } = await startApi();

async function askForSecrets(who, cardId = who.cardId, confirmation = { pin: who.pin }) {
  const card = `/v1/cards/${cardId}`;
  return [
    await who.try('POST', `${card}/reveal`, { confirmation }),
    await who.try('PUT', `${card}/pin`, { cardPin: '7391', confirmation }),
    await who.try('POST', `${card}/wallet`, {
      challenge: { wallet: 'apple', nonce: 'once' },
      confirmation,
    }),
  ];
}
const markProvisioned = (who, cardId = who.cardId) => who.try('PUT', `/v1/cards/${cardId}/wallet`);

test('the number, CVV, PIN and wallet pass go through, and are stored nowhere', async () => {
  const maria = await person();
  const { last4 } = (await maria.spending()).card;
  const [{ body: details }, , { body: pass }] = await askForSecrets(maria);
  expect(details.number).toMatch(new RegExp(`^9999\\d{8}${last4}$`));
  expect(atob(pass.payload)).toBe(`apple ${last4} once`);
  expect((await partnerCard(world, maria.cardId)).pin).toBe('7391');

  const stored = await everythingStored(world);
  expect(stored).toContain(`,${last4},`);
  expect(stored).not.toContain(details.number);
  expect(stored).not.toContain(pass.payload);
  expect(stored).not.toMatch(new RegExp(`[,("](${details.cvv}|7391)[,)"]`));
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
