import { planFields, plansOf, savePlan, skipPlan } from '../../support/plans';
import { movesNoMoney, pin, steps, toggle, type } from './acts';

async function withPlan({ maria }) {
  const fields = await planFields(maria);
  return { fields, plan: (await savePlan(maria, fields)).body };
}

const onThePlan = { given: withPlan, at: ({ plan }) => `/plans/${plan.id}` };
const onItsReview = { ...onThePlan, act: steps(/^(Review and send|Send it now)$/) };

const thePlan = async ({ maria }) => (await plansOf(maria))[0];
const outcomes = async (scene) => (await thePlan(scene)).history.map(({ outcome }) => outcome);

const alerts = async ({ maria }) =>
  (await maria.get('/v1/rate-alerts')).items.map(({ rate }) => rate);

export const planWrites = {
  'POST /v1/rate-alerts': {
    at: '/rates?currency=PHP',
    act: steps(type('Tell me when a dollar buys (PHP)', '₱58'), 'Add alert'),
    effect: alerts,
    changes: [[], ['58.000000']],
  },
  'DELETE /v1/rate-alerts/{id}': {
    at: '/rates',
    given: ({ maria }) => maria.post('/v1/rate-alerts', { currency: 'PHP', rate: '58' }),
    act: steps('Delete the alert for ₱58.00'),
    effect: alerts,
    changes: [['58.000000'], []],
  },
  'PUT /v1/plans/{id}': {
    ...onThePlan,
    act: steps('Edit plan', type('Amount for Nanay (PHP)', '9,000'), 'Save plan', pin),
    effect: async (scene) => (await thePlan(scene)).sends[0].targetMinor,
    changes: [10_000_00, 9_000_00],
    elsewhere: {
      act: ({ maria, fields }) => savePlan(maria, { ...fields, repeat: 'monthly' }),
      says: 'just changed on another device',
    },
  },
  'PUT /v1/plans/{id}/paused': {
    ...onThePlan,
    act: toggle('Pause'),
    effect: async (scene) => (await thePlan(scene)).state === 'paused',
    changes: [false, true],
  },
  'POST /v1/plans/{id}/skip': {
    ...onThePlan,
    act: steps(/^Skip/, /^Skip/),
    effect: outcomes,
    changes: [[], ['skipped']],
  },
  'POST /v1/plans/{id}/undo-skip': {
    ...onThePlan,
    async given(scene) {
      const { plan } = await withPlan(scene);
      await skipPlan(scene.maria, (await skipPlan(scene.maria, plan)).body);
      return { plan };
    },
    act: steps('Undo skip'),
    effect: outcomes,
    changes: [['skipped', 'skipped'], ['skipped']],
  },
  'DELETE /v1/plans/{id}': {
    ...onThePlan,
    act: steps('Delete plan', 'Delete plan'),
    effect: async ({ maria }) => (await plansOf(maria)).length,
    changes: [1, 0],
  },
  'POST /v1/plans/{id}/quotes': { ...onItsReview, ...movesNoMoney },
  'POST /v1/plans/{id}/transfers': {
    ...onThePlan,
    act: steps(onItsReview.act, 'Confirm and send all', pin),
    effect: ({ maria }) => maria.balance(),
    changes: [500_00, 268_72],
    elsewhere: { act: ({ maria, plan }) => skipPlan(maria, plan), says: 'already sent or skipped' },
  },
};
