import {
  accountStatusFor,
  withTerritoryAsState,
  type AccountStatus,
  type Contact,
} from '@family/core';
import { addDays, subDays } from 'date-fns';
import { sql, type Updateable } from 'kysely';
import type { Database } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { CustomerUpdates } from '../../platform/tables';
import type { CustomerUpdate } from '../../ports/customer';
import { isRefusedForGood } from '../../ports/partner-error';
import { RETURN_WINDOW_DAYS } from '../../ports/payments';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { consentsOf } from './agreements';

/** Someone who has left keeps their account at the bank for this long, for returned payouts and the last statement. */
const DAYS_BEFORE_CLOSING = 40;

type Person = Awaited<ReturnType<typeof readPerson>>;

/** Passes on changed details, new consents, freezes and closures to both partners. */
export const sendDueCustomerUpdates = (services: Services) =>
  forEachDue(services, 'customerUpdates', async (id) => {
    const { db, clock, log } = services;
    const { revision, attempts } = await db
      .selectFrom('customerUpdates')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const person = await readPerson(db, id);
    const [atBank, atIssuer] = await Promise.allSettled([
      tellBank(services, person),
      tellIssuer(services, person),
    ]);

    const errors = [atBank, atIssuer].flatMap((outcome): unknown[] =>
      outcome.status === 'rejected' ? [outcome.reason] : [],
    );
    errors.forEach(warnOf(log, 'Could not update a customer', { userId: id }));
    const reschedule = (next: Updateable<CustomerUpdates>) =>
      db
        .updateTable('customerUpdates')
        .set(next)
        .where((eb) => eb.and({ id, revision }))
        .execute();

    if (errors.length > 0)
      await reschedule({
        attempts: attempts + 1,
        dueAt: errors.every(isRefusedForGood) ? null : backOff(clock.now(), attempts + 1),
      });
    else if (atBank.status === 'fulfilled' && atBank.value === 'too_soon')
      await reschedule({ attempts: 0, dueAt: addDays(clock.now(), 1) });
    else
      await db
        .deleteFrom('customerUpdates')
        .where((eb) => eb.and({ id, revision }))
        .execute();
  });

async function readPerson(db: Database, userId: string) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { email, phone, country, address } = user;
  const consents = await consentsOf(db, userId);
  return {
    ...user,
    details:
      country && address
        ? withTerritoryAsState({ email, phone: phone ?? undefined, country, address, consents })
        : undefined,
  };
}

/** The bank partner has no call for a freeze, so it learns only of details and of closing. */
async function tellBank(services: Services, { id, customerId, erased, details }: Person) {
  if (!customerId) return 'done';
  if (erased) return closeAtBank(services, id, customerId);
  if (details) await updateAtBank(services, { userId: id, customerId }, details);
  return 'done';
}

/** Sends a person's details to the bank partner, and notes any contact that it then wants confirmed. */
export async function updateAtBank(
  { db, payments, verification, timeLimit }: Services,
  { userId, customerId }: { userId: string; customerId: string },
  details: CustomerUpdate,
): Promise<void> {
  await payments.updateCustomer(customerId, details, timeLimit());
  await saveUnconfirmedContact(
    db,
    userId,
    await verification.findUnconfirmedContact(customerId, timeLimit()),
  );
}

export const saveUnconfirmedContact = (
  db: Database,
  userId: string,
  unconfirmedContact: Contact | null,
) =>
  db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('users')
      .set({ unconfirmedContact })
      .where('id', '=', userId)
      .where('unconfirmedContact', 'is distinct from', unconfirmedContact)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) await notify(tx, { about: 'identity', id: userId, userId });
  });

async function closeAtBank(
  { db, clock, payments, timeLimit }: Services,
  userId: string,
  customerId: string,
) {
  const isReady = await db
    .selectFrom('deletionRequests')
    .leftJoin('accounts', 'ownerId', 'userId')
    .select('userId')
    .where('userId', '=', userId)
    .where(
      sql<Date>`greatest(requested_at, last_posted_at)`,
      '<=',
      subDays(clock.now(), DAYS_BEFORE_CLOSING),
    )
    .where(
      sql<boolean>`not exists (select from balances where account_id = accounts.id and cents <> 0)`,
    )
    .where(
      sql<boolean>`not exists (select from deposits where account_id = accounts.id and deposits.state in ('pending', 'held'))`,
    )
    .where(
      sql<boolean>`not exists (
        select from transactions
        where account_id = accounts.id and rail = 'bank_debit' and type = 'receive' and posting_id is not null
          and occurred_at > ${subDays(clock.now(), RETURN_WINDOW_DAYS)}
      )`,
    )
    .where(
      sql<boolean>`not exists (select from unmatched_cash where cash_account = accounts.id::text)`,
    )
    .executeTakeFirst();
  if (!isReady) return 'too_soon';

  await payments.closeCustomer(customerId, timeLimit());
  await db.updateTable('users').set({ customerClosed: true }).where('id', '=', userId).execute();
  return 'done';
}

async function tellIssuer({ db, payments, timeLimit }: Services, person: Person): Promise<void> {
  const { id: userId, cardHolderId, details } = person;
  if (cardHolderId)
    await payments.updateCardHolder(
      { userId, cardHolderId, details, status: await statusAtIssuer(db, person) },
      timeLimit(),
    );
}

/** The issuer keeps one account for each person, so it is frozen only if every account that they have a card for is. */
async function statusAtIssuer(
  db: Database,
  { id, erased, kycState }: Person,
): Promise<AccountStatus> {
  if (erased) return 'closed';
  const accounts = await db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .innerJoin('users as owner', 'owner.id', 'ownerId')
    .where(sql<boolean>`exists (select from cards where membership_id = memberships.id)`)
    .select(['status as accountStatus', 'owner.kycState as ownerKycState'])
    .where((eb) => eb.and({ userId: id, state: 'active' }))
    .execute();
  const isFrozen =
    accounts.length > 0 &&
    accounts.every((account) => accountStatusFor({ ...account, kycState }) === 'frozen');
  return isFrozen ? 'frozen' : 'active';
}
