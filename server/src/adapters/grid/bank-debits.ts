import type { DebitReturnReason } from '@family/core';
import { isRefusedForGood, meaningOf } from '../../ports/partner-error';
import type { BankMovement, BankRails } from '../../ports/payments';
import type { Accounts } from './accounts';
import { onError } from './client';
import type { Movements } from './movements';
import { payoutStatusOf, refusedAs } from './payouts';
import type { Recipients } from './recipients';

/** ACH payments to and from a customer's own bank account. Grid calls a debit a pull. */
export function gridBankDebits(
  {
    accounts,
    movements,
    recipients,
  }: { accounts: Accounts; movements: Movements; recipients: Recipients },
  platformAccountId: string,
): Pick<BankRails, 'payFromPlatform' | 'startDebit'> {
  async function quote(
    direction: 'to_bank' | 'from_bank',
    payment: BankMovement,
    signal: AbortSignal,
  ) {
    const { movementId, customerId, cents, description } = payment;
    const { id: bank } = await recipients.register(customerId, payment.bank, signal);
    const terms = { lockedCurrencyAmount: cents, statementDescriptor: description };
    return movements.quote(
      direction === 'to_bank'
        ? {
            movementId,
            from: platformAccountId,
            to: bank,
            paymentRail: 'ACH',
            terms: { ...terms, lockedCurrencySide: 'RECEIVING' },
          }
        : {
            movementId,
            from: bank,
            to: (await accounts.holding(customerId, 'USD', signal)).id,
            terms: { ...terms, lockedCurrencySide: 'SENDING' },
          },
      signal,
    );
  }

  return {
    async payFromPlatform(payment, signal) {
      const quoted =
        (await movements.find(payment.movementId, signal)) ??
        (await quote('to_bank', payment, signal).catch(refusedAs('failed')));
      return 'quoteId' in quoted
        ? movements.start(quoted, signal).then(payoutStatusOf, refusedAs('unstarted'))
        : quoted;
    },

    async startDebit(debit, signal) {
      const quoted =
        (await movements.find(debit.movementId, signal)) ??
        (await quote('from_bank', debit, signal).catch(outcomeOfRefusal));
      if (typeof quoted === 'string') return quoted;
      const started = await movements.start(quoted, signal).catch(outcomeOfRefusal);
      if (typeof started === 'string') return started;
      // Grid need not report a quote that expired unused. Any other failure has its own report, with the reason.
      return started.state === 'failed' ? 'not_started' : 'started';
    },
  };
}

function outcomeOfRefusal(error: unknown): 'not_yet' | DebitReturnReason {
  if (isRefusedForGood(error))
    return meaningOf(error).reason === 'account_not_found' ? 'account_invalid' : 'not_started';
  return onError({
    BANK_ACCOUNT_VALIDATION_PENDING: 'not_yet',
    DAILY_VOLUME_LIMIT_EXCEEDED: 'not_yet',
  })(error);
}
