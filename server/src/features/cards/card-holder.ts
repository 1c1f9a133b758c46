import { isInUs, refuse, withTerritoryAsState } from '@family/core';
import type { NotNull } from 'kysely';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { limitRate } from '../sign-in/limit-rate';

/** Registers a person with the card issuer, if it refused them or did not answer when they joined. */
export async function requireCardHolder(
  services: Services,
  { userId }: Actor,
  taxId: string | undefined,
): Promise<void> {
  const { db, payments, timeLimit } = services;
  const user = await db
    .selectFrom('users')
    .select(['email', 'dob', 'country', 'address', 'phone', 'application', 'consentedAt'])
    .where('id', '=', userId)
    .where('cardHolderId', 'is', null)
    .$narrowType<
      Record<'dob' | 'country' | 'address' | 'phone' | 'application' | 'consentedAt', NotNull>
    >()
    .executeTakeFirst();
  if (!user) return;

  // We did not keep the tax ID that they gave for the identity check.
  if (isInUs(user.country) && !taxId)
    refuse({ code: 'invalid_input', fields: { taxId: 'required' } });
  await limitRate(services, 'identityChecksPerUser', userId);
  const customer = withTerritoryAsState({
    ...user,
    ...user.application,
    userId,
    taxId,
    consents: [],
  });
  const cardHolderId = await payments
    .registerCardHolder(customer, timeLimit())
    .catch(refuseForPartner('issuer_unavailable', 'card_refused'));
  await db.updateTable('users').set({ cardHolderId }).where('id', '=', userId).execute();
}
