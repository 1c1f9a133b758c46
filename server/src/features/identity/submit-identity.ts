import {
  eligibilityProblems,
  legalNameOf,
  refuse,
  submittableKycStates,
  refuseAs,
  withTerritoryAsState,
  type Application,
  type IdentitySubmission,
} from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Customer } from '../../ports/customer';
import type { Actor, Caller, Services } from '../../services';
import { openAccountIfAlone } from '../membership/open-account';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { setPin } from '../sign-in/pin';
import { applyIdentityEvent } from './apply-identity-event';
import { askForNextContact } from './confirm-contacts';
import { getMe } from './get-me';

export async function submitIdentity(
  services: Services,
  actor: Actor & Caller,
  submission: IdentitySubmission,
) {
  const { db, clock, hash, settings } = services;
  const { userId, ip } = actor;
  const { dob, country, address, documentNumber, timeZone, pin } = submission;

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

  const applicant = { userId, email: user.email, consent: { at: clock.now(), ip } };
  const { customerId, cardHolderId, attempt } = await submitToPartners(
    services,
    applicant,
    submission,
  );
  const { attemptId, revision, rejection } = attempt;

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
        application: applicationOf(submission),
      })
      .set({ customerId, cardHolderId, consentedAt: applicant.consent.at })
      .set({ kycAttemptId: attemptId, kycRevision: revision })
      .set({ kycState: 'pending', kycRejection: null })
      .set({ documentNumberHash: hash('document', userId, documentNumber) })
      .where('id', '=', userId)
      .execute();
    if (pin && !pinHash) await setPin(services, tx, actor, pin);
    await openAccountIfAlone(tx, { ownerId: userId, timeZone, createdAt: now });
    await notify(tx, { about: 'identity', id: userId, userId });
    if (rejection !== undefined) await applyIdentityEvent(tx, clock, { ...attempt, rejection });
  });
  return getMe(services, actor);
}

function applicationOf(submission: IdentitySubmission): Application {
  const { givenName, familyName, nationality, phone, documentType, issuingCountry, taxId } =
    submission;
  return {
    givenName,
    familyName,
    nationality,
    phone,
    documentType,
    issuingCountry,
    gaveTaxId: taxId !== undefined,
  };
}

async function unverifiedUser(db: Database, userId: string) {
  const user = await db
    .selectFrom('users')
    .select(['email', 'pinHash'])
    .where('id', '=', userId)
    .where('kycState', 'in', submittableKycStates)
    .executeTakeFirst();
  return user ?? refuse('identity_already_submitted');
}

const unavailable = refuseAs('verification_unavailable');

/** Submits an identity during the request, because the photos and tax ID are never stored. */
async function submitToPartners(
  services: Services,
  applicant: Pick<Customer, 'userId' | 'email' | 'consent'>,
  submission: IdentitySubmission,
) {
  const { db, payments, verification, timeLimit } = services;
  const { userId } = applicant;
  const { givenName, familyName, dob, nationality, country, address, phone, taxId } = submission;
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
  });
  const document = { documentType, documentNumber, issuingCountry, frontPhoto, backPhoto, selfie };
  const customer = { ...applicant, ...details };

  const customerId = await payments.registerCustomer(customer, timeLimit()).catch(unavailable);
  await db
    .updateTable('users')
    // Clear the attempt id, so that a verdict that arrives before the new id is retried.
    .set({ customerId, kycAttemptId: null })
    .where('id', '=', userId)
    .where('kycState', 'in', submittableKycStates)
    .execute();

  const { contact } = await askForNextContact(services, { userId, customerId });
  if (contact) refuse({ code: 'contact_unconfirmed', contact });

  const cardHolderId = await payments.registerCardHolder(customer, timeLimit()).catch(unavailable);
  const attempt = await verification
    .submit({ customerId, ...details, ...document }, timeLimit())
    .catch(unavailable);
  return { customerId, cardHolderId, attempt };
}
