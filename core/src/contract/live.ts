/** The WebSocket. Its first message is `{ "token": … }`; from then on only the server speaks. */
export const LIVE_PATH = '/v1/live';

export const HEARTBEAT_SECONDS = 25;

/** The close code for a token that is no good. */
export const SESSION_EXPIRED_CLOSE = 4401;

export const liveSubjects = [
  'ready',
  'heartbeat',
  'sign_in',
  'sign_out',
  'identity',
  'recipient',
  'receiving_detail',
  'deposit',
  'transfer',
  'purchase',
  'reward',
  'balance',
  'card',
  'member',
  'family',
  'plan',
  'case',
] as const;

export type LiveSubject = (typeof liveSubjects)[number];

/** Says what changed and never how: the app asks the API, which decides what it may see. */
export interface LiveMessage {
  about: LiveSubject;
  id?: string;
  accountId?: string;
}
