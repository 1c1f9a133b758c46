import { accountStatusFor, type Challenge } from '@family/core';
import { sql, type Insertable, type NotNull } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import type { Challenges } from '../../platform/tables';
import type { Clock } from '../../ports/clock';
import { ownerKycState } from '../membership/access';
import { memberName } from '../membership/members';
import { notify } from '../notifications/notify';

/** Records that the partner is waiting for a code, and notifies the person the first time. */
export async function openChallenge(
  tx: Tx,
  clock: Clock,
  challenge: Insertable<Challenges>,
): Promise<void> {
  const { id, about, userId, movementId } = challenge;
  const isNew = await tx
    .insertInto('challenges')
    .values(challenge)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) {
    await notify(tx, { about, id, userId, notices: [{ kind: 'code_needed', at: clock.now() }] });
  } else {
    await tx.updateTable('challenges').set({ movementId }).where('id', '=', id).execute();
  }
}

export const closeChallenge = (db: Database, id: string) =>
  db.deleteFrom('challenges').where('id', '=', id).execute();

const sentByMember = sql<Challenge['sentBy']>`(
  select json_build_object('name', ${memberName}, 'cents', source_cents + fee_cents)
  from memberships join users on users.id = memberships.user_id, quotes
  where memberships.id = transfers.membership_id and role = 'member' and quotes.id = transfers.quote_id
)`.as('sentBy');

/** The codes that a person can enter now. Cancelled transfers and frozen accounts have none. */
export async function openChallengesOf(db: Database, userId: string) {
  const challenges = await db
    .selectFrom('challenges')
    .innerJoin('transactions', 'transactions.refId', 'challenges.id')
    .innerJoin('accounts', 'accounts.id', 'transactions.accountId')
    .leftJoin('transfers', 'transfers.id', 'challenges.id')
    .innerJoin('users', 'users.id', 'challenges.userId')
    .select(['challenges.id', 'about', 'counterparty', 'movementId', 'step', 'customerId'])
    .select(['status as accountStatus', 'kycState', ownerKycState])
    .select(sql<number>`coalesce(original_minor, amount_cents)`.as('minor'))
    .select(sql<string>`coalesce(original_currency, 'USD')`.as('currency'))
    .select(sentByMember)
    .where('challenges.userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('transactions.id', '=', eb.ref('challenges.id')).and('about', '=', 'deposit'),
        eb.and({ type: 'send', 'transfers.state': 'pending', cancelRequested: false }),
      ]),
    )
    .orderBy('seq')
    .$narrowType<{ customerId: NotNull }>()
    .execute();
  return challenges.filter(
    (challenge) => challenge.about === 'deposit' || accountStatusFor(challenge) === 'active',
  );
}
