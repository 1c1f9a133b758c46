import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { markReviewed, queuesOf } from '../features/operators/queues';
import { recordRepayment } from '../features/operators/record-repayment';
import { decideEvent, readEventBody } from '../features/partner-events/webhook-inbox';
import { returnDeposit } from '../features/receiving/return-deposit';
import { retryTransfer } from '../features/transfers/advance-due-transfers';
import { releaseTransfer, stopTransfer } from '../features/transfers/review-transfers';
import { dollars, idArgument, textArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addQueueCommands({ program, connect, print, show, act, onId }: CommandParts) {
  program.commandsGroup('What is waiting:');
  const queues = [
    ['urgent_cases', 'People who need help now'],
    ['held_transfers', 'Sends that show signs of a takeover, and wait for a decision'],
    ['open_cases', 'Cases, by deadline'],
    ['proposed_credits', 'Large credits that wait for a second operator'],
    ['double_credits', 'Credits for a payment that then came back by itself'],
    ['held_deposits', 'Deposits that wait for a decision'],
    ['stuck_deposits', 'Deposits that are late or unconverted, or were reversed after conversion'],
    ['stuck_transfers', 'Transfers still open after 15 minutes'],
    ['unmatched_events', 'Partner events that could not be applied'],
    ['unfunded_transfers', 'Transfers that wait because there is too little cash at the partner'],
    ['late_payouts', 'Transfers that the partner paid after we refunded them'],
    ['stuck_settlements', "Families whose cash could not be settled with the platform's"],
    ['partner_problems', "Partners' errors that only an operator can fix"],
    ['stuck_customer_updates', 'People whose changed details a partner has not taken'],
    ['stuck_cards', 'Cards that the issuer has not made or changed after an hour'],
    ['differences', 'What reconciliation found and could not repair'],
    ['audit_faults', 'What the daily audit has found'],
    ['proposed_adjustments', 'Large adjustments that wait for a second operator'],
    ['money_owed', 'Money of people who have left'],
  ] as const;
  for (const [queue, about] of queues) {
    program
      .command(queue.replaceAll('_', '-'))
      .description(about)
      .action(async () => show(await queuesOf(connect())[queue].execute()));
  }

  program.commandsGroup('Dealing with it:');
  act('return-deposit', 'Record that a held or pending deposit went back to its sender')
    .argument('<deposit>', 'its id', idArgument)
    .action(onId(returnDeposit));
  act(
    'mark-reviewed',
    'Take a late payout, reversed deposit, partner problem or customer update off its list',
  )
    .argument('<id>', 'as the list shows it', idArgument)
    .action(onId((tx, _clock, id) => markReviewed(tx, id)));
  act('retry-transfer', 'Ask the partner about a stuck transfer now')
    .argument('<transfer>', 'its id', idArgument)
    .action(onId(retryTransfer));
  act('release-transfer', 'Let a held transfer go')
    .argument('<transfer>', 'its id', idArgument)
    .action(onId(releaseTransfer));

  act('stop-transfer', 'Refund a held transfer')
    .argument('<transfer>', 'its id', idArgument)
    .action(onId(stopTransfer));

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
    .option(
      '--reference <id>',
      "the bank partner's id for the payment, if it left the platform's account",
      textArgument,
    )
    .action(async (id: string, options: Operator & { reference?: string }) =>
      print(`Recorded ${dollars((await recordRepayment(connect(), options, id)) ?? 0)}.`),
    );
}
