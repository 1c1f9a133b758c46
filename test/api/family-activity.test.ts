import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { movements } from '../support/outcomes';

const { world, family } = await startApi();

const { maria, nanay } = await family({ canSend: true });
await nanay.buy(1_00);
await maria.buy(2_00);
await nanay.buy(3_00);
await world.advance(60);
await nanay.send({ sourceCents: 4_00 });
await maria.buy(5_00);
await nanay.buy(6_00);

async function pagesOf(filter) {
  const pages = [];
  let cursor;
  do {
    const query = new URLSearchParams({ limit: '2', ...filter, ...(cursor && { cursor }) });
    const page = await maria.get(
      `/v1/accounts/${maria.accountId}/transactions?${query.toString()}`,
    );
    pages.push(page.items.map(({ amountCents }) => amountCents));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test("a row says who spent, unless it is the reader's own", async () => {
  expect(await maria.activity('?limit=2')).toMatchObject([
    { memberName: 'Nanay' },
    { memberName: null },
  ]);
  expect(await nanay.activity('?limit=1')).toMatchObject([{ memberName: null }]);
});

test.each([
  ['a member', { userId: nanay.userId }, [[-6_00, -4_00], [-1_99, -3_00], [-1_00]]],
  ['the owner', { userId: maria.userId }, [[-5_00, -2_00], [500_00]]],
  ['a type', { type: 'card' }, [[-6_00, -5_00], [-3_00, -2_00], [-1_00]]],
  ['a member and a type', { userId: nanay.userId, type: 'card' }, [[-6_00, -3_00], [-1_00]]],
  [
    'a member and an end',
    { userId: nanay.userId, before: '2027-03-10T12:01:00.000Z' },
    [[-3_00, -1_00]],
  ],
  ['a type and a start', { type: 'card', from: '2027-03-10T12:01:00.000Z' }, [[-6_00, -5_00]]],
])('filtered by %s, the pages hold each row once, newest first', async (_by, filter, pages) => {
  expect(await pagesOf(filter)).toEqual(pages);
});

test("a search for a member's name finds what they spent, for those who see it", async () => {
  const { maria: owner, nanay: mother } = await family();
  await mother.buy(7_00);
  await owner.buy(9_00);
  expect(await movements(owner, '?search=nanay')).toEqual([['card', -7_00]]);
  expect(await movements(mother, '?search=maria')).toEqual([]);
});
