import { approvedPerson, SAMPLE_PIN } from '@family/dev';
import { actingAs } from '../../support/callers';
import { inbox, latestCode, newEmail, signIn } from '../../support/signing-in';
import { onboard, partnerCode } from '../support/steps';
import { steps, type } from './acts';

const sessionCount = async ({ maria }) => (await maria.get('/v1/sessions')).items.length;

const endsTheSession = {
  effect: async ({ phoneSession }) => (await phoneSession.try('GET', '/v1/me')).status,
  changes: [200, 401],
};

const signedOut = (phone) => phone.openWith({}, '/sign-in');

let mobiles = 0;
export const newSpanishMobile = () => `+346123456${String((mobiles += 1)).padStart(2, '0')}`;

const newcomer = async ({ world }) => ({
  maria: actingAs(world.url, await signIn(world.url)),
  mobile: newSpanishMobile(),
});

/** Only people in the EU are asked for the partner's codes. */
const onboardInSpain = (phone, { mobile }) =>
  onboard(phone, SAMPLE_PIN, async (step) => {
    if (step !== 'details') return;
    await phone.pick('Country', 'Spain');
    await phone.type('Mobile number', mobile);
  });

export const partnerCodeCount = async ({ world }, address) =>
  (await inbox(world.url, address)).filter(({ subject }) => subject.includes('Sample Partner'))
    .length;

const onAChallenge = {
  async given({ world }) {
    const mobile = newSpanishMobile();
    const identity = { country: 'ES', phone: mobile };
    const maria = actingAs(
      world.url,
      await approvedPerson(world, { identity, balanceCents: 500_00 }),
    );
    const transfer = await maria.send({ sourceCents: 40_00 });
    await world.advance(10);
    return { maria, mobile, transfer };
  },
  at: ({ transfer }) => `/challenges/${transfer.id}`,
};

export const joiningWrites = {
  'POST /v1/sign-in/codes': {
    given: () => ({ email: newEmail() }),
    act: steps(signedOut, (phone, { email }) => phone.type('Email', email), 'Continue'),
    effect: async ({ world, email }) => (await inbox(world.url, email)).length > 0,
    changes: [false, true],
  },
  'POST /v1/sessions': {
    async act(phone, { world, maria }) {
      await steps(signedOut, type('Email', maria.email), 'Continue')(phone);
      await phone.sees('We sent a code');
      await phone.type('6-digit code', await latestCode(world.url, maria.email));
    },
    effect: sessionCount,
    changes: [3, 4],
  },
  'DELETE /v1/sessions/current': {
    at: '/settings',
    act: steps('Sign out'),
    ...endsTheSession,
  },
  'POST /v1/sign-outs': {
    at: '/settings',
    act: steps(
      ({ page }) => page.route('**/v1/sessions/current', (call) => call.abort()),
      'Sign out',
    ),
    ...endsTheSession,
  },
  'POST /v1/identity': {
    given: newcomer,
    act: (phone) => onboard(phone, SAMPLE_PIN),
    effect: async ({ maria }) => (await maria.get('/v1/me')).accounts.length,
    changes: [0, 1],
  },
  'POST /v1/identity/contact-codes': {
    given: newcomer,
    act: steps(onboardInSpain, 'Send a new code'),
    effect: async (scene) => (await partnerCodeCount(scene, scene.maria.email)) > 1,
    changes: [false, true],
  },
  'POST /v1/identity/contacts': {
    given: newcomer,
    async act(phone, scene) {
      await onboardInSpain(phone, scene);
      await phone.sees('Confirm your email');
      await phone.type('6-digit code', await partnerCode(scene.maria, scene.maria.email));
    },
    effect: async (scene) => (await partnerCodeCount(scene, scene.mobile)) > 0,
    changes: [false, true],
  },
  'POST /v1/challenges/{id}/codes': {
    ...onAChallenge,
    act: steps('Send a new code'),
    effect: async (scene) => (await partnerCodeCount(scene, scene.mobile)) > 1,
    changes: [false, true],
  },
  'POST /v1/challenges/{id}/answers': {
    ...onAChallenge,
    act: async (phone, { maria, mobile }) =>
      phone.type('6-digit code', await partnerCode(maria, mobile)),
    effect: async ({ maria }) => (await maria.get('/v1/me')).challenges.length,
    changes: [1, 0],
  },
};
