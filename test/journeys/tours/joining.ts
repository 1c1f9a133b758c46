import { SAMPLE_PIN } from '@family/dev';
import { person } from '../../support/callers';
import { onboard, partnerCode, signInByCode } from '../support/steps';

export const joining = {
  screens: [
    'sign-in/index',
    'sign-in/code',
    'onboarding/details',
    'onboarding/fees',
    'onboarding/agreements',
    'onboarding/document',
    'onboarding/camera',
    'onboarding/pin',
    'onboarding/summary',
    'onboarding/status',
    'challenges/[id]',
  ],
  async walk({ phone, world, outside, look, visit }) {
    const [email, mobile] = ['nino@example.com', '+34612345678'];
    await phone.page.goto('/sign-in');
    await phone.tap('English');
    await look('language');
    await phone.tap('Close');
    await signInByCode({ phone, outside }, email, look);
    await onboard(phone, SAMPLE_PIN, async (step) => {
      await look(step);
      if (step !== 'details') return;
      // Only people in the EU are asked for the partner's codes.
      await phone.pick('Country', 'Spain');
      await phone.type('Mobile number', mobile);
    });
    for (const [address, title] of [
      [email, 'Confirm your email'],
      [mobile, 'Confirm your mobile number'],
    ]) {
      await phone.sees(title);
      await look(title);
      await phone.type('6-digit code', await partnerCode(outside, address));
    }
    await phone.sees("You're approved");
    await look('identity check');

    const nino = await person(world.url, { email, balanceCents: 400_00 });
    await nino.send({ targetMinor: 10_000_00 });
    await world.advance(10);
    await visit('/', 'is waiting for your code');
    await phone.tap('Enter the code');
    await phone.sees('Enter your code');
    await look('code for a transfer');
  },
};
