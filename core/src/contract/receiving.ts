import type { InferType } from 'yup';
import { choice, group, id } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { byAccount, checked, stripped } from './schema';

export const receivingRails = ['ach_wire', 'sepa', 'spei', 'usdc'] as const;
export const depositRails = ['ach', 'wire', 'sepa', 'spei', 'usdc'] as const;
export const depositStates = ['pending', 'held', 'completed', 'reversed'] as const;

export type ReceivingRail = (typeof receivingRails)[number];
export type DepositRail = (typeof depositRails)[number];
export type DepositState = (typeof depositStates)[number];

const receivingDetail = reply.record({
  id: reply.id(),
  accountId: reply.id(),
  rail: reply.oneOf(receivingRails),
  state: reply.oneOf(['issuing', 'active', 'failed', 'unavailable']),
  holderName: reply.text().nullable(),
  bankName: reply.text().nullable(),
  bankAddress: reply.text().nullable(),
  accountType: reply.oneOf(['checking', 'savings']).nullable(),
  accountNumber: reply.text().nullable(),
  routingNumber: reply.text().nullable(),
  iban: reply.text().nullable(),
  bic: reply.text().nullable(),
  clabe: reply.text().nullable(),
  /** If set, the payer must quote it, or the payment is not credited. */
  reference: reply.text().nullable(),
  walletAddress: reply.text().nullable(),
  network: reply.text().nullable(),
});

export type ReceivingDetail = InferType<typeof receivingDetail>;

const path = '/v1/accounts/{accountId}/receiving-details';

export const receiving = {
  list: route('GET', path, 'session', 'The details asked for so far')
    .input(byAccount)
    .output(stripped(reply.record({ items: reply.list(receivingDetail) }))),

  request: route('POST', path, 'session', "Have a rail's details issued, or retry after a failure")
    .input(checked(group({ accountId: id(), rail: choice(receivingRails).required() })))
    .output(stripped(receivingDetail)),
};
