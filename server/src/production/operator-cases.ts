import type { Command } from 'commander';
import { denyDispute } from '../features/cases/advance-due-disputes';
import { takeBackCredit } from '../features/cases/credits';
import { messagesOf } from '../features/cases/own-cases';
import {
  answerOrPropose,
  approveCredit,
  deleteProposal,
  readProposal,
} from '../features/cases/proposed-credits';
import { dollarsArgument, idArgument, paragraphsArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

interface AnswerOptions {
  answer: string;
  credit?: number;
}

export function addCaseCommands({
  program,
  login,
  connect,
  show,
  act,
  perform,
  onId,
}: CommandParts) {
  /** A proposal is deleted once decided, so the log names its case and amount instead of its id. */
  async function describe(proposalId: string) {
    const { caseId, creditCents } = await readProposal(connect().db, proposalId);
    return `${caseId} ${creditCents} cents`;
  }

  program.commandsGroup('Support cases:');
  program
    .command('read-case')
    .description("A case's whole conversation")
    .argument('<case>', 'its id', idArgument)
    .action(async (id: string) => show(await messagesOf(connect().db, [id]).execute()));

  act('answer-case', 'Answer a case. A large credit waits for a second operator.')
    .argument('<case>', 'its id', idArgument)
    .requiredOption('--answer <text>', 'what the person reads', paragraphsArgument)
    .option('--credit <dollars>', 'to add to their balance', dollarsArgument)
    .action((caseId: string, { answer, credit = 0 }: AnswerOptions, command: Command) =>
      perform(command, `${caseId} ${credit} cents`, async (tx, clock) => {
        const given = { caseId, answer, creditCents: credit, proposedBy: login };
        const id = await answerOrPropose(tx, clock, given, connect().settings.approvalAboveCents);
        return id
          ? `Nothing is sent or credited until another operator runs: approve-credit ${id}`
          : 'Done.';
      }),
    );
  act('approve-credit', "Give another operator's proposed credit, and send their answer")
    .argument('<proposal>', 'its id', idArgument)
    .action(async (id: string, _options: object, command: Command) =>
      perform(command, await describe(id), (tx, clock) => approveCredit(tx, clock, id, login)),
    );
  act('reject-credit', 'Drop a proposed credit and its answer')
    .argument('<proposal>', 'its id', idArgument)
    .action(async (id: string, _options: object, command: Command) =>
      perform(command, await describe(id), (tx) => deleteProposal(tx, id)),
    );
  act('take-back-credit', 'Take back what was credited twice')
    .argument('<case>', 'its id', idArgument)
    .action(onId(takeBackCredit));
  act('deny-dispute', 'Decide a stalled dispute against the person')
    .argument('<case>', 'its id', idArgument)
    .action(onId(denyDispute));
}
