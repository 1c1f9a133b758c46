import { lithicCards } from '@family/server';
import { afterAll, afterEach, expect } from 'vitest';
import { startApi } from '../../support/api-test';
import { startFakeLithic } from './fake-lithic';

/** After every test, the fake behaves normally again, and its traffic must fit the specification. */
export function checkLithicAfterEach(lithic) {
  afterEach(() => {
    lithic.behaveNormally();
    expect(lithic.violations.splice(0)).toEqual([]);
  });
}

/** The real adapter, talking to a fake. */
export async function startLithic() {
  const lithic = await startFakeLithic();
  checkLithicAfterEach(lithic);
  afterAll(() => lithic.close());
  return { lithic, issuer: lithicCards(lithic.settings) };
}

/** The real server, with Lithic for its cards and the stand-in for its bank. */
export async function startApiOnLithic() {
  const { lithic, issuer } = await startLithic();
  // Room for real HTTP, and for compiling a schema at its first use.
  const api = await startApi(undefined, { partnerTimeLimitMs: 30_000 }, ({ payments: bank }) => ({
    payments: {
      ...bank,
      ...issuer,
      verifyWebhook(webhook) {
        const verified = issuer.verifyWebhook(webhook);
        return verified === 'forged' ? bank.verifyWebhook(webhook) : verified;
      },
      readEvent: (body) => bank.readEvent(body) ?? issuer.readEvent(body),
    },
  }));
  const { services } = api.world;
  lithic.webhooks.sendTo(api.url);
  lithic.useClock(() => services.clock.now().getTime());

  /** Lithic's token for a person's card. */
  const cardOf = ({ cardId }) => lithic.cardFor(cardId).token;
  return { ...api, lithic, issuer, cardOf };
}
