import {
  eligibilityProblems,
  legalNameOf,
  refuse,
  type Application,
  type IdentitySubmission,
} from '@family/core';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Actor, Caller, Services } from '../../services';
import { openAccountIfAlone } from '../membership/open-account';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { setPin } from '../sign-in/pin';
import { applyIdentityEvent } from './apply-identity-event';
import { getMe } from './get-me';
import { sendForChecking } from './send-for-checking';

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
  const { customerId, cardHolderId, attempt } = await sendForChecking(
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
    .where('kycState', 'in', ['none', 'rejected'])
    .executeTakeFirst();
  return user ?? refuse('identity_already_submitted');
}
