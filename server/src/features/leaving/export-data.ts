import { detailsOfRecipient } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { fileReply } from '../../platform/file-reply';
import { inPages } from '../../platform/in-pages';
import type { Actor, Services } from '../../services';
import { noteOn, payerNameFor, payerNamesOf } from '../activity/notes';
import { casesOf, showCases } from '../cases/own-cases';
import { consentsOf } from '../customers/agreements';
import { jarRows } from '../jars/jar-rows';
import { plansOf } from '../plans/plan-rows';
import { rateAlertsOf } from '../rates/rate-alerts';
import { recipientsOf } from '../recipients/saved-recipients';
import { limitRate } from '../sign-in/limit-rate';
import { passkeysOf } from '../sign-in/passkeys';
import { ownAccountId } from './erase';

/** Exports the person's own data as JSON. In a shared account, that is only their activity. */
export async function exportData(services: Services, actor: Actor) {
  await limitRate(services, 'exportsPerUser', actor.userId);
  return fileReply(actor, {
    name: 'my-data.json',
    type: 'application/json',
    content: write(services.db, actor),
  });
}

async function* write(db: Database, actor: Actor) {
  const { userId } = actor;
  const memberships = await db
    .selectFrom('memberships')
    .select([
      'accountId',
      'role',
      'state',
      'nickname',
      'monthlyLimit',
      'canSend',
      'blockedCategories',
      'isDeputy',
      'timeZone',
      'createdAt',
    ])
    .where('userId', '=', userId)
    .execute();
  const small = {
    profile: await db
      .selectFrom('users')
      .select([
        'email',
        'legalName',
        'dob',
        'country',
        'address',
        'phone',
        'application',
        'kycState',
        'kycComment',
        'consentedAt',
        'language',
        'noticeChoices',
        'createdAt',
      ])
      .where('id', '=', userId)
      .executeTakeFirst(),
    consents: await consentsOf(db, userId),
    memberships,
    devices: await db
      .selectFrom('sessions')
      .select(['deviceName', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', userId)
      .execute(),
    passkeys: await passkeysOf(db, userId).select(['deviceName', 'createdAt']).execute(),
    cards: await db
      .selectFrom('cards')
      .select([
        'accountId',
        'kind',
        // These digits activate a card that is still in the mail.
        sql<string | null>`case when state <> 'ordered' then last4 end`.as('last4'),
        'state',
        'expiresOn',
        'shipTo',
        'trackingNumber',
        'createdAt',
      ])
      .where('userId', '=', userId)
      .execute(),
    banks: await db
      .selectFrom('linkedBanks')
      .select(['name', 'destination', 'state', 'createdAt'])
      .where('accountId', 'in', ownAccountId(db, userId))
      .execute(),
    bankDebits: await db
      .selectFrom('bankDebits')
      .select(['amountCents', 'authorizationText', 'authorizedAt', 'ip'])
      .where('accountId', 'in', ownAccountId(db, userId))
      .execute(),
    jars: (await jarRows(db).where('accountId', 'in', ownAccountId(db, userId)).execute()).map(
      ({ name, balanceCents, goal, goalOn }) => ({ name, balanceCents, goal, goalOn }),
    ),
    plans: await plansOf(db, actor).execute(),
    planOccurrences: await db
      .selectFrom('planOccurrences')
      .select(['planId', 'dueOn', 'outcome'])
      .where('planId', 'in', plansOf(db, actor).clearSelect().select('id'))
      .orderBy('seq')
      .execute(),
    planAuthorizations: await db
      .selectFrom('planAuthorizations')
      .select(['planId', 'text', 'authorizedAt'])
      .where('userId', '=', userId)
      .execute(),
    payerNames: await payerNamesOf(db, userId),
    gifts: await db
      .selectFrom('memberships')
      .innerJoin('gifts', (join) =>
        join.on(sql<boolean>`memberships.id in (membership_id, giver_id)`),
      )
      .select([
        sql<boolean>`giver_id = memberships.id`.as('gaveIt'),
        'cents',
        'merchant',
        'gifts.createdAt',
      ])
      .where('userId', '=', userId)
      .execute(),
    rateAlerts: await rateAlertsOf(db, actor),
    limitRequests: await db
      .selectFrom('limitRequests')
      .innerJoin('memberships', 'memberships.id', 'membershipId')
      .select([
        'accountId',
        'kind',
        'limitRequests.state',
        'reason',
        'originalMinor',
        'originalCurrency',
        'grantedCents',
        'updatedAt',
      ])
      .where('userId', '=', userId)
      .where('memberships.state', '=', 'active')
      .execute(),
    cases: await showCases(db, await casesOf(db, actor).execute()),
    recipients: (await recipientsOf(db, actor)).map((saved) => ({
      ...detailsOfRecipient(saved),
      purpose: saved.purpose,
      message: saved.message,
      nameAtBank: saved.lastCheck?.nameAtBank,
    })),
  };
  yield JSON.stringify(small, null, 2).replace(/\n}$/, '');
  yield* list(
    'transactions',
    transactionsOf(db, userId, new Set(memberships.map(({ accountId }) => accountId))),
  );
  yield* list('notes', notesOf(db, userId));
  yield* list('notifications', notificationsOf(db, userId));
  yield '\n}\n';
}

async function* list(name: string, pages: AsyncIterable<object[]>) {
  yield `,\n  "${name}": [`;
  let separator = '';
  for await (const page of pages) {
    yield separator + page.map((row) => `\n    ${JSON.stringify(row)}`).join(',');
    separator = ',';
  }
  yield '\n  ]';
}

async function* transactionsOf(db: Database, userId: string, accountIds: Set<string>) {
  for (const accountId of accountIds) {
    const rows = db
      .selectFrom('transactions as row')
      .leftJoin(
        db.selectFrom('deposits').select(['id', 'memo']).as('deposit'),
        'deposit.id',
        'row.refId',
      )
      .leftJoin('transfers', (join) =>
        join.onRef('transfers.id', '=', 'row.refId').on('transfers.userId', '=', userId),
      )
      .select([
        'seq',
        'row.accountId',
        'occurredAt',
        'type',
        'row.state',
        'amountCents',
        'originalMinor',
        'originalCurrency',
        'counterparty',
        'rail',
        'recipient',
        noteOn('row.refId', userId),
        payerNameFor(userId),
        'memo',
        'message',
        'bankReference',
      ])
      .where('row.accountId', '=', accountId)
      .where('row.userId', '=', userId)
      .orderBy('occurredAt')
      .orderBy('seq');
    yield* inPages(rows, (last) => sql`(occurred_at, seq) > (${last.occurredAt}, ${last.seq})`);
  }
}

/** These include their notes on other members' payments. */
const notesOf = (db: Database, userId: string) =>
  inPages(
    db
      .selectFrom('notes')
      .select(['paymentId', 'note'])
      .where('userId', '=', userId)
      .orderBy('paymentId'),
    (last) => sql`payment_id > ${last.paymentId}`,
  );

const notificationsOf = (db: Database, userId: string) =>
  inPages(
    db
      .selectFrom('notifications')
      .select(['id', 'kind', 'values', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('id'),
    (last) => sql`id > ${last.id}`,
  );
