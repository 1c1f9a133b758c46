import { createServices, differences, reconcileNow } from '@family/server';
import { sql } from 'kysely';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { addMoney, provedBank } from '../support/banks';
import { actingAs, gcash } from '../support/callers';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { makePlan } from '../support/plans';
import { runProgram } from '../support/postgres-programs';
import { testWorld, throwawayDatabase } from '../support/test-world';

// Follows "Backup and restore" in docs/deployment.md. Weekly plans fall due at 09:00, half an hour after the backup.
const BACKED_UP_AT = '2027-03-10T08:30:00Z';
const { world, databaseUrl, person } = await startApi(BACKED_UP_AT);
const [folder, restored] = [
  await mkdtemp(`${tmpdir()}/family-backup-`),
  await throwawayDatabase({ empty: true }),
];
const dump = (file, which) =>
  runProgram('pg_dump', ['--format=custom', `--file=${folder}/${file}`, which, databaseUrl]);
const restore = (file) =>
  runProgram('pg_restore', ['--no-owner', `--dbname=${restored.url}`, `${folder}/${file}`]);

async function untilMailed({ services }) {
  const queued = sql`select from graphile_worker.jobs where run_at <= now()`;
  while ((await queued.execute(services.db)).rows.length > 0) await sleep(50);
}
const mailOf = ({ outside }) =>
  outside.store.selectFrom('outside.mail').select(['to', 'subject']).orderBy('id').execute();
const payoutsOf = ({ outside }) =>
  outside.store
    .selectFrom('outside.payouts')
    .select(['costCents', 'state'])
    .where('currency', '=', 'PHP')
    .orderBy('costCents')
    .execute();

const [maria, jose, ana] = await inTurn(3, () => person({ balanceCents: 900_00 }));
async function automatic(who, sourceCents, timing) {
  const { id: recipientId } = await who.post('/v1/recipients', gcash);
  return makePlan(who, {
    sends: [{ recipientId, sourceCents }],
    timeZone: 'UTC',
    automatic: { maxCents: 100_00 },
    ...timing,
  });
}
await automatic(maria, 30_00, { startsOn: '2027-03-10' });
await automatic(jose, 40_00, { repeat: 'payday', aboveCents: 100_00 });
const { body: debit } = await addMoney(ana, await provedBank(world, ana), 50_00);
await untilMailed(world);
await world.stopJobs();
const paid = await ana.send({ sourceCents: 10_00 });
const cancelled = await ana.send({ sourceCents: 20_00 });
// The stand-ins' records are the outside world, which a restore does not turn back.
await dump('family.dump', '--exclude-schema=outside');

// The hour that is lost.
const mailer = await testWorld({ databaseUrl, stoppedAt: new Date(BACKED_UP_AT) });
await ana.post(`/v1/transfers/${cancelled.id}/cancel`);
await ana.post(`/v1/deposits/${debit.transactionId}/cancel`);
await jose.receive({ rail: 'ach', amountMinor: 500_00 });
await ana.buy(7_00, { forced: true });
await inTurn(2, () => world.advance(1_800));
await untilMailed(world);
await mailer.close();
const mailBefore = await mailOf(world);
await dump('outside.dump', '--schema=outside');

await restore('family.dump');
await restore('outside.dump');
const { settings, log } = world.services;
const services = await createServices({
  databaseUrl: restored.url,
  ports: world.services,
  settings,
  log,
});
const printed = await operatorOf({ services }).act('restored', '2027-03-10T09:30Z');
const found = await differences(services.db).execute();
const lost = found.filter(({ cashAccount }) => cashAccount);
await services.db.destroy();

const server = await testWorld({ databaseUrl: restored.url, stoppedAt: new Date(BACKED_UP_AT) });
const url = await server.listen();
const sam = operatorOf(server);
for (const { cashAccount, reference, theirsCents } of lost)
  await sam.act(
    'adjust',
    String(theirsCents / -100),
    '--debit=spendable',
    '--credit=family_cash',
    `--account=${cashAccount}`,
    `--reference=${reference}`,
  );
for (const { reference } of found.filter(({ kind }) => kind === 'event_unapplied'))
  await sam.act('dismiss-event', reference);
await server.advance(3_600);
await untilMailed(server);

afterAll(async () => {
  await server.close();
  await Promise.all([restored.drop(), rm(folder, { recursive: true })]);
});

test('reconciliation reports the payouts that the hour lost, and applies its deposit and purchase', async () => {
  expect(printed).toContain(
    'Unsent transfers refunded: 1\nUnsent bank debits ended: 1\nDeletion requests withdrawn: 0\nPlans paused: 2',
  );
  expect(lost.toSorted((a, b) => a.theirsCents - b.theirsCents)).toMatchObject([
    { kind: 'only_theirs', cashAccount: jose.accountId, theirsCents: -40_00 },
    { kind: 'only_theirs', cashAccount: maria.accountId, theirsCents: -30_00 },
  ]);
  expect(await Promise.all([maria, jose, ana].map((who) => actingAs(url, who).balance()))).toEqual([
    870_00, 1_360_00, 881_01,
  ]);
  expect(await reconcileNow(server.services)).toEqual([]);
  expect(await sam.look('audit')).toBe('The books are clean.');
});

test('no payout goes twice, and one that was cancelled does not go', async () => {
  expect(await payoutsOf(server)).toEqual(
    [10_00, 30_00, 40_00].map((costCents) => ({ costCents, state: 'completed' })),
  );
  expect(await actingAs(url, ana).get(`/v1/transfers/${paid.id}`)).toMatchObject({
    state: 'completed',
  });
});

test('the only new mail is about what the restore itself did', async () => {
  expect(mailBefore.filter(({ subject }) => subject.includes('₱'))).toHaveLength(4);
  const since = (await mailOf(server)).slice(mailBefore.length);
  expect(
    [maria, jose, ana].map(({ email }) =>
      since
        .filter(({ to }) => to === email)
        .map(({ subject }) => subject)
        .toSorted()
        .toReversed(),
    ),
  ).toEqual([
    ['Your plan may already have been sent', 'We took $30.00 from your balance'],
    ['Your plan may already have been sent', 'We took $40.00 from your balance'],
    [
      "Your transfer to Nanay wasn't delivered",
      '$50.00 from Chase •••• 6789 is not in your balance',
    ],
  ]);
});
