import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { contractRoutes } from '../support/contract-routes';
import { pagesOf } from '../support/documents';
import { invite } from '../support/invitations';
import { catchUp, letNewsPass, listenAs, patiently } from '../support/live-socket';
import { bdo } from '../support/recipients';

const { url, member, family } = await startApi();

const marks = {
  ownPurchase: /Corner Market/,
  // $500 less $5, $23.17, $31.41 and a fee of $1.99, or the most that could be sent of that.
  balance: /:(43843|43644)\b|\$438\.43/,
  othersPurchase: /Night Pharmacy|:-?2317\b/,
  othersLimit: /:7777\b/,
  othersSend: /Niño Peña|:-?3141\b/,
  othersRequest: /Dentist/,
  othersNickname: /Bunso/,
  invitation: /tita@example/,
};

test.each([
  ['allowance', ['ownPurchase']],
  ['balance', ['ownPurchase', 'balance']],
  ['everything', ['ownPurchase', 'balance', 'othersPurchase', 'othersLimit', 'othersSend']],
])('at the level of %s, all that can be read shows only %j', async (visibility, shown) => {
  const { maria, nanay } = await family({ visibility, canSend: true, monthlyLimitCents: null });
  const kuya = await member(maria, { monthlyLimitCents: 77_77 });
  await invite(maria, { email: 'tita@example.com' });
  await nanay.buy(5_00);
  await kuya.buy(23_17, { merchant: 'Night Pharmacy' });
  await kuya.post(`/v1/accounts/${maria.accountId}/limit-requests`, {
    minor: 9_00,
    currency: 'USD',
    reason: 'Dentist',
  });
  const transfer = await maria.send({ sourceCents: 31_41 }, { ...bdo, nickname: 'Bunso' });

  const ids = [
    maria.accountId,
    transfer.id,
    transfer.recipientId,
    ...(await maria.activity()).map(({ id }) => id),
  ];
  const paths = new Set([
    ...contractRoutes
      .filter(({ method }) => method === 'GET')
      .flatMap(({ pathWith }) => ids.map(pathWith)),
    ...[`userId=${kuya.userId}`, 'type=card', 'type=send'].map(
      (query) => `/v1/accounts/${maria.accountId}/transactions?${query}`,
    ),
  ]);
  const replies = [...paths].map(async (path) => {
    const { body } = await nanay.try('GET', path);
    return body.bytes ? pagesOf(body) : body;
  });
  const read = JSON.stringify(await Promise.all(replies));
  expect(Object.keys(marks).filter((name) => marks[name].test(read))).toEqual(shown);
});

test('a quote does not betray a balance that its sender may not see', async () => {
  const { nanay } = await family({
    visibility: 'allowance',
    canSend: true,
    monthlyLimitCents: null,
  });
  expect((await nanay.quote({ sourceCents: 600_00 })).refusal).toBeNull();
  await expect(nanay.send({ sourceCents: 600_00 })).rejects.toThrow('insufficient_balance');
});

test.each([
  ['allowance', []],
  ['balance', ['balance']],
  [
    'everything',
    [
      'deposit with its id',
      'purchase with its id',
      'member with its id',
      'card with its id',
      'transfer with its id',
    ],
  ],
])("at the level of %s, other people's doings are heard as %j", async (visibility, expected) => {
  const { maria, nanay } = await family({ visibility });
  const kuya = await member(maria, { monthlyLimitCents: 10_00 });
  await letNewsPass(url, nanay);
  const socket = await listenAs(url, nanay);
  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  await maria.send({ sourceCents: 5_00 });
  await kuya.buy(5_00);
  await kuya.buy(6_00);
  await maria.post(`/v1/cards/${kuya.cardId}/freeze`);
  await invite(maria);
  await catchUp(nanay, socket);

  const heard = () =>
    new Set(socket.heard.map(({ about, id }) => (id ? `${about} with its id` : about)));
  await expect
    .poll(heard, patiently)
    .toEqual(new Set(['ready', ...expected, 'recipient with its id']));
});
