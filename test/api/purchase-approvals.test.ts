import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { onlinePurchase } from '../support/cards';
import { watchNotices } from '../support/notices';
import { outcome, story, tally } from '../support/outcomes';

const api = await startApi();
const { world, family } = api;

const answer = (who, { id }, act) => who.confirm(`/v1/purchase-approvals/${id}/${act}`);
const waiting = async (who) => (await who.get('/v1/purchase-approvals')).items;

test('only the holder is asked, in the price that the shop shows, and her approval lets it through once', async () => {
  const { maria, nanay } = await family();
  const told = await watchNotices(api, nanay);
  const asked = await onlinePurchase(nanay, 20_00, { currency: 'PHP', merchantMinor: 1_128_00 });
  expect((await told()).pushes).toMatchObject([
    { title: expect.stringMatching(/₱1,128\.00.*Lazada|Lazada.*₱1,128\.00/) },
  ]);
  expect(await waiting(maria)).toEqual([]);
  expect(await story(nanay)).toEqual([]);

  expect(
    tally([await answer(nanay, asked, 'approve'), await answer(nanay, asked, 'approve')]),
  ).toEqual({ ok: 2 });
  expect(outcome(await answer(nanay, asked, 'refuse'))).toBe('approval_over');
  await world.runDue();
  expect(await story(nanay)).toEqual([['card', -20_00, 'pending']]);
  expect(await waiting(nanay)).toEqual([]);
});

test('an approval does not lift her limit', async () => {
  const { nanay } = await family();
  await answer(nanay, await onlinePurchase(nanay, 200_01), 'approve');
  await world.runDue();
  expect(await nanay.activity()).toMatchObject([{ declineReason: 'limit' }]);
});

test('a purchase that is refused, or left for ten minutes, cannot be approved', async () => {
  const { nanay } = await family();
  const [refused, left] = [await onlinePurchase(nanay, 5_00), await onlinePurchase(nanay, 6_00)];
  await answer(nanay, refused, 'refuse');
  expect(outcome(await answer(nanay, refused, 'approve'))).toBe('approval_over');
  await world.advance(600);
  expect(await waiting(nanay)).toEqual([]);
  expect(outcome(await answer(nanay, left, 'approve'))).toBe('approval_over');
  expect(await story(nanay)).toEqual([]);
});

test('while the issuer is down, the question stays open', async () => {
  const { nanay } = await family();
  const asked = await onlinePurchase(nanay, 5_00);
  await world.behave({ cards: 'fail' });
  expect(outcome(await answer(nanay, asked, 'approve'))).toBe('issuer_unavailable');
  expect(await waiting(nanay)).toEqual([asked]);
});
