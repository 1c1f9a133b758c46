import { needsState, stateCodeOf } from '@family/core';
import type { Lithic } from 'lithic';
import type { CardIssuer } from '../../ports/card-issuer';
import type { Customer, CustomerUpdate } from '../../ports/customer';
import { PartnerError } from '../../ports/partner-error';
import type { LithicClient } from './client';
import { threeLetterCodes } from './iso-3166';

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
    throw new PartnerError(`Lithic did not accept holder ${holder.token}`, { kind: 'final' });
  return holder.account_token;
}

const accountStates = {
  active: { state: 'ACTIVE' },
  frozen: { state: 'PAUSED', substatus: 'INTERNAL_REVIEW' },
  closed: { state: 'CLOSED', substatus: 'END_USER_REQUEST' },
} as const;

export const updateHolder = (
  { call }: LithicClient,
  ...[{ userId, cardHolderId, status, details }, signal]: Parameters<CardIssuer['updateCardHolder']>
) =>
  call(async (lithic) => {
    const { state, substatus } = await lithic.accounts.retrieve(cardHolderId, { signal });
    if (state === 'CLOSED') return;
    // A pause with any other reason is Lithic's own, and not ours to lift.
    const mayChange =
      state === 'ACTIVE' || substatus === accountStates.frozen.substatus || status === 'closed';
    if (mayChange && state !== accountStates[status].state)
      await lithic.accounts.update(cardHolderId, accountStates[status], { signal });

    const holder = details && (await findHolder(lithic, userId, signal));
    if (holder) await updateDetails(lithic, holder, details, signal);
  });

async function updateDetails(
  { accountHolders }: Lithic,
  { token, individual, exemption_type }: Lithic.AccountHolder,
  details: CustomerUpdate,
  signal: AbortSignal,
) {
  await accountHolders.update(
    token,
    { email: details.email, phone_number: details.phone },
    { signal },
  );

  // A new address makes Lithic check the person again, so an unchanged one is not sent.
  const address = addressOf(details);
  const parts = ['address1', 'address2', 'city', 'state', 'postal_code'] as const;
  if (parts.every((part) => (address[part] ?? '') === (individual?.address?.[part] ?? ''))) return;
  const changes =
    exemption_type || !individual
      ? { address }
      : { individual: { entity_token: individual.entity_token, address } };
  await accountHolders.update(token, changes, { signal });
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
  const { userId, givenName, familyName, country, dob, taxId, consentedAt } = customer;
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
    tos_timestamp: consentedAt.toISOString(),
  };
}

export function addressOf({
  country,
  address,
}: Pick<CustomerUpdate, 'country' | 'address'>): Lithic.Address {
  const { line1, line2, city, region, postalCode } = address;
  return {
    address1: line1,
    address2: line2,
    city,
    // @ts-expect-error The API requires a state in only eight countries, but the SDK's type always does.
    state:
      region && needsState(country)
        ? (stateCodeOf(country, region) ?? region.toUpperCase())
        : undefined,
    // @ts-expect-error Likewise, some countries have no postal codes.
    postal_code: country === 'US' ? postalCode?.replace(/^(\d{5}) ?(\d{4})$/, '$1-$2') : postalCode,
    country: threeLetterCodes[country],
  };
}
