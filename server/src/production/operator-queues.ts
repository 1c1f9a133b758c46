import { formatMoney } from '@family/core';

import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { queuesOf } from '../features/operators/queues';
import { recordRepayment } from '../features/operators/record-repayment';
import { decideEvent, readEventBody } from '../features/partner-events/webhook-inbox';
import { decideHeldDeposit } from '../features/receiving/decide-held-deposit';
import { retryTransfer } from '../features/transfers/advance-due-transfers';
import { idArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addQueueCommands({ program, connect, print, show, act, onId }: CommandParts) {
  program.commandsGroup('What is waiting:');
  const queues = [
    ['open_cases', 'Cases, by deadline'],
    ['proposed_credits', 'Large credits that wait for a second operator'],
    ['double_credits', 'Credits for a payment that then came back by itself'],
    ['held_deposits', 'Deposits that wait for a decision'],
    ['old_holds', 'Card holds that have not changed for 35 days'],
    ['stuck_transfers', 'Transfers still open after 15 minutes'],
    ['unmatched_events', 'Partner events that could not be applied'],
    ['stuck_sweeps', 'Deposits that could not be pooled, or were taken back afterwards'],
    ['money_owed', 'Money of people who have left'],
  ] as const;
  for (const [queue, about] of queues) {
    program
      .command(queue.replace('_', '-'))
      .description(about)
      .action(async () => show(await queuesOf(connect())[queue].execute()));
  }

  program.commandsGroup('Dealing with it:');
  for (const [name, state, about] of [
    ['release-deposit', 'completed', 'Add a held deposit to the balance'],
    ['return-deposit', 'reversed', 'Record that a held deposit went back to its sender'],
  ] as const) {
    act(name, about)
      .argument('<deposit>', 'its id', idArgument)
      .action(onId((tx, clock, id) => decideHeldDeposit(tx, clock, { id, state })));
  }
  act('retry-transfer', 'Ask the partner about a stuck transfer now')
    .argument('<transfer>', 'its id', idArgument)
    .action(onId(retryTransfer));
  act('read-event', 'Show an unapplied event as the partner sent it')
    .argument('<event>', 'its id')
    .action(async (id: string, operator: Operator) =>
      show([
        await withOperatorLog(connect(), operator, { act: 'read-event', subject: id }, (tx) =>
          readEventBody(tx, id),
        ),
      ]),
    );
  act('retry-event', 'Read and apply an unapplied event again')
    .argument('<event>', 'its id')
    .action(onId((tx, clock, id) => decideEvent(tx, clock, id, 'retry')));
  act('dismiss-event', 'Drop an event that will never match')
    .argument('<event>', 'its id')
    .action(onId((tx, clock, id) => decideEvent(tx, clock, id, 'dismiss')));
  act('record-repayment', "Record that you paid a closed account's money to its owner")
    .argument('<account>', 'its id', idArgument)
    .action(async (id: string, operator: Operator) =>
      print(
        `Recorded ${formatMoney((await recordRepayment(connect(), operator, id)) ?? 0, { currency: 'USD', locale: 'en-US' })}.`,
      ),
    );
}
