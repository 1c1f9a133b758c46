import { expect, test } from 'vitest';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { anyone, person, signIn, enablePush } = await startSystem();

test("a notice reaches Expo for its own user's device, with the screen that it opens", async () => {
  const maria = await person();
  const toMaria = await enablePush(maria);
  const toStranger = await enablePush(await person());

  await maria.receive({ amountMinor: 740_00, sender: 'Harbor Clinic' });
  const [{ id }] = await maria.activity();
  expect(await toMaria()).toMatchObject([
    {
      title: 'You received $740.00',
      body: '$740.00 from Harbor Clinic is now in your balance.',
      data: { path: `/transactions/${id}`, accountId: maria.accountId },
    },
  ]);
  expect(await toStranger()).toEqual([]);
});

test.each([
  ['online', (device) => device.delete('/v1/sessions/current')],
  ['offline', (_device, key) => anyone.post('/v1/sign-outs', { key })],
])(
  'a device that signed out %s gets no more pushes, and the other device still does',
  async (_how, signOut) => {
    const maria = await person();
    const tablet = await signIn(maria.email);
    const { signOutKey } = await tablet.get('/v1/me');
    const [toPhone, toTablet] = [await enablePush(maria), await enablePush(tablet)];
    const [first, second] = [{ title: 'You received $10.00' }, { title: 'You received $20.00' }];
    await maria.receive({ amountMinor: 10_00 });
    expect(await toTablet()).toMatchObject([first]);

    await signOut(tablet, signOutKey);
    expect(outcome(await tablet.try('GET', '/v1/me'))).toBe('session_expired');
    await maria.receive({ amountMinor: 20_00 });
    expect(await toPhone()).toMatchObject([first, second]);
    expect(await toTablet()).toMatchObject([first]);
  },
);
