import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { giveExtra } from '../support/cards';
import { dollars, narrowTerms, pesos, setTerms } from '../support/invitations';
import { atOnce, outcome, verdict } from '../support/outcomes';

const { family, goTo } = await startApi();

test('blocking needs no PIN, unblocking does, and terms that leave the blocks out keep them', async () => {
  const { maria, nanay } = await family();
  const blocked = async () => (await nanay.spending()).blockedCategories;
  expect(await blocked()).toEqual([]);
  await narrowTerms(maria, nanay, { blockedCategories: ['gambling', 'cash'] });
  expect(outcome(await narrowTerms(maria, nanay, { blockedCategories: ['cash'] }))).toBe(
    'confirmation_required',
  );
  await setTerms(maria, nanay);
  expect(await blocked()).toEqual(['gambling', 'cash']);
  await setTerms(maria, nanay, { blockedCategories: [] });
  expect(await blocked()).toEqual([]);
});

test('a decline gives the first of frozen, blocked, limit and balance', async () => {
  const { maria, nanay } = await family();
  const bet = async () => verdict(await nanay.buy(600_00, { mcc: '7995' }));
  expect(await bet()).toBe('limit');
  await narrowTerms(maria, nanay, { blockedCategories: ['gambling'] });
  expect(await bet()).toBe('blocked');
  await maria.post(`/v1/cards/${nanay.cardId}/freeze`);
  expect(await bet()).toBe('frozen');
});

test('the owner switches the simple view on and off', async () => {
  const { maria, nanay } = await family();
  const isSimple = async () => (await nanay.get('/v1/me')).accounts[0].simpleView;
  await narrowTerms(maria, nanay, { simpleView: true });
  await narrowTerms(maria, nanay);
  expect(await isSimple()).toBe(true);
  await narrowTerms(maria, nanay, { simpleView: false });
  expect(await isSimple()).toBe(false);
});

test('someone without a limit cannot be given extra', async () => {
  const { maria, nanay } = await family({ monthlyLimitCents: null });
  expect(outcome(await giveExtra(maria, nanay, dollars(5_00)))).toBe('not_allowed');
});

test('an extra in pesos is given once, can be spent to the centavo, and ends with the month', async () => {
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, { monthlyLimit: pesos(1_000_00) });
  const extraId = randomUUID();
  await atOnce(3, () => giveExtra(maria, nanay, pesos(777_00), extraId));
  expect((await nanay.noticeKinds()).filter((kind) => kind === 'more_granted')).toHaveLength(1);
  expect(verdict(await nanay.buyInPesos(1_778_00))).toBe('limit');
  expect(verdict(await nanay.buyInPesos(1_777_00))).toBe('approved');

  await goTo('2027-04-01T12:00:00Z');
  await giveExtra(maria, nanay, pesos(777_00), extraId);
  expect((await nanay.spending()).limitCents).toBe(17_73);
});
