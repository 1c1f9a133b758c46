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

const DAY_MS = 24 * 60 * 60 * 1_000;

const cashDrawnWith = (card, now) =>
  (card.withdrawals ?? [])
    .filter(({ drawnAt }) => drawnAt > now - DAY_MS)
    .reduce((cents, { heldCents, heard }) => cents + heldCents + heard.clearedCents, 0);

/** Returns `approved`, `approved in part`, or the reason to decline. */
export function authorize(purchase, request, now) {
  const { member, account, card, isCash } = purchase;
  purchase.month ??= monthOf(member, now);
  if (card.frozen || card.cancelled) return 'frozen';
  if (isCash && cashDrawnWith(card, now) + request.amountCents > 500_00) return 'cash_limit';
  const { cover } = request;
  const room = cover || request.fitsInPesos ? Infinity : roomIn(member, purchase.month);
  const amountCents = Math.min(request.amountCents, room, account.balanceCents);
  const isPartial = amountCents < request.amountCents;
  if (isPartial && (isCash || !request.acceptsPartial || amountCents <= 0))
    return request.amountCents > room ? 'limit' : 'balance';
  // A cover pays for no later increase.
  if (purchase.cover)
    purchase.cover.maxCents = Math.min(purchase.cover.maxCents, Math.max(purchase.chargedCents, 0));
  purchase.cover ??= cover;
  purchase.approvals.push({ ...request, amountCents });
  recharge(purchase, now);
  return isPartial ? 'approved in part' : 'approved';
}

/** While a dispute's credit stands, the purchase costs nothing, whatever the merchant refunds. */
export function setDisputeCredit(purchase, isCredited, now) {
  purchase.isCredited = isCredited;
  recharge(purchase, now);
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
  const chargedCents = purchase.isCredited
    ? 0
    : heldCents + heard.clearedCents - heard.refundedCents;
  if (purchase.isCash && !purchase.drawnAt && heldCents + heard.clearedCents > 0) {
    purchase.drawnAt = now;
    (purchase.card.withdrawals ??= []).push(purchase);
  }

  account.balanceCents -= chargedCents - purchase.chargedCents;
  account.heldCents += heldCents - purchase.heldCents;
  // Every cent of a purchase counts against someone: the deputy who covered it, and then the member.
  const { deputy, deputyMonth, maxCents = 0 } = purchase.cover ?? {};
  const [was, is] = [purchase.chargedCents, chargedCents].map((cents) => Math.max(cents, 0));
  const coveredCents = Math.min(is, maxCents) - Math.min(was, maxCents);
  if (deputy) countAgainst(deputy, deputyMonth, coveredCents);
  countAgainst(member, month, is - was - coveredCents);
  const amounts = [heldCents, heard.clearedCents, heard.refundedCents].join();
  if (amounts !== purchase.amounts) purchase.changedAt = now;
  Object.assign(purchase, { heldCents, chargedCents, amounts });
}

/** A hold that has not changed for 30 days is released when it is next checked. */
export function releaseIfTooOld(purchase, now) {
  if (now - purchase.changedAt < 30 * DAY_MS) return;
  purchase.heard = { ...purchase.heard, heldCents: 0 };
  recharge(purchase, now);
}
