import { approvedPerson } from '@family/dev';
import { advanceDuePlans } from '@family/server';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { jarsOf, jarWith, takeOut } from '../support/jars';
import { jobsTried } from '../support/notices';
import { atOnce, outcome } from '../support/outcomes';
import { plansOf, reminders, savePlan, sendPlan, skipPlan } from '../support/plans';
import { usBank } from '../support/recipients';
import { inbox } from '../support/signing-in';

const { world, url, person, member, anyone, setStatus, goTo } = await startApi();
const { clock } = world.outside;
const DAY = 86_400_000;

const dayIn = (days) => new Date(clock.now().getTime() + days * DAY).toISOString().slice(0, 10);
/** Jumps to just after the hour at which plans run. */
const passDays = (days) => goTo(`${dayIn(days)}T09:01Z`);
const pay = async (who, amountMinor, eventId?) => {
  await who.receive({ rail: 'ach', amountMinor, eventId });
  await world.runDue();
};
const planOf = async (who) => (await plansOf(who))[0];
const sent = async (who) =>
  (await who.activity('?type=send')).map(({ amountCents }) => -amountCents);

/** ₱10,000 to Nanay, which is $179.29 with the fee, each week from five days on. */
async function automatic(who, changes = {}) {
  const { id: recipientId } = await who.post('/v1/recipients', gcash);
  const fields = {
    id: randomUUID(),
    accountId: who.accountId,
    sends: [{ recipientId, targetMinor: 10_000_00 }],
    repeat: 'weekly',
    startsOn: dayIn(5),
    timeZone: 'UTC',
    automatic: { maxCents: 180_00 },
    ...changes,
  };
  expect(outcome(await savePlan(who, fields))).toBe('ok');
  return { ...fields, recipientId };
}
const onPayday = { repeat: 'payday', aboveCents: 100_00 };

test('the authorization is mailed once, with the estimate, the dates and the right to stop', async () => {
  const maria = await person();
  await world.runDue();
  await savePlan(maria, await automatic(maria));
  await jobsTried(world);
  const mails = (await inbox(url, maria.email)).filter(({ subject }) =>
    subject.includes('automatic plan'),
  );
  expect(mails).toHaveLength(1);
  for (const words of [
    'at most $180.00 each time',
    '₱10,000.00 to Luzviminda Santos',
    'Total: $179.29',
    'March 15, 2027\nMarch 22, 2027',
    'three business days',
  ])
    expect(mails[0].text).toContain(words);
  await maria.delete(`/v1/plans/${(await planOf(maria)).id}`);
});

test('one payday sends money home, pays the rent and fills a jar, once, though its event repeats', async () => {
  const maria = await person();
  const [nanay, landlord] = [
    await maria.post('/v1/recipients', gcash),
    await maria.post('/v1/recipients', usBank),
  ];
  await automatic(maria, {
    ...onPayday,
    sends: [
      { recipientId: nanay.id, targetMinor: 10_000_00 },
      { recipientId: landlord.id, sourceCents: 900_00, message: ' Apt 4B ' },
    ],
    savings: [{ jarId: (await jarWith(maria, 0)).id, amountCents: 100_00 }],
    automatic: { maxCents: 1_179_29 },
  });
  await world.behave({ events: 'repeat' });
  for (const _ of [1, 2]) await pay(maria, 3_000_00, maria.userId);
  await pay(maria, 100_00);

  expect([await maria.balance(), await jarsOf(maria)]).toMatchObject([
    1_920_71,
    [{ balanceCents: 100_00 }],
  ]);
  expect(await reminders(maria)).toEqual(['plan_ran']);
  const [rent] = await maria.activity('?type=send');
  expect(await maria.get(`/v1/transfers/${rent.refId}`)).toMatchObject({
    sourceCents: 900_00,
    message: 'Apt 4B',
  });
});

