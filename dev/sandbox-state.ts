import { localCurrencyOf } from '@family/core';
import { differences, latestMessage, readTrialBalance } from '@family/server';
import { sql } from 'kysely';
import { SAMPLE_PIN } from './people';
import { sampleEmails } from './sample-month';
import { partnerCardIdOf } from './stand-ins/card-issuer';
import { customerIdOf } from './stand-ins/customers';
import type { World } from './world';

const SHOWN = 3;
/** Enough that a card's envelope or a bank's code is still there after a month's notices. */
const MAIL_SHOWN = 40;

/** What the sandbox page shows of the outside world, for one person or else whoever signed in last. */
export async function readSandboxState({ services: { db }, outside }: World, userId?: string) {
  const { store, clock, behaviour } = outside;
  const people = await db
    .selectFrom('users')
    .select(['id', 'email', 'kycState', 'country'])
    .orderBy(sql`(select max(created_at) from sessions where user_id = users.id)`, (order) =>
      order.desc().nullsLast(),
    )
    .orderBy('createdAt')
    .limit(20)
    .execute();
  const person = people.find(({ id }) => id === userId) ?? people[0];
  const place =
    person &&
    (await db
      .selectFrom('memberships')
      .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
      .leftJoin('cards', (join) =>
        join
          .onRef('membershipId', '=', 'memberships.id')
          .on('cards.state', 'in', ['active', 'frozen']),
      )
      .select(['accounts.id as accountId', 'ownerId', 'cards.id as cardId'])
      .where('memberships.userId', '=', person.id)
      .where('memberships.state', '=', 'active')
      .orderBy('cards.createdAt', (order) => order.desc().nullsLast())
      .executeTakeFirst());

  return {
    now: clock.now().toISOString(),
    behaviour,
    sample: { emails: sampleEmails, pin: SAMPLE_PIN },
    people,
    person: person && {
      ...person,
      ...place,
      currency: localCurrencyOf(person.country) ?? ('USD' as const),
    },
    trialBalance: await readTrialBalance(db),
    differences: await differences(db).limit(10).execute(),
    mail: await store
      .selectFrom('outside.mail')
      .select(['id', 'to', 'subject', 'text', sql<boolean>`pdf is not null`.as('hasPdf')])
      .orderBy('id', 'desc')
      .limit(MAIL_SHOWN)
      .execute(),
    heldTransfers: await db
      .selectFrom('transfers')
      .select(['id', 'reference'])
      .where('inReview', '=', true)
      .limit(SHOWN)
      .execute(),
    cases: await db
      .selectFrom('cases')
      .select(['id', 'kind', latestMessage, 'amountCents'])
      .where('answeredAt', 'is', null)
      .orderBy('openedAt', 'desc')
      .limit(SHOWN)
      .execute(),
    pushes: await store
      .selectFrom('outside.pushes')
      .selectAll()
      .distinctOn('token')
      .orderBy('token')
      .orderBy('id', 'desc')
      .execute(),
    payouts: await store
      .selectFrom('outside.payouts')
      .selectAll()
      .orderBy('seq', 'desc')
      .limit(SHOWN)
      .execute(),
    deposits: await store
      .selectFrom('outside.deposits')
      .select('event')
      .where(sql`event ->> 'customerId'`, '=', customerIdOf(place?.ownerId ?? ''))
      .orderBy('seq', 'desc')
      .limit(SHOWN)
      .execute(),
    purchases: await store
      .selectFrom('outside.purchases')
      .leftJoin('outside.disputes', 'outside.disputes.purchaseId', 'outside.purchases.id')
      .select(['event', 'state as dispute'])
      .where(sql`event ->> 'cardId'`, '=', partnerCardIdOf(place?.cardId ?? ''))
      .orderBy('seq', 'desc')
      .limit(SHOWN)
      .execute(),
  };
}

export type SandboxState = Awaited<ReturnType<typeof readSandboxState>>;
