import { endingOf } from './external-accounts';
import { newId, refusal } from './http';
import { isPull } from './pulls';

const failuresByEnding = {
  '002': 'QUOTE_EXECUTION_FAILED',
  '004': 'COUNTERPARTY_POST_TX_FAILED',
  '005': 'PAYOUT_RETURNED',
  '007': 'COUNTERPARTY_POST_TX_FAILED',
  '010': 'COMPLIANCE_REJECTED',
  '011': 'ACCOUNT_INVALID',
  '012': 'ACCOUNT_CANNOT_RECEIVE',
  '013': 'LIMIT_EXCEEDED',
};

/** Executing a quote, and the codes that this takes in the EU. */
export function executingRoutes({ codes, conditions, customers, accounts, quotes, move, refund }) {
  const expiresAt = '2100-01-01T00:00:00Z';
  const payerOf = (quote) => customers.get(accounts.get(quote.source.accountId).customerId);

  function start(quote) {
    const ending = endingOf(accounts.get(quote.destination.accountId));
    move(quote, 'PROCESSING');
    if (ending === '005') move(quote, 'COMPLETED');
    if (!failuresByEnding[ending]) return;
    move(quote, 'FAILED', failuresByEnding[ending]);
    refund(quote, ending === '007' ? 'FAILED' : 'COMPLETED');
  }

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
      if (!isPull(quote) && from.minor < quote.totalSendingAmount)
        return refusal(400, 'INSUFFICIENT_FUNDS');
      const isExempt =
        from.currency === 'USD' && (to.type || !from.customerId || !conditions.challengesPayouts);
      const needsCode = !isExempt && Boolean(payerOf(quote).contactVerification);
      if (needsCode && conditions.loginComesFirst && !payerOf(quote).login.isLive)
        return refusal(409, 'SCA_SESSION_REQUIRED');
      if (needsCode) {
        move(quote, 'PENDING_AUTHORIZATION');
        challenge(quote);
      } else {
        start(quote);
      }
      return [200, quote];
    },

    'POST /quotes/:id/authorize': ({ id, body }) => {
      const quote = quotes.get(id);
      if (!payerOf(quote).login.isLive) return refusal(409, 'SCA_SESSION_REQUIRED');
      if (!quote.scaChallenge) return refusal(409, 'INVALID_STATE_TRANSITION');
      if (body.code === '111111') move(quote, 'FAILED', 'SCA_NOT_COMPLETED');
      if (!codes.isRight(id, body.code)) return refusal(400, 'INVALID_INPUT');
      if (conditions.furtherChallenges-- > 0) challenge(quote);
      else start(quote);
      return [200, quote];
    },
    'POST /quotes/:id/authorize/resend': ({ id }) => {
      challenge(quotes.get(id));
      return [204];
    },
  };
}
