import { formatMoney } from '@family/core';
import { answerCase } from '../features/cases/answer-case';
import { takeBackCredit } from '../features/cases/credits';
import { messagesOf } from '../features/cases/own-cases';
import { onTheRecord, type Operator } from '../features/operators/on-the-record';
import { queuesOf } from '../features/operators/queues';
import { recordRepayment } from '../features/operators/record-repayment';
import { decideEvent, retryTransfer } from '../features/operators/retry';
import { decideHeldDeposit } from '../features/receiving/decide-held-deposit';
import { anId, someDollars, someParagraphs } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addQueueCommands({ program, connect, print, show, sayDone, act }: CommandParts) {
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
    .argument('<case>', 'its id', anId)
    .action(async (id: string) => show(await messagesOf(connect().db, [id]).execute()));

  program.commandsGroup('Dealing with it:');
  act('answer-case', 'Answer a case, with a credit where due')
    .argument('<case>', 'its id', anId)
    .requiredOption('--answer <text>', 'what the person reads', someParagraphs)
    .option('--credit <dollars>', 'to add to their balance', someDollars)
    .action((caseId: string, by: Operator & { answer: string; credit?: number }) =>
      onTheRecord(
        connect(),
        by,
        { act: 'answer-case', subject: `${caseId} ${by.credit ?? 0} cents` },
        (tx) =>
          answerCase(tx, connect().clock, { caseId, answer: by.answer, creditCents: by.credit }),
      ).then(sayDone),
    );
  act('take-back-credit', 'Take back what was credited twice')
    .argument('<case>', 'its id', anId)
    .action((id: string, by: Operator) =>
      onTheRecord(connect(), by, { act: 'take-back-credit', subject: id }, (tx) =>
        takeBackCredit(tx, connect().clock, id),
      ).then(sayDone),
    );
  for (const [name, state, about] of [
    ['release-deposit', 'completed', 'Add a held deposit to the balance'],
    ['return-deposit', 'reversed', 'Record that a held deposit went back to its sender'],
  ] as const) {
    act(name, about)
      .argument('<deposit>', 'its id', anId)
      .action((id: string, by: Operator) =>
        onTheRecord(connect(), by, { act: name, subject: id }, (tx) =>
          decideHeldDeposit(tx, connect().clock, { id, state }),
        ).then(sayDone),
      );
  }
  act('retry-transfer', 'Ask the partner about a stuck transfer now')
    .argument('<transfer>', 'its id', anId)
    .action((id: string, by: Operator) => retryTransfer(connect(), by, id).then(sayDone));
  act('retry-event', 'Try an unmatched event again')
    .argument('<event>', 'its id')
    .action((id: string, by: Operator) => decideEvent(connect(), by, id, 'retry').then(sayDone));
  act('dismiss-event', 'Drop an event that will never match')
    .argument('<event>', 'its id')
    .action((id: string, by: Operator) => decideEvent(connect(), by, id, 'dismiss').then(sayDone));
  act('record-repayment', "Record that you paid a closed account's money to its owner")
    .argument('<account>', 'its id', anId)
    .action(async (id: string, by: Operator) =>
      print(
        `Recorded ${formatMoney((await recordRepayment(connect(), by, id)) ?? 0, { currency: 'USD', locale: 'en-US' })}.`,
      ),
    );
}
