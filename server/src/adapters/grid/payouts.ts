import {
  corridors,
  namesDiffer,
  type FailureReason,
  type Purpose,
  type RecipientDetails,
} from '@family/core';
import { isRefusedForGood, meaningOf } from '../../ports/partner-error';
import type { BankRails, PayoutQuote, PayoutStatus } from '../../ports/payments';
import type { Accounts } from './accounts';
import { onError } from './client';
import { tooLittleCash, type Movement, type Movements } from './movements';
import { checkOf, paymentRailOf, type Recipients } from './recipients';

const gridPurposes: Record<Purpose, string> = {
  family_support: 'FAMILY_SUPPORT',
  self: 'SELF',
  goods_or_services: 'GOODS_OR_SERVICES',
  bills: 'UTILITY_BILL',
  education: 'EDUCATION',
  medical: 'HEALTH_OR_MEDICAL',
  gift: 'GIFT',
  loan: 'LOAN_PAYMENT',
  property: 'REAL_ESTATE_PURCHASE',
  tax: 'TAX_PAYMENT',
  travel: 'TRAVEL',
  salary: 'SALARY_PAYMENT',
  donation: 'DONATION',
  other: 'OTHER',
};

const failed = (reason: FailureReason): PayoutStatus => ({ state: 'failed', reason });

/** A `catch` handler for a refusal that leaves the payout in `state`. Other errors are thrown. */
export const refusedAs =
  (state: 'failed' | 'unstarted') =>
  (error: unknown): PayoutStatus =>
    isRefusedForGood(error)
      ? { state, reason: meaningOf(error).reason }
      : onError(tooLittleCash)(error);

export function gridPayouts({
  accounts,
  movements,
  recipients,
}: {
  accounts: Accounts;
  movements: Movements;
  recipients: Recipients;
}): Pick<BankRails, `${'prepare' | 'create' | 'get'}Payout`> {
  const quoteTo = async (
    to: Parameters<typeof checkOf>[0],
    payout: PayoutQuote,
    signal: AbortSignal,
  ) =>
    movements.quote(
      {
        movementId: payout.transferId,
        from: (await accounts.holding(payout.customerId, 'USD', signal)).id,
        to: to.id,
        paymentRail: paymentRailOf(to, payout.rail),
        terms: {
          lockedCurrencySide: 'RECEIVING',
          lockedCurrencyAmount: payout.targetMinor,
          purposeOfPayment: gridPurposes[payout.purpose],
          ...(corridors[payout.targetCurrency].messageLength > 0 && {
            remittanceInformation: payout.reference,
          }),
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
    const check = checkOf(account);
    if (check.nameCheck === 'pending')
      throw new Error("Grid is still checking the recipient's name");
    if (namesDiffer(check) && !payout.nameAccepted) return failed('name_mismatch');
    return payoutStatusOf(await quoteTo(account, payout, signal));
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
      return quoteAfresh(payout, recipient, signal).catch(refusedAs('failed'));
    },

    async createPayout(payout, recipient, signal) {
      // If Grid does not list the quote yet, creating it with the same key returns it.
      async function quoteAgain() {
        const account = await recipients.register(payout.customerId, recipient, signal);
        return quoteTo(account, payout, signal);
      }
      const prepared = (await movements.find(payout.transferId, signal)) ?? (await quoteAgain());
      const status = await movements
        .start(prepared, signal)
        .then(payoutStatusOf, refusedAs('unstarted'));
      // A quote does not say why it failed, but its transaction does.
      return status.state === 'failed'
        ? ((await findPayout(payout.transferId, signal)) ?? status)
        : status;
    },

    getPayout: async (transferId, signal) =>
      (await findPayout(transferId, signal)) ?? { state: 'unstarted' },
  };
}

export const payoutStatusOf = ({
  state,
  reason,
  sentMinor,
  expiresAt,
  partnerTransactionId,
  bankReference,
}: Movement): PayoutStatus => ({
  bankReference,
  partnerTransactionId,
  state,
  reason,
  costCents: sentMinor,
  ...(state === 'unstarted' && { expiresAt }),
});
