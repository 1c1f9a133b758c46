import { recordDeposit, recordPurchase } from '@family/dev';
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { caller, gcash, member, person } from '../support/callers';
import { atOnce, outcome, verdict } from '../support/outcomes';
import {
  authorizationRequest,
  depositEvent,
  postAuthorization,
  postEvent,
  purchaseEvent,
} from '../support/partners';
import { oneOf, percent, tryOnce, untilAnswered } from './calls';

/** Three people on one account, and their own record of all that they were told. */
export async function newFamily(url) {
  const owner = await person(url);
  const people = [
    owner,
    await member(url, owner, { canSend: true }),
    await member(url, owner, { canSend: true, monthlyLimitCents: 1_000_00 }),
  ];
  for (const who of people) who.recipientId = (await who.post('/v1/recipients', gcash)).id;
  return { owner, people, depositedCents: 0, purchases: [], sends: [] };
}

/** Money comes in, and then everyone goes for it at once. There is never enough for all. */
export async function spendPayday(trial, family) {
  const deposit = depositEvent(family.owner);
  await recordAtPartner(trial, recordDeposit, deposit);
  await tell(trial, deposit);
  family.depositedCents += 100_00;
  trial.tally.count('deposit: ok');
  await atOnce(6, () => oneOf([send, buy])(trial, family, oneOf(family.people)));
}

/** The test's own connections are cut too, so it repeats the write, which is idempotent. */
const recordAtPartner = ({ db, signal }, record, event) =>
  db
    .transaction()
    .execute((tx) => record(tx, { event, changedAt: new Date(0) }))
    .catch((error) =>
      /^(2|42)/.test(error.code)
        ? Promise.reject(error)
        : sleep(50, null, { signal }).then(() => recordAtPartner({ db, signal }, record, event)),
    );

/** As a partner does: until it is acknowledged, and sometimes to both servers at once. */
async function tell(trial, event) {
  const id = randomUUID();
  const deliver = () => untilAnswered(trial, (url) => postEvent(url, event, id));
  for (const reply of await atOnce(percent(30) ? 2 : 1, deliver))
    assert.equal(outcome(reply), 'ok');
}

async function send(trial, family, who) {
  const { accountId, recipientId, token } = who;
  const post = (path, body?) => (url) => caller(url, token).try('POST', path, body);
  const sourceCents = randomInt(20_00, 60_00);
  const quote = await untilAnswered(
    trial,
    post('/v1/quotes', { accountId, recipientId, sourceCents }),
  );
  assert.equal(outcome(quote), 'ok');

  // Most apps ask until they know. Some phones go flat first.
  const ask = percent(70) ? untilAnswered : tryOnce;
  const order = who.order(quote.body);
  const replies = await atOnce(percent(20) ? 2 : 1, () => ask(trial, post('/v1/transfers', order)));
  const outcomes = replies.map((reply) => (reply ? outcome(reply) : 'unknown'));
  let told = ['ok', 'unknown'].find((each) => outcomes.includes(each)) ?? outcomes[0];

  if (told === 'ok' && percent(15)) {
    const { body } = await untilAnswered(trial, post(`/v1/transfers/${order.id}/cancel`));
    if (body.state === 'cancelled') told = 'cancelled';
  }
  family.sends.push({ id: order.id, cents: sourceCents + 1_99, told });
  trial.tally.count(`send: ${told}`);
}

async function buy(trial, family, who) {
  // A send has a quote to get first, and would otherwise lose every race.
  await sleep(randomInt(150));
  const request = authorizationRequest(who, randomInt(20_00, 60_00));
  const ask = () => tryOnce(trial, (url) => postAuthorization(url, request));
  // The issuer asks once more, and then declines by itself.
  const reply = (await ask()) ?? (await ask());
  const told = reply ? verdict(reply.body) : 'network';
  const cents = told === 'approved' ? request.amountCents : 0;

  // Half of the answers get no report, which would mend an approval that had been lost.
  if (!reply || percent(50)) {
    const reports = [{ heldCents: cents }, { revision: 2, clearedCents: cents }];
    await recordAtPartner(trial, recordPurchase, purchaseEvent(request, reports[1]));
    await Promise.all(reports.map((report) => tell(trial, purchaseEvent(request, report))));
  }
  family.purchases.push({ id: request.purchaseId, cents });
  trial.tally.count(`purchase: ${told}`);
}
