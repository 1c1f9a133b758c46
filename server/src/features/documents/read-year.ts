import {
  depositRails,
  normalizeForSearch,
  totalOf,
  type YearRequest,
  type YearSummary,
} from '@family/core';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import {
  ownersCardCents,
  totalsByFlow,
  totalsByRelative,
  totalsBySource,
} from '../activity/totals';
import { requireAccess } from '../membership/access';
import { readStatement, totalsBefore, type Statement } from './read-statement';

const largestFirst = (lines: YearSummary['payers']) =>
  lines.filter(({ cents }) => cents !== 0).toSorted((a, b) => b.cents - a.cents);

/** A year's statement, for someone who may see it. */
export async function readYearStatement(
  db: Database,
  actor: Actor,
  { accountId, year }: YearRequest,
  now: Date,
) {
  await requireAccess(db, actor, accountId, 'view_all');
  return readStatement(db, { accountId, period: year, readerId: actor.userId }, now);
}

/** Reads all of its figures from one snapshot, so that they add up while money is moving. */
export const summarizeYear = (
  db: Database,
  { scope, ownerId }: Statement,
  { userId }: Actor,
): Promise<YearSummary> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const opening = await totalsBefore(tx, scope.accountId, scope.from);
      const closing = await totalsBefore(tx, scope.accountId, scope.before);
      const flows = await totalsByFlow(tx, scope);
      const sources = await totalsBySource(tx, scope, userId);
      const people = (await totalsByRelative(tx, scope)).map((person) => ({
        ...person,
        cents: person.cardCents + person.transferCents,
      }));
      const ownCardCents = await ownersCardCents(tx, { ...scope, userId: ownerId });

      const payers = new Map<string, { name: string; cents: number }>();
      const otherInflows = { rewardCents: 0, addedCents: 0, otherCents: 0 };
      for (const { rail, counterparty, payerName, cents } of sources) {
        const name = payerName ?? counterparty;
        const known = payers.get(normalizeForSearch(name)) ?? { name, cents: 0 };
        if (isIncomeRail(rail))
          payers.set(normalizeForSearch(name), { ...known, cents: known.cents + cents });
        else if (rail === 'rewards') otherInflows.rewardCents += cents;
        else otherInflows[rail === 'bank_debit' ? 'addedCents' : 'otherCents'] += cents;
      }

      const feeCents = closing.feesCents - opening.feesCents;
      // A fee that support has paid back is still a fee on the statements, so that money counts as a credit.
      otherInflows.otherCents +=
        totalOf(people) + ownCardCents + feeCents - flows.sent - flows.spent;
      return {
        ...otherInflows,
        openingCents: opening.balanceCents,
        payers: largestFirst([...payers.values()]),
        relatives: largestFirst(people.filter(({ isFamily }) => isFamily)),
        others: largestFirst(people.filter(({ isFamily }) => !isFamily)),
        ownCardCents,
        feeCents,
        savedCents: flows.saved,
        closingCents: closing.balanceCents,
      };
    });

/** Whether money that comes in on this rail is from someone else. */
export const isIncomeRail = (rail: string) =>
  rail !== 'bank_debit' && depositRails.some((each) => each === rail);

export const getYear = async ({ db, clock }: Services, actor: Actor, request: YearRequest) =>
  summarizeYear(db, await readYearStatement(db, actor, request, clock.now()), actor);
