import { newId, refusal } from './http';

/** Executing a quote, and the codes that this takes in the EU. */
export function executingRoutes({ codes, conditions, customers, accounts, quotes, move }) {
  const loggedIn = new Set();
  const expiresAt = '2100-01-01T00:00:00Z';
  const payerOf = (quote) => customers.get(accounts.get(quote.source.accountId).customerId);

  function challenge(quote) {
    const factor = 'SMS_OTP';
    quote.scaChallenge = {
      id: newId('ScaChallenge'),
      expiresAt,
      factor,
      availableFactors: [factor],
    };
    codes.send(quote.id, payerOf(quote).phoneNumber);
  }

  return {
    'POST /quotes/:id/execute': ({ id }) => {
      const quote = quotes.get(id);
      const [from, to] = [quote.source, quote.destination].map(({ accountId }) =>
        accounts.get(accountId),
      );
      if (quote.status !== 'PENDING') return refusal(409, 'INVALID_STATE_TRANSITION');
      if (from.minor < quote.totalSendingAmount) return refusal(400, 'INSUFFICIENT_FUNDS');
      const isSettlement = from.currency === 'USD' && to.type === 'INTERNAL_FIAT';
      const needsCode = !isSettlement && Boolean(payerOf(quote).contactVerification);
      if (needsCode && conditions.loginComesFirst && !loggedIn.has(from.customerId))
        return refusal(409, 'SCA_SESSION_REQUIRED');
      move(quote, needsCode ? 'PENDING_AUTHORIZATION' : 'PROCESSING');
      if (needsCode) challenge(quote);
      return [200, quote];
    },

    'POST /quotes/:id/authorize': ({ id, body }) => {
      const quote = quotes.get(id);
      if (!loggedIn.has(payerOf(quote).id)) return refusal(409, 'SCA_SESSION_REQUIRED');
      if (!quote.scaChallenge) return refusal(409, 'INVALID_STATE_TRANSITION');
      if (!codes.isRight(id, body.code)) return refusal(400, 'INVALID_INPUT');
      if (conditions.furtherChallenges-- > 0) challenge(quote);
      else move(quote, 'PROCESSING');
      return [200, quote];
    },
    'POST /quotes/:id/authorize/resend': ({ id }) => {
      challenge(quotes.get(id));
      return [204];
    },
    'POST /sca/login/start': ({ query, body: { factor } }) => {
      const challengeId = newId('ScaChallenge');
      codes.send(challengeId, customers.get(query.customerId).phoneNumber);
      return [200, { factor, challengeId, expiresAt, passkeyOptions: null }];
    },
    'POST /sca/login/complete': ({ query, body }) => {
      if (!codes.isRight(body.challengeId, body.code)) return refusal(400, 'INVALID_INPUT');
      loggedIn.add(query.customerId);
      return [200, { status: 'SUCCESS', sessionExpiresAt: expiresAt }];
    },
  };
}
