import { countAgainst, monthOf, roomIn } from './accounts';
import { exchange } from './exchange';

const DAY = 24 * 60 * 60 * 1_000;

/** Returns `ok`, or the refusal's code. */
export function outcomeOfSend(member, { cents, targetMinor, recipient = member.recipient }, now) {
  const { leastMinor, feeCents } = exchange('work', recipient.currency);
  if (recipient.upiId && targetMinor > 200_000_00) return 'amount_too_large';
  if (cents < 1_00 || targetMinor < leastMinor) return 'amount_too_small';
  if (cents > 5_000_00) return 'amount_too_large';
  if (cents + feeCents > roomIn(member, monthOf(member, now))) return 'monthly_limit';
  if (cents + feeCents > member.account.balanceCents) return 'insufficient_balance';
  return passesDailyCap(member, cents, now) ? 'daily_cap' : 'ok';
}

const passesDailyCap = (member, cents, now) =>
  member.sends
    .filter(({ at, refunded, closing }) => now - at < DAY && !refunded && !closing)
    .reduce((sum, send) => sum + send.cents, cents) > 10_000_00;

export function debit(member, order, now) {
  const { cents, feeCents } = order;
  const { account } = member;
  const month = monthOf(member, now);
  const send = { ...order, member, account, month, at: now, state: 'pending' };
  account.balanceCents -= cents + feeCents;
  countAgainst(member, month, cents + feeCents);
  account.openSends.add(send);
  member.sends.push(send);
  return send;
}

/** Once the partner has been asked to pay, only its word brings the money back. */
export function cancel(send) {
  if (send.state === 'cancelled') return 'cancelled';
  if (send.state !== 'pending') return 'not_cancellable';
  send.unwanted = true;
  if (!send.dispatched) refund(send, 'cancelled');
  return send.state;
}

/** A delayed send that has not left in three days is refunded. */
export function giveUpIfTooOld(send, now) {
  const waitMs = send.closing && send.cents > 5_000_00 ? 2 * DAY : 10_000;
  if (!send.dispatched && now > send.at + waitMs + 3 * DAY) hearOfPayout(send, 'failed');
}

/** Takes the partner's word, from an event or from an answer that got through. */
export function hearOfPayout(send, word) {
  if (send.account.isInEu && !send.isCodeGiven && ['pending', 'completed'].includes(word))
    send.wasPaidWithoutCode = true;
  if (send.refunded) return;
  if (word === 'challenged') send.isChallenged = true;
  const pending = send.state === 'pending';
  if (word === 'pending' && pending) send.state = 'processing';
  if (word === 'completed') settle(send, 'completed');
  if (word === 'returned') refund(send, 'returned');
  if (word === 'failed') refund(send, pending && send.unwanted ? 'cancelled' : 'failed');
}

function settle(send, state) {
  send.state = state;
  send.account.openSends.delete(send);
}

function refund(send, state) {
  settle(send, state);
  send.refunded = true;
  if (send.closing) send.account.closing = false;
  send.account.balanceCents += send.cents + send.feeCents;
  countAgainst(send.member, send.month, -send.cents - send.feeCents);
}
