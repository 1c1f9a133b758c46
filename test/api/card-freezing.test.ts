import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { outcome, verdict } from '../support/outcomes';
import { partnerCard } from '../support/partners';

const { world, person, family } = await startApi();

const freeze = (who, { cardId } = who) => who.post(`/v1/cards/${cardId}/freeze`);
const unfreeze = (who, { cardId } = who) => who.confirm(`/v1/cards/${cardId}/unfreeze`);

test('a frozen card declines, and only unfreezing asks for the PIN', async () => {
  const maria = await person({ balanceCents: 50_00 });
  expect(await freeze(maria)).toMatchObject({ state: 'frozen', frozenByOwner: false });
  expect(outcome(await maria.try('POST', `/v1/cards/${maria.cardId}/unfreeze`, {}))).toBe(
    'confirmation_required',
  );
  expect(verdict(await maria.buy(5_00))).toBe('frozen');

  expect((await unfreeze(maria)).body.state).toBe('active');
  expect(verdict(await maria.buy(5_00))).toBe('approved');
});

test("only the owner lifts the owner's freeze", async () => {
  const { maria, nanay } = await family();
  expect(await freeze(maria, nanay)).toMatchObject({ state: 'frozen', frozenByOwner: true });
  expect(outcome(await unfreeze(nanay))).toBe('frozen_by_owner');
  expect(verdict(await nanay.buy(5_00))).toBe('frozen');
  await unfreeze(maria, nanay);
  expect(verdict(await nanay.buy(5_00))).toBe('approved');
});

test("the holder's freeze outlasts the owner's", async () => {
  const { maria, nanay } = await family();
  await freeze(nanay);
  await freeze(maria, nanay);
  expect((await unfreeze(maria, nanay)).body).toMatchObject({
    state: 'frozen',
    frozenByOwner: false,
  });
  expect((await unfreeze(nanay)).body.state).toBe('active');
});

test("the owner's freeze covers a replacement", async () => {
  const { maria, nanay } = await family();
  await freeze(maria, nanay);
  const { id: cardId } = (await nanay.confirm(`/v1/cards/${nanay.cardId}/replace`)).body;
  await world.advance(10);
  expect(verdict(await nanay.buy(5_00, { cardId }))).toBe('frozen');
  expect((await partnerCard(world, cardId)).state).toBe('frozen');

  await unfreeze(maria, { cardId });
  expect(verdict(await nanay.buy(5_00, { cardId }))).toBe('approved');
});

test.each(['fail', 'hang'])(
  "a freeze works while the issuer's calls %s, and it is told later",
  async (cards) => {
    const maria = await person({ balanceCents: 50_00 });
    await world.behave({ cards });
    await freeze(maria);
    await world.runDue();
    expect(verdict(await maria.buy(5_00))).toBe('frozen');
    expect((await partnerCard(world, maria.cardId)).state).toBe('active');

    await world.behave({ cards: 'work' });
    await world.advance(5);
    expect((await partnerCard(world, maria.cardId)).state).toBe('frozen');
  },
);
