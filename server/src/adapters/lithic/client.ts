import { APIError, APIUserAbortError, Lithic } from 'lithic';
import { object, string } from 'yup';
import type { Webhook } from '../../ports/partner-events';

export type LithicClient = ReturnType<typeof lithicClient>;

const neededHeaders = new Set(['accept', 'content-type', 'idempotency-key', 'user-agent']);

/** The SDK, with the environment kept out of it and personal data kept out of its errors. */
export function lithicClient({ baseUrl, apiKey }: { baseUrl: string; apiKey: string }) {
  const sdk = new Lithic({
    // Parsed, because the SDK takes an empty address to mean production.
    baseURL: new URL(baseUrl).href,
    apiKey,
    webhookSecret: null,
    logLevel: 'off',
    // Its retries would register a holder twice, and sleep through our time limit.
    maxRetries: 0,
    // It adds whatever LITHIC_CUSTOM_HEADERS holds, another key included, and no option stops that.
    fetch(url, request) {
      const headers = [...new Headers(request?.headers)].filter(([name]) =>
        neededHeaders.has(name),
      );
      return fetch(url, { ...request, headers: [...headers, ['authorization', apiKey]] });
    },
  });

  return {
    call: <Reply>(request: (lithic: Lithic) => Promise<Reply>) =>
      request(sdk).catch((error: unknown) => {
        throw new Error(describe(error));
      }),

    /** Null unless `secret` signed it within the last five minutes. */
    verify({ headers, body }: Webhook, secret: string) {
      const text = body.toString();
      try {
        sdk.webhooks.verifySignature(text, headers, secret);
        return sdk.webhooks.parseUnsafe(text);
      } catch {
        return null;
      }
    },
  };
}

const traceable = object({ debugging_request_id: string().uuid().required() }).required();

/** Lithic's own words can quote what we sent, and a parser's can quote a card, so neither is kept. */
function describe(error: unknown): string {
  if (error instanceof APIUserAbortError) return 'Lithic did not answer in time';
  if (!(error instanceof APIError)) return "Lithic's reply could not be read";
  if (!error.status) return 'Lithic could not be reached';
  const reply: unknown = error.error;
  return traceable.isValidSync(reply)
    ? `Lithic answered ${error.status} to request ${reply.debugging_request_id}`
    : `Lithic answered ${error.status}`;
}
