import { sql } from 'kysely';
import { caller } from '../support/callers';
import { authorizationRequest, postAuthorization } from '../support/partners';

/** What the servers have yet to finish by themselves. */
export async function unfinishedWork(db) {
  const { rows } = await sql`
    select 'A transfer is still ' || state || ': ' || id as fault
    from transfers where state in ('pending', 'processing')
    union all
    select 'An event is still waiting: ' || id from outside.outbox
    union all
    select concat('A ', task_identifier, ' job is still waiting', ', locked by ' || locked_by)
    from graphile_worker.jobs
    union all
    select 'Notices are still pooled' from pooled_notices
    union all
    select 'No receipt was mailed: ' || id from transfers
    where not exists (select from outside.mail where pdf is not null and substring(text from '[0-9A-Z]{4}-[0-9A-Z]{4}') = reference)
  `.execute(db);
  return rows.map(({ fault }) => fault);
}

/** Holds the books against what a family was told, and against what the partner really paid. */
export async function brokenPromises(db, { owner, depositedCents, purchases, sends }) {
  const { rows } = await sql`
    select coalesce(partner_purchase_id, ref_id::text) as id, -sum(amount_cents)::bigint as cents,
      count(*) filter (where type = 'send') as debits, bool_or(payouts.state = 'completed') as paid
    from transactions
    left join purchases on purchases.id = ref_id
    left join outside.payouts on transfer_id = ref_id::text
    where account_id = ${owner.accountId} and posting_id is not null
    group by 1`.execute(db);
  const booked = new Map(rows.map((row) => [row.id, row]));
  const faults = [];
  let leftCents = depositedCents;

  function expectCharge(id, cents) {
    const charged = booked.get(id)?.cents ?? 0;
    if (charged !== cents) faults.push(`Charged ${charged} cents in place of ${cents}: ${id}`);
    leftCents -= cents;
  }

  for (const { id, cents } of purchases) expectCharge(id, cents);
  for (const { id, cents, told } of sends) {
    const { debits = 0, paid } = booked.get(id) ?? {};
    const allowed = { ok: [1], cancelled: [1], unknown: [0, 1] }[told] ?? [0];
    if (!allowed.includes(debits))
      faults.push(`A send answered ${told} has ${debits} debits: ${id}`);
    if (paid && told === 'cancelled') faults.push(`A cancelled send was paid: ${id}`);
    expectCharge(id, paid ? cents : 0);
  }

  const { balanceCents } = await db
    .selectFrom('accounts')
    .select('balanceCents')
    .where('id', '=', owner.accountId)
    .executeTakeFirstOrThrow();
  if (balanceCents !== leftCents) faults.push(`A balance is ${balanceCents}, not ${leftCents}`);
  return faults;
}

/** Each server must answer a request, and commit a card decision, without having been restarted. */
export async function serversOutOfService(servers, who) {
  const isServing = async (url) =>
    (await caller(url, who.token).try('GET', '/v1/me')).status === 200 &&
    (await postAuthorization(url, authorizationRequest(who, 0))).status === 200;
  const serving = await Promise.all(servers.map(({ url }) => isServing(url).catch(() => false)));
  return serving.includes(false) ? ['A server is out of service'] : [];
}
