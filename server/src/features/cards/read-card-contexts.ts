import { CASH_LIMIT_HOURS, type BlockableCategory, type CardState } from '@family/core';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { lockAccounts } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { AccountStatus, KycState } from '../../platform/tables';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { openCovers, type OpenCover } from '../allowances/covers';
import { ownerKycState } from '../membership/access';
import { memberName } from '../membership/members';
import { currentMonths, type AllowanceFacts } from '../membership/monthly-spending';
import { recentRates } from '../rates/recent-rates';
import { cashCentsOf, purchaseColumns, type Holder, type Purchase } from './purchases';

// These queries are plain SQL, because building them would take longer than running them.

/** Locks the cards' accounts, skipping those already locked. Returns the rest by id. */
export async function lockFreeAccounts(tx: Tx, requests: AuthorizationRequest[]) {
  const cardIds = requests.map(({ cardId }) => cardId);
  const accounts = await lockAccounts(
    tx,
    sql`id = any(array(select account_id from cards where partner_card_id = any(${cardIds})))`,
    { skipBusy: true },
  );
  return new Map(accounts.map((account) => [account.id, account]));
}

export interface CardContext extends Holder, AllowanceFacts {
  partnerCardId: string;
  cardState: CardState;
  kycState: KycState;
  ownerKycState: KycState;
  accountStatus: AccountStatus;
  balanceCents: number;
  seesBalance: boolean;
  covers: OpenCover[] | null;
  blockedCategories: BlockableCategory[] | null;
  /** The cash that the card has drawn lately. It is read only for a batch that asks for cash. */
  drawnCents?: number;
}

/** Reads the cards, limits and balances that a batch needs, usually in one statement. */
export async function readCardContexts(tx: Tx, requests: AuthorizationRequest[], now: Date) {
  const isAsked = sql<boolean>`partner_purchase_id = any(${requests.map(({ purchaseId }) => purchaseId)})`;
  const drawnCents = requests.some((request) => cashCentsOf(request, request.amountCents) > 0)
    ? sql`, (
          select coalesce(sum(least(cash_cents, held_cents + cleared_cents)), 0)::bigint from purchases
          where card_id = cards.id and cash_at > ${subHours(now, CASH_LIMIT_HOURS)}
        ) as drawn_cents`
    : sql``;
  const readCards = (known: Purchase[]) =>
    sql<CardContext & { anyKnown: boolean }>`
      select cards.id as card_id, partner_card_id, cards.state as card_state, cards.membership_id,
        cards.user_id, ${memberName} as name, kyc_state, memberships.country, memberships.time_zone,
        monthly_limit, monthly_limit_cents, ${currentMonths(now, known)}, ${openCovers(now)}, ${recentRates},
        cards.account_id, owner_id, ${ownerKycState}, balance_cents, last_posted_at,
        accounts.status as account_status, accounts.time_zone as statement_zone,
        visibility <> 'allowance' as sees_balance, nullif(blocked_categories, '{}') as blocked_categories,
        exists (select from purchases where ${isAsked}) as any_known ${drawnCents}
      from cards
        join memberships on memberships.id = cards.membership_id
        join accounts on accounts.id = cards.account_id
        join users on users.id = cards.user_id
      where partner_card_id = any(${requests.map(({ cardId }) => cardId)}) ${prepared}`.execute(tx);

  const { rows: cards } = await readCards([]);
  if (!cards[0]?.anyKnown) return { cards, purchases: [] };

  const { rows: purchases } =
    await sql<Purchase>`select ${purchaseColumns} from purchases where ${isAsked}`.execute(tx);
  return { cards: (await readCards(purchases)).rows, purchases };
}

export type CardContexts = Awaited<ReturnType<typeof readCardContexts>>;
