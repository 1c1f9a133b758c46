import { expect, test } from 'vitest';
import { isSsnOrItin, parseDay, parseName, parseOfficialNumber, parseTimeZone } from './identity';

test.each([
  ['Begon\u0303a  Iba\u0301n\u0303ez', 'Begoña Ibáñez'],
  ['Dayang', 'Dayang'],
  [' Inés García de la Peña ', 'Inés García de la Peña'],
  ['Rosa D’Angelo', "Rosa D'Angelo"],
  ['林', '林'],
])('the name %j is stored as %s', (typed, value) => {
  expect(parseName(typed)).toEqual({ ok: true, value });
});

test('a name needs a letter, and has at most 100 characters', () => {
  expect(parseName('12 - 34').reason).toBe('name_invalid');
  expect(parseName('a'.repeat(100)).ok).toBe(true);
  expect(parseName('a'.repeat(101)).reason).toBe('too_long');
});

test.each([
  ['1975-1-5', '1975-01-05'],
  ['2000-02-29', '2000-02-29'],
  // Kiritimati skipped the first of these days, and São Paulo skipped midnight on the second.
  ['1994-12-31', '1994-12-31'],
  ['2000-10-08', '2000-10-08'],
])('the birthday %s is %s', (typed, value) => {
  expect(parseDay(typed)).toEqual({ ok: true, value });
});

test.each(['1890-01-05', '1900-02-29', '1975-04-31', '1975-13-01', '1975-01-00'])(
  '%j is not a birthday',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: false, reason: 'date_invalid' });
  },
);

test.each(['05/01/1975', '75-01-05', '1975-01-', '1975-01-05T00:00Z', ''])(
  '%j is not a whole date',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: false, reason: 'date_incomplete' });
  },
);

test('a document number is the same however it is grouped', () => {
  expect(parseOfficialNumber('p 12-345.678/9')).toEqual({ ok: true, value: 'P123456789' });
  expect(parseOfficialNumber('P12').reason).toBe('official_number_invalid');
});

test('only numbers that can be issued pass as an SSN or ITIN', () => {
  const never = ['000456789', '666456789', '123006789', '123450000', '912936789', '12345678'];
  expect(['123456789', '912706789', ...never].filter(isSsnOrItin)).toEqual([
    '123456789',
    '912706789',
  ]);
});

test('a time zone must exist', () => {
  expect(parseTimeZone('asia/manila')).toEqual({ ok: true, value: 'Asia/Manila' });
  expect(parseTimeZone('Asia/Atlantis').ok).toBe(false);
});
