import {
  check,
  codeRequest,
  debitReturnReasons,
  declineReasons,
  depositNeeds,
  depositRails,
  depositStates,
  field,
  floatingCurrencies,
  identityNeeds,
  parseRate,
  payoutCurrencies,
  refuse,
  rejectionReasons,
  visibilities,
} from '@family/core';
import {
  answerCase,
  reconcileNow,
  refreshDueRates,
  releaseTransfer,
  stopTransfer,
} from '@family/server';
import { number, type AnyObjectSchema, type InferType } from 'yup';
import { fundIssuer, payInCapital } from './funding';
import { approvedPerson, deposit, ownerIdOf } from './people';
import { readSandboxState } from './sandbox-state';
import { modes } from './stand-ins/behaviour';
import { moveCash } from './stand-ins/cash';
import { customerIdOf } from './stand-ins/customers';
import { changeDeposit } from './stand-ins/deposits';
import { decideDispute } from './stand-ins/disputes';
import { serveHostedFields } from './stand-ins/hosted-fields';
import { askCardholder } from './stand-ins/online-approvals';
import { returnPayout } from './stand-ins/payouts';
import { changePurchase, purchaseActs, swipe } from './stand-ins/purchases';
import { decideIdentity } from './stand-ins/verification';
import type { World } from './world';

const { choice, flag, group, id, line, matching, minorUnits, text } = field;

const TEN_YEARS_IN_SECONDS = 10 * 365 * 24 * 60 * 60;

const bodies = {
  people: codeRequest.partial().shape({
    balanceCents: minorUnits().min(0, 'negative'),
    memberOf: group({
      accountId: id(),
      monthlyLimitCents: minorUnits().min(0, 'negative').nullable(),
      canSend: flag(),
      visibility: choice(visibilities),
      nickname: line(40),
      simpleView: flag(),
    })
      .default(undefined)
      .optional(),
  }),
  purchases: group({
    cardId: id(),
    amountCents: minorUnits().min(0, 'negative'),
    merchant: text().defined(),
    currency: choice(payoutCurrencies),
    merchantMinor: minorUnits(),
    forced: flag(),
    mcc: matching(/^\d{4}$/),
    surchargeCents: minorUnits(),
    isOnline: flag(),
    acceptsPartial: flag(),
    isBalanceInquiry: flag(),
    needsApproval: flag(),
    mistake: choice(declineReasons),
  }),
  dispute: group({ purchaseId: line(100).required(), outcome: choice(['won', 'lost']).required() }),
  purchaseChange: group({
    purchaseId: line(100).required(),
    act: choice(purchaseActs).required(),
    amountCents: minorUnits(),
  }),
  deposits: group({
    accountId: id(),
    rail: choice([...depositRails, 'ach_wire']).required(),
    amountMinor: minorUnits().required(),
    sender: text(),
    memo: text(),
    state: choice(depositStates),
    needs: choice(depositNeeds),
    eventId: line(100),
  }),
  depositChange: group({
    depositId: line(200).required(),
    state: choice(depositStates).required(),
    returnReason: choice(debitReturnReasons),
  }),
  identity: group({
    userId: id(),
    rejection: choice(rejectionReasons),
    needs: field.list(choice(identityNeeds).required(), identityNeeds.length).optional(),
  }),
  caseAnswer: group({
    caseId: id(),
    answer: field.paragraphs(1_000).required(),
    creditCents: minorUnits().min(0, 'negative'),
  }),
  funding: group({ amountCents: minorUnits().required().min(1, 'negative') }),
  plant: group({
    cashAccount: line(100).required(),
    amountCents: number().strict().required().integer().min(-1e12).max(1e12),
    reference: line(100),
  }),
  rate: group({ currency: choice(floatingCurrencies).required(), rate: line(20).required() }),
  oneTransfer: group({ transferId: id() }),
  clock: group({ advanceSeconds: number().strict().required().min(0).max(TEN_YEARS_IN_SECONDS) }),
  behaviour: group(
    Object.fromEntries(Object.entries(modes).map(([part, list]) => [part, choice(list)])),
  ),
};

const sharedCash = group({ cashAccount: choice(['platform', 'issuer']).required() });

function read<Shape extends AnyObjectSchema>(shape: Shape, input: unknown): InferType<Shape> {
  const checked = check(shape, input);
  return 'value' in checked
    ? checked.value
    : refuse({ code: 'invalid_input', fields: checked.problems });
}

