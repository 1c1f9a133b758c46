import { addHours } from 'date-fns';
import type { Database, Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { cleanPartnerText } from '../../platform/partner-text';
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

export const checkDueHolds = (services: Services, now: Date) =>
  forEachDue(services, { table: 'purchases', now }, (id) => checkHold(services, id));

const readPurchase = (db: Database, id: string) =>
  db
    .selectFrom('purchases')
    .innerJoin('cards', 'cards.id', 'cardId')
    .selectAll('purchases')
    .select((eb) => eb.ref('partnerCardId').$notNull().as('partnerCardId'))
    .where('purchases.id', '=', id)
    .executeTakeFirstOrThrow();

const updateOpenHold = (db: Database, id: string, changes: { dueAt: Date; shortChecks?: number }) =>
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
  const found = await payments.findPurchase(purchaseId, timeLimit()).catch((error: unknown) => {
    log.warn({ err: error, id }, 'Could not ask the card issuer about a hold');
    return 'no_answer' as const;
  });
  if (found === 'no_answer') {
    await updateOpenHold(db, id, { dueAt: addHours(clock.now(), 1) });
    return;
  }

  const report = found && { ...found, merchant: cleanPartnerText(found.merchant) };
  await db.transaction().execute(async (tx) => {
    const holder = await lockHolder(tx, cardId);
    if (report) await applyPurchaseEvent(tx, clock, report);
    const purchase = await readPurchase(tx, id);
    const now = clock.now();

    const heldCents = report?.heldCents ?? 0;
    const shortChecks = heldCents < purchase.heldCents ? purchase.shortChecks + 1 : 0;
    if (holder && shortChecks >= CHECKS_BEFORE_RELEASE) {
      const facts = report ?? { purchaseId, cardId, ...(await recordedMerchant(tx, id)) };
      await reduceHold(tx, { purchase, holder, facts }, heldCents, now);
    } else {
      await updateOpenHold(tx, id, { dueAt: addHours(now, 24), shortChecks });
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
