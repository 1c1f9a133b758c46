import { convert, displayName, fixedRateOf, sumOfSavings, sumOfTotals } from '@family/core';
import { sendFeeCentsOf, type Settings } from '../../services';
import type { OpenOccurrence, PlanRecord } from './occurrences';

/** A plan's sends with their recipients. One whose recipient changed currency is left out, so that pesos never become as many euros. */
export const sendsOf = ({ sends, recipients }: PlanRecord) =>
  sends.flatMap((send) => {
    const recipient = recipients.find(
      ({ id, currency }) => id === send.recipientId && currency === send.currency,
    );
    return recipient ? [{ ...send, recipient }] : [];
  });

/** A plan's savings. The money for a deleted jar stays in the balance. */
export const savingsOf = ({ savings, jars }: PlanRecord) =>
  savings.flatMap((saving) => {
    const jar = jars.find(({ id }) => id === saving.jarId);
    return jar ? [{ ...saving, jarName: jar.name }] : [];
  });

export const needsEditing = (plan: PlanRecord) =>
  sendsOf(plan).length < plan.sends.length || plan.sends.length + savingsOf(plan).length === 0;

/** All of a plan's lines, or only the undelivered sends if the occurrence repeats those. */
export const linesOf = (plan: PlanRecord, { onlyTo }: Pick<OpenOccurrence, 'onlyTo'> = {}) => ({
  sends: sendsOf(plan).filter(({ recipientId }) => onlyTo?.includes(recipientId) ?? true),
  savings: onlyTo ? [] : savingsOf(plan),
});

/** What an occurrence would come to at recent rates. The cost is null if a currency has no rate yet. */
export function estimateOf(plan: PlanRecord, settings: Settings) {
  const lines = linesOf(plan);
  const sends = lines.sends.flatMap((send) => {
    const rate = fixedRateOf(send.currency) ?? plan.rates[send.currency];
    const feeCents = sendFeeCentsOf(settings, send.currency);
    return rate ? [{ ...send, ...convert(send, { ...send, rate }), rate, feeCents }] : [];
  });
  const isPriced = sends.length === lines.sends.length;
  return { sends, costCents: isPriced ? sumOfTotals(sends) + sumOfSavings(lines.savings) : null };
}

/** Who and what a plan pays, for a notification. */
export const namesIn = (plan: PlanRecord) =>
  [
    ...sendsOf(plan).map(({ recipient }) => displayName(recipient)),
    ...savingsOf(plan).map(({ jarName }) => jarName),
  ].join(', ');
