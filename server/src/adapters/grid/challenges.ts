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
 * A quote takes one code or several. Grid accepts none without a login, which lasts for months and
 * takes a code of its own. While that one is awaited, `step` is its id.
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

  /** A quote is still unstarted if Grid would not even execute it without a login. */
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
      // Again, so that the code to enter is always the newest text.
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
