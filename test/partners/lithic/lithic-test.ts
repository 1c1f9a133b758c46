import { lithicCards } from '@family/server';
import { afterAll, afterEach, expect } from 'vitest';
import { startApi } from '../../support/api-test';
import { startFakeLithic } from './fake-lithic';

/** The real adapter, talking to a fake. After every test, their traffic must fit the specification. */
export async function startLithic() {
  const lithic = await startFakeLithic();
  afterEach(() => {
    lithic.behaveNormally();
    expect(lithic.violations.splice(0)).toEqual([]);
  });
  afterAll(() => lithic.close());
  return { lithic, issuer: lithicCards(lithic.settings) };
}

/** The real server, with Lithic for its cards and the stand-in for its bank. */
export async function startApiOnLithic() {
  const { lithic, issuer } = await startLithic();
  const api = await startApi();
  const { services } = api.world;
  const bank = services.payments;
  // Room for real HTTP, and for compiling a schema at its first use.
  services.settings.partnerTimeLimitMs = 30_000;
  services.payments = {
    ...bank,
    ...issuer,
    readWebhook(webhook) {
      const read = issuer.readWebhook(webhook);
      return read === 'forged' ? bank.readWebhook(webhook) : read;
    },
  };
  lithic.webhooks.sendTo(api.url);

  /** Lithic's token for a person's card. */
  const cardOf = ({ cardId }) => lithic.cards.find((card) => card.idempotencyKey === cardId).token;
  return { ...api, lithic, issuer, cardOf };
}
