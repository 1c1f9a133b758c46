import { newId, refusal } from './http';

const SESSION_MS = 180 * 86_400_000;
const FAILURES_BEFORE_LOCKOUT = 5;

/** An EU customer's login. Each of these routes refuses anyone else. */
export function loginRoutes({ now, codes, customers, openAccounts }) {
  const inEu =
    (answer) =>
    ({ query, body }) => {
      const customer = customers.get(query.customerId);
      return customer.login ? answer(customer, body) : refusal(409, 'CONFLICT');
    };

  return {
    'POST /sca/login/start': inEu(({ phoneNumber }, { factor }) => {
      const challengeId = newId('ScaChallenge');
      codes.send(challengeId, phoneNumber);
      return [
        200,
        { factor, challengeId, expiresAt: '2100-01-01T00:00:00Z', passkeyOptions: null },
      ];
    }),

    'POST /sca/login/complete': inEu((customer, { challengeId, code }) => {
      if (customer.login.failures >= FAILURES_BEFORE_LOCKOUT) return refusal(423, 'ACCOUNT_LOCKED');
      if (!codes.isRight(challengeId, code)) return refusal(400, 'INVALID_INPUT');
      customer.login.isLive = true;
      openAccounts(customer);
      return [
        200,
        {
          status: 'SUCCESS',
          sessionExpiresAt: new Date(Date.parse(now()) + SESSION_MS).toISOString(),
        },
      ];
    }),

    'POST /sca/record-event': inEu(({ login }, { eventType }) => {
      Object.assign(
        login,
        eventType === 'FAILED_LOGIN_ATTEMPT'
          ? { failures: login.failures + 1 }
          : { failures: 0, isLive: false },
      );
      return [200, { eventType, suspended: false, failedAttempts: login.failures }];
    }),
  };
}
