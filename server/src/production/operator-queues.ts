import { formatMoney } from '@family/core';
import type { Command } from 'commander';
import { answerCase } from '../features/cases/answer-case';
import { takeBackCredit } from '../features/cases/credits';
import { messagesOf } from '../features/cases/own-cases';
import type { Operator } from '../features/operators/operator-log';
import { queuesOf } from '../features/operators/queues';
import { recordRepayment } from '../features/operators/record-repayment';
import { decideEvent } from '../features/partner-events/receive-event';
import { decideHeldDeposit } from '../features/receiving/decide-held-deposit';
import { retryTransfer } from '../features/transfers/advance-due-transfers';
import { idArgument, dollarsArgument, paragraphsArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addQueueCommands({
  program,
  connect,
  print,
  show,
  act,
  perform,
  onId,
}: CommandParts) {
  program.commandsGroup('What is waiting:');
  const queues = [
    ['open_cases', 'Cases, by deadline'],
    ['double_credits', 'Credits for a payment that then came back by itself'],
    ['held_deposits', 'Deposits that wait for a decision'],
    ['stuck_transfers', 'Transfers still open after 15 minutes'],
    ['unmatched_events', 'Partner events that match nothing, or contradict our books'],
    ['stuck_sweeps', 'Deposits that could not be pooled, or were taken back afterwards'],
    ['money_owed', 'Money of people who have left'],
  ] as const;
  for (const [queue, about] of queues) {
    program
      .command(queue.replace('_', '-'))
      .description(about)
      .action(async () => show(await queuesOf(connect())[queue].execute()));
  }

  program
    .command('read-case')
    .description("A case's whole conversation")
    .argument('<case>', 'its id', idArgument)
    .action(async (id: string) => show(await messagesOf(connect().db, [id]).execute()));

  program.commandsGroup('Dealing with it:');
  act('answer-case', 'Answer a case, with a credit where due')
    .argument('<case>', 'its id', idArgument)
    .requiredOption('--answer <text>', 'what the person reads', paragraphsArgument)
    .option('--credit <dollars>', 'to add to their balance', dollarsArgument)
    .action(
      (
        caseId: string,
        { answer, credit = 0 }: { answer: string; credit?: number },
        command: Command,
      ) =>
        perform(command, `${caseId} ${credit} cents`, (tx, clock) =>
          answerCase(tx, clock, { caseId, answer, creditCents: credit }),
        ),
    );
  act('take-back-credit', 'Take back what was credited twice')
    .argument('<case>', 'its id', idArgument)
    .action(onId(takeBackCredit));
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
  act('retry-event', 'Try an unmatched event again')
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
