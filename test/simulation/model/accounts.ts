export const newAccount = (id) => ({
  id,
  /** The owner first. */
  members: [],
  balanceCents: 0,
  heldCents: 0,
  unpaidMicros: 0,
  openSends: new Set(),
  /** Its owner has asked for deletion. */
  closing: false,
  closed: false,
});

export const newMember = (account, { timeZone, limitCents = null, canSend = true }) => ({
  account,
  limitCents,
  canSend,
  calendar: new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: 'numeric' }),
  spentByMonth: {},
  sends: [],
});

export const monthOf = (member, now) => member.calendar.format(now);

export const spentIn = (member, month) => member.spentByMonth[month] ?? 0;

export const roomIn = (member, month) => (member.limitCents ?? Infinity) - spentIn(member, month);

export function countAgainst(member, month, cents) {
  member.spentByMonth[month] = spentIn(member, month) + cents;
}

export const isEmpty = ({ balanceCents, heldCents, openSends }) =>
  balanceCents === 0 && heldCents === 0 && openSends.size === 0;
