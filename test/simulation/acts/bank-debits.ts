import { proofCodeOf } from '@family/server';
import { ownBank } from '../../support/banks';
import { chanceFrom } from '../../support/chance';
import { agree, outcomeOf } from '../checks';
import { outcomeOfDebit } from '../model/deposits';
import { feeOf } from '../model/exchange';
import { apiOf, confirmation } from './people';
import { report } from './receiving';
import { quoteAndConfirm } from './sending';

export async function debitBank(run) {
  const { chance, world } = run;
  const account = chance.oneOf(run.open);
  const { banks } = await apiOf(run, account.members[0]);
  if (!account.bankId) {
    const { id } = await banks.link({ ...ownBank, accountId: account.id, confirmation });
    await banks.prove({ id, code: proofCodeOf(world.services, id) });
    account.bankId = id;
  }

  const [id, amountCents] = [chance.uuid(), chance.between(1_00, 900_00)];
  const outcome = await outcomeOf(
    banks.debit({ id, bankId: account.bankId, amountCents, confirmation }),
  );
  const earlier = run.debits.filter((debit) => debit.account === account);
  agree(
    `A debit of ${amountCents} cents`,
    outcome,
    outcomeOfDebit(earlier, amountCents, run.now()),
  );
  run.record(account, 'debit', outcome);
  if (outcome !== 'ok') return;

  const said = {
    type: 'deposit.landed',
    depositId: `debit:${id}`,
    revision: 0,
    customerId: account.customerId,
    rail: 'bank_debit',
    originalMinor: amountCents,
    originalCurrency: 'USD',
    partnerAccountId: 'ach',
    sender: '',
  };
  const debit = { account, said, at: run.now(), chance: chanceFrom(`${run.seed}:${id}`) };
  run.debits.push(debit);
  run.depositsById.set(said.depositId, debit);
}

function sendBack(run, debit, reasons) {
  debit.said = { ...debit.said, returnReason: run.chance.oneOf(reasons) };
  return report(run, debit, 'reversed');
}

/** The hold on a debit that the partner has started ends, one way or the other. */
export async function endDebitHold(run) {
  const debit = run.chance.oneOf(run.debits.filter(({ started, said }) => started && !said.state));
  if (!debit) return;
  if (run.chance.percent(85)) await report(run, debit, 'completed');
  else await sendBack(run, debit, ['insufficient_funds', 'stopped']);
}

/** The owner sends away what they can, and then their bank takes a debit back. */
export async function spendThenReturnDebit(run) {
  const released = run.debits.filter(
    ({ said, heard, account }) =>
      said.state === 'completed' && heard?.state === 'completed' && run.open.includes(account),
  );
  const debit = run.chance.oneOf(released);
  if (!debit) return;

  const { account } = debit;
  const cents = Math.min(account.balanceCents - feeOf(account.members[0]), 5_000_00);
  if (cents >= 1_00)
    run.record(account, 'send', await quoteAndConfirm(run, account.members[0], cents));
  if (account.balanceCents < debit.said.originalMinor)
    run.faults.count('debit returned after it was spent');
  run.credited.splice(run.credited.indexOf(debit), 1);

  await sendBack(run, debit, ['unauthorized', 'insufficient_funds', 'other']);
}
