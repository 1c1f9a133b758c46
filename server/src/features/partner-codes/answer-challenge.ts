import { refuse, type Challenge } from '@family/core';
import { sql } from 'kysely';
import { retryNow } from '../../platform/due-work';
import type { CodeSent } from '../../ports/challenger';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Caller, Services } from '../../services';
import { markLoggedIn } from '../customers/partner-logins';
import { limitRate } from '../sign-in/limit-rate';
import { closeChallenge, openChallengesOf } from './open-challenges';

const refusals = { wrong: 'code_wrong', over: 'code_wrong', locked: 'codes_locked' } as const;

const unavailable = refuseForPartner('partner_unavailable');

export async function answerChallenge(
  services: Services,
  actor: Actor & Caller,
  { id, code }: { id: string; code: string },
) {
  const { db, payments, timeLimit } = services;
  const challenge = await findChallenge(services, actor, id);
  await limitRate(services, 'partnerGuessesPerUser', actor.userId);
  const outcome = await payments
    .answerChallenge(challenge, { code, ip: actor.ip }, timeLimit())
    .catch(unavailable);

  if (typeof outcome === 'object') {
    await keepStep(services, id, outcome);
    if (outcome.loggedInUntil) await markLoggedIn(db, actor.userId, outcome.loggedInUntil);
    return { passed: false };
  }
  if (outcome !== 'passed') refuse(refusals[outcome]);
  await closeChallenge(db, id);
  await recheckNow(services, challenge);
  return { passed: true };
}

export async function sendChallengeCode(services: Services, actor: Actor, { id }: { id: string }) {
  const { payments, timeLimit } = services;
  const challenge = await findChallenge(services, actor, id);
  await limitRate(services, 'partnerCodesPerUser', actor.userId);
  const outcome = await payments.resendChallenge(challenge, timeLimit()).catch(unavailable);

  if (outcome === 'locked') refuse('codes_locked');
  if (outcome !== 'over') return keepStep(services, id, outcome);
  // The code has expired. A recheck gets a new code for a deposit, or refunds a transfer.
  await recheckNow(services, challenge);
  if (challenge.about === 'transfer') refuse('challenge_over');
}

async function findChallenge({ db }: Services, { userId }: Actor, id: string) {
  const challenges = await openChallengesOf(db, userId);
  return challenges.find((challenge) => challenge.id === id) ?? refuse('not_found');
}

async function keepStep({ db }: Services, id: string, { step }: CodeSent): Promise<void> {
  await db.updateTable('challenges').set({ step }).where('id', '=', id).execute();
}

/** Makes the transfer or deposit due now, so that we ask the partner about it without delay. */
async function recheckNow({ db, clock }: Services, { id, about }: Challenge): Promise<void> {
  const retry =
    about === 'deposit'
      ? retryNow(db, 'deposits', id, clock.now()).where(
          sql<boolean>`converted_cents is null and reported_state = 'completed'`,
        )
      : retryNow(db, 'transfers', id, clock.now()).where('dueAt', 'is not', null);
  await retry.execute();
}
