import { randomUUID } from 'node:crypto';

/** 3-D Secure challenges. `answers` holds the answer to each by its token, or null while it waits. */
export function fakeChallenges({ webhooks, now }) {
  const answers = new Map();
  return {
    answers,
    routes: {
      'POST /v1/three_ds_decisioning/challenge_response'({ body: { token, challenge_response } }) {
        if (!answers.has(token)) return { status: 404 };
        if (answers.get(token)) return { status: 422, body: { message: 'Already answered' } };
        answers.set(token, challenge_response);
        return { status: 200 };
      },
    },
    challenge: async ({ card, merchant, minor, currency }) => {
      const token = randomUUID();
      answers.set(token, null);
      await webhooks.emit({
        event_type: 'three_ds_authentication.challenge',
        created: now(),
        challenge: {
          challenge_method_type: 'OUT_OF_BAND',
          start_time: now(),
          expiry_time: new Date(Date.parse(now()) + 600_000).toISOString(),
        },
        authentication_object: {
          token,
          card_token: card,
          account_type: 'DEBIT',
          authentication_result: 'PENDING_CHALLENGE',
          card_expiry_check: 'MATCH',
          cardholder: {},
          channel: 'BROWSER',
          created: now(),
          updated: now(),
          merchant: { name: merchant, risk_indicator: {} },
          message_category: 'PAYMENT_AUTHENTICATION',
          three_ds_requestor_challenge_indicator: 'CHALLENGE_PREFERENCE',
          transaction: {
            amount: minor,
            cardholder_amount: null,
            currency,
            currency_exponent: 2,
            date_time: now(),
            type: 'GOODS_SERVICE_PURCHASE',
          },
        },
      });
      return token;
    },
  };
}
