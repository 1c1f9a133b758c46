import { approvedPerson } from '@family/dev';
import { actingAs, gcash } from '../../support/callers';
import { partnerCode } from '../support/steps';
import { pick, pin, steps, type } from './acts';
import { newSpanishMobile, partnerCodeCount } from './joining';

const me = ({ maria }) => maria.get('/v1/me');
const detailsOf = async ({ maria }, rail) =>
  (await maria.get(`/v1/accounts/${maria.accountId}/receiving-details`)).items.find(
    (each) => each.rail === rail,
  );

async function issue({ world, maria }, rail) {
  await maria.post(`/v1/accounts/${maria.accountId}/receiving-details`, { rail });
  await world.runDue();
}

const onEuroTab = {
  async given({ world }) {
    const mobile = newSpanishMobile();
    const maria = actingAs(
      world.url,
      await approvedPerson(world, { identity: { country: 'ES', phone: mobile } }),
    );
    await issue({ world, maria }, 'sepa');
    return { maria, mobile };
  },
  at: '/receive',
};
const askForLoginCode = steps((phone) => phone.tab('EUR'), 'Text me a code');

export const partnerRequestWrites = {
  'POST /v1/consents': {
    given: ({ world, maria }) =>
      world.services.db
        .deleteFrom('consents')
        .where((eb) => eb.and({ userId: maria.userId, agreementId: 'terms' }))
        .execute(),
    at: '/settings/agreements',
    act: steps((phone) => phone.control('checkbox', /^I accept/).click(), 'Accept'),
    effect: async (scene) => (await me(scene)).hasNewAgreements,
    changes: [true, false],
  },
  'POST /v1/identity/additions': {
    given: ({ maria }) =>
      maria.post('/dev/identity', {
        userId: maria.userId,
        rejection: 'details_missing',
        needs: ['tax'],
      }),
    at: '/onboarding/more',
    act: steps(type('SSN or ITIN', '123-45-6789'), 'Submit', pin),
    effect: async (scene) => (await me(scene)).kycState,
    changes: ['rejected', 'pending'],
  },
  'PUT /v1/me/contact-details': {
    at: '/settings/profile',
    act: steps('Change address or phone', type('City', 'Fresno'), 'Save', pin),
    effect: async ({ maria }) =>
      (await maria.noticeKinds()).filter((kind) => kind === 'contact_details_changed').length,
    changes: [0, 1],
  },
  'POST /v1/partner-login/codes': {
    ...onEuroTab,
    act: askForLoginCode,
    effect: async (scene) => (await partnerCodeCount(scene, scene.mobile)) > 0,
    changes: [false, true],
  },
  'POST /v1/partner-login': {
    ...onEuroTab,
    act: steps(askForLoginCode, async (phone, { maria, mobile }) => {
      await phone.sees('has texted a code');
      await phone.type('6-digit code', await partnerCode(maria, mobile));
    }),
    effect: async (scene) => (await detailsOf(scene, 'sepa')).state,
    changes: ['needs_login', 'issuing'],
  },
  'POST /v1/accounts/{accountId}/receiving-details/payments': {
    given: (scene) =>
      scene.world.behave({ details: 'per_payment' }).then(() => issue(scene, 'spei')),
    at: '/receive',
    act: steps((phone) => phone.tab('MXN'), type('They will send (MXN)', '1,725'), 'Get a CLABE'),
    effect: async (scene) => (await detailsOf(scene, 'spei')).payment?.cents,
    changes: [undefined, 100_00],
  },
  'POST /v1/deposits/{id}/declaration': {
    async given({ maria }) {
      await maria.receive({
        rail: 'usdc',
        amountMinor: 50_000_000,
        state: 'held',
        needs: 'declaration',
      });
      return { deposit: (await maria.activity())[0] };
    },
    at: ({ deposit }) => `/transactions/${deposit.id}`,
    act: steps(pick('It came from', 'My own wallet'), 'Continue', pin),
    effect: ({ world, maria }) => world.deliverEvents().then(maria.balance),
    changes: [500_00, 550_00],
  },
  'POST /v1/recipients/{id}/accepted-name': {
    async given({ world, maria }) {
      await world.behave({ names: 'different' });
      return { recipient: await maria.post('/v1/recipients', gcash) };
    },
    at: ({ recipient }) => `/send/${recipient.id}`,
    act: steps("It's the right person"),
    effect: async ({ maria }) => (await maria.quote({ sourceCents: 5_00 })).refusal?.code,
    changes: ['name_unconfirmed', undefined],
  },
};
