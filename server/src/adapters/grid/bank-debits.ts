import type { DebitReturnReason } from '@family/core';
import { isRefusedForGood, meaningOf, PartnerError } from '../../ports/partner-error';
import type { BankMovement, BankRails } from '../../ports/payments';
import type { Accounts } from './accounts';
import { GridError, onError } from './client';
import type { Movements } from './movements';
import { payoutStatusOf, refusedAs } from './payouts';
import { checkOf, type Recipients } from './recipients';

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
    const account = await recipients.register(customerId, payment.bank, signal);
    if (direction === 'to_bank' && checkOf(account).nameCheck === 'pending')
      throw new Error('Grid is still reviewing the bank account');

    const bank = account.id;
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
      const known = await movements.find(payment.movementId, signal);
      if (!payment.mayStart)
        return known ? payoutStatusOf(known) : { state: 'failed', reason: 'not_started' };
      const quoted = known ?? (await quote('to_bank', payment, signal).catch(refusedAs('failed')));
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
      if (started.state === 'unstarted' || started.state === 'challenged') return 'not_yet';
      // Grid need not report a quote that expired unused. Any other failure has its own report, with the reason.
      return started.state === 'failed' ? 'not_started' : 'started';
    },
  };
}

function outcomeOfRefusal(error: unknown): 'not_yet' | DebitReturnReason {
  if (error instanceof GridError && error.status === 501)
    throw new PartnerError('Grid has not enabled ACH pulls for this platform', {
      kind: 'needs_operator',
    });
  if (isRefusedForGood(error))
    return meaningOf(error).reason === 'account_not_found' ? 'account_invalid' : 'not_started';
  return onError({
    BANK_ACCOUNT_VALIDATION_PENDING: 'not_yet',
  })(error);
}
