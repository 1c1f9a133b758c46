import { createHash } from 'node:crypto';
import type { PayoutRail, RecipientCheck, RecipientDetails, Refusal } from '@family/core';
import { array, object, string, type InferType } from 'yup';
import { PartnerError } from '../../ports/partner-error';
import { GridError, type GridClient } from './client';
import { accountInfoOf, gridRails } from './destinations';
import type { FindBankName } from './institutions';
import { objectWithId } from './parse';

const externalAccount = objectWithId.shape({
  status: string(),
  beneficiaryVerificationStatus: string(),
  beneficiaryVerifiedData: object({ fullName: string() }).optional(),
  accountInfo: object({ paymentRails: array(string().required()) }).required(),
});
type ExternalAccount = InferType<typeof externalAccount>;

const nameChecks: Record<string, RecipientCheck['nameCheck']> = {
  MATCHED: 'match',
  PARTIAL_MATCH: 'close',
  NOT_MATCHED: 'different',
  PENDING: 'pending',
};

const slowRails = new Set(['PESONET', 'SEPA', 'SWIFT', 'ACH', 'ACH_SAME_DAY', 'WIRE']);

export function checkOf({
  status,
  beneficiaryVerificationStatus = '',
  beneficiaryVerifiedData,
  accountInfo,
}: ExternalAccount): RecipientCheck {
  if (status === 'INACTIVE')
    throw new PartnerError('Grid has disabled this account', {
      kind: 'final',
      reason: 'declined',
      refusal: { code: 'account_invalid' },
    });
  // Grid pays no account that it is still reviewing.
  const isInReview = status === 'PENDING' || status === 'UNDER_REVIEW';
  return {
    nameCheck: isInReview ? 'pending' : (nameChecks[beneficiaryVerificationStatus] ?? 'none'),
    nameAtBank: beneficiaryVerifiedData?.fullName,
    takesInstant: accountInfo.paymentRails?.some((rail) => !slowRails.has(rail)) ?? true,
  };
}

/** Grid takes only a rail that the account lists. If it lists just BANK_TRANSFER, Grid chooses. */
export const paymentRailOf = ({ accountInfo }: ExternalAccount, rail: PayoutRail) =>
  gridRails[rail].find((name) => accountInfo.paymentRails?.includes(name));

/** Creates an external account, once for each customer and set of details, and returns its current state. */
export function saveExternalAccount(
  grid: GridClient,
  account: { customerId: string; currency: string; ownershipType?: string; accountInfo: object },
  signal: AbortSignal,
) {
  const platformAccountId = createHash('sha256')
    .update(JSON.stringify([account.customerId, account.accountInfo]))
    .digest('hex');
  return grid
    .call('POST /customers/external-accounts', externalAccount, {
      signal,
      body: { ...account, platformAccountId },
    })
    .catch((error: unknown) => {
      const id = error instanceof GridError && error.status === 409 && error.externalAccountId;
      if (!id) throw error;
      return grid.call(`GET /customers/external-accounts/${id}`, externalAccount, { signal });
    });
}

const needsBankName = ({ bankCode, walletProvider }: RecipientDetails) =>
  Boolean(bankCode ?? walletProvider);

export function gridRecipients(grid: GridClient, findBankName: FindBankName) {
  return {
    async findObstacle(recipient: RecipientDetails, signal: AbortSignal): Promise<Refusal | null> {
      if (needsBankName(recipient) && !(await findBankName(recipient, signal)))
        return { code: 'institution_unlisted' };
      const isPayable =
        recipient.currency !== 'PHP' ||
        /^\d{8,16}$/.test(accountInfoOf(recipient).accountNumber ?? '');
      return isPayable ? null : { code: 'account_number_unpayable' };
    },

    async register(customerId: string, recipient: RecipientDetails, signal: AbortSignal) {
      const bankName = needsBankName(recipient) ? await findBankName(recipient, signal) : undefined;
      return saveExternalAccount(
        grid,
        {
          customerId,
          currency: recipient.currency,
          // EU rules make Grid ask whose a wallet is. The customer's own would have to be proved first.
          ...(recipient.walletAddress && { ownershipType: 'THIRD_PARTY' }),
          accountInfo: accountInfoOf(recipient, bankName),
        },
        signal,
      );
    },
  };
}

export type Recipients = ReturnType<typeof gridRecipients>;
