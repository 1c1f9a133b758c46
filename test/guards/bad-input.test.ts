import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { outcome } from '../support/outcomes';
import { matrix } from './matrix/matrix';
import { oneFamily } from './support/family';
import { doubtfulFor, placesIn, replaced, wrongFor } from './support/odd-values';
import { inject, isSurprise, pathFields, requestFor } from './support/requests';
import { changesBy, checkpoint, storedText } from './support/stored-state';

// Each request is one that the access matrix shows to succeed, with a single field spoiled.

const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 1);
const HOLE = 'the-spoiled-field';

// Raw, or as JSON escapes them. U+FFFD is what a lone surrogate becomes on its way to PostgreSQL.
const unclean = /(?!\n)[\p{Cc}\p{Cf}]|\uFFFD|\\u(00[01]|d[89a-f])/iu;

const api = await startApi();
const { world } = api;
const family = await oneFamily(api);
const rewind = await checkpoint(world);

function spoiled(route, input, path, json) {
  const request = requestFor(route, replaced(input, path, HOLE));
  const text = json.startsWith('"') ? JSON.parse(json).replace(/\p{Cs}/gu, '') : json.slice(0, 900);
  return {
    ...request,
    path: request.path.replace(HOLE, encodeURIComponent(text)),
    body: request.body?.replace(`"${HOLE}"`, () => json),
  };
}

const rows = matrix.map(({ name, route, expected, inputFor }, index) => {
  const who =
    family.callers[Object.keys(expected).findLast((kind) => expected[kind] === 'ok') ?? 'owner'];
  return {
    name,
    route,
    goodInput: () => inputFor(family, who),
    call: (request) => inject(world, who, request),
    seed: SEED * 100_000 + index * 100,
  };
});
const withBodies = rows.filter(({ route }) => route.method !== 'GET');
const hasBodyFields = ({ route }) => route.fields.length > pathFields(route).length;

test.each(withBodies.filter(hasBodyFields))(
  '$name names the field with a wrong type, a wild number or deep nesting, and changes nothing',
  async ({ route, goodInput, call, seed }) => {
    onTestFinished(rewind);
    const input = await goodInput();
    const isRefused = ({ path, good }) =>
      fc.asyncProperty(wrongFor(good), async (json) => {
        const { status, body } = await call(spoiled(route, input, path, json));
        expect([status, body.code]).toEqual([400, 'invalid_input']);
        expect(body.message.replace(/\[(\d)\]/g, '.$1')).toContain(path.join('.'));
      });
    const places = placesIn(input).filter(({ path }) => !pathFields(route).includes(path[0]));
    const tryEach = () =>
      Promise.all(
        places.map((place, index) =>
          fc.assert(isRefused(place), { seed: seed + index, numRuns: 5 * RUNS }),
        ),
      );
    expect(await changesBy(world, tryEach)).toEqual([]);
  },
);

test.each(rows.filter(({ route }) => route.fields.length > 0))(
  '$name refuses NUL, lone surrogates and controls, or stores none of them',
  async ({ route, goodInput, call, seed }) => {
    if (route.method !== 'GET') onTestFinished(rewind);
    let input = await goodInput();
    const isRefusedOrCleaned = ({ path, good }) =>
      fc.asyncProperty(doubtfulFor(good), async (json) => {
        const reply = await call(spoiled(route, input, path, json));
        expect(reply).not.toSatisfy(isSurprise);
        if (reply.status !== 200 || route.method === 'GET') return;
        expect((await storedText(world)).filter((line) => unclean.test(line))).toEqual([]);
        input = await rewind().then(goodInput);
      });
    const unsent = Object.fromEntries(route.fields.map((name) => [name, 'a']));
    for (const [index, place] of placesIn({ ...unsent, ...input }).entries())
      await fc.assert(isRefusedOrCleaned(place), {
        seed: seed + index,
        numRuns: RUNS,
        examples: [
          [JSON.stringify(`\uDC00${typeof place.good === 'string' ? place.good : ''}\0\uD800`)],
        ],
      });
  },
);

test('every route refuses an oversized body, and changes nothing', async () => {
  const changes = await changesBy(world, async () => {
    for (const { name, route, call } of withBodies) {
      const padding = 'a'.repeat(
        { '/v1/identity': 6_100_000, '/v1/identity/additions': 8_100_000 }[route.path] ?? 16 * 1024,
      );
      const path = route.pathWith(family.accountId);
      const reply = await call({ method: route.method, path, body: JSON.stringify({ padding }) });
      expect([name, outcome(reply)]).toEqual([name, 'too_large']);
    }
  });
  expect(changes).toEqual([]);
});
