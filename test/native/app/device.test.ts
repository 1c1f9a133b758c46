import { Platform } from 'react-native';
import { member, person } from '../../support/callers';
import { apiUrl } from '../support/outside';
import { phone } from '../support/phone';
import { openAs } from '../support/steps';

test('an iPhone is listed by its model', () => {
  expect(phone.device.name).toBe(Platform.OS === 'ios' ? 'iPhone 13 mini' : "Maria's phone");
});

test("Family opens on a phone that lacks a member's time zone", async () => {
  const maria = await person(apiUrl);
  await member(apiUrl, maria, { nickname: 'Lola' });
  await openAs(maria);
  const { DateTimeFormat } = Intl;
  const older = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(
          locale,
          options?.timeZone === 'Asia/Manila' ? { timeZone: 'Not/Known' } : options,
        ),
    );
  await phone.tab('Family');
  expect(await phone.sees('Lola')).toHaveLength(1);
  older.mockRestore();
});
