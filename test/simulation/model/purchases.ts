import { countAgainst, monthOf, roomIn } from './accounts';

export const newPurchase = (member) => ({
  member,
  account: member.account,
  card: member.card,
  approvals: [],
  heard: { revision: 0, requestIds: [], heldCents: 0, clearedCents: 0, refundedCents: 0 },
  heldCents: 0,
  chargedCents: 0,
});

/** Returns `approved`, or the reason to decline. */
export function authorize(purchase, request, now) {
  const { member, account, card } = purchase;
  purchase.month ??= monthOf(member, now);
  if (card.frozen || card.cancelled) return 'frozen';
  if (request.amountCents > roomIn(member, purchase.month)) return 'limit';
  if (request.amountCents > account.balanceCents) return 'balance';
  purchase.approvals.push(request);
  recharge(purchase, now);
  return 'approved';
}

export function hearOfPurchase(purchase, report, now) {
  purchase.month ??= monthOf(purchase.member, now);
  if (report.revision > purchase.heard.revision) purchase.heard = report;
  recharge(purchase, now);
}

/** A purchase costs what its newest report says, and whatever we approved that the report omits. */
function recharge(purchase, now) {
  const { member, account, month, heard, approvals } = purchase;
  const heldCents = approvals
    .filter(({ requestId }) => !heard.requestIds.includes(requestId))
    .reduce((sum, { amountCents }) => sum + amountCents, heard.heldCents);
  const chargedCents = heldCents + heard.clearedCents - heard.refundedCents;

  account.balanceCents -= chargedCents - purchase.chargedCents;
  account.heldCents += heldCents - purchase.heldCents;
  countAgainst(member, month, Math.max(chargedCents, 0) - Math.max(purchase.chargedCents, 0));
  const amounts = [heldCents, heard.clearedCents, heard.refundedCents].join();
  if (amounts !== purchase.amounts) purchase.changedAt = now;
  Object.assign(purchase, { heldCents, chargedCents, amounts });
}

/** A hold that has not changed for 30 days is released when it is next checked. */
export function releaseIfTooOld(purchase, now) {
  if (now - purchase.changedAt < 30 * 24 * 60 * 60 * 1_000) return;
  purchase.heard = { ...purchase.heard, heldCents: 0 };
  recharge(purchase, now);
}
