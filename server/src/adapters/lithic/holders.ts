import type { Lithic } from 'lithic';
import type { Customer } from '../../ports/payments';
import { addressOf } from './address';
import type { LithicClient } from './client';

/**
 * Returns the token of the holder's account, which is what cards belong to. Creating a holder takes
 * no idempotency key, so one whose reply we never got has to be looked for first.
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
    // Someone who was rejected applies afresh, with their details corrected.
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
    // Lithic insists on two names.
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
    // KYC_BYO would attest to a check that our own partner has yet to make.
    workflow: 'KYC_BASIC',
    external_id: userId,
    individual: { ...person, dob, government_id: taxId },
    tos_timestamp: consent.at.toISOString(),
  };
}
