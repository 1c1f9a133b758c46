import { gcash } from '../../support/callers';
import { DELETION, leave, stateOf } from '../../support/leaving';
import { NEW_PIN, resetPin as resetByApi, tryPin } from '../../support/security';
import { inbox, latestCode, newEmail, signIn } from '../../support/signing-in';
import { resetPin, typeNewPin } from '../support/steps';
import { asOnAPhone, confirmation, movesNoMoney, pin, steps, toggle } from './acts';

const me = (field) => async (scene) => (await scene.maria.get('/v1/me'))[field];

/** Whether any of her sessions has this column set. */
const onASession =
  (column) =>
  async ({ world, maria }) =>
    (await world.services.db.selectFrom('sessions').selectAll().execute()).some(
      (session) => session.userId === maria.userId && session[column] !== null,
    );

const wasMailed = async ({ url }, email, words) =>
  (await inbox(url, email)).some(({ subject }) => subject.includes(words));

const BIOMETRICS = '/v1/sessions/current/biometrics';

const askForEmailCode = {
  given: () => ({ email: newEmail() }),
  at: '/settings/email',
  act: steps((phone, { email }) => phone.type('New email', email), 'Continue'),
};

const onClosingReview = {
  given: async ({ maria }) => ({ recipient: await maria.post('/v1/recipients', gcash) }),
  at: '/settings/closing-payout',
  act: steps(/^Nanay/),
};

export const settingsWrites = {
  'PUT /v1/me/language': { effect: onASession('language'), changes: [false, true] },
  'PUT /v1/sessions/current/push-token': {
    act: asOnAPhone('PUT', '/v1/sessions/current/push-token', {
      pushToken: 'ExponentPushToken[a]',
    }),
    effect: onASession('pushToken'),
    changes: [false, true],
  },
  [`PUT ${BIOMETRICS}`]: {
    act: asOnAPhone('PUT', BIOMETRICS, { confirmation }),
    effect: onASession('deviceSecretHash'),
    changes: [false, true],
  },
  [`DELETE ${BIOMETRICS}`]: {
    given: ({ maria }) => maria.put(BIOMETRICS, { confirmation }),
    act: asOnAPhone('DELETE', BIOMETRICS),
    effect: onASession('deviceSecretHash'),
    changes: [true, false],
  },
  'POST /v1/sessions/current/pin': {
    given: async ({ world, maria }) => ({ maria: await signIn(world.url, maria.email) }),
    at: '/settings/profile',
    act: steps('Show my address and phone', pin),
    effect: async ({ phoneSession }) =>
      (await phoneSession.try('GET', '/v1/me')).body.address?.city,
    changes: [undefined, 'Los Angeles'],
  },
  'POST /v1/notifications/read': {
    at: '/notifications',
    effect: me('hasUnread'),
    changes: [true, false],
  },
  'PATCH /v1/me/notification-choices': {
    at: '/settings/notifications',
    act: toggle('Money arriving'),
    effect: async ({ maria }) => (await maria.get('/v1/me/notification-choices')).items[0].email,
    changes: [true, false],
  },
  'POST /v1/sessions/{id}/sign-out': {
    at: '/settings/security',
    act: steps('Sign out', pin),
    effect: async ({ phoneSession }) => (await phoneSession.get('/v1/sessions')).items.length,
    changes: [3, 2],
  },
  'PUT /v1/me/pin': {
    at: '/settings/security',
    act: steps('Change PIN', (phone) => typeNewPin(phone, NEW_PIN), pin),
    effect: ({ maria }) => tryPin(maria, NEW_PIN),
    changes: ['pin_wrong', 'ok'],
  },
  'POST /v1/me/pin-reset/codes': {
    at: '/settings/reset-pin',
    act: steps('Email me a code'),
    effect: ({ world, maria }) => wasMailed(world, maria.email, 'PIN reset code'),
    changes: [false, true],
  },
  'POST /v1/me/pin-reset': {
    at: '/settings/reset-pin',
    act: (phone, { world, maria }) =>
      resetPin(phone, { readCode: () => latestCode(world.url, maria.email), newPin: NEW_PIN }),
    effect: ({ maria }) => tryPin(maria, NEW_PIN),
    changes: ['pin_wrong', 'reset_hold'],
  },
  'DELETE /v1/me/pin-reset': {
    given: async ({ world, maria }) => ({
      reset: await resetByApi(world.url, await signIn(world.url, maria.email)),
    }),
    act: steps("That wasn't me: undo it", pin),
    effect: ({ phoneSession }) => tryPin(phoneSession, phoneSession.pin),
    changes: ['pin_wrong', 'ok'],
  },
  'POST /v1/me/email/codes': {
    ...askForEmailCode,
    effect: ({ world, email }) => wasMailed(world, email, 'new-address code'),
    changes: [false, true],
  },
  'PUT /v1/me/email': {
    ...askForEmailCode,
    async act(phone, scene) {
      await askForEmailCode.act(phone, scene);
      await phone.sees('We sent a code');
      await phone.type('6-digit code', await latestCode(scene.world.url, scene.email));
      await pin(phone);
    },
    effect: async (scene) => (await me('email')(scene)) === scene.email,
    changes: [false, true],
  },
  'POST /v1/me/export': {
    ...movesNoMoney,
    at: '/settings/deletion',
    act: steps('Download my data', pin),
  },
  [`POST ${DELETION}/quotes`]: { ...onClosingReview, ...movesNoMoney },
  [`POST ${DELETION}`]: {
    ...onClosingReview,
    act: steps(/^Nanay/, 'Send it and delete my data', 'Send it and delete my data', pin),
    effect: async ({ maria }) => (await maria.activity('?type=send')).length,
    changes: [0, 1],
    elsewhere: {
      act: ({ maria }) => maria.buy(20_00),
      says: 'The amount changed. Nothing was sent.',
    },
  },
  [`DELETE ${DELETION}`]: {
    async given({ maria }) {
      await maria.buy(500_00);
      await leave(maria);
    },
    at: '/settings/deletion',
    act: steps('Keep my account'),
    effect: ({ maria }) => stateOf(maria),
    changes: ['requested', null],
  },
};
