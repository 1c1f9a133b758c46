import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { outcome, verdict } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { url, anyone, person, member, family } = await startApi();

test("once the owner's identity is rejected, members can neither spend nor send", async () => {
  const { maria, nanay } = await family({ canSend: true });
  const order = nanay.order(await nanay.quote({ sourceCents: 20_00 }));
  await maria.post('/dev/identity', { userId: maria.userId, rejection: 'other' });

  expect(verdict(await nanay.buy(10_00))).toBe('frozen');
  expect(outcome(await nanay.try('POST', '/v1/transfers', order))).toBe('account_frozen');
  expect(await maria.get('/v1/me')).toMatchObject({ kycState: 'rejected', frozenCents: 500_00 });

  await maria.post('/dev/identity', { userId: maria.userId });
  expect(verdict(await nanay.buy(10_00))).toBe('approved');
});

test('a removed member hears nothing more of the account', async () => {
  const { maria, nanay } = await family();
  const purchase = await nanay.buy(30_00);
  await nanay.changePurchase(purchase, 'clear');
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);

  await nanay.changePurchase(purchase, 'refund');
  await nanay.buy(5_00);
  expect((await nanay.noticeKinds())[0]).toBe('member_removed');
});

test("removing a member and inviting her again does not reset the month's spending", async () => {
  const { maria, nanay } = await family();
  await nanay.buy(150_00);
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);
  const again = await member(maria, { email: nanay.email, monthlyLimitCents: 200_00 });

  expect(await again.spending()).toMatchObject({ spentCents: 150_00 });
  expect([verdict(await again.buy(50_01)), verdict(await again.buy(50_00))]).toEqual([
    'limit',
    'approved',
  ]);
});

test('a device that signed out while offline ends its session later, with a key that does nothing else', async () => {
  const maria = await person();
  const laptop = await signIn(url, maria.email);
  const { signOutKey: key } = await laptop.get('/v1/me');

  await anyone.post('/v1/sign-outs', { key: `${key.slice(0, -4)}AAAA` });
  expect(outcome(await laptop.try('GET', '/v1/me'))).toBe('ok');
  await anyone.post('/v1/sign-outs', { key });
  expect(outcome(await laptop.try('GET', '/v1/me'))).toBe('session_expired');
  expect(outcome(await maria.try('GET', '/v1/me'))).toBe('ok');
});

test('a session is shown the address and the date of birth only once it has given the PIN', async () => {
  const maria = await person();
  const laptop = await signIn(url, maria.email);
  expect(await laptop.get('/v1/me')).toMatchObject({ dob: null, address: null });

  await laptop.post('/v1/sessions/current/pin', { confirmation: { pin: maria.pin } });
  expect((await laptop.get('/v1/me')).address.city).toBe('Los Angeles');
});

test('a recipient swapped by someone without the PIN is announced, and the next quote says where it was added', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const nanay = await maria.post('/v1/recipients', gcash);
  const stranger = await signIn(url, maria.email, 'Chrome on Windows');
  await stranger.delete(`/v1/recipients/${nanay.id}`);
  const swapped = { ...gcash, mobile: '0917 555 9999' };
  await stranger.post('/v1/recipients', swapped);

  expect((await maria.noticeKinds()).slice(0, 2)).toEqual(['recipient_added', 'recipient_deleted']);
  const quote = await maria.quote({ sourceCents: 20_00 }, swapped);
  expect(quote.warnings).toContain('added_elsewhere');
  expect(quote.addedOnDevice).toBe('Chrome on Windows');
});
