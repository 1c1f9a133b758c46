import { APIError, APIUserAbortError, Lithic } from 'lithic';
import { object, string } from 'yup';
import { PartnerError } from '../../ports/partner-error';
import type { Webhook } from '../../ports/partner-events';
import { kindOfStatus } from './errors';

export type LithicClient = ReturnType<typeof lithicClient>;

const neededHeaders = new Set(['accept', 'content-type', 'idempotency-key', 'user-agent']);

/** Lithic's client, set up to ignore the environment and keep personal data out of errors. */
export function lithicClient({ baseUrl, apiKey }: { baseUrl: string; apiKey: string }) {
  const sdk = new Lithic({
    // Parsed to reject an empty URL, which the SDK would replace with its production address.
    baseURL: new URL(baseUrl).href,
    apiKey,
    webhookSecret: null,
    logLevel: 'off',
    // The SDK's retries could register a cardholder twice, and would outlast our timeout.
    maxRetries: 0,
    // The SDK always adds the headers in LITHIC_CUSTOM_HEADERS, which could replace our API key. So
    // we set the headers here.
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
        const kind =
          error instanceof APIError && error.status ? kindOfStatus(error.status) : 'retry';
        throw new PartnerError(describe(error), { kind });
      }),

    /** Whether `secret` signed the webhook in the last five minutes. */
    isSigned({ headers, body }: Webhook, secret: string): boolean {
      try {
        sdk.webhooks.verifySignature(body.toString(), headers, secret);
        return true;
      } catch {
        return false;
      }
    },

    parseWebhook: (body: Buffer) => sdk.webhooks.parseUnsafe(body.toString()),
  };
}

const traceable = object({ debugging_request_id: string().uuid().required() }).required();

/** Describes an error without its message, which could quote personal data or a card number. */
function describe(error: unknown): string {
  if (error instanceof APIUserAbortError) return 'Lithic did not answer in time';
  if (!(error instanceof APIError)) return "Lithic's reply could not be read";
  if (!error.status) return 'Lithic could not be reached';
  const reply: unknown = error.error;
  return traceable.isValidSync(reply)
    ? `Lithic answered ${error.status} to request ${reply.debugging_request_id}`
    : `Lithic answered ${error.status}`;
}
