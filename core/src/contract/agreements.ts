import * as reply from './reply-fields';
import type { InferType } from 'yup';
import { group, line, list } from './fields';
import { route } from './route';
import { checked, stripped } from './schema';

/** `card` is accepted before a card is ordered, and all the others before the account opens. */
const agreementKinds = [
  'electronic_records',
  'terms',
  'account',
  'privacy',
  'card',
  'other',
] as const;

const agreement = reply.record({
  id: reply.text(),
  kind: reply.oneOf(agreementKinds),
  /** The name of the company whose document it is. */
  party: reply.text(),
  version: reply.text(),
  url: reply.text(),
  /** When the caller accepted this version. Null if they have not. */
  acceptedAt: reply.instant().nullable(),
});

export type Agreement = InferType<typeof agreement>;
export type AgreementKind = Agreement['kind'];

const agreementList = stripped(reply.record({ items: reply.list(agreement) }));

export const agreements = {
  list: route(
    'GET',
    '/v1/agreements',
    'session',
    'The current agreements, and which you have accepted',
  ).output(agreementList),

  accept: route('POST', '/v1/consents', 'session', 'Accept these versions of these agreements')
    .input(
      checked(
        group({
          items: list(
            group({ id: line(100).required(), version: line(500).required() }).required(),
            30,
          ),
        }),
      ),
    )
    .output(agreementList),
};