test('a dated run is announced once, three days ahead, and goes on its day', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await automatic(maria);
  const seen = [];
  for (const _ of [1, 2, 3, 4, 5, 6]) {
    await passDays(1);
    seen.push([(await reminders(maria)).length, (await sent(maria)).length]);
  }
  expect(seen.join(' ')).toBe('0,0 1,0 1,0 1,0 2,1 2,1');
  expect(await reminders(maria)).toEqual(['plan_coming', 'plan_ran']);
});

test('a run that already costs too much is not announced as going by itself', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await automatic(maria, { automatic: { maxCents: 179_28 } });
  await passDays(2);
  await passDays(1);
  expect(await reminders(maria)).toEqual(['plan_coming_costly']);
});

test('the person is told by how much the balance has fallen short, before the day', async () => {
  const maria = await person({ balanceCents: 200_00 });
  await automatic(maria);
  await passDays(2);
  await maria.buy(50_00);
  await passDays(1);
  await passDays(1);
  expect(await reminders(maria)).toEqual(['plan_coming', 'plan_coming_short']);
  const { items } = await maria.get('/v1/notifications');
  expect(items.find(({ kind }) => kind === 'plan_coming_short').values.cents).toBe(29_29);
});

test('several servers at once run it once', async () => {
  const maria = await person({ balanceCents: 900_00 });
  const { id } = await automatic(maria);
  await clock.moveBy(6 * DAY);
  // As if each found that the last one's claim had run out.
  await atOnce(6, async () => {
    await world.services.db
      .updateTable('plans')
      .set({ dueAt: clock.now() })
      .where('id', '=', id)
      .execute();
    await advanceDuePlans(world.services);
  });
  expect(await sent(maria)).toEqual([177_30]);
});

test('a server that dies after the send and before the jar leaves nothing done, and the next does both', async () => {
  const maria = await person({ balanceCents: 900_00 });
  const jar = await jarWith(maria, 0);
  await automatic(maria, {
    savings: [{ jarId: jar.id, amountCents: 77_77 }],
    automatic: { maxCents: 300_00 },
  });
  const { db } = world.services;
  await sql`
    create function die() returns trigger language plpgsql as 'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
    create trigger die before insert on transactions for each row when (new.amount_cents = -7777) execute function die()`.execute(
    db,
  );
  await passDays(5);
  await sql`drop function die cascade`.execute(db);
  expect([world.errors.splice(0).length, await sent(maria)]).toEqual([1, []]);

  await world.advance(61);
  expect([await sent(maria), await jarsOf(maria)]).toMatchObject([
    [177_30],
    [{ balanceCents: 77_77 }],
  ]);
});

test('after a 30-day outage one run goes, and the others are recorded as missed', async () => {
  const { email } = await person({ balanceCents: 2_000_00 });
  await automatic(await person({ email }));
  await passDays(30);
  await passDays(1);
  const maria = await person({ email });
  expect(await sent(maria)).toEqual([177_30]);
  expect((await planOf(maria)).history.map((past) => past.outcome)).toEqual([
    'sent',
    'missed',
    'missed',
    'missed',
  ]);
});

test('a run that would cost a cent too much waits for a tap, even if the rate recovers', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await automatic(maria, { automatic: { maxCents: 180_71 } });
  await world.behave({ rates: 'moved' });
  await passDays(5);
  await world.behave({ rates: 'work' });
  await passDays(4);
  const plan = await planOf(maria);
  expect(plan).toMatchObject({
    state: 'due',
    runsByItself: false,
    nextRunOn: dayIn(3),
    waiting: { for: 'tap', refusal: { code: 'plan_too_costly', costCents: 180_72 } },
  });
  expect([await sent(maria), await reminders(maria)]).toEqual([
    [],
    ['plan_too_costly', 'plan_coming'],
  ]);
  expect(outcome(await sendPlan(maria, plan))).toBe('ok');
  await passDays(3);
  expect(await sent(maria)).toEqual([177_30, 177_30]);
});

