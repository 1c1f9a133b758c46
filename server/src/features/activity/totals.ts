import { DEFAULT_PURPOSE, normalizeForSearch, type Category, type Flow } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { payerNameFor } from './notes';

// The overview, the rows behind its figures and the yearly statement all classify rows here, so they agree.

/** A column of the payment that a row belongs to. For a credit from support, that is its case's payment. */
const ofPayment = <Value>(
  column: 'rail' | 'type' | 'category' | 'counterparty' | 'amount_cents',
) => sql<Value>`(
  select payment.${sql.ref(column)} from transactions as payment
  where payment.id = coalesce((select ref_id from cases where id = transactions.ref_id), transactions.ref_id)
)`;

const flowOfRow = sql<Flow>`case
  when type = 'jar' then 'saved'
  when rail = 'card' then 'spent'
  when type in ('send', 'fee') then 'sent'
  when type <> 'reversal' then 'in'
  when ${ofPayment('rail')} = 'card' then 'spent'
  when ${ofPayment('type')} = 'send' then 'sent'
  else 'in' end`;

const movedMoney = sql<boolean>`posting_id is not null and amount_cents <> 0`;

export const isInFlow = (flow: Flow) => sql<boolean>`${movedMoney} and ${flowOfRow} = ${flow}`;

const categoryOfRow = sql<Category>`coalesce(case when id = ref_id then category else ${ofPayment('category')} end, category, 'other')`;

export const isInCategory = (category: Category) =>
  sql<boolean>`${isInFlow('spent')} and ${categoryOfRow} = ${category}`;

/** The recipient of a transfer, or the member who made a purchase. Null for other rows, and for the owner's purchases. */
const relativeOfRow = sql<string | null>`case ${flowOfRow}
  when 'sent' then ${ofPayment('counterparty')}
  when 'spent' then (
    select coalesce(legal_name, '') from users, accounts
    where users.id = transactions.user_id and accounts.id = transactions.account_id and owner_id <> users.id
  ) end`;

interface Scope {
  accountId: string;
  from: Date;
  before: Date;
  /** If given, only this member's rows count. */
  userId?: string;
}

const movements = (db: Database, { from, before, ...whose }: Scope) =>
  db
    .selectFrom('transactions')
    .where((eb) => eb.and({ accountId: whose.accountId, userId: whose.userId }))
    .where('occurredAt', '>=', from)
    .where('occurredAt', '<', before)
    .where(movedMoney);

/** Each flow's total. Money that left the balance is positive. */
export async function totalsByFlow(db: Database, scope: Scope): Promise<Record<Flow, number>> {
  const rows = await movements(db, scope)
    .select([flowOfRow.as('flow'), sql<number>`sum(amount_cents)::bigint`.as('cents')])
    .groupBy('flow')
    .execute();
  const totals = { in: 0, sent: 0, spent: 0, saved: 0 };
  for (const { flow, cents } of rows) totals[flow] += flow === 'in' ? cents : -cents;
  return totals;
}

/** Money in, by its source. A payer is known by the reader's own name for them, if there is one. */
export const totalsBySource = (db: Database, scope: Scope, readerId: string) =>
  db
    .selectFrom(movements(db, scope).selectAll().where(isInFlow('in')).as('row'))
    .select([
      'rail',
      'counterparty',
      payerNameFor(readerId),
      sql<number>`sum(amount_cents)::bigint`.as('cents'),
    ])
    .groupBy(['rail', 'counterparty', 'type'])
    .execute();

/** What the owner's own cards paid for, without fees and less refunds. */
export async function ownersCardCents(
  db: Database,
  scope: Scope & { userId: string },
): Promise<number> {
  const { cents } = await movements(db, scope)
    .select(sql<number>`coalesce(-sum(amount_cents), 0)::bigint`.as('cents'))
    .where(isInFlow('spent'))
    .where('type', '<>', 'fee')
    .executeTakeFirstOrThrow();
  return cents;
}

