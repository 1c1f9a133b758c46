import { chanceFrom } from '../support/chance';
import { hear } from './events';
import { hearOfPayout } from './model/sends';

function timeOut(run, name, when) {
  run.faults.count(`${name} timed out ${when} acting`);
  throw new DOMException('The partner did not answer', 'TimeoutError');
}

/**
 * Stands between the server and the stand-ins. It makes calls time out, before or after the partner
 * has acted, and tells the model whatever the server was told.
 */
export function partnerCalls(run, partner) {
  // Calls about different sends race, so each send has its own source of chance.
  async function aboutPayout(name, transferId, ...request) {
    const send = run.sendsById.get(transferId);
    const timesOut = () => run.faulty && send.chance.percent(name === 'createPayout' ? 20 : 10);
    if (name === 'createPayout') {
      if (send.unwanted) run.world.errors.push(`A cancelled send was dispatched: ${transferId}`);
      send.dispatched = true;
    }

    if (timesOut()) timeOut(run, name, 'before');
    const status = await partner[name](...request);
    if (timesOut()) timeOut(run, name, 'after');
    if (status.state === 'unfunded') run.faults.count('payout refused for lack of cash');
    hearOfPayout(send, status.state);
    return status;
  }

  // Several sends can ask for one settlement at once, so they all get the same fault.
  async function settle(settlement, signal) {
    const family = run.accounts.findIndex(({ customerId }) => customerId === settlement.customerId);
    const chance = chanceFrom(`${run.seed}:settle:${family}:${run.now()}`);
    if (run.faulty && chance.percent(10)) timeOut(run, 'settle', 'before');
    const status = await partner.settle(settlement, signal);
    if (run.faulty && chance.percent(10)) timeOut(run, 'settle', 'after');
    return status;
  }

  // The run itself reports what becomes of a debit.
  async function startDebit({ movementId }) {
    const debit = run.depositsById.get(movementId);
    if (run.faulty && debit.chance.percent(15)) timeOut(run, 'startDebit', 'before');
    debit.started = true;
    if (run.faulty && debit.chance.percent(15)) timeOut(run, 'startDebit', 'after');
    return 'started';
  }

  const heard = (event) => {
    if (event) hear(run, event);
    return event;
  };

  return {
    ...partner,
    settle,
    startDebit,
    preparePayout: (quote, ...rest) =>
      aboutPayout('preparePayout', quote.transferId, quote, ...rest),
    createPayout: (quote, ...rest) => aboutPayout('createPayout', quote.transferId, quote, ...rest),
    getPayout: (id, ...rest) => aboutPayout('getPayout', id, id, ...rest),
    findPayment: (...request) => partner.findPayment(...request).then(heard),

    async findPurchase(id, signal) {
      run.checkedHolds.add(run.purchasesById.get(id));
      return heard(await partner.findPurchase(id, signal));
    },
    async *listBankChanges(...request) {
      for await (const change of partner.listBankChanges(...request))
        yield { ...change, event: heard(change.event) };
    },
    async *listCardEvents(...request) {
      for await (const event of partner.listCardEvents(...request)) yield heard(event);
    },
  };
}