/** The controls of the outside world. Only the dev entry and the tests add these. */
export function serveDevRoutes(world: World): void {
  const { http, outside } = world;

  function control<Shape extends AnyObjectSchema>(
    path: string,
    shape: Shape,
    act: (body: InferType<Shape>) => Promise<object | void>,
  ) {
    http.post(`/dev/${path}`, async ({ body }) => {
      const reply = await act(read(shape, body));
      await world.deliverEvents();
      return reply ?? {};
    });
  }

  control('people', bodies.people, (wanted) => approvedPerson(world, wanted));
  control('deposits', bodies.deposits, async ({ accountId, rail, ...payment }) => ({
    depositId: await deposit(world, accountId, {
      ...payment,
      rail: rail === 'ach_wire' ? 'ach' : rail,
    }),
  }));
  control('deposits/change', bodies.depositChange, ({ depositId, state, returnReason }) =>
    changeDeposit(outside, depositId, state, returnReason),
  );
  control('identity', bodies.identity, ({ userId, rejection, needs }) =>
    decideIdentity(outside, customerIdOf(userId), rejection ?? null, needs),
  );
  control('payouts/return', bodies.oneTransfer, ({ transferId }) =>
    returnPayout(outside, transferId),
  );
  control('purchases', bodies.purchases, ({ needsApproval, ...wanted }) =>
    needsApproval ? askCardholder(outside, wanted) : swipe(outside, world.postWebhook, wanted),
  );
  control('disputes', bodies.dispute, (decision) => decideDispute(outside, decision));
  serveHostedFields(http, outside);
  control('purchases/change', bodies.purchaseChange, (change) =>
    changePurchase(outside, world.postWebhook, change),
  );
  control('cases/answer', bodies.caseAnswer, (answer) =>
    world.services.db.transaction().execute((tx) => answerCase(tx, outside.clock, answer)),
  );
  for (const [name, decide] of Object.entries({ release: releaseTransfer, stop: stopTransfer }))
    control(`transfers/${name}`, bodies.oneTransfer, ({ transferId }) =>
      world.services.db.transaction().execute((tx) => decide(tx, outside.clock, transferId)),
    );
  control('cash/capital', bodies.funding, ({ amountCents }) => payInCapital(world, amountCents));
  control('cash/issuer-funding', bodies.funding, ({ amountCents }) =>
    fundIssuer(world, amountCents),
  );
  control('cash/plant', bodies.plant, async ({ cashAccount, amountCents: cents, reference }) => {
    const isFamily = id().isValidSync(cashAccount);
    const account = isFamily
      ? customerIdOf(await ownerIdOf(world, cashAccount))
      : read(sharedCash, { cashAccount }).cashAccount;
    await moveCash(outside.store, { account, cents, reference: reference ?? null });
  });
  http.post('/dev/reconcile', async () => ({ differences: await reconcileNow(world.services) }));
  control('clock', bodies.clock, ({ advanceSeconds }) => world.advance(advanceSeconds));
  control('rates', bodies.rate, async ({ currency, rate }) => {
    const parsed = parseRate(rate, { currency, locale: 'en-US' });
    if (!parsed.ok) refuse({ code: 'invalid_input', fields: { rate: parsed.reason } });
    await world.behave({
      chosenRates: { ...outside.behaviour.chosenRates, [currency]: parsed.value },
    });
    // The server would otherwise take up to 15 minutes to notice.
    await world.services.db
      .updateTable('recentRates')
      .set({ dueAt: outside.clock.now() })
      .execute();
    await refreshDueRates(world.services);
  });
  control('behaviour', bodies.behaviour, (changes) => world.behave(changes));

  http.get<{ Querystring: { to?: string } }>('/dev/mail', ({ query }) => {
    const to = /^\+\d+$/.exec(query.to ?? '')?.[0] ?? read(codeRequest, { email: query.to }).email;
    return outside.store
      .selectFrom('outside.mail')
      .select(['subject', 'text'])
      .where('to', '=', to)
      .orderBy('id', 'desc')
      .execute();
  });
  http.get('/dev/attachment', async ({ query }, reply) => {
    const { mail } = read(group({ mail: matching(/^\d{1,9}$/).required() }), query);
    const found = await outside.store
      .selectFrom('outside.mail')
      .select('pdf')
      .where('id', '=', Number(mail))
      .executeTakeFirst();
    return found?.pdf ? reply.type('application/pdf').send(found.pdf) : refuse('not_found');
  });
  http.get<{ Querystring: { userId?: string } }>('/dev/state', ({ query }) =>
    readSandboxState(world, query.userId),
  );
}
