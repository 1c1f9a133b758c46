import { decimalsOf, fold, nameOfOurOwn, rateBetween } from '@family/core';
import { referenceOf } from '../../ledger/reference';
import { dayOf } from '../../platform/days';
import type { Words } from '../../platform/words';
import type { Entry, Statement } from './read-statement';

/** An entry in words, for either format. */
export function lineOf(entry: Entry, timeZone: string, { t }: Words) {
  const { amountCents, balanceCents, originalMinor, originalCurrency, rail, type } = entry;
  const original =
    originalMinor !== null && originalCurrency
      ? { minor: originalMinor, currency: originalCurrency }
      : null;
  const kind = t(`statement.types.${type === 'card' && amountCents > 0 ? 'reversal' : type}`);
  // USDC is credited one for one, whatever was lost in rounding it down to cents.
  const knownRate = originalCurrency === 'USDC' ? '1.000000' : entry.rate;
  const isBankRail =
    rail !== 'card' && rail !== 'rewards' && rail !== 'remainder' && rail !== 'support';
  return {
    day: dayOf(entry.postedAt, timeZone),
    type: isBankRail ? `${kind} (${t(`rails.${rail}`)})` : kind,
    counterparty: nameOfOurOwn(t, entry) ?? entry.counterparty,
    member: entry.legalName ?? t('activity.formerMember'),
    reference: referenceOf(entry.refId),
    note: entry.note ?? entry.memo ?? '',
    original,
    rate:
      original &&
      (knownRate ??
        rateBetween(Math.abs(amountCents), original.minor, decimalsOf(original.currency))),
    amountCents,
    balanceCents,
  };
}

export type Line = ReturnType<typeof lineOf>;

/** Adds up what went to each relative, less what came back. A member who is also a recipient is one person. */
export function tallyRelatives({ ownerId }: Statement) {
  const relatives = new Map<string, { name: string; cardCents: number; transferCents: number }>();

  function named(name: string) {
    const relative = relatives.get(fold(name)) ?? { name, cardCents: 0, transferCents: 0 };
    relatives.set(fold(name), relative);
    return relative;
  }

  return {
    count({ userId, rail, type, amountCents, sourceCents }: Entry, { member, counterparty }: Line) {
      if (rail === 'card' && userId !== ownerId) named(member).cardCents -= amountCents;
      if (sourceCents && type !== 'fee')
        named(counterparty).transferCents += type === 'send' ? sourceCents : -sourceCents;
    },
    totals: () =>
      [...relatives.values()]
        .filter(({ cardCents, transferCents }) => cardCents || transferCents)
        .toSorted((a, b) => a.name.localeCompare(b.name)),
  };
}
