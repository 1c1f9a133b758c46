import type { DebitReturnReason } from '@family/core';
import type { BankRails } from '@family/server';
import { misbehave } from './behaviour';
import { moveCashOnce } from './cash';
import { customerById } from './customers';
import { report } from './deposits';
import type { Surroundings } from './surroundings';

/** As in Grid's sandbox, the end of an account number can choose what happens. */
const refusalByEnding: Partial<Record<string, DebitReturnReason>> = {
  '002': 'insufficient_funds',
  '004': 'other',
};
const NO_SUCH_ACCOUNT = '003';

export const bankDebitCalls = (
  outside: Surroundings,
): Pick<BankRails, 'payFromPlatform' | 'startDebit'> => ({
  async payFromPlatform(
    { movementId: reference, customerId, bank, cents, description, mayStart },
    signal,
  ) {
    const { store, behaviour } = outside;
    await misbehave(behaviour.payouts, signal);
    if (bank.accountNumber?.endsWith(NO_SUCH_ACCOUNT))
      return { state: 'failed', reason: 'account_not_found' };

    const earlier = await store
      .selectFrom('outside.cashLines')
      .select('seq')
      .where('reference', '=', reference)
      .executeTakeFirst();
    if (!earlier && !mayStart) return { state: 'failed', reason: 'not_started' };
    if (!(await moveCashOnce(store, { account: 'platform', reference, cents: -cents })))
      return { state: 'unfunded' };
    // The person's bank statement is an email in the sandbox's inbox.
    const { email: to } = await customerById(outside, customerId);
    if (!earlier)
      await store
        .insertInto('outside.mail')
        .values({
          to,
          subject: `Your bank: $1.00 received, ${description}`,
          text: 'This stands in for your bank statement.',
        })
        .execute();
    return { state: 'completed', costCents: cents };
  },

  async startDebit({ movementId, customerId, bank, cents }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    const returnReason = refusalByEnding[bank.accountNumber?.slice(-3) ?? ''];
    await report(outside, {
      type: 'deposit.landed',
      depositId: movementId,
      partnerTransactionId: `pull-${movementId}`,
      revision: 1,
      customerId,
      partnerAccountId: `ach-${customerId}`,
      state: returnReason ? 'reversed' : 'pending',
      rail: 'bank_debit',
      originalMinor: cents,
      originalCurrency: 'USD',
      sender: 'their own bank',
      returnReason,
    });
    if (outside.behaviour.payouts === 'hang_after') await misbehave('hang', signal);
    return 'started';
  },
});
