import { cleanText, field, parseEmail } from '@family/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { savedCents } from '../../ledger/saved';
import type { Services } from '../../services';
import { withOperatorLog, type Operator } from './operator-log';

export async function findUsers(services: Services, operator: Operator, text: string) {
  const { db } = services;
  const email = parseEmail(text);
  const id = field.id().isValidSync(text) ? text : null;
  const users = await db
    .selectFrom('users')
    .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
    .select([
      'users.id',
      'email',
      'legalName',
      'dob',
      'country',
      'kycState',
      'state as deletion',
      'retainedIdentity',
    ])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('memberships')
          .innerJoin('accounts', 'accounts.id', 'accountId')
          .select(['accounts.id', 'role', 'memberships.state', 'status', 'balanceCents as cents'])
          .select(savedCents.as('savedCents'))
          .whereRef('memberships.userId', '=', 'users.id'),
      ).as('accounts'),
    )
    .where((eb) => {
      if (email.ok) return sql`${email.value} in (email, retained_email)`;
      if (id)
        return eb('users.id', 'in', [
          id,
          db.selectFrom('accounts').select('ownerId').where('id', '=', id),
        ]);
      return sql`lower(legal_name) = lower(${cleanText(text)})`;
    })
    .limit(20)
    .execute();
  await withOperatorLog(services, operator, {
    act: 'find',
    subject: users.map((user) => user.id).join(' '),
  });
  return users;
}