test('a run that lacks money is tried at each deposit for three days, and then waits for a tap', async () => {
  const [maria, jose] = [await person({ balanceCents: 100_00 }), await person()];
  for (const who of [maria, jose]) await automatic(who);
  await passDays(5);
  await pay(maria, 20_00);
  await passDays(2);
  await pay(maria, 100_00);
  await passDays(1);
  await pay(jose, 500_00);
  expect([await sent(maria), await reminders(maria)]).toEqual([
    [177_30],
    ['plan_lacks_money', 'plan_lacks_money', 'plan_ran'],
  ]);
  expect([await sent(jose), await reminders(jose)]).toEqual([
    [],
    ['plan_lacks_money', 'plan_needs_tap'],
  ]);
});

test('a member who may not see the balance is told no figure, and loses the authorization with the right to send', async () => {
  const maria = await person({ balanceCents: 30_00 });
  const terms = { canSend: true, visibility: 'allowance' };
  const nanay = await member(maria, terms);
  await automatic(nanay);
  await passDays(2);
  await passDays(3);
  await pay(maria, 5_00);
  const { items } = await nanay.get('/v1/notifications');
  expect(items.flatMap(({ values }) => values.cents ?? [])).toEqual([]);

  for (const canSend of [false, true])
    await maria.put(`/v1/members/${nanay.memberId}`, {
      ...terms,
      canSend,
      monthlyLimit: null,
      confirmation: { pin: maria.pin },
    });
  await pay(maria, 500_00);
  expect(await reminders(nanay)).toEqual([
    'plan_coming',
    'plan_balance_low',
    'plan_authorization_ended',
    'plan_due',
  ]);
  expect([await sent(maria), (await planOf(nanay)).automatic]).toEqual([[], null]);
});

test('while the partner is down a run is retried, and the person is told once', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await automatic(maria);
  await world.behave({ rates: 'fail' });
  await passDays(5);
  await world.advance(4 * 3_600);
  await world.behave({ rates: 'work' });
  await world.advance(3_600);
  expect([await sent(maria), await reminders(maria)]).toEqual([
    [177_30],
    ['plan_delayed', 'plan_ran'],
  ]);
});

test.each([
  [
    'a destination that is changed and changed back',
    async (maria, id) => {
      for (const mobile of ['0917 555 0000', gcash.mobile])
        await maria.put(`/v1/recipients/${id}`, {
          ...gcash,
          mobile,
          confirmation: { pin: maria.pin },
        });
    },
  ],
  ['a deleted recipient', (maria, id) => maria.delete(`/v1/recipients/${id}`)],
])('%s ends the authorization', async (_what, change) => {
  const maria = await person();
  await change(maria, (await automatic(maria, onPayday)).recipientId);
  expect((await planOf(maria)).automatic).toBeNull();
  await pay(maria, 500_00);
  await jobsTried(world);
  expect(await sent(maria)).toEqual([]);
  expect(await reminders(maria)).toContain('plan_authorization_ended');
});

test('skipping and pausing need no PIN, and undoing either does', async () => {
  const maria = await person({ balanceCents: 900_00 });
  const { id } = await automatic(maria);
  const confirmation = { pin: maria.pin };
  const { occurrenceId } = await planOf(maria);
  await skipPlan(maria, { id, occurrenceId });
  expect(outcome(await maria.try('POST', `/v1/plans/${id}/undo-skip`, { occurrenceId }))).toBe(
    'confirmation_required',
  );
  await passDays(6);

  const setPaused = async (body) => outcome(await maria.try('PUT', `/v1/plans/${id}/paused`, body));
  await setPaused({ on: true });
  await passDays(6);
  expect(await setPaused({ on: false })).toBe('confirmation_required');
  expect(await setPaused({ on: false, confirmation: { pin: '135790' } })).toBe('pin_wrong');
  expect(await setPaused({ on: false, confirmation })).toBe('ok');
  await passDays(1);
  expect(await sent(maria)).toEqual([]);
  await passDays(6);
  expect(await sent(maria)).toEqual([177_30]);
});

