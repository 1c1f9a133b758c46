import { addDays } from 'date-fns';
import { object, string } from 'yup';
import type { Challenger, CodeSent, PartnerChallenge } from '../../ports/challenger';
import { onError, type GridClient } from './client';
import { quoteReply, type Movements } from './movements';
import { instant } from './parse';

const factor = 'SMS_OTP';

const loginStarted = object({ challengeId: string().required() }).required();
const loginEnded = object({ status: string().required(), sessionExpiresAt: instant() }).required();

const setbacks = { 409: 'over', 423: 'locked', 429: 'locked' } as const;

const LOGIN_DAYS = 180;
const eventTypes = {
  failed_sign_in: 'FAILED_LOGIN_ATTEMPT',
  pin_reset: 'RESET_PASSWORD_COMPLETED',
};
const quoteCodeSent: CodeSent = { step: null };

/**
 * Handles Grid's texted codes. A quote can need one code or several. Before Grid accepts any, the
 * customer must be logged in to Grid, which takes a separate code and lasts for months. While that
 * login code is awaited, `step` holds its id.
 */
export function gridChallenger({
  grid,
  movements,
}: {
  grid: GridClient;
  movements: Movements;
}): Challenger {
  async function startLogin(customerId: string, signal: AbortSignal): Promise<CodeSent> {
    const { challengeId } = await grid.call('POST /sca/login/start', loginStarted, {
      signal,
      query: { customerId },
      body: { factor },
    });
    return { step: challengeId };
  }

  const finishLogin: Challenger['finishLogin'] = async (
    { customerId, step },
    { code, ip },
    signal,
  ) => {
    const { status, sessionExpiresAt } = await grid.call('POST /sca/login/complete', loginEnded, {
      signal,
      query: { customerId },
      body: { code, endUserIpAddress: ip, factor, challengeId: step },
    });
    return status === 'SUCCESS'
      ? { loggedInUntil: new Date(sessionExpiresAt ?? addDays(new Date(), LOGIN_DAYS)) }
      : 'wrong';
  };

  const resendQuoteCode = (quoteId: string, signal: AbortSignal) =>
    grid.send(`POST /quotes/${quoteId}/authorize/resend`, { signal }).then(() => quoteCodeSent);

  /** An unstarted quote also counts as waiting, as Grid may not execute it without a login. */
  async function waitingQuote({ movementId }: PartnerChallenge, signal: AbortSignal) {
    const movement = await movements.find(movementId, signal);
    return movement?.state === 'challenged' || movement?.state === 'unstarted' ? movement : null;
  }

  const answer: Challenger['answerChallenge'] = async (challenge, { code, ip }, signal) => {
    const waiting = await waitingQuote(challenge, signal);
    if (!waiting) return 'over';
    const { customerId, step } = challenge;
    const proof = { code, endUserIpAddress: ip };

    if (step) {
      const login = await finishLogin({ customerId, step }, { code, ip }, signal);
      if (typeof login === 'string') return login;
      if (waiting.state === 'challenged') {
        // Resend the quote's code, so that the code to enter is always the newest text message.
        await resendQuoteCode(waiting.quoteId, signal).catch(onError({ 429: null }));
      } else if ((await movements.start(waiting, signal)).state !== 'challenged') {
        return 'passed';
      }
      return { ...quoteCodeSent, ...login };
    }

    const quote = await grid
      .call(`POST /quotes/${waiting.quoteId}/authorize`, quoteReply, { signal, body: proof })
      .catch(onError({ SCA_SESSION_REQUIRED: 'logged_out' }));
    if (quote === 'logged_out') return startLogin(customerId, signal);
    return quote.status === 'PENDING_AUTHORIZATION' ? quoteCodeSent : 'passed';
  };

  return {
    startLogin: (...call) => startLogin(...call).catch(onError(setbacks)),
    finishLogin: (...call) => finishLogin(...call).catch(onError({ ...setbacks, 400: 'wrong' })),

    async reportSecurityEvent({ customerId, event, ip }, signal) {
      await grid
        .send('POST /sca/record-event', {
          signal,
          query: { customerId },
          body: { eventType: eventTypes[event], endUserIpAddress: ip },
        })
        // The customer is outside the EU, or is already locked out.
        .catch(onError({ 409: null, 423: null }));
    },

    answerChallenge: (...call) => answer(...call).catch(onError({ ...setbacks, 400: 'wrong' })),

    async resendChallenge(challenge, signal) {
      const waiting = await waitingQuote(challenge, signal);
      if (!waiting) return 'over';
      const needsLogin = challenge.step !== null || waiting.state === 'unstarted';
      const sending = needsLogin
        ? startLogin(challenge.customerId, signal)
        : resendQuoteCode(waiting.quoteId, signal);
      return sending.catch(onError(setbacks));
    },
  };
}
