import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { patiently } from '../support/live-socket';
import { inbox, signIn, subjects } from '../support/signing-in';

const { world, url, person } = await startApi();
const { db } = world.services;

test.each(["O'Brien & Muñoz <Ltd>", '{{cents}} $t(mail.code.text) $&'])(
  'the mail about a deposit names %s as written',
  async (sender) => {
    const maria = await person();
    await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender });
    const [{ id }] = await maria.activity();
    await expect
      .poll(() => inbox(url, maria.email), patiently)
      .toContainEqual({
        subject: 'You received $108.00',
        text: `$108.00 from ${sender} is now in your balance.\n\nhttps://app.sample-provider.example/transactions/${id}`,
      });
  },
);

test('a new sign-in and an undelivered transfer are told by mail', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await signIn(url, maria.email);
  await world.behave({ payouts: 'refuse' });
  await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  await expect
    .poll(() => subjects(url, maria.email), patiently)
    .toEqual(
      expect.arrayContaining([
        'New sign-in to your account',
        "Your transfer to Nanay wasn't delivered",
      ]),
    );
});

test('money moves while mail is down, and each notice is sent once when it is back', async () => {
  await world.behave({ mail: 'fail' });
  const maria = await person({ balanceCents: 50_00 });
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  expect((await maria.get(`/v1/transfers/${id}`)).state).toBe('completed');

  const untried = sql`select id from graphile_worker.jobs where last_error is null`;
  await expect.poll(async () => (await untried.execute(db)).rows, patiently).toEqual([]);
  expect(await inbox(url, maria.email)).toEqual([]);

  await world.behave({ mail: 'work' });
  // The queue backs off on the database's clock, which a test cannot move.
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    db,
  );
  await expect
    .poll(async () => (await subjects(url, maria.email)).toSorted(), patiently)
    .toEqual(['Nanay has your money', 'You received $50.00', 'Your account is ready']);
});
