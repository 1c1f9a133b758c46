import { refuse, type Contact } from '@family/core';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { saveUnconfirmedContact } from '../customers/send-due-updates';
import { limitRate } from '../sign-in/limit-rate';

const unavailable = refuseForPartner('partner_unavailable');

export async function sendContactCode(services: Services, actor: Actor) {
  return askForNextContact(services, await applicantOf(services, actor));
}

export async function confirmContact(
  services: Services,
  actor: Actor,
  answer: { contact: Contact; code: string },
) {
  const { verification, timeLimit } = services;
  const applicant = await applicantOf(services, actor);
  await limitRate(services, 'partnerGuessesPerUser', actor.userId);
  const confirmed = await verification
    .confirmContact(applicant.customerId, answer, timeLimit())
    .catch(unavailable);
  return confirmed ? askForNextContact(services, applicant) : refuse('code_wrong');
}

/** Asks the partner to send a code to the email address or phone that is still unconfirmed. */
export async function askForNextContact(
  services: Services,
  { userId, customerId }: { userId: string; customerId: string },
) {
  const { verification, timeLimit } = services;
  const contact = await verification
    .findUnconfirmedContact(customerId, timeLimit())
    .catch(unavailable);
  await saveUnconfirmedContact(services.db, userId, contact);
  if (contact) {
    await limitRate(services, 'partnerCodesPerUser', userId);
    await verification.sendContactCode(customerId, contact, timeLimit()).catch(unavailable);
  }
  return { contact };
}

async function applicantOf({ db }: Services, { userId }: Actor) {
  const { customerId } = await db
    .selectFrom('users')
    .select('customerId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { userId, customerId: customerId ?? refuse('verification_required') };
}
