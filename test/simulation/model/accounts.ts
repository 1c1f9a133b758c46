import { exchange } from './exchange';

export const newAccount = (id) => ({
  id,
  /** The owner first. */
  members: [],
  balanceCents: 0,
  heldCents: 0,
  /** Cents, by the jar's name. */
  jars: {},
  unpaidMicros: 0,
  openSends: new Set(),
  /** Its owner has asked for deletion. */
  closing: false,
  closed: false,
});

export const newMember = (
  account,
  { timeZone, limitCents = null, limitPesos = null, canSend = true },
) => ({
  account,
  limitCents,
  /** The limit in centavos, if that is how it was stated. */
  limitPesos,
  canSend,
  calendar: new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: 'numeric' }),
  spentByMonth: {},
  extraByMonth: {},
  sends: [],
});

export const savedIn = ({ jars }) => Object.values(jars).reduce((sum, cents) => sum + cents, 0);

export function moveToJar(account, name, cents) {
  account.jars[name] = (account.jars[name] ?? 0) + cents;
  account.balanceCents -= cents;
}

export const monthOf = (member, now) => member.calendar.format(now);

export const spentIn = (member, month) => member.spentByMonth[month] ?? 0;

export const roomIn = (member, month) =>
  (member.limitCents ?? Infinity) + (member.extraByMonth[month] ?? 0) - spentIn(member, month);

export function countAgainst(member, month, cents) {
  member.spentByMonth[month] = spentIn(member, month) + cents;
}

export const isEmpty = ({ balanceCents, heldCents, openSends }) =>
  balanceCents === 0 && heldCents === 0 && openSends.size === 0;

/** A limit in pesos is converted again in each new month. While the rates are down, that is tried once a minute. */
export function convertLimit(member, market, now) {
  const month = monthOf(member, now);
  if (member.limitPesos === null || member.convertedIn === month || now < member.convertAt) return;
  const pesos = exchange(market, 'PHP');
  if (pesos)
    Object.assign(member, { limitCents: pesos.centsFor(member.limitPesos), convertedIn: month });
  else member.convertAt = now + 60_000;
}
