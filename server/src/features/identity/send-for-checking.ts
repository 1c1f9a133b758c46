import { refuse, refuseAs, withTerritoryAsState, type IdentitySubmission } from '@family/core';
import type { Customer } from '../../ports/payments';
import type { Services } from '../../services';
import { askForNextContact } from './confirm-contacts';

const unavailable = refuseAs('verification_unavailable');

/**
 * Submits an identity to the partners during the request, because the photos and the tax ID are
 * never stored.
 */
export async function sendForChecking(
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
    // Clear the attempt id. A verdict that arrives before we commit the new one then matches
    // nothing, and is retried.
    .set({ customerId, kycAttemptId: null })
    .where('id', '=', userId)
    .where('kycState', 'in', ['none', 'rejected'])
    .execute();

  const { contact } = await askForNextContact(services, { userId, customerId });
  if (contact) refuse({ code: 'contact_unconfirmed', contact });

  const cardHolderId = await payments.registerCardHolder(customer, timeLimit()).catch(unavailable);
  const attempt = await verification
    .submit({ customerId, ...details, ...document }, timeLimit())
    .catch(unavailable);
  return { customerId, cardHolderId, attempt };
}
