import { decideDispute } from '@family/dev';
import { answerCase } from '@family/server';
import { setDisputeCredit } from '../model/purchases';
import { HOUR, passSeconds } from '../time';
import { anyMember, apiOf } from './people';

const DAY = 24 * HOUR;

/** The owner disputes one purchase at a time, of up to $500, so its credit comes as soon as it is filed. */
export async function disputePurchase(run) {
  const member = anyMember(run);
  const { account } = member;
  const purchase = run.finished.findLast(
    (each) =>
      each.member === member &&
      !each.caseId &&
      each.heard === each.said &&
      each.heldCents === 0 &&
      each.chargedCents > 0 &&
      each.chargedCents <= 500_00 &&
      each.madeAt > run.now() - 100 * DAY * 1_000,
  );
  if (!purchase || account.disputed) return;

  const { id: transactionId } = await run.world.services.db
    .selectFrom('purchases')
    .select('id')
    .where('partnerPurchaseId', '=', purchase.facts.purchaseId)
    .executeTakeFirstOrThrow();
  const { cases } = await apiOf(run, account.members[0]);
  purchase.caseId = (
    await cases.open({ accountId: account.id, transactionId, kind: 'not_mine' })
  ).id;
  account.disputed = purchase;
  setDisputeCredit(purchase, true, run.now());
  await passSeconds(run, 0);
  run.record(account, 'dispute a purchase');
}

/** The network decides, unless the merchant has refunded it all. Its event may be lost, so a day passes. */
export async function endDispute(run) {
  const account = run.accounts.find(({ disputed }) => disputed);
  if (!account) return;
  const purchase = account.disputed;
  const { caseId, facts, said } = purchase;
  const outcome =
    said.refundedCents === said.clearedCents ? 'refunded' : run.chance.oneOf(['won', 'lost']);
  if (outcome !== 'refunded')
    await decideDispute(run.world.outside, { purchaseId: facts.purchaseId, outcome });
  await passSeconds(run, DAY);
  if (outcome === 'lost') {
    // The credit earns rewards until it is taken back.
    await passSeconds(run, 12 * DAY, () => setDisputeCredit(purchase, false, run.now()));
  }
  const { db, clock } = run.world.services;
  await db
    .transaction()
    .execute((tx) => answerCase(tx, clock, { caseId, answer: 'It is decided.' }));
  account.disputed = undefined;
  run.record(account, 'end a dispute', outcome);
}
