import { expect, test } from 'vitest';
import { amountsMeantBy, matchesSearch } from './search';

test.each([
  ['Begoña Ibáñez', 'IBANEZ'],
  ['Begona Ibanez', 'begon\u0303a'],
  ['Begoña Ibáñez', 'iba bego'],
  ["Rosa D'Angelo", 'd’angelo'],
  ['Ma. Luisa Dela Cruz', 'ma delacruz'],
  ['Anne Marie', 'anne-marie'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Đorđe Weiß', 'dorde weiss'],
  ['Işık', 'ISIK'],
  ['Begoña', ''],
])('%s is found by %j', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('every word of a search must match', () => {
  expect(matchesSearch('Begoña Ibáñez', 'begona cruz')).toBe(false);
});

test.each([
  ['$177.30', [177_30]],
  ['€1.200,50', [1_200_50]],
  ['−$177.30', [177_30]],
  ['-177.30', [177_30]],
  ['+$740.00', [740_00]],
  ['Begoña', []],
])('a search for %j means the amounts %j', (search, amounts) => {
  expect(amountsMeantBy(search)).toEqual(amounts);
});

test.each([
  ['177', 177_00, 177_99],
  ['177,3', 177_30, 177_39],
  ['₱1,200', 1_200_00, 1_200_99],
  ['1.200', 1_200_00, 1_200_99],
])('a search for %j means every amount from %i to %i', (search, least, most) => {
  const amounts = amountsMeantBy(search);
  expect([amounts[0], amounts.at(-1), amounts.length]).toEqual([least, most, most - least + 1]);
});
