import { formatMoney } from '@family/core';
import { Command, CommanderError, Option } from 'commander';
import { inspect } from 'node:util';
import { answerCase } from '../features/cases/answer-case';
import { takeBackCredit } from '../features/cases/credits';
import { findUsers } from '../features/operators/find-user';
import { setAccountFrozen } from '../features/operators/freeze-account';
import { onTheRecord, type Operator } from '../features/operators/on-the-record';
import { queuesOf } from '../features/operators/queues';
import { reconcile } from '../features/operators/reconcile';
import { recordRepayment } from '../features/operators/record-repayment';
import { restoreAccess } from '../features/operators/restore-access';
import { decideEvent, retryTransfer } from '../features/operators/retry';
import { decideHeldDeposit } from '../features/receiving/decide-held-deposit';
import { audit } from '../ledger/audit';
import type { Services } from '../services';
import { aCount, anEmail, anId, someDollars, someWords } from './operator-arguments';

interface Terminal {
  operator: string;
  connect: () => Services;
  print: (text: string) => void;
}

export function operatorProgram({ operator, connect, print }: Terminal): Command {
  const program = new Command('npm run ops --')
    .description("The operator's tool. It takes the server's settings.")
    .exitOverride()
    .showHelpAfterError();
  // People's text is quoted and escaped, so none of it can steer the terminal.
  const show = (found: unknown[]) =>
    print(found.length > 0 ? inspect(found, { depth: null, maxArrayLength: null }) : 'None.');
  const sayDone = () => print('Done.');
  const act = (name: string, about: string) =>
    program
      .command(name)
      .description(about)
      .requiredOption(
        '--reason <text>',
        'why, for the log. It is kept for ever, so name a ticket and no person',
        someWords,
      )
      .addOption(
        new Option('--operator <name>', 'who you are, on a shared login')
          .default(operator)
          .argParser((who) => `${someWords(who)} as ${operator}`),
      );

  program.commandsGroup('People and accounts:');
  act('find', 'Find a user')
    .argument('<who>', 'an email address, a user or account id, or a legal name')
    .action(async (who: string, by: Operator) => show(await findUsers(connect(), by, who)));
  act('restore-access', 'After a lost mailbox or PIN. Signs every device out')
    .argument('<user>', 'its id', anId)
    .option('--email <address>', 'the address to sign in with from now on', anEmail)
    .option('--new-pin', 'make a PIN for you to read out to them')
    .action(async (userId: string, by: Operator & { email?: string; newPin?: boolean }) => {
      const pin = await restoreAccess(connect(), by, {
        userId,
        email: by.email,
        newPin: by.newPin,
      });
      print(
        pin ? `Their PIN is ${pin}. They should change it once the 24-hour hold ends.` : 'Done.',
      );
    });
  act('freeze', 'Let nothing leave an account')
    .argument('<account>', 'its id', anId)
    .action((id: string, by: Operator) => setAccountFrozen(connect(), by, id, true).then(sayDone));
  act('unfreeze', 'Lift a freeze')
    .argument('<account>', 'its id', anId)
    .action((id: string, by: Operator) => setAccountFrozen(connect(), by, id, false).then(sayDone));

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

  program.commandsGroup('Dealing with it:');
  act('answer-case', 'Answer a case, with a credit where due')
    .argument('<case>', 'its id', anId)
    .requiredOption('--answer <text>', 'what the person reads', someWords)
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

  program.commandsGroup('Checks:');
  program
    .command('audit')
    .description('Check the books')
    .action(async () => {
      const faults = await audit(connect().db);
      print(faults.join('\n') || 'The books are clean.');
      if (faults.length > 0) fail();
    });
  act('reconcile', "Compare open and recent transfers with the partner's, and mend ours")
    .option('--days <days>', 'how recent', aCount, 60)
    .action(async (by: Operator & { days: number }) => {
      const differences = await reconcile(connect(), by, by.days);
      show(differences);
      if (differences.some(({ mended }) => !mended)) fail();
    });
  program
    .command('log')
    .description('What operators have done, newest first')
    .option('--last <count>', 'how many lines', aCount, 50)
    .action(async ({ last }: { last: number }) =>
      show(
        await connect()
          .db.selectFrom('operatorLog')
          .selectAll()
          .orderBy('id', 'desc')
          .limit(last)
          .execute(),
      ),
    );

  return program;
}

function fail(): never {
  throw new CommanderError(1, 'check_failed', 'A check failed');
}
