import { person } from '../../support/callers';
import { dollars, invite, narrowTerms } from '../../support/invitations';
import { pick, pin, steps, toggle, type } from './acts';

const memberCount = async ({ maria }) => (await maria.members()).length;
const herLimit = async ({ maria }) => (await maria.members())[1].spending.limitCents;
const openRequests = async ({ maria }) => (await maria.limitRequests()).length;

const onHerForm = {
  given: (scene) => scene.withNanay(),
  at: ({ nanay }) => `/members/${nanay.memberId}/settings`,
};

const lowersHerLimit = {
  act: ({ maria, nanay }) => narrowTerms(maria, nanay, { monthlyLimit: dollars(50_00) }),
  says: 'just changed on another device',
};

const onAnInvitation = {
  given: async ({ maria }) => ({ invitation: (await invite(maria)).body }),
  at: ({ invitation }) => `/members/${invitation.id}/settings`,
};

const invitedByRosa = {
  async given({ world, maria }) {
    const rosa = await person(world.url);
    await invite(rosa, { email: maria.email });
    return { rosa };
  },
  at: '/invitation',
  effect: async ({ rosa }) => (await rosa.members())[1]?.state,
};

async function withRequest(scene) {
  if (!scene.nanay) await scene.withNanay();
  const { maria, nanay } = scene;
  await nanay.post(`/v1/accounts/${maria.accountId}/limit-requests`, {
    ...dollars(20_00),
    reason: 'Medicine',
  });
}

export const familyWrites = {
  'POST /v1/accounts': {
    given: (scene) => scene.withNanay().then(() => ({ maria: scene.nanay })),
    at: '/receive',
    act: steps('Open my own account'),
    effect: async ({ maria }) => (await maria.get('/v1/me')).accounts.length,
    changes: [1, 2],
  },
  'POST /v1/accounts/{accountId}/members': {
    at: '/members/invite',
    act: steps(
      type('Their email', 'kuya@example.com'),
      pick('Where they live', 'Philippines'),
      type('Monthly limit (PHP)', '2,820'),
      'Send invitation',
      pin,
    ),
    effect: memberCount,
    changes: [1, 2],
  },
  'POST /v1/invitations/{id}/resend': {
    ...onAnInvitation,
    async given(scene) {
      const made = await onAnInvitation.given(scene);
      await scene.world.outside.clock.moveBy(8 * 24 * 60 * 60 * 1_000);
      return made;
    },
    act: steps('Send the invitation again', pin),
    effect: async ({ maria }) => (await maria.members())[1].invitationExpired,
    changes: [true, false],
  },
  'DELETE /v1/invitations/{id}': {
    ...onAnInvitation,
    act: steps('Take back the invitation', 'Take back the invitation'),
    effect: memberCount,
    changes: [2, 1],
  },
  'POST /v1/invitations/{id}/accept': {
    ...invitedByRosa,
    act: steps('Accept'),
    changes: ['invited', 'active'],
  },
  'POST /v1/invitations/{id}/decline': {
    ...invitedByRosa,
    act: steps('Decline', 'Decline'),
    changes: ['invited', undefined],
  },
  'PATCH /v1/members/{id}': {
    ...onHerForm,
    act: steps(type('Monthly limit (USD)', '100'), 'Save'),
    effect: herLimit,
    changes: [200_00, 100_00],
    elsewhere: lowersHerLimit,
  },
  'PUT /v1/members/{id}': {
    ...onHerForm,
    act: steps(type('Monthly limit (USD)', '300'), 'Save', pin),
    effect: herLimit,
    changes: [200_00, 300_00],
    elsewhere: lowersHerLimit,
  },
  'POST /v1/members/{id}/remove': {
    ...onHerForm,
    act: steps('Remove from account', 'Remove from account', pin),
    effect: memberCount,
    changes: [2, 1],
  },
  'POST /v1/accounts/{accountId}/leave': {
    byMember: true,
    at: '/family',
    act: steps('Leave this account', 'Leave this account'),
    effect: memberCount,
    changes: [2, 1],
  },
  'PUT /v1/accounts/{accountId}/simple-view': {
    byMember: true,
    at: '/settings',
    act: toggle('Simple view'),
    effect: async ({ nanay }) => (await nanay.get('/v1/me')).accounts[0]?.simpleView,
    changes: [false, true],
  },
  'POST /v1/accounts/{accountId}/limit-requests': {
    byMember: true,
    at: '/ask',
    act: steps(
      type('How much more (PHP)', '1,128'),
      type('What is it for?', 'Medicine'),
      'Send request',
    ),
    effect: openRequests,
    changes: [0, 1],
  },
  'POST /v1/limit-requests/{id}/grant': {
    given: withRequest,
    act: steps('Add $20.00 this month', pin),
    effect: herLimit,
    changes: [200_00, 220_00],
  },
  'POST /v1/members/{id}/extras': {
    ...onHerForm,
    at: ({ nanay }) => `/members/${nanay.memberId}`,
    act: steps('Give extra', type('Extra for Nanay (PHP)', '1,128'), 'Continue', pin),
    effect: herLimit,
    changes: [200_00, 220_00],
  },
  'POST /v1/limit-requests/{id}/decline': {
    given: withRequest,
    act: steps('Decline'),
    effect: openRequests,
    changes: [1, 0],
  },
  'DELETE /v1/limit-requests/{id}': {
    byMember: true,
    given: withRequest,
    act: steps('Never mind'),
    effect: openRequests,
    changes: [1, 0],
  },
};
