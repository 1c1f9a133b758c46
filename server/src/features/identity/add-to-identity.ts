import {
  additionsFor,
  check,
  eligibilityProblems,
  legalNameOf,
  refuse,
  withTerritoryAsState,
  type Application,
  type IdentityAdditions,
} from '@family/core';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import { dayOf } from '../../platform/days';
import type { Actor, Services } from '../../services';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { limitRate } from '../sign-in/limit-rate';
import { prepareAttempt, recordAttempt, refuseIdentity, unverifiedUser } from './attempts';
import { requireSameCountry } from './change-contact-details';
import { askForNextContact } from './confirm-contacts';
import { getMe } from './get-me';

/** Gives the identity check just what it asked for. As at first, photos and the tax ID are not stored. */
export async function addToIdentity(services: Services, actor: Actor, given: IdentityAdditions) {
  const { db, clock, hash, payments, verification, timeLimit } = services;
  const { userId } = actor;
  const { customerId, country, email, kycNeeds } = await unverifiedUser(db, userId);
  if (!customerId || !country || kycNeeds.length === 0) refuse('verification_required');

  const checked = check(additionsFor(kycNeeds), given);
  if ('problems' in checked) refuse({ code: 'invalid_input', fields: checked.problems });
  const { name, dob, nationality, contactDetails, tax, document } = checked.value;
  for (const stated of [contactDetails, tax])
    requireSameCountry(stated?.country ?? country, country);
  const fields = dob
    ? eligibilityProblems(
        { dob, country },
        { today: dayOf(clock.now(), 'UTC'), unsupportedCountries: [] },
      )
    : {};
  if (Object.keys(fields).length > 0) refuse({ code: 'invalid_input', fields });

  await limitRate(services, 'identityChecksPerUser', userId);
  if (contactDetails) {
    // In the EU, a new phone number has to be confirmed before the check can go on.
    const update = withTerritoryAsState({ ...contactDetails, email, consents: [] });
    await payments.updateCustomer(customerId, update, timeLimit()).catch(refuseIdentity);
    const { contact } = await askForNextContact(services, { userId, customerId });
    if (contact) refuse({ code: 'contact_unconfirmed', contact });
  }
  await prepareAttempt(db, { userId, customerId });
  const attempt = await verification
    .add({ customerId, country }, checked.value, timeLimit())
    .catch(refuseIdentity);

  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await unverifiedUser(tx, userId);
    const answers: Partial<Application> = {
      ...name,
      nationality,
      documentType: document?.documentType,
      issuingCountry: document?.issuingCountry,
      gaveTaxId: tax && true,
    };
    await tx
      .updateTable('users')
      .set({
        legalName: name && legalNameOf(name),
        dob,
        address: contactDetails?.address,
        phone: contactDetails?.phone,
        documentNumberHash: document && hash('document', userId, document.documentNumber),
        application: sql`application || ${answers}::jsonb`,
      })
      .where('id', '=', userId)
      .execute();
    if (contactDetails) await scheduleCustomerUpdates(tx, [userId], clock.now());
    await recordAttempt(tx, clock, userId, attempt);
  });
  return getMe(services, actor);
}
