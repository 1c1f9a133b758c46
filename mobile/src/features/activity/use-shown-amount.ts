import type { Transaction } from '@family/core';
import { useFormat } from '../../ui/format';
import { useOwnCurrency, useOwnMoney } from '../membership/use-own-currency';

/**
 * A row's amount, and its price in another currency if it has one. The simple view has one amount, in the
 * member's own currency: the price that she saw, or else an estimate.
 */
export function useShownAmount({ amountCents, originalMinor, originalCurrency }: Transaction) {
  const format = useFormat();
  const own = useOwnCurrency();
  const ownMoney = useOwnMoney();
  const original =
    originalMinor !== null && originalCurrency
      ? format.money(originalMinor, originalCurrency)
      : undefined;
  if (!own) return { amount: format.signed(amountCents), original, money: ownMoney };

  const money = (cents: number) =>
    original && originalCurrency === own.currency && cents === Math.abs(amountCents)
      ? original
      : ownMoney(cents);
  return { amount: (amountCents > 0 ? '+' : '') + money(Math.abs(amountCents)), money };
}
