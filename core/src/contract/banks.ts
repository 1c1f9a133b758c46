import type { InferType } from 'yup';
import { bankAccountTypes, routingNumber, usAccountNumber } from '../corridors/fields';
import { parseSixDigits } from '../input/credentials';
import { choice, confirmation, group, id, line, minorUnits, typed } from './fields';
import { route } from './route';
import { byAccount, byId, checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

export const bankFields = group({
  /** What the owner calls the bank. */
  name: line(40).required(),
  routingNumber: typed((value) => routingNumber.parse(value, {})).required(),
  accountNumber: typed((value) => usAccountNumber.parse(value, {})).required(),
  accountType: choice(bankAccountTypes).required(),
});

export type BankFields = InferType<typeof bankFields>;
export type UsBankAccount = Omit<BankFields, 'name'>;

const linkedBank = reply.record({
  id: reply.id(),
  name: reply.text(),
  routingNumber: reply.text(),
  accountNumber: reply.text(),
  accountType: reply.oneOf(bankAccountTypes),
  /** A bank has `failed` after too many wrong codes, or if the account is closed or does not exist. */
  state: reply.oneOf(['proving', 'proved', 'failed']),
  triesLeft: reply.integer(),
  /** The day by which the payment with the code should show at the bank. */
  codeExpectedOn: reply.text(),
});

const linkedBanks = reply.record({
  items: reply.list(linkedBank),
  dailyLimitCents: reply.integer(),
  /** What is left of that limit, counting the last 24 hours. */
  leftCents: reply.integer(),
  isStopped: reply.flag(),
  /** The date that an authorization given now would carry, and when its money would be available. */
  today: reply.text(),
  expectedOn: reply.text(),
});

const debitRequest = group({ id: id(), bankId: id(), amountCents: minorUnits().required() });

export type LinkedBank = InferType<typeof linkedBank>;
export type LinkedBanks = InferType<typeof linkedBanks>;
export type DebitRequest = InferType<typeof debitRequest>;

export const banks = {
  list: route(
    'GET',
    '/v1/accounts/{accountId}/banks',
    'session',
    "The owner's U.S. banks, and how much can be added from them",
  )
    .input(byAccount)
    .output(stripped(linkedBanks)),

  link: route(
    'POST',
    '/v1/accounts/{accountId}/banks',
    'pin',
    'Add a bank. We pay it $1.00, with a code in the description.',
  )
    .input(checked(bankFields.shape({ accountId: id(), confirmation })))
    .output(stripped(linkedBank)),

  prove: route('POST', '/v1/banks/{id}/proof', 'session', 'Give the code from that payment')
    // People paste the whole description, "CODE123456".
    .input(
      checked(
        group({
          id: id(),
          code: typed((code) => parseSixDigits(code.replace(/code/i, ''))).required(),
        }),
      ),
    )
    .output(stripped(linkedBank)),

  remove: route(
    'DELETE',
    '/v1/banks/{id}',
    'session',
    'Remove a bank, and cancel its debits that have not been sent',
  )
    .input(byId)
    .output(nothing),

  debit: route(
    'POST',
    '/v1/bank-debits',
    'pin',
    'Authorize one debit from a proved bank. An id sent again returns its debit.',
  )
    .input(checked(debitRequest.shape({ confirmation })))
    .output(stripped(reply.record({ id: reply.id(), transactionId: reply.id() }))),

  cancelDebit: route(
    'POST',
    '/v1/deposits/{id}/cancel',
    'session',
    "Cancel a debit that has not been sent, by its transaction's id",
  )
    .input(byId)
    .output(nothing),
};
