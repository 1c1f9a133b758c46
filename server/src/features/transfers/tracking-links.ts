import { randomBytes } from 'node:crypto';
import { isReversed, lastFourOf } from '@family/core';
import { addHours } from 'date-fns';
import { lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { notify } from '../notifications/notify';
import { findOwnTransfer } from './create-transfer';
import { showTransfer, transferRows, type TransferRow } from './transfer-rows';

const DAYS_VALID = 30;

/** Only the sender can share a transfer, because the page shows their name. */
async function lockOwnTransfer(tx: Tx, actor: Actor, id: string) {
  await lockUser(tx, actor.userId);
  return requireVisible(tx, actor, await findOwnTransfer(tx, actor, id));
}

async function saveLink(
  tx: Tx,
  { id, accountId, userId }: TransferRow,
  link: Pick<TransferRow, 'trackingToken' | 'trackingExpiresAt'>,
) {
  await tx.updateTable('transfers').set(link).where('id', '=', id).execute();
  await notify(tx, { about: 'transfer', id, accountId, userId });
}

/** Returns the transfer's link. It makes a new one only if none is working. */
export function createTrackingLink(
  { db, clock, settings }: Services,
  actor: Actor,
  { id }: { id: string },
) {
  const show = (token: string, expiresAt: Date) => ({
    url: `${settings.serverUrl ?? settings.appUrl}/t/${token}`,
    expiresAt: expiresAt.toISOString(),
  });
  return db.transaction().execute(async (tx) => {
    const transfer = await lockOwnTransfer(tx, actor, id);
    const { trackingToken: token, trackingExpiresAt: expiresAt } = transfer;
    if (token && expiresAt && expiresAt > clock.now()) return show(token, expiresAt);

    // Hexadecimal, because chat apps cut a link at a trailing dash, and read underscores as italics.
    const link = {
      trackingToken: randomBytes(16).toString('hex'),
      trackingExpiresAt: addHours(clock.now(), DAYS_VALID * 24),
    };
    await saveLink(tx, transfer, link);
    return show(link.trackingToken, link.trackingExpiresAt);
  });
}

export const removeTrackingLink = ({ db }: Services, actor: Actor, { id }: { id: string }) =>
  db.transaction().execute(async (tx) =>
    saveLink(tx, await lockOwnTransfer(tx, actor, id), {
      trackingToken: null,
      trackingExpiresAt: null,
    }),
  );

/** All that a tracking link reveals. Null if the link is unknown, switched off or expired. */
export async function readTrackedTransfer({ db, clock }: Services, token: string) {
  const row =
    /^[\da-f]{32}$/.test(token) &&
    (await transferRows(db)
      .innerJoin('users', 'users.id', 'transfers.userId')
      .select('legalName')
      .where('trackingToken', '=', token)
      .where('trackingExpiresAt', '>', clock.now())
      .executeTakeFirst());
  if (!row) return null;

  const transfer = showTransfer(row);
  const { state, recipient } = transfer;
  const outcome = transfer.deliveredAfterRefund ? 'completed' : state;
  return {
    firstName: row.legalName?.split(' ')[0] ?? '',
    amount: { minor: transfer.targetMinor, currency: transfer.targetCurrency },
    lastFour: lastFourOf(recipient),
    state: transfer.delayed ? ('delayed' as const) : outcome,
    day: transfer.delayed || isReversed(state) ? null : transfer.dateAvailable,
    /** Chooses the page's language, and is not shown. */
    country: recipient.country,
  };
}
