import { hearOfPayout } from './model/sends';

/**
 * The line to the payout partner. It times out, at once, before or after the partner has acted, and
 * tells the model what the server was told. Calls about different sends race, so each send has its
 * own chance.
 */
export function payoutLine(run, partner) {
  async function call(name, transferId, ...request) {
    const send = run.sendsById.get(transferId);
    function mayTimeOut(when) {
      if (!run.faulty || !send.chance.percent(name === 'createPayout' ? 20 : 10)) return;
      run.faults.count(`${name} timed out ${when} acting`);
      throw new DOMException('The partner did not answer', 'TimeoutError');
    }

    if (name === 'createPayout') {
      if (send.unwanted) run.world.errors.push(`A cancelled send was dispatched: ${transferId}`);
      send.dispatched = true;
    }
    mayTimeOut('before');
    const status = await partner[name](...request);
    mayTimeOut('after');
    hearOfPayout(send, status.state);
    return status;
  }

  return {
    ...partner,
    // The simulation plays the card issuer itself, and tells the server of purchases only by webhook.
    findPurchase: () => Promise.reject(new Error('The issuer does not answer')),
    preparePayout: (quote, ...rest) => call('preparePayout', quote.transferId, quote, ...rest),
    createPayout: (quote, ...rest) => call('createPayout', quote.transferId, quote, ...rest),
    getPayout: (id, ...rest) => call('getPayout', id, id, ...rest),
  };
}
