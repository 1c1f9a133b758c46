import {
  accountStatusFor,
  corridors,
  isWithinPriceTolerance,
  withPlainLetters,
} from '@family/core';
import { addMinutes } from 'date-fns';
import type { Database } from '../../platform/database';
import type { PayoutQuote, PayoutStatus } from '../../ports/payments';
import type { Services } from '../../services';
import { memberById } from '../membership/members';
import { coverPayouts } from '../settlement/cover-payouts';
import { givenUpAt } from './arrival';
import { lockTransfer, type TransferRow } from './transfer-rows';

/** Allows for a slow request, and for a partner whose lists or clock are behind. */
const EXPIRY_MARGIN_MINUTES = 10;

/** For this many attempts, a send waits for a settlement that it probably does not need. */
const PATIENT_ATTEMPTS = 3;

/** `customerId` is that of the account's owner. */
type Payout = TransferRow & { customerId: string };

/** Takes an open transfer's next step with the partner, and returns the payout's status. */
export const dispatchOrPoll = (services: Services, transfer: Payout): Promise<PayoutStatus> =>
  transfer.dispatchedAt ? poll(services, transfer) : dispatch(services, transfer);

async function dispatch(services: Services, transfer: Payout): Promise<PayoutStatus> {
  const { clock, payments, settings, timeLimit } = services;
  const { accountId, recipient, attempts, delayed } = transfer;
  // The partner has not been told to pay, so it is safe to refund.
  if (delayed && clock.now() > givenUpAt(transfer))
    return { state: 'failed', reason: transfer.inReview ? 'stopped' : 'our_fault' };

  const cover = await coverPayouts(services, accountId, { mayWait: attempts < PATIENT_ATTEMPTS });
  if (cover !== 'covered') return { state: cover === 'waiting' ? 'unstarted' : cover };

  const status = await payments.preparePayout(
    await quoteOf(services, transfer),
    recipient,
    timeLimit(),
  );
  if (status.state !== 'unstarted') return status;
  const expectedCents = transfer.sourceCents + transfer.partnerFeeCents;
  const costCents = status.costCents ?? expectedCents;
  return isWithinPriceTolerance({ expectedCents, costCents }, settings)
    ? start(services, transfer, { ...status, costCents })
    : { state: 'failed', reason: 'price_moved' };
}

async function poll(services: Services, transfer: Payout): Promise<PayoutStatus> {
  const { clock, payments, timeLimit } = services;
  const { id, accountId, partnerQuoteExpiresAt } = transfer;
  const hasExpired =
    partnerQuoteExpiresAt && clock.now() > addMinutes(partnerQuoteExpiresAt, EXPIRY_MARGIN_MINUTES);
  const status = await payments.getPayout(id, timeLimit());
  if (status.state !== 'unstarted' || transfer.state !== 'pending') return status;
  // A partner need not report a quote that was never used, so we end the transfer ourselves.
  if (hasExpired) return { state: 'failed', reason: 'not_started' };
  if (transfer.refusedFor) return status;
  if (transfer.unfunded) await coverPayouts(services, accountId, { mayWait: false });
  return start(services, transfer, status);
}

async function quoteOf({ db }: Services, transfer: Payout): Promise<PayoutQuote> {
  const {
    id: transferId,
    customerId,
    sourceCents,
    targetCurrency,
    targetMinor,
    rail,
    purpose,
    nameAccepted,
  } = transfer;
  const reference = transfer.message ?? ((await senderNameFor(db, transfer)) || transfer.reference);
  return {
    transferId,
    customerId,
    sourceCents,
    targetCurrency,
    targetMinor,
    rail,
    reference,
    purpose,
    nameAccepted,
  };
}

/** The sender's name as a bank can carry it, if the recipient would not otherwise see who paid. */
async function senderNameFor(db: Database, { userId, targetCurrency }: Payout) {
  const { hidesSender, messageLength } = corridors[targetCurrency];
  if (!hidesSender) return undefined;
  const { legalName } = await db
    .selectFrom('users')
    .select('legalName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return withPlainLetters(legalName ?? '')
    .replace(/[^ -~]/g, '')
    .slice(0, messageLength)
    .trim();
}

async function start(services: Services, transfer: Payout, prepared: PayoutStatus) {
  const { payments, timeLimit } = services;
  return (await commitToDispatch(services, transfer, prepared))
    ? payments.createPayout(await quoteOf(services, transfer), transfer.recipient, timeLimit())
    : prepared;
}

/** Marks a transfer as dispatched. Cancel takes the same lock, so exactly one of the two wins. */
function commitToDispatch(
  { db, clock }: Services,
  transfer: TransferRow,
  { costCents, expiresAt }: PayoutStatus,
): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    const { state, cancelRequested, dispatchedAt } = await lockTransfer(tx, transfer);
    const status = accountStatusFor(await memberById(tx, transfer.membershipId, clock.now()));
    // A payout that we do not start is refunded once the partner's quote has expired.
    if (state !== 'pending' || cancelRequested || status === 'frozen') return false;
    if (!dispatchedAt)
      await tx
        .updateTable('transfers')
        .set({ dispatchedAt: clock.now(), costCents, partnerQuoteExpiresAt: expiresAt })
        .where('id', '=', transfer.id)
        .execute();
    return true;
  });
}
