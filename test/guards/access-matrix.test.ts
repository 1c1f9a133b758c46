import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { contractRoutes } from '../support/contract-routes';
import { outcome } from '../support/outcomes';
import { matrix } from './matrix/matrix';
import { oneFamily } from './support/family';
import { pathFields, requestFor, send } from './support/requests';
import { changesBy, checkpoint } from './support/stored-state';

const api = await startApi();
const { world, url } = api;
const family = await oneFamily(api);
const rewind = await checkpoint(world);
const { callers } = family;
const kinds = Object.keys(callers);

const names = (list) => new Set(list.map(({ name }) => name));

test('every route of the contract has a row, and every row a route', () => {
  expect(names(matrix)).toEqual(names(contractRoutes));
});

test.each(matrix)(
  '$name lets in whom the rules say, and a refused call changes nothing',
  async ({ route, expected, inputFor }) => {
    if (route.method !== 'GET') onTestFinished(rewind);
    const outcomes = {};
    async function prepare(kind) {
      const request = requestFor(route, await inputFor(family, callers[kind]));
      return async () => (outcomes[kind] = outcome(await send(url, callers[kind], request)));
    }

    const refused = [];
    for (const kind of kinds) if (expected[kind] !== 'ok') refused.push(await prepare(kind));
    const changes = await changesBy(world, () => Promise.all(refused.map((call) => call())));
    for (const kind of kinds)
      if (expected[kind] === 'ok') await prepare(kind).then((call) => call());

    expect(outcomes).toEqual(expected);
    expect(changes).toEqual([]);
  },
);

const { transfer, transaction, occurrence, limitRequest, invitation } = family;
const everyId = [
  ...[transfer, transaction, occurrence, limitRequest, invitation].map(({ id }) => id),
  family.accountId,
  family.recipientId,
  callers.owner.cardId,
  callers.balance.memberId,
];

test.each(contractRoutes.filter((route) => pathFields(route).length > 0))(
  "$name answers another family's owner as if nothing were there, whatever the id names",
  async (route) => {
    const { neighbour } = callers;
    const input = await matrix.find((row) => row.route === route).inputFor(family, neighbour);
    const ask = (id) =>
      send(url, neighbour, requestFor(route, { ...input, [pathFields(route)[0]]: id }));

    const nothing = await ask(randomUUID());
    expect(outcome(nothing)).toBe('not_found');
    expect(await Promise.all(everyId.map(ask))).toEqual(everyId.map(() => nothing));
  },
);
