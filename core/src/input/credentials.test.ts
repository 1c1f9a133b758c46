import { expect, test } from 'vitest';
import { parseEmail, parseNewPin, parseSixDigits } from './credentials';

test.each([
  ' Tita.Baby@Example.COM\n',
  '\u200Btita.baby@example.com',
  'mailto:tita.baby@example.com',
  'Tita Baby <Tita.Baby@example.com>',
])('%j is one and the same address', (typed) => {
  expect(parseEmail(typed)).toEqual({ ok: true, value: 'tita.baby@example.com' });
});

test.each(['tita', 'tita@example', 'ti ta@example.com', 'a@example.com, b@example.com'])(
  '%j is not an address',
  (typed) => {
    expect(parseEmail(typed)).toEqual({ ok: false, reason: 'email_invalid' });
  },
);

test.each(['000381', ' 000 381\n', '000-381', '０００３８１'])(
  'the code %j keeps six digits',
  (typed) => {
    expect(parseSixDigits(typed)).toEqual({ ok: true, value: '000381' });
  },
);

test.each(['381', '0003810', '00038l'])('%s is not a code', (typed) => {
  expect(parseSixDigits(typed)).toEqual({ ok: false, reason: 'six_digits' });
});

test.each(['000000', '777777', '123456', '654321'])('%s is too easy for a PIN', (typed) => {
  expect(parseNewPin(typed)).toEqual({ ok: false, reason: 'pin_guessable' });
});

test('any other six digits make a PIN', () => {
  expect(parseNewPin('071 935')).toEqual({ ok: true, value: '071935' });
});
