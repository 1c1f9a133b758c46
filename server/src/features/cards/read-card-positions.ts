import { sql, type Selectable } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Authorizations } from '../../platform/tables';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { currentMonths } from '../membership/allowance';
import { memberName } from '../membership/members';
import type { Purchase } from './purchases';

/** Locks the cards' accounts, except any that someone else has locked. Returns those that it got. */
export async function lockFreeAccounts(
  tx: Tx,
  requests: AuthorizationRequest[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from accounts
    where id = any(array(select account_id from cards where partner_card_id = any(${requests.map(({ cardId }) => cardId)})))
    for no key update skip locked`.execute(tx);
  return new Set(rows.map(({ id }) => id));
}

/** All that deciding a batch needs to know. */
export async function readCardPositions(tx: Tx, requests: AuthorizationRequest[], now: Date) {
  const purchaseIds = sql<string>`any(${requests.map(({ purchaseId }) => purchaseId)})`;
  const purchases: Purchase[] = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('partnerPurchaseId', '=', purchaseIds)
    .execute();
  const earlier: Selectable<Authorizations>[] =
    purchases.length > 0
      ? await tx
          .selectFrom('authorizations')
          .selectAll()
          .where('partnerPurchaseId', '=', purchaseIds)
          .execute()
      : [];

  const cards = await tx
    .selectFrom('cards')
    .innerJoin('memberships', 'memberships.id', 'cards.membershipId')
    .innerJoin('accounts', 'accounts.id', 'cards.accountId')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cards.id as cardId', 'partnerCardId', 'cards.state as cardState'])
    .select(['cards.membershipId', 'cards.userId', memberName.as('name')])
    .select(['monthlyLimitCents', 'memberships.timeZone', currentMonths(now, purchases)])
    .select(['cards.accountId', 'ownerId', 'accounts.status as accountStatus', 'balanceCents'])
    .where('partnerCardId', '=', sql<string>`any(${requests.map(({ cardId }) => cardId)})`)
    .execute();
  return { cards, purchases, earlier };
}

export type CardPositions = Awaited<ReturnType<typeof readCardPositions>>;
