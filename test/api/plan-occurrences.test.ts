import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { outcome } from '../support/outcomes';
import { planFields, plansOf, quotePlan, savePlan, sendPlan, skipPlan } from '../support/plans';

const { world, person } = await startApi('2027-03-15T20:00:00Z');

/** Monthly, and due today, March 15. */
async function duePlan(changes?) {
  const maria = await person({ balanceCents: 1_000_00 });
  const fields = await planFields(maria, { repeat: 'monthly', startsOn: '2027-03-15', ...changes });
  await savePlan(maria, fields);
  return {
    maria,
    fields,
    read: async () => (await plansOf(maria))[0],
    edit: (edits) => savePlan(maria, { ...fields, ...edits }),
    pause: (on) => maria.put(`/v1/plans/${fields.id}/paused`, { on }),
  };
}

test.for([
  ['sent', sendPlan],
  ['skipped', skipPlan],
])('a month that was %s stays so when the day is changed', async ([what, settle]) => {
  const { maria, read, edit } = await duePlan();
  await settle(maria, await read());
  await edit({ startsOn: '2027-03-17' });

  expect(await read()).toMatchObject({
    state: 'waiting',
    dueOn: '2027-04-17',
    history: [{ dueOn: '2027-03-15', outcome: what }],
  });
});

test('a month sent during a pause is not due after it', async () => {
  const { maria, read, pause } = await duePlan();
  await sendPlan(maria, await pause(true));
  await pause(false);
  expect(await read()).toMatchObject({ state: 'waiting', dueOn: '2027-04-15' });
});

test('a due plan moved to a later day waits for that day', async () => {
  const { read, edit } = await duePlan();
  await edit({ startsOn: '2027-03-28' });
  expect(await read()).toMatchObject({ state: 'waiting', dueOn: '2027-03-28' });
});

test('a payday plan is due only while pay that has arrived still stands', async () => {
  const { maria, read, edit } = await duePlan();
  await edit({ repeat: 'payday', aboveCents: 500_00 });
  expect((await read()).state).toBe('waiting');

  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 900_00 });
  expect((await read()).state).toBe('due');
  await maria.post('/dev/deposits/change', { depositId, state: 'reversed' });
  expect((await read()).state).toBe('waiting');
});

test('a skip can be undone', async () => {
  const { maria, read } = await duePlan();
  const { id, occurrenceId } = await read();
  await skipPlan(maria, { id, occurrenceId });

  await maria.post(`/v1/plans/${id}/undo-skip`, { occurrenceId });
  expect(await read()).toMatchObject({ state: 'due', occurrenceId, history: [] });
});

test('a plan that could never be sent is refused, by the name of the send at fault', async () => {
  const { fields, edit } = await duePlan();
  const [nanay, guadalupe] = fields.sends;
  const { body } = await edit({ sends: [nanay, { ...guadalupe, sourceCents: 12_000_00 }] });
  expect(body.data).toMatchObject({ code: 'amount_too_large', recipientName: 'Guadalupe Reyes' });
});

test('a refusal for the balance quotes the fees of all the sends', async () => {
  const { maria, read } = await duePlan();
  await maria.buy(800_00);
  const quotes = await quotePlan(maria, await read());
  expect(quotes.map(({ refusal }) => refusal)).toEqual([
    null,
    { code: 'insufficient_balance', feeCents: 3_98 },
  ]);
});

test('a send that was not delivered is offered again, without those that were', async () => {
  const { maria, read, fields } = await duePlan();
  const [, toGuadalupe] = (await sendPlan(maria, await read())).body.items;
  await world.advance(15);
  await maria.post('/dev/payouts/return', { transferId: toGuadalupe.id });

  expect(await read()).toMatchObject({
    state: 'due',
    undelivered: [fields.sends[1].recipientId],
    history: [{ outcome: 'undelivered' }],
  });
  expect((await sendPlan(maria, await read())).body.items).toMatchObject([{ sourceCents: 50_00 }]);
  expect(await read()).toMatchObject({ state: 'waiting', dueOn: '2027-04-15' });
  expect(await maria.balance()).toBe(768_72);
});

test('an overdue plan is still due after a pause', async () => {
  const { maria, read, pause } = await duePlan();
  await world.advance(2 * 24 * 60 * 60);
  await pause(true);
  await pause(false);

  expect(await read()).toMatchObject({ state: 'due', dueOn: '2027-03-15' });
  expect(outcome(await sendPlan(maria, await read()))).toBe('ok');
});

test('an overdue occurrence that a new schedule leaves behind is recorded as missed', async () => {
  const { read, edit } = await duePlan({ startsOn: '2027-03-17' });
  await world.advance(24 * 60 * 60);
  await edit({ startsOn: '2027-04-02' });

  expect(await read()).toMatchObject({
    dueOn: '2027-04-02',
    history: [{ dueOn: '2027-03-17', outcome: 'missed' }],
  });
});
