import { sampleIdentity } from '@family/dev';
import { outcome } from './outcomes';
import { latestCode } from './signing-in';

export const NEW_PIN = '739154';

/** How a guarded act that changes nothing answers this PIN. */
export const tryPin = async (who, pin) =>
  outcome(await who.try('POST', '/v1/me/export', { confirmation: { pin } }));

export const changePin = (who, newPin = NEW_PIN) =>
  who.try('PUT', '/v1/me/pin', { newPin, confirmation: { pin: who.pin } });

/** With a fresh code and the right proof, unless `changes` say otherwise. */
export async function resetPin(url, who, changes = {}) {
  const { dob, documentNumber } = sampleIdentity;
  await who.post('/v1/me/pin-reset/codes');
  const code = await latestCode(url, who.email);
  return who.try('POST', '/v1/me/pin-reset', {
    code,
    dob,
    documentNumber,
    newPin: NEW_PIN,
    ...changes,
  });
}

export async function changeEmail(url, who, email) {
  await who.post('/v1/me/email/codes', { email });
  const code = await latestCode(url, email);
  return who.try('PUT', '/v1/me/email', { email, code, confirmation: { pin: who.pin } });
}

export const enrolBiometrics = (who, pin = who.pin) =>
  who.put('/v1/sessions/current/biometrics', { confirmation: { pin } });
