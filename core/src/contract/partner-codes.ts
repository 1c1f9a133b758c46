import type { InferType } from 'yup';
import { parseSixDigits } from '../input/credentials';
import { group, id, typed } from './fields';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

/** A transfer or deposit that waits for the customer to enter a texted code, under EU law. */
export const challenge = reply.record({
  /** The id of the transfer or the deposit. */
  id: reply.id(),
  about: reply.oneOf(['transfer', 'deposit']),
  minor: reply.integer(),
  currency: reply.text(),
  counterparty: reply.text(),
  /** Set for a transfer that a member made: who they are, and what it costs with the fee. */
  sentBy: reply.record({ name: reply.text(), cents: reply.integer() }).nullable(),
});

export type Challenge = InferType<typeof challenge>;

export const challenges = {
  sendLoginCode: route(
    'POST',
    '/v1/partner-login/codes',
    'session',
    'Have the code texted that opens an EU account to euros and USDC',
  ).output(nothing),

  logIn: route('POST', '/v1/partner-login', 'session', 'Give that code')
    .input(checked(group({ code: typed(parseSixDigits).required() })))
    .output(nothing),

  sendCode: route('POST', '/v1/challenges/{id}/codes', 'session', 'Have a new code texted')
    .input(byId)
    .output(nothing),

  answer: route(
    'POST',
    '/v1/challenges/{id}/answers',
    'session',
    'Give the texted code. Unless that has `passed`, another is on its way',
  )
    .input(checked(group({ id: id(), code: typed(parseSixDigits).required() })))
    .output(stripped(reply.record({ passed: reply.flag() }))),
};
