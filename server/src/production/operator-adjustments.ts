import { Option, type Command } from 'commander';
import {
  adjustableAccounts,
  adjustOrPropose,
  approveAdjustment,
  chargeForLatePayout,
  rejectAdjustment,
} from '../features/books/adjustments';
import type { Operator } from '../features/operators/operator-log';
import { chartOfAccounts } from '../ledger/chart';
import type { Tx } from '../platform/database';
import type { LedgerAccount } from '../platform/tables';
import type { Clock } from '../ports/clock';
import { dollars, idArgument, positiveDollarsArgument, textArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

interface AdjustOptions extends Operator {
  debit: LedgerAccount;
  credit: LedgerAccount;
  account?: string;
  reference?: string;
}

const side = (name: string, effect: string) =>
  new Option(`--${name} <ledger account>`, effect)
    .choices(adjustableAccounts)
    .makeOptionMandatory();

export function addAdjustmentCommands({ login, connect, act, perform, onId }: CommandParts) {
  /** Posts or proposes an adjustment, and says what came of it. */
  async function adjust(
    tx: Tx,
    clock: Clock,
    given: Omit<Parameters<typeof adjustOrPropose>[2], 'proposedBy'>,
  ) {
    const id = await adjustOrPropose(
      tx,
      clock,
      { ...given, proposedBy: login },
      connect().settings.approvalAboveCents,
    );
    if (id) return `Nothing is posted until another operator runs: approve-adjustment ${id}`;

    const family = await tx
      .selectFrom('accounts')
      .select('balanceCents')
      .where('id', '=', given.accountId)
      .executeTakeFirst();
    const unmatched = await tx
      .selectFrom('unmatchedCash')
      .selectAll()
      .where('reference', '=', given.reference)
      .whereRef('oursCents', '<>', 'theirsCents')
      .execute();
    return [
      'Done.',
      ...(family ? [`The family's balance is now ${dollars(family.balanceCents)}.`] : []),
      ...unmatched.map(
        ({ oursCents, theirsCents }) =>
          `For that reference, we now have ${dollars(oursCents)} and the partner's last statement has ${dollars(theirsCents)}.`,
      ),
    ].join(' ');
  }

  act('adjust', 'Make an adjusting posting. A large one waits for a second operator.')
    .argument('<dollars>', 'the amount', positiveDollarsArgument)
    .addOption(side('debit', 'raises cash or a cost, and lowers what we owe'))
    .addOption(side('credit', 'lowers cash, and raises income or what we owe'))
    .option('--account <id>', "the family's account, for `spendable` or `family_cash`", idArgument)
    .option('--reference <id>', 'of the difference that this clears', textArgument)
    .action(
      (
        cents: number,
        { debit, credit, account, reference, reason }: AdjustOptions,
        command: Command,
      ) => {
        const needsAccount = [debit, credit].some((name) => chartOfAccounts[name].perFamily);
        if (debit === credit) command.error('error: --debit and --credit must differ');
        if (needsAccount !== Boolean(account))
          command.error(
            'error: give --account with `spendable` or `family_cash`, and only with those',
          );

        const given = {
          cents,
          debit,
          credit,
          reason,
          accountId: account ?? null,
          reference: reference ?? null,
          transferId: null,
        };
        const subject = [`${cents} cents debit ${debit} credit ${credit}`, account, reference]
          .filter(Boolean)
          .join(' ');
        return perform(command, subject, (tx, clock) => adjust(tx, clock, given));
      },
    );

  act(
    'charge-late-payout',
    'Charge a family for a transfer that was delivered after we refunded it',
  )
    .argument('<transfer>', 'its id', idArgument)
    .action((id: string, { reason }: Operator, command: Command) =>
      perform(command, id, async (tx, clock) =>
        adjust(tx, clock, { ...(await chargeForLatePayout(tx, id)), reason }),
      ),
    );

  act('approve-adjustment', "Post another operator's proposed adjustment")
    .argument('<adjustment>', 'its id', idArgument)
    .action(onId((tx, clock, id) => approveAdjustment(tx, clock, id, login)));
  act('reject-adjustment', 'Drop a proposed adjustment')
    .argument('<adjustment>', 'its id', idArgument)
    .action(onId((tx, _clock, id) => rejectAdjustment(tx, id)));
}
