import type { CardState, DeclineReason, FailureReason, PayoutCurrency } from '@family/core';
import {
  openPool,
  queryBuilder,
  type AuthorizationRequest,
  type DepositEvent,
  type DisputeOutcome,
  type IdentityEvent,
  type MailMessage,
  type PartnerEvent,
  type PayoutStatus,
  type PurchaseEvent,
  type PushMessage,
} from '@family/server';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type Generated, type Kysely } from 'kysely';
import type { Behaviour } from './behaviour';
export type Purchase = PurchaseEvent & { merchantCurrency: PayoutCurrency };

export interface Swipe extends Pick<
  AuthorizationRequest,
  'mcc' | 'isOnline' | 'acceptsPartial' | 'isBalanceInquiry' | 'surchargeCents'
> {
  cardId: string;
  amountCents?: number;
  merchant: string;
  currency?: PayoutCurrency;
  /** The price at the till. Either amount follows from the other, at the bundled rate. */
  merchantMinor?: number;
  /** Cleared without asking us, as on a plane. */
  forced?: boolean;
  /** A reason for which the issuer declines it without asking us. */
  mistake?: DeclineReason;
}

export type Source = 'payments' | 'verification';

/** A row for something that the partner can be asked about later. */
interface Tracked {
  seq: Generated<number>;
  /** When the partner next acts on it by itself. */
  dueAt: Date | null;
  changedAt: Date;
}

interface Tables {
  'outside.world': { clockOffsetMs: number; behaviour: Partial<Behaviour> };
  'outside.mail': Omit<MailMessage, 'attachment'> & { id: Generated<number>; pdf: Buffer | null };
  'outside.pushes': Omit<PushMessage, 'channelId'> & { id: Generated<number> };
  'outside.customers': { id: string; email: string; phone: string; inEu: boolean };
  'outside.codes': { purpose: string; code: string; given: boolean };
  'outside.checks': {
    attemptId: string;
    customerId: string;
    revision: Generated<number>;
    verdict: Pick<IdentityEvent, 'rejection' | 'needs'> | null;
    dueAt: Date | null;
  };
  'outside.deposits': Tracked & { id: string; event: DepositEvent };
  'outside.payouts': Tracked & {
    transferId: string;
    /** The cash account that pays for it. */
    account: string;
    paidTo: string;
    currency: PayoutCurrency;
    amountMinor: number;
    costCents: number;
    state: PayoutStatus['state'];
    reason: FailureReason | null;
  };
  'outside.cards': {
    id: string;
    state: CardState;
    pin: string | null;
    wrongPins: Generated<number>;
    expiresOn: Generated<string>;
    holderId: string | null;
    /** When the plastic goes into the post. */
    shipsAt: Date | null;
  };
  'outside.cardSessions': { id: string; card: string; purpose: string };
  'outside.approvals': {
    id: string;
    swipe: Swipe;
    approved: boolean | null;
    isTried: Generated<boolean>;
  };
  'outside.disputes': { purchaseId: string; cents: number; state: DisputeOutcome };
  'outside.purchases': Tracked & { id: string; event: Purchase };
  'outside.collections': { day: string; cents: number; lastLine: number; createdAt: Date };
  'outside.cash': { account: string; cents: number };
  'outside.cashLines': {
    seq: Generated<number>;
    account: string;
    reference: string | null;
    cents: number;
  };
  'outside.outbox': { seq: Generated<number>; id: string; source: Source; event: PartnerEvent };
}

export type Store = Kysely<Tables>;

/** Creates the cash tables. The first release's sandbox had none, and kept all its cash in one pool. */
const addCash = sql`
  do $$ begin if to_regclass('outside.cash') is null then
    alter table outside.deposits add changed_at timestamptz not null default 'epoch';
    alter table outside.purchases add changed_at timestamptz not null default 'epoch';
    alter table outside.payouts add changed_at timestamptz not null default 'epoch', add account text default 'platform';
    create index on outside.deposits (changed_at);
    create index on outside.deposits (due_at);
    create index on outside.purchases (changed_at);
    create index on outside.payouts (changed_at);
    create index on outside.payouts (due_at);
    update outside.deposits set event = event::jsonb - 'amountCents'
      || jsonb_build_object('type', 'deposit.landed', 'partnerAccountId', '', 'convertedCents', event -> 'amountCents');

    create table outside.cash_lines (seq bigserial, account text, reference text, cents bigint, primary key (account, seq));
    create index on outside.cash_lines (reference);
    insert into outside.cash_lines (account, reference, cents)
      select 'platform', id, (event ->> 'convertedCents')::bigint from outside.deposits where event ->> 'state' = 'completed'
      union all
      select 'platform', transfer_id, -cost_cents from outside.payouts where state in ('pending', 'completed')
      union all
      select 'issuer', id, (event ->> 'refundedCents')::bigint - (event ->> 'clearedCents')::bigint from outside.purchases;
    create table outside.cash (account text primary key, cents bigint);
    insert into outside.cash select account, coalesce(sum(cents), 0) from outside.cash_lines group by 1;
  end if; end $$`;

/** What the outside world remembers, in a schema of its own, so that it survives a restart. */
export async function openStore(databaseUrl: string, log: FastifyBaseLogger): Promise<Store> {
  const store = queryBuilder<Tables>(openPool(databaseUrl, log, 2));
  await sql`
    select pg_advisory_xact_lock(hashtext('outside'));
    create schema if not exists outside;
    create table if not exists outside.world as
      select 0::bigint as clock_offset_ms, '{}'::jsonb as behaviour;
    create table if not exists outside.mail (id bigserial primary key, "to" text, subject text, text text, pdf bytea);
    create table if not exists outside.pushes (id bigserial primary key, token text, title text, body text, data json);
    create table if not exists outside.customers (id text primary key, email text, phone text, in_eu boolean);
    create table if not exists outside.codes (purpose text, code text, given boolean);
    create index if not exists codes_purpose on outside.codes (purpose);
    create table if not exists outside.checks (attempt_id text primary key, customer_id text, due_at timestamptz);
    alter table outside.checks add if not exists revision integer not null default 0, add if not exists verdict json;
    create table if not exists outside.deposits (seq bigserial, id text primary key, event json, due_at timestamptz);
    create table if not exists outside.payouts (
      seq bigserial, transfer_id text primary key, paid_to text, currency text, amount_minor bigint,
      cost_cents bigint, state text, reason text, due_at timestamptz
    );
    create table if not exists outside.cards (id text primary key, state text, pin text);
    alter table outside.cards
      add if not exists wrong_pins integer not null default 0, add if not exists expires_on date not null default '2032-08-31',
      add if not exists holder_id text, add if not exists ships_at timestamptz;
    create index if not exists cards_shipping on outside.cards (ships_at);
    create table if not exists outside.card_sessions (id text primary key, card text, purpose text);
    create table if not exists outside.approvals (id text primary key, swipe json, approved boolean, is_tried boolean default false);
    create table if not exists outside.disputes (purchase_id text primary key, cents bigint, state text);
    create table if not exists outside.purchases (seq bigserial, id text primary key, event json, due_at timestamptz);
    create index if not exists purchases_due on outside.purchases (due_at);
    create table if not exists outside.outbox (seq bigserial primary key, id text, source text, event json);
    create table if not exists outside.collections (day date primary key, cents bigint, last_line bigint, created_at timestamptz);
    ${addCash}
  `.execute(store);
  return store;
}
