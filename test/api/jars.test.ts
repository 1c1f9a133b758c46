import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { forBursts, startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { pagesOf, statementOf } from '../support/documents';
import { jarsOf, jarWith, putIn, takeOut } from '../support/jars';
import { inTurn, outcome } from '../support/outcomes';

const { world, url, person, member, setStatus, goTo } = await startApi(undefined, forBursts);

async function moneyOf(who) {
  const { balanceCents, savedCents } = await who.get(`/v1/accounts/${who.accountId}`);
  return [balanceCents, savedCents];
}

test('money moves in and out once for each id, and never more than there is', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const [jar, moveId] = [await jarWith(maria, 0), randomUUID()];
  await Promise.all([1, 2, 3].map(() => putIn(maria, jar, 300_00, moveId)));
  expect(await moneyOf(maria)).toEqual([200_00, 300_00]);

  expect((await putIn(maria, jar, 200_01)).body.data).toEqual({
    code: 'too_much_to_move',
    maxCents: 200_00,
  });
  expect((await takeOut(maria, jar, 300_01)).body.data).toEqual({
    code: 'too_much_to_move',
    maxCents: 300_00,
  });
  expect(outcome(await maria.try('DELETE', `/v1/jars/${jar.id}`))).toBe('jar_not_empty');
  expect((await maria.quote({ sourceCents: 250_00 })).refusal.code).toBe('insufficient_balance');

  await takeOut(maria, jar, 300_00);
  await maria.delete(`/v1/jars/${jar.id}`);
  expect([await moneyOf(maria), await jarsOf(maria)]).toEqual([[500_00, 0], []]);
  expect(await maria.activity('?search=tuition')).toMatchObject([
    { type: 'jar', amountCents: 300_00 },
    { type: 'jar', amountCents: -300_00 },
  ]);
});

test('forty purchases racing a move into a jar never spend its money', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const jar = await jarWith(maria, 200_00);
  const [moved, ...purchases] = await Promise.all([
    putIn(maria, jar, 100_00),
    ...Array.from({ length: 40 }, () => maria.buy(10_00)),
  ]);
  const savedCents = outcome(moved) === 'ok' ? 300_00 : 200_00;
  expect(purchases.filter(({ approved }) => approved)).toHaveLength((500_00 - savedCents) / 10_00);
  expect(await moneyOf(maria)).toEqual([0, savedCents]);
});

test('a negative balance fills no jar but can be covered from one, and a frozen account moves nothing', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const jar = await jarWith(maria, 100_00);
  await maria.buy(30_00, { forced: true });
  expect((await putIn(maria, jar, 1)).body.data).toEqual({ code: 'too_much_to_move', maxCents: 0 });
  await takeOut(maria, jar, 30_00);
  await setStatus(maria, 'frozen');
  expect([outcome(await takeOut(maria, jar, 1)), await moneyOf(maria)]).toEqual([
    'account_frozen',
    [0, 70_00],
  ]);
});

test("a goal in pesos is compared at today's rate, with what to add each month", async () => {
  const maria = await person({ balanceCents: 2_000_00 });
  await world.runDue();
  const jar = await jarWith(maria, 300_00, {
    goal: { minor: 60_000_00, currency: 'PHP' },
    goalOn: '2027-06-01',
  });
  expect(jar.progress).toEqual({ savedMinor: 16_920_00, shortCents: 763_83, monthlyCents: 254_61 });
  expect((await putIn(maria, jar, 763_83)).body.progress).toEqual({
    savedMinor: 60_000_01,
    shortCents: 0,
    monthlyCents: null,
  });
});

test('an account has ten jars with different names, and a stale edit is refused', async () => {
  const maria = await person();
  const make = (fields) => maria.try('POST', `/v1/accounts/${maria.accountId}/jars`, fields);
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) => make({ name: `Jar ${index}` })),
  );
  expect(replies.map(outcome).filter((each) => each === 'too_many_jars')).toHaveLength(2);

  const [{ id, name, version }, other] = await jarsOf(maria);
  expect((await make({ name })).body.id).toBe(id);
  const rename = (to) => maria.try('PUT', `/v1/jars/${id}`, { name: to, version });
  expect((await rename(other.name.toUpperCase())).body.data.fields).toEqual({
    name: 'jar_name_taken',
  });
  expect([await rename('Roof'), await rename('Car')].map(outcome)).toEqual([
    'ok',
    'changed_elsewhere',
  ]);
});

test('only a member who sees everything knows of the jars', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await jarWith(maria, 300_00);
  const [nanay, kuya] = [await member(maria), await member(maria, { visibility: 'everything' })];
  expect([await moneyOf(nanay), await nanay.activity(), await moneyOf(kuya)]).toEqual([
    [200_00, null],
    [],
    [200_00, 300_00],
  ]);
});

test('the closing payout includes the jars', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const jar = await jarWith(maria, 500_00);
  expect((await maria.confirm('/v1/me/deletion')).body.data).toEqual({
    code: 'withdraw_first',
    leftCents: 500_00,
  });
  const quote = await maria.post('/v1/me/deletion/quotes', {
    recipientId: (await maria.post('/v1/recipients', gcash)).id,
  });
  await maria.confirm('/v1/me/deletion', { quoteId: quote.id });
  expect([quote.sourceCents, await moneyOf(maria), outcome(await putIn(maria, jar, 1))]).toEqual([
    500_00,
    [0, 0],
    'leaving',
  ]);
});

test('rewards are the same to the cent however the money is split, and a statement shows both parts', async () => {
  const [whole, split] = await inTurn(2, () => person({ balanceCents: 10_000_00 }));
  await jarWith(split, 3_333_33);
  await goTo('2027-03-20T12:00:00Z');
  const roof = await jarWith(split, 1_234_57, { name: 'Roof' });
  await goTo('2027-04-02T12:00:00Z');
  await takeOut(split, roof, 1_000_00);

  // 22 days of 821,917 millionths.
  for (const who of [whole, split])
    expect(await who.activity('?type=reward')).toMatchObject([{ amountCents: 18_08 }]);
  expect((await pagesOf(await statementOf(url, split, '2027-03'))).flat()).toEqual(
    expect.arrayContaining([
      'Closing balance $5,432.10',
      'In jars at the start $0.00',
      'In jars at the end $4,567.90',
    ]),
  );
});

test('a move into a jar can be asked about, but support cannot refund it', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await jarWith(maria, 80_00);
  const [{ id: transactionId }] = await maria.activity('?type=jar');
  const about = { accountId: maria.accountId, transactionId, message: 'Where did it go?' };
  expect(outcome(await maria.try('POST', '/v1/cases', { ...about, kind: 'not_mine' }))).toBe(
    'invalid_input',
  );
  const { id: caseId } = await maria.post('/v1/cases', { ...about, kind: 'other' });
  const answer = { caseId, answer: 'Sorry', creditCents: 80_00 };
  expect((await maria.try('POST', '/dev/cases/answer', answer)).body.data).toMatchObject({
    code: 'credit_too_large',
    maxCents: 0,
  });
});