export const totalsByCategory = (db: Database, scope: Scope) =>
  movements(db, scope)
    .select([categoryOfRow.as('category'), sql<number>`-sum(amount_cents)::bigint`.as('cents')])
    .where(isInFlow('spent'))
    .groupBy(sql`1`)
    .having(sql`sum(amount_cents)`, '<>', 0)
    .orderBy('cents', 'desc')
    .execute();

/** Whether a row is a member's purchase, or a transfer to a recipient whose purpose is family support. */
const isForFamily = sql<boolean>`rail = 'card' or exists (
  select from transfers join recipients on recipients.id = recipient_id
  where transfers.id = transactions.ref_id and recipients.purpose = ${DEFAULT_PURPOSE}
)`;

/** Each linked member's legal name, by the normalized name of their recipient. */
async function readLinkedNames(db: Database, { accountId, userId }: Scope) {
  const links = await db
    .selectFrom('memberships')

    .innerJoin('users', 'users.id', 'userId')
    .select([sql<string>`unnest(linked_names)`.as('name'), 'legalName'])
    .where((eb) => eb.and({ accountId, userId }))
    .execute();
  return new Map(links.map(({ name, legalName }) => [normalizeForSearch(name), legalName]));
}

/** What each member spent and each recipient was sent, without fees and less refunds. Equal or linked names merge. */
export async function totalsByRelative(db: Database, scope: Scope) {
  const withoutFee = sql`case type
    when 'fee' then 0 when 'send' then amount_cents
    else sign(amount_cents) * least(abs(amount_cents), -${ofPayment('amount_cents')}) end`;
  const rows = await movements(db, scope)
    .select([
      relativeOfRow.as('name'),
      sql<boolean>`bool_or(${isForFamily})`.as('isFamily'),
      sql<number>`coalesce(-sum(amount_cents) filter (where ${flowOfRow} = 'spent' and type <> 'fee'), 0)::bigint`.as(
        'cardCents',
      ),
      sql<number>`coalesce(-sum(${withoutFee}) filter (where ${flowOfRow} = 'sent'), 0)::bigint`.as(
        'transferCents',
      ),
    ])
    .groupBy('name')
    .orderBy(sql`min(seq)`)
    .execute();

  const linkedNames = await readLinkedNames(db, scope);
  const relatives = new Map<
    string,
    {
      name: string;
      spellings: string[];
      isFamily: boolean;
      cardCents: number;
      transferCents: number;
    }
  >();
  for (const { name, isFamily, cardCents, transferCents } of rows) {
    if (name === null) continue;
    const linkedName = linkedNames.get(normalizeForSearch(name));
    const key = normalizeForSearch(linkedName ?? name);
    const relative = relatives.get(key) ?? {
      name: linkedName ?? name,
      spellings: [],
      isFamily: false,
      cardCents: 0,
      transferCents: 0,
    };
    relatives.set(key, relative);
    relative.isFamily ||= isFamily || Boolean(linkedName);
    relative.spellings.push(name);
    relative.cardCents += cardCents;
    relative.transferCents += transferCents;
  }
  return [...relatives.values()].filter(
    ({ cardCents, transferCents }) => cardCents || transferCents,
  );
}

/** The ways in which a relative's name is written in a period. */
export async function spellingsOf(db: Database, scope: Scope, name: string): Promise<string[]> {
  const relatives = await totalsByRelative(db, scope);
  return (
    relatives.find((each) => normalizeForSearch(each.name) === normalizeForSearch(name))
      ?.spellings ?? []
  );
}

/** The rows behind a relative's total. A transfer's fee is among them only if it was refunded within the period. */
export const wentTo = (
  spellings: string[],
  { before }: Scope,
) => sql<boolean>`${movedMoney} and ${relativeOfRow} = any(${spellings}) and (
  type <> 'fee' or exists (
    select from transactions as refund
    where refund.ref_id = transactions.ref_id and refund.type = 'reversal' and refund.occurred_at < ${before}
  )
)`;
