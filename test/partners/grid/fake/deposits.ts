import { amountOf } from './accounts';
import { newId } from './http';

const currencies = { ach: 'USD', wire: 'USD', sepa: 'EUR', spei: 'MXN', usdc: 'USDC' };

function originOf(rail, accountHolderName, memo) {
  const bank = { status: 'SETTLED', bankAccount: { accountHolderName } };
  const chain = { transactionHash: '0x01', network: 'BASE', sourceAddress: accountHolderName };
  const railDetails = {
    ach: { ...bank, paymentRail: 'ACH', addenda: memo },
    wire: { ...bank, paymentRail: 'WIRE', originatorToBeneficiaryInformation: memo },
    usdc: { ...chain, paymentRail: 'ONCHAIN' },
  }[rail];
  return railDetails
    ? { railDetails }
    : { paymentRail: rail.toUpperCase(), accountHolderName, remittanceInformation: memo };
}

export function fakeDeposits({ now, emit, accounts, transactions }) {
  function change(id, status, more = {}) {
    const deposit = transactions.get(id);
    const direction = (status === 'COMPLETED') - (deposit.status === 'COMPLETED');
    accounts.get(deposit.destination.accountId).minor += direction * deposit.receivedAmount.amount;
    Object.assign(deposit, { status, pendingReason: undefined, updatedAt: now() }, more);
    emit(`INCOMING_PAYMENT.${status}`, deposit);
  }

  function payIn({ id: customerId, platformCustomerId }, payment) {
    const {
      rail = 'ach',
      amountMinor,
      sender = 'Sample Payer',
      memo,
      status = 'COMPLETED',
      ...more
    } = payment;
    const currency = currencies[rail];
    const account = [...accounts.values()].find(
      (each) =>
        each.customerId === customerId &&
        each.currency === currency &&
        each.type?.startsWith('INTERNAL'),
    );
    const id = newId('Transaction');
    transactions.set(id, {
      id,
      type: 'INCOMING',
      direction: 'CREDIT',
      customerId,
      platformCustomerId,
      source: { sourceType: 'REALTIME_FUNDING', currency, ...originOf(rail, sender, memo) },
      destination: { destinationType: 'ACCOUNT', accountId: account.id },
      receivedAmount: amountOf(amountMinor, currency),
    });
    change(id, status, more);
    return id;
  }

  return { payIn, change };
}