test('what was due before a plan became automatic, and a send that was cancelled, wait for a tap', async () => {
  const maria = await person({ balanceCents: 900_00 });
  const fields = await automatic(maria, { automatic: undefined });
  await passDays(6);
  await savePlan(maria, { ...fields, automatic: { maxCents: 180_00 } });
  await passDays(1);
  expect(await sent(maria)).toEqual([]);

  await passDays(5);
  await maria.post(`/v1/transfers/${(await maria.activity('?type=send'))[0].refId}/cancel`);
  await passDays(4);
  expect(await sent(maria)).toEqual([177_30]);
  expect((await reminders(maria)).at(-1)).toBe('plan_coming');
});

test('nothing goes by itself from a frozen account, or where the partner would ask for a code', async () => {
  const maria = await person();
  const { email } = await approvedPerson(world, {
    identity: { country: 'ES', phone: '+34612345678' },
  });
  const jose = await person({ email });
  for (const who of [maria, jose]) await automatic(who, onPayday);
  await setStatus(maria, 'frozen');
  for (const who of [maria, jose]) await pay(who, 500_00);
  const reasons = [await planOf(maria), await planOf(jose)].map(
    ({ waiting }) => waiting.refusal.code,
  );
  expect([reasons, await sent(maria), await sent(jose)]).toEqual([
    ['account_frozen', 'plan_needs_code'],
    [],
    [],
  ]);
});

test("a plan can only fill its owner's jars, and goes on without one that is deleted", async () => {
  const maria = await person();
  const [kept, deleted] = [await jarWith(maria, 0), await jarWith(maria, 0, { name: 'Roof' })];
  const savings = [kept, deleted].map(({ id }) => ({ jarId: id, amountCents: 40_00 }));
  const fields = await automatic(maria, { ...onPayday, sends: [], savings });
  const [kuya, stranger] = [
    await member(maria, { canSend: true, visibility: 'everything' }),
    await person(),
  ];
  const copyFor = async (who) =>
    outcome(await savePlan(who, { ...fields, id: randomUUID(), accountId: who.accountId }));
  expect([await copyFor(kuya), await copyFor(stranger)]).toEqual(['not_allowed', 'not_found']);

  await maria.delete(`/v1/jars/${deleted.id}`);
  await pay(maria, 500_00);
  expect(await maria.balance()).toBe(460_00);
  const plan = await planOf(maria);
  expect([
    outcome(await sendPlan(maria, plan, [])),
    outcome(await sendPlan(maria, plan, [])),
  ]).toEqual(['ok', 'ok']);
  expect(await maria.balance()).toBe(420_00);
});

test('a payday plan that was sent or skipped early only asks at the next pay, and runs at the one after', async () => {
  for (const [settle, early] of [
    [sendPlan, 1],
    [skipPlan, 0],
  ]) {
    const maria = await person({ balanceCents: 900_00 });
    await automatic(maria, onPayday);
    await settle(maria, await planOf(maria));
    await pay(maria, 500_00);
    await pay(maria, 500_00);
    expect([(await sent(maria)).length, await reminders(maria)]).toEqual([
      early + 1,
      ['plan_due', 'plan_ran'],
    ]);
  }
});

test('a run that lacks money goes once a jar covers it, or once it has been made smaller', async () => {
  const [maria, jose] = [
    await person({ balanceCents: 200_00 }),
    await person({ balanceCents: 100_00 }),
  ];
  const jar = await jarWith(maria, 50_00);
  await automatic(maria);
  const fields = await automatic(jose);
  await passDays(5);
  await passDays(1);
  await takeOut(maria, jar, 30_00);
  await savePlan(jose, {
    ...fields,
    sends: [{ recipientId: fields.recipientId, sourceCents: 90_00 }],
  });
  await world.advance(600);
  expect([await sent(maria), await sent(jose)]).toEqual([[177_30], [90_00]]);
});

test('a payday whose deposit is taken back before the run sends nothing', async () => {
  const maria = await person({ balanceCents: 900_00 });
  await automatic(maria, onPayday);
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 500_00 });
  await anyone.post('/dev/deposits/change', { depositId, state: 'reversed' });
  await world.runDue();
  expect(await sent(maria)).toEqual([]);
});
