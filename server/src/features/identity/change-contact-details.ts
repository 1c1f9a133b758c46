import { isDeepStrictEqual } from 'node:util';
import { isVerified, refuse, withTerritoryAsState, type ContactDetails } from '@family/core';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { updateAtBank } from '../customers/send-due-updates';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { getMe } from './get-me';

/** A move abroad takes a new identity check, which support arranges with the partner. */
export function requireSameCountry(stated: string, known: string): void {
  if (stated !== known) refuse({ code: 'invalid_input', fields: { country: 'country_changed' } });
}

/** The bank partner is asked first, so that the person sees a refusal. The card issuer is told afterwards. */
export async function changeContactDetails(
  services: Services,
  actor: Actor,
  { country, address, phone }: ContactDetails,
) {
  const { db, clock } = services;
  const { userId } = actor;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { customerId, email } = user;
  if (!isVerified(user.kycState) || !customerId || !user.country) refuse('verification_required');
  requireSameCountry(country, user.country);
  if (phone === user.phone && isDeepStrictEqual(JSON.parse(JSON.stringify(address)), user.address))
    return getMe(services, actor);

  await limitRate(services, 'identityChecksPerUser', userId);
  const details = withTerritoryAsState({ email, phone, country, address, consents: [] });
  await updateAtBank(services, { userId, customerId }, details).catch(async (error: unknown) => {
    // The partner may have taken part of the change, so it is given our own record again.
    await db.transaction().execute((tx) => scheduleCustomerUpdates(tx, [userId], clock.now()));
    refuseForPartner('partner_unavailable', 'details_refused')(error);
  });

  await db.transaction().execute(async (tx) => {
    const at = clock.now();
    await tx.updateTable('users').set({ address, phone }).where('id', '=', userId).execute();
    await scheduleCustomerUpdates(tx, [userId], at);
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'contact_details_changed', at }],
    });
  });
  return getMe(services, actor);
}
