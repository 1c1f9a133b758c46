import type { Lithic } from 'lithic';
import type { Customer } from '../../ports/customer';
import { addressOf } from './address';
import type { LithicClient } from './client';

/**
 * Returns the token of the cardholder's account at Lithic. Creating a holder has no idempotency
 * key, so we first look for one that an earlier attempt created.
 */
export async function registerHolder(
  client: LithicClient,
  customer: Customer,
  signal: AbortSignal,
): Promise<string> {
  const holder = await client.call(
    async (lithic) =>
      (await findHolder(lithic, customer.userId, signal)) ??
      lithic.accountHolders.create(applicationOf(customer), { signal }),
  );
  if (holder.status === 'REJECTED' || !holder.account_token)
    throw new Error(`Lithic did not accept holder ${holder.token}`);
  return holder.account_token;
}

async function findHolder(lithic: Lithic, userId: string, signal: AbortSignal) {
  let after: string | undefined;
  do {
    const page = await lithic.accountHolders.list(
      { external_id: userId, starting_after: after },
      { signal },
    );
    // Skip a holder that was rejected, so that the person can apply again with corrected details.
    const found = page.data.find(
      (holder) =>
        holder.external_id === userId && holder.verification_application?.status !== 'REJECTED',
    );
    if (found) return found;
    after = page.has_more ? page.data.at(-1)?.token : undefined;
  } while (after);
}

function applicationOf(customer: Customer): Lithic.AccountHolderCreateParams {
  const { userId, givenName, familyName, country, dob, taxId, consent } = customer;
  const person = {
    first_name: givenName,
    // Lithic requires both a first and a last name.
    last_name: familyName ?? givenName,
    email: customer.email,
    phone_number: customer.phone,
    address: addressOf(customer),
  };
  // Lithic can check only someone with a U.S. address and tax ID.
  if (country !== 'US' || !taxId)
    return {
      workflow: 'KYC_EXEMPT',
      kyc_exemption_type: 'PREPAID_CARD_USER',
      external_id: userId,
      ...person,
    };
  return {
    // Not KYC_BYO, which would attest to an identity check that is not finished yet.
    workflow: 'KYC_BASIC',
    external_id: userId,
    individual: { ...person, dob, government_id: taxId },
    tos_timestamp: consent.at.toISOString(),
  };
}
