import { addHours, differenceInHours } from 'date-fns';
import type { Updateable } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { cleanPartnerEvent } from '../../platform/partner-text';
import type { Purchases } from '../../platform/tables';
import type { PurchaseFacts } from '../../ports/partner-events';
import type { Services } from '../../services';
import { postTransactions } from '../activity/post-transactions';
import { notify } from '../notifications/notify';
import { isReported } from './answers';
import { applyPurchaseEvent, lockHolder } from './apply-purchase-event';
import { movePurchase, savePurchases, type PurchaseContext } from './purchases';

// A hold must end even if its webhook is lost, or if the issuer never recorded our approval. So we
// ask the issuer about every open hold once a day.

/** We release money after this many daily checks in a row show no such hold at the issuer. */
const CHECKS_BEFORE_RELEASE = 7;
/** A hold that has not changed for this long is released, whatever the issuer says. */
const LONGEST_HOLD_DAYS = 30;

export const checkDueHolds = (services: Services) =>
  forEachDue(services, 'purchases', (id) => checkHold(services, id));

const readPurchase = (db: Database, id: string) =>
  db
    .selectFrom('purchases')
    .innerJoin('cards', 'cards.id', 'cardId')
    .selectAll('purchases')
    .select((eb) => eb.ref('partnerCardId').$notNull().as('partnerCardId'))
    .where('purchases.id', '=', id)
    .executeTakeFirstOrThrow();

const updateOpenHold = (db: Database, id: string, changes: Updateable<Purchases>) =>
  db
    .updateTable('purchases')
    .set(changes)
    .where('id', '=', id)
    .where('heldCents', '>', 0)
    .execute();

async function checkHold(
  { db, clock, log, payments, timeLimit }: Services,
  id: string,
): Promise<void> {
  const { partnerPurchaseId: purchaseId, partnerCardId: cardId } = await readPurchase(db, id);
  const found = await payments
    .findPurchase(purchaseId, timeLimit())
    .then(
      (event) => ({ report: event && cleanPartnerEvent(event) }),
      warnOf(log, 'Could not ask the card issuer about a hold', { id }),
    );
  const report = found?.report;

  await db.transaction().execute(async (tx) => {
    if (report) await applyPurchaseEvent(tx, clock, report);
    const holder = await lockHolder(tx, cardId);
    const purchase = await readPurchase(tx, id);
    if (!holder || purchase.heldCents === 0) return;

    const now = clock.now();
    const heldCents = report?.heldCents ?? 0;
    const shortChecks = heldCents < purchase.heldCents ? purchase.shortChecks + 1 : 0;
    const isTooOld =
      differenceInHours(now, purchase.timeline.at(-1)?.at ?? now) >= LONGEST_HOLD_DAYS * 24;
    if (isTooOld || (found && shortChecks >= CHECKS_BEFORE_RELEASE)) {
      const recorded = await recordedMerchant(tx, id);
      const facts = { purchaseId, cardId, ...recorded, ...report, merchant: recorded.merchant };
      await reduceHold(tx, { purchase, holder, facts }, isTooOld ? 0 : heldCents, now);
    } else {
      await updateOpenHold(
        tx,
        id,
        found ? { dueAt: addHours(now, 24), shortChecks } : { dueAt: addHours(now, 1) },
      );
    }
  });
}

/** The merchant and the price, from the purchase's Activity row. */
async function recordedMerchant(
  tx: Tx,
  id: string,
): Promise<Omit<PurchaseFacts, 'purchaseId' | 'cardId'>> {
  const row = await tx
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    merchant: row.counterparty,
    merchantMinor: row.originalMinor ?? -row.amountCents,
    merchantCurrency: row.originalCurrency ?? 'USD',
  };
}

/** Releases all but `heldCents`. If the merchant charges later, that is posted as usual. */
async function reduceHold(tx: Tx, context: PurchaseContext, heldCents: number, now: Date) {
  const { id, timeline, answers, reportedRequests } = context.purchase;
  const { userId, accountId } = context.holder;
  const { purchase, postings } = movePurchase(
    context,
    { ...context.purchase, heldCents },
    { kind: 'purchase', key: `release:${id}:${timeline.length}`, now },
  );
  // Forget the approvals that were released, or the issuer's next report would hold them again.
  const kept = answers.filter((answer) => answer.reason || isReported(answer, reportedRequests));
  await savePurchases([{ ...purchase, answers: kept }]).execute(tx);
  await postTransactions(tx, now, postings);
  await notify(tx, { about: 'purchase', id, userId, accountId });
}
