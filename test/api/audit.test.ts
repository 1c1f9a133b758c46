import { audit } from '@family/server';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { member, person } from '../support/callers';
import { authorizationRequest, postAuthorization } from '../support/partners';
import { testWorld, throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase();
const world = await testWorld({
  databaseUrl: database.url,
  stoppedAt: new Date('2027-03-10T12:00:00Z'),
});
const { db } = world.services;
afterAll(async () => {
  await world.close();
  await database.drop();
});

// Books on the very edge: the balance is spent to the cent, and so is the daily cap.
const url = await world.listen();
const maria = await person(url, { balanceCents: 10_003_98 });
const [deposit] = await maria.activity();
const delivered = await maria.send({ sourceCents: 5_000_00 });
await world.advance(15);
const open = await maria.send({ sourceCents: 5_000_00 });
// In another family, one purchase takes the whole balance and the whole of a limit.
const jose = await person(url, { balanceCents: 70_00 });
const nanay = await member(url, jose, { monthlyLimitCents: 70_00 });
await postAuthorization(
  url,
  authorizationRequest(nanay, 70_00, { purchaseId: 'rice', requestId: 'first' }),
);
const [purchase] = await nanay.activity();
await sql`alter table postings disable trigger user; alter table entries disable trigger user; alter table transactions disable trigger user`.execute(
  db,
);

const shift = (table, column, where, by) =>
  [by, -by].map((cents) => `update ${table} set ${column} = ${column} + ${cents} where ${where}`);
const restate = (table, id, state) =>
  [state, 'completed'].map((each) => `update ${table} set state = '${each}' where id = '${id}'`);

// Postings 1 and 2 fund the sandbox. Posting 3 is Maria's deposit, and 4 is her first send.
test.each([
  ['A balance differs from its entries', maria.accountId, shift('balances', 'cents', 'true', 1)],
  [
    'An entry records the wrong balance',
    maria.accountId,
    shift('entries', 'balance_cents', `ledger_account = 'family_cash'`, 1),
  ],
  [
    "A month's transactions differ from its entries",
    maria.accountId,
    ['+', '-'].map(
      (sign) =>
        `update transactions set occurred_at = occurred_at ${sign} interval '30 days' where type = 'fee'`,
    ),
  ],
  ...['platform', 'issuer', maria.accountId].map((cashAccount) => [
    "A cash account differs from its partner's balance by more than the unmatched movements",
    cashAccount,
    [1, -1].map(
      (cents) => `insert into unmatched_cash values ('${cashAccount}', 'stray${cents}', ${cents})`,
    ),
  ]),
  [
    'The latest daily total differs from its entries',
    'capital',
    shift('ledger_totals', 'credit_cents', 'true', 1),
  ],
  [
    'A posting does not sum to zero',
    '4',
    shift('entries', 'amount_cents', `ledger_account = 'fees'`, 1),
  ],
  [
    'A balance differs from its entries',
    maria.accountId,
    shift('accounts', 'balance_cents', 'true', 1),
  ],
  [
    'A balance differs from its transactions',
    maria.accountId,
    shift('transactions', 'amount_cents', `type = 'receive'`, 1),
  ],
  [
    'Something we approved overdrew its account',
    `send:${open.id}`,
    shift('entries', 'amount_cents', 'posting_id = 3', -1),
  ],
  [
    'A send passed the daily cap',
    open.id,
    shift('quotes', 'source_cents', `id = '${open.quoteId}'`, 1),
  ],
  [
    'A transfer was not debited exactly once',
    open.id,
    shift('transactions', 'amount_cents', `type = 'fee'`, 1),
  ],
  [
    'A transfer was not refunded as its state says',
    delivered.id,
    restate('transfers', delivered.id, 'returned'),
  ],
  [
    'A deposit was not credited as its state says',
    deposit.refId,
    restate('deposits', deposit.refId, 'reversed'),
  ],
  [
    'Payouts in flight differ from the open transfers',
    'payouts_in_flight',
    shift('entries', 'amount_cents', `ledger_account = 'payouts_in_flight'`, 1),
  ],
  [
    'Something we approved overdrew its account',
    'hold:rice:first',
    shift('entries', 'amount_cents', `account_id = '${jose.accountId}'`, -1),
  ],
  [
    'Something we approved passed a monthly limit',
    'hold:rice:first',
    shift('postings', 'limit_cents', 'true', -1),
  ],
  [
    "A member's month differs from its postings",
    nanay.memberId,
    shift('member_months', 'spent_cents', 'true', 1),
  ],
  [
    'A purchase was not charged what it amounts to',
    purchase.refId,
    shift('purchases', 'cleared_cents', 'true', 1),
  ],
  [
    'Card holds differ from the open purchases',
    'card_holds',
    shift('entries', 'amount_cents', `ledger_account = 'card_holds'`, 1),
  ],
])('the full audit and the daily one find it when: %s', async (fault, id, [corrupt, repair]) => {
  expect(await audit(db)).toEqual([]);
  await sql.raw(corrupt).execute(db);
  const found = [await audit(db), await audit(db, new Date('2027-03-09T01:00:00Z'))];
  await sql.raw(repair).execute(db);
  for (const faults of found) expect(faults).toContain(`${fault}: ${id}`);
});
