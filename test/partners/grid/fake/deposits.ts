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

export function fakeDeposits({ now, emit, conditions, accounts, accountOf, adjust, transactions }) {
  function change(id, status, more = {}) {
    const deposit = transactions.get(id);
    const direction = (status === 'COMPLETED') - (deposit.status === 'COMPLETED');
    const minor = direction * (deposit.receivedAmount?.amount ?? 0);
    const isDebit = (more.direction ?? deposit.direction) === 'DEBIT';
    adjust(accounts.get(deposit.destination.accountId), isDebit ? -minor : minor, id);
    Object.assign(deposit, { status, pendingReason: undefined, updatedAt: now() }, more);
    emit(`INCOMING_PAYMENT.${status}`, deposit);
  }

  function begin({ id: customerId, platformCustomerId }, to, fields) {
    const id = newId('Transaction');
    const destination = { destinationType: 'ACCOUNT', accountId: to.id };
    transactions.set(id, {
      id,
      type: 'INCOMING',
      direction: 'CREDIT',
      customerId,
      platformCustomerId,
      destination,
      createdAt: now(),
      ...fields,
    });
    return id;
  }

  /** A rule-based account converts a payment into dollars, or if it is under $1, sets it aside. */
  function forward(customer, rule, source, minor) {
    const sentAmount = amountOf(minor, 'USDC');
    if (conditions.reportsArrivalToo)
      change(begin(customer, rule, { source, receivedAmount: sentAmount }), 'COMPLETED');

    const cents = Math.floor(minor / conditions.minorPerCent.USDC);
    const id = begin(customer, accounts.get(rule.sweepRule.destination.accountId), {
      source,
      sentAmount,
      ruleBasedAccountId: rule.id,
      ...(cents >= 1_00 && { receivedAmount: amountOf(cents, 'USD') }),
    });
    if (cents >= 1_00) {
      change(id, 'COMPLETED');
    } else {
      adjust(accountOf(customer, 'USDC'), minor, id);
      change(id, 'FAILED', { failureReason: 'SWEEP_AMOUNT_OUT_OF_RANGE' });
    }
    return id;
  }

  function payIn(customer, payment) {
    const {
      rail = 'ach',
      amountMinor,
      sender = 'Sample Payer',
      memo,
      status = 'COMPLETED',
      to,
      ...more
    } = payment;
    const currency = currencies[rail];
    const source = { sourceType: 'REALTIME_FUNDING', currency, ...originOf(rail, sender, memo) };
    const rule = accountOf(customer, currency, /RULE_BASED/);
    if (rule) return forward(customer, rule, source, amountMinor);

    const id = begin(customer, to ?? accountOf(customer, currency), {
      source,
      receivedAmount: amountOf(amountMinor, currency),
    });
    change(id, status, more);
    return id;
  }

  return { payIn, change };
}
