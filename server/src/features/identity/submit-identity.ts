import {
  eligibilityProblems,
  legalNameOf,
  refuse,
  withTerritoryAsState,
  type Application,
  type IdentitySubmission,
} from '@family/core';
import { lockUser } from '../../ledger/locks';
import { dayOf } from '../../platform/days';
import { warnOf } from '../../platform/log';
import type { Customer } from '../../ports/customer';
import type { Actor, Services } from '../../services';
import { consentsOf } from '../customers/agreements';
import { openAccountIfAlone } from '../membership/open-account';
import { limitRate } from '../sign-in/limit-rate';
import { setPin } from '../sign-in/pin';
import { prepareAttempt, recordAttempt, refuseIdentity, unverifiedUser } from './attempts';
import { askForNextContact } from './confirm-contacts';
import { getMe } from './get-me';

export async function submitIdentity(
  services: Services,
  actor: Actor,
  submission: IdentitySubmission,
) {
  const { db, clock, hash, settings } = services;
  const { userId } = actor;
  const { dob, country, address, phone, documentNumber, timeZone, pin } = submission;

  const user = await unverifiedUser(db, userId);
  const today = dayOf(clock.now(), timeZone);
  const fields = {
    ...eligibilityProblems(submission, {
      today,
      unsupportedCountries: settings.unsupportedCountries,
    }),
    ...(!user.pinHash && !pin && { pin: 'required' }),
  };
  if (Object.keys(fields).length > 0) refuse({ code: 'invalid_input', fields });
  await limitRate(services, 'identityChecksPerUser', userId);

  const applicant = {
    userId,
    email: user.email,
    consentedAt: clock.now(),
    consents: await consentsOf(db, userId),
  };
  const { customerId, cardHolderId, attempt } = await submitToPartners(
    services,
    applicant,
    submission,
  );

  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const { pinHash } = await unverifiedUser(tx, userId);
    const now = clock.now();
    await tx
      .updateTable('users')
      .set({
        legalName: legalNameOf(submission),
        dob,
        country,
        address,
        phone,
        application: applicationOf(submission),
      })
      .set({
        customerId,
        cardHolderId: cardHolderId ?? undefined,
        consentedAt: applicant.consentedAt,
      })
      .set({ documentNumberHash: hash('document', userId, documentNumber) })
      .where('id', '=', userId)
      .execute();
    if (pin && !pinHash) await setPin(services, tx, actor, pin);
    await openAccountIfAlone(tx, { ownerId: userId, timeZone, createdAt: now });
    await recordAttempt(tx, clock, userId, attempt);
  });
  return getMe(services, actor);
}

function applicationOf(submission: IdentitySubmission): Application {
  const { givenName, familyName, nationality, documentType, issuingCountry, taxId } = submission;
  return {
    givenName,
    familyName,
    nationality,
    documentType,
    issuingCountry,
    gaveTaxId: taxId !== undefined,
  };
}

/** Submits an identity during the request, because the photos and tax ID are never stored. */
async function submitToPartners(
  services: Services,
  applicant: Pick<Customer, 'userId' | 'email' | 'consentedAt' | 'consents'>,
  submission: IdentitySubmission,
) {
  const { db, log, payments, verification, timeLimit } = services;
  const { userId } = applicant;
  const { givenName, familyName, dob, nationality, country, address, phone, taxId, hasUsTaxId } =
    submission;
  const { documentType, documentNumber, issuingCountry, frontPhoto, backPhoto, selfie } =
    submission;
  const details = withTerritoryAsState({
    givenName,
    familyName,
    dob,
    nationality,
    country,
    address,
    phone,
    taxId,
    hasUsTaxId,
  });
  const document = { documentType, documentNumber, issuingCountry, frontPhoto, backPhoto, selfie };
  const customer = { ...applicant, ...details };

  const customerId = await payments.registerCustomer(customer, timeLimit()).catch(refuseIdentity);
  await prepareAttempt(db, { userId, customerId });

  const { contact } = await askForNextContact(services, { userId, customerId });
  if (contact) refuse({ code: 'contact_unconfirmed', contact });

  // The account does not depend on the issuer. Ordering a card asks it again.
  const cardHolderId = await payments
    .registerCardHolder(customer, timeLimit())
    .catch(warnOf(log, 'Could not register a cardholder', { userId }));
  const attempt = await verification
    .submit({ customerId, ...details, ...document }, timeLimit())
    .catch(refuseIdentity);
  return { customerId, cardHolderId, attempt };
}
