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

  /** In the EU, what happens to USDC depends on what the customer has said about the wallet that sent it. */
  function screen(id) {
    const { customerId, source, receivedAmount } = transactions.get(id);
    const wallet = [...accounts.values()].find(
      (each) =>
        each.customerId === customerId &&
        each.accountInfo?.address === source.railDetails.sourceAddress,
    );
    if (!wallet)
      return change(id, 'PENDING', { pendingReason: 'COUNTERPARTY_DECLARATION_REQUIRED' });
    if (wallet.accountInfo.vaspName || receivedAmount.amount < 5_000_000)
      return change(id, 'COMPLETED');
    if (wallet.ownershipType === 'THIRD_PARTY')
      return change(id, 'FAILED', { failureReason: 'COMPLIANCE_REJECTED' });
    return wallet.status === 'ACTIVE'
      ? change(id, 'COMPLETED')
      : change(id, 'PENDING', { pendingReason: 'WALLET_VERIFICATION_REQUIRED' });
  }

  function onWalletChanged({ customerId }) {
    for (const each of transactions.values())
      if (each.customerId === customerId && each.pendingReason?.endsWith('_REQUIRED'))
        screen(each.id);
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
    if (rail === 'usdc' && customer.login) screen(id);
    else change(id, status, more);
    return id;
  }

  /** Sends a deposit back to its payer. Its status stays as it was. */
  function refund(id) {
    const deposit = transactions.get(id);
    adjust(accounts.get(deposit.destination.accountId), -deposit.receivedAmount.amount, id);
    Object.assign(deposit, {
      refund: { reference: 'REFUND-1', initiatedAt: now(), status: 'COMPLETED' },
      updatedAt: now(),
    });
    emit('INCOMING_PAYMENT.REFUND_COMPLETED', deposit);
  }

  return { payIn, change, refund, onWalletChanged };
}
