import { expect, test } from 'vitest';
import { parsePhone } from './phone';

test.each([
  ['(213) 555-0142', 'US', '+12135550142'],
  ['1 213.555.0142', 'US', '+12135550142'],
  ['0917 555 4567', 'PH', '+639175554567'],
  ['\u202a+63 917 555 4567\u202c', 'US', '+639175554567'],
  ['0034 612 34 56 78', 'US', '+34612345678'],
  ['+49 (0)151 23456789', undefined, '+4915123456789'],
])('%j, typed in %s, is %s', (text, home, value) => {
  expect(parsePhone(text, home)).toEqual({ ok: true, value });
});

test.each([
  ['555-0142', 'US'],
  ['912 345 678', 'ES'],
  ['213 555 0142 ext. 4', 'US'],
  ['0917 555 4567', undefined],
])('%j, typed in %s, cannot get a text message', (text, home) => {
  expect(parsePhone(text, home)).toEqual({ ok: false, reason: 'phone_invalid' });
});
