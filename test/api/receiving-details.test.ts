import { parseClabe, parseIban } from '@family/core';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pagesOf } from '../support/documents';
import { atOnce, outcome } from '../support/outcomes';

const { world, person } = await startApi();

const pathOf = ({ accountId }) => `/v1/accounts/${accountId}/receiving-details`;
const ask = (who, rail) => who.post(pathOf(who), { rail });
const list = async (who) => (await who.get(pathOf(who))).items;

test('each rail gets the details that a payer needs', async () => {
  const maria = await person();
  expect(await list(maria)).toEqual([]);
  for (const rail of ['ach_wire', 'sepa', 'spei', 'usdc']) await ask(maria, rail);
  await world.runDue();

  const [us, sepa, spei, usdc] = await list(maria);
  expect(us).toMatchObject({
    state: 'active',
    holderName: 'Maria Santos Reyes',
    bankName: 'Sample Partner Bank',
    accountType: 'checking',
    routingNumber: '990000013',
    accountNumber: expect.stringMatching(/^\d{12}$/),
  });
  expect(sepa).toMatchObject({ bic: 'SMPLDEB0XXX', reference: expect.stringMatching(/^FAM/) });
  expect(parseIban(sepa.iban).ok).toBe(true);
  expect(parseClabe(spei.clabe).ok).toBe(true);
  expect(usdc).toMatchObject({
    network: 'Base',
    walletAddress: expect.stringMatching(/^0x[\da-f]{40}$/),
  });
});

test('opening a tab many times issues its details once', async () => {
  const maria = await person();
  const asked = await atOnce(5, () => ask(maria, 'spei'));
  expect(asked[0]).toMatchObject({ state: 'issuing', clabe: null });
  expect(new Set(asked.map(({ id }) => id)).size).toBe(1);
  await world.runDue();

  await world.behave({ details: 'fail' });
  const again = await ask(maria, 'spei');
  await world.runDue();
  expect(again).toMatchObject({ id: asked[0].id, state: 'active' });
  expect(await list(maria)).toEqual([again]);
});

test.each(['fail', 'hang'])(
  'when the partner is told to %s, issuing fails and can be retried',
  async (details) => {
    const maria = await person();
    await world.behave({ details });
    const { id } = await ask(maria, 'sepa');
    await world.runDue();
    expect(await list(maria)).toMatchObject([{ id, state: 'failed', iban: null }]);

    await world.behave({ details: 'work' });
    expect(await ask(maria, 'sepa')).toMatchObject({ id, state: 'issuing' });
    await world.runDue();
    expect(await list(maria)).toMatchObject([{ id, state: 'active' }]);
  },
);

test('the letter for an employer has the details and a form, and the one for SPEI is in Spanish too', async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/receiving-details`;
  expect(outcome(await maria.try('GET', `${path}/ach_wire/letter`))).toBe('not_in_that_state');
  for (const rail of ['ach_wire', 'spei']) await maria.post(path, { rail });
  await world.runDue();
  const [{ accountNumber, routingNumber }, { clabe }] = (await maria.get(path)).items;

  expect(await pagesOf(await maria.get(`${path}/ach_wire/letter`))).toEqual([
    expect.arrayContaining([
      `Account number ${accountNumber}`,
      `Routing number ${routingNumber}`,
      'Account type Checking',
      'Account holder Maria Santos Reyes',
      'Signature',
    ]),
  ]);
  expect(await pagesOf(await maria.get(`${path}/spei/letter`))).toEqual([
    expect.arrayContaining(['Confirmation of account details', `CLABE ${clabe}`]),
    expect.arrayContaining(['Constancia de datos de la cuenta', `CLABE ${clabe}`]),
  ]);
});
