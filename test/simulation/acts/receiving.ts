import { recordDeposit } from '@family/dev';
import { emit } from '../events';

/** Each rail's currency, and about how many of its minor units make a cent. */
const rails = {
  ach: ['USD', 1],
  wire: ['USD', 1],
  sepa: ['EUR', 1],
  spei: ['MXN', 17],
  usdc: ['USDC', 10_000],
};

export function receive(run) {
  const { chance } = run;
  return payIn(run, chance.oneOf(run.open), {
    rail: chance.oneOf(Object.keys(rails)),
    cents: chance.between(1, chance.percent(93) ? 1_200_00 : 15_000_00),
    state: chance.percent(80) ? 'completed' : chance.oneOf(['pending', 'held']),
  });
}

export function payIn(run, account, { rail, cents, state }) {
  const [originalCurrency, perCent] = rails[rail];
  const said = {
    type: 'deposit.landed',
    depositId: run.chance.uuid(),
    revision: 0,
    customerId: account.customerId,
    rail,
    originalMinor: cents * perCent + run.chance.between(0, perCent - 1),
    originalCurrency,
    partnerAccountId: rail,
    sender: 'Harbor Clinic',
  };
  const deposit = { account, said };
  run.depositsById.set(said.depositId, deposit);
  return report(run, deposit, state);
}

export async function decideDeposit(run) {
  const deposit = run.chance.takeFrom(run.unconfirmed);
  if (deposit) await report(run, deposit, run.chance.percent(85) ? 'completed' : 'reversed');
}

export async function reverseDeposit(run) {
  const deposit = run.chance.takeFrom(run.credited);
  if (!deposit) return;
  run.faults.count('deposit reversed after completing');
  await report(run, deposit, 'reversed');
}

export async function report(run, deposit, state) {
  const event = { ...deposit.said, state, revision: deposit.said.revision + 1 };
  deposit.said = event;
  if (state === 'completed') run.credited.push(deposit);
  else if (state !== 'reversed') run.unconfirmed.push(deposit);
  await recordDeposit(run.world.outside.store, { event, changedAt: new Date(run.now()) });
  emit(run, deposit, event);
}
