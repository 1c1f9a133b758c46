import { object, string } from 'yup';
import type { Challenger, CodeSent, PartnerChallenge } from '../../ports/challenger';
import { onError, type GridClient } from './client';
import { quoteReply, type Movements } from './movements';

const factor = 'SMS_OTP';

const loginStarted = object({ challengeId: string().required() }).required();
const loginEnded = object({ status: string().required() }).required();

const setbacks = { 409: 'over', 423: 'locked', 429: 'locked' } as const;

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
  async function startLogin(
    { customerId }: PartnerChallenge,
    signal: AbortSignal,
  ): Promise<CodeSent> {
    const { challengeId } = await grid.call('POST /sca/login/start', loginStarted, {
      signal,
      query: { customerId },
      body: { factor },
    });
    return { step: challengeId };
  }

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
      const { status } = await grid.call('POST /sca/login/complete', loginEnded, {
        signal,
        query: { customerId },
        body: { ...proof, factor, challengeId: step },
      });
      if (status !== 'SUCCESS') return 'wrong';
      if (waiting.state === 'unstarted') {
        const { state } = await movements.start(waiting, signal);
        return state === 'challenged' ? quoteCodeSent : 'passed';
      }
      // Resend the quote's code, so that the code to enter is always the newest text message.
      return resendQuoteCode(waiting.quoteId, signal).catch(onError({ 429: quoteCodeSent }));
    }

    const quote = await grid
      .call(`POST /quotes/${waiting.quoteId}/authorize`, quoteReply, { signal, body: proof })
      .catch(onError({ SCA_SESSION_REQUIRED: 'logged_out' }));
    if (quote === 'logged_out') return startLogin(challenge, signal);
    return quote.status === 'PENDING_AUTHORIZATION' ? quoteCodeSent : 'passed';
  };

  return {
    answerChallenge: (...call) => answer(...call).catch(onError({ ...setbacks, 400: 'wrong' })),

    async resendChallenge(challenge, signal) {
      const waiting = await waitingQuote(challenge, signal);
      if (!waiting) return 'over';
      const needsLogin = challenge.step !== null || waiting.state === 'unstarted';
      const sending = needsLogin
        ? startLogin(challenge, signal)
        : resendQuoteCode(waiting.quoteId, signal);
      return sending.catch(onError(setbacks));
    },
  };
}
