import type { FailureReason, RecipientDetails } from '@family/core';
import type { BankRails, PayoutQuote, PayoutStatus } from '../../ports/payments';
import type { Accounts } from './accounts';
import { onError } from './client';
import { tooLittleCash, type Movement, type Movements } from './movements';
import type { Recipients } from './recipients';

const failed = (reason: FailureReason): PayoutStatus => ({ state: 'failed', reason });

/** Grid's errors that a retry will not fix, each with the failure reason that we record. */
const finalRefusals = {
  INVALID_BANK_ACCOUNT: failed('account_not_found'),
  INVALID_RECEIVER: failed('account_not_found'),
  VELOCITY_LIMIT_EXCEEDED: failed('recipient_limit'),
  TRANSACTION_SIZE_LIMIT_EXCEEDED: failed('recipient_limit'),
  AMOUNT_OUT_OF_RANGE: failed('other'),
  INVALID_INPUT: failed('other'),
  MISSING_MANDATORY_USER_INFO: failed('other'),
  COUNTERPARTY_NOT_ALLOWED: failed('other'),
  SANCTION_BLOCKED: failed('other'),
};

export function gridPayouts({
  accounts,
  movements,
  recipients,
}: {
  accounts: Accounts;
  movements: Movements;
  recipients: Recipients;
}): Pick<BankRails, `${'prepare' | 'create' | 'get'}Payout`> {
  const quoteTo = async (to: string, payout: PayoutQuote, signal: AbortSignal) =>
    movements.quote(
      {
        movementId: payout.transferId,
        from: (await accounts.holding(payout.customerId, 'USD', signal)).id,
        to,
        terms: {
          lockedCurrencySide: 'RECEIVING',
          lockedCurrencyAmount: payout.targetMinor,
          purposeOfPayment: 'FAMILY_SUPPORT',
          remittanceInformation: payout.reference,
        },
      },
      signal,
    );

  async function quoteAfresh(
    payout: PayoutQuote,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ) {
    if (await recipients.findObstacle(recipient, signal)) return failed('other');
    const account = await recipients.register(payout.customerId, recipient, signal);
    if (account.beneficiaryVerificationStatus === 'NOT_MATCHED') return failed('name_mismatch');
    return payoutStatusOf(await quoteTo(account.id, payout, signal));
  }

  /** A transaction can still be PENDING after it was executed. Only its quote tells the two apart. */
  async function findPayout(transferId: string, signal: AbortSignal) {
    const known = await movements.find(transferId, signal);
    return (
      known &&
      payoutStatusOf(known.state === 'unstarted' ? await movements.reread(known, signal) : known)
    );
  }

  return {
    async preparePayout(payout, recipient, signal) {
      const known = await findPayout(payout.transferId, signal);
      if (known) return known;
      // An error here can safely fail the transfer, because nothing has been executed yet.
      return quoteAfresh(payout, recipient, signal).catch(
        onError({ ...finalRefusals, ...tooLittleCash }),
      );
    },

    async createPayout(payout, recipient, signal) {
      // If Grid does not list the quote yet, creating it with the same key returns it.
      async function quoteAgain() {
        const account = await recipients.register(payout.customerId, recipient, signal);
        return quoteTo(account.id, payout, signal);
      }
      const prepared = (await movements.find(payout.transferId, signal)) ?? (await quoteAgain());
      return movements.start(prepared, signal).then(payoutStatusOf, onError(tooLittleCash));
    },

    getPayout: async (transferId, signal) =>
      (await findPayout(transferId, signal)) ?? { state: 'unstarted' },
  };
}

const payoutStatusOf = ({ state, reason, sentMinor, expiresAt }: Movement): PayoutStatus => ({
  state,
  reason,
  costCents: sentMinor,
  ...(state === 'unstarted' && { expiresAt }),
});
