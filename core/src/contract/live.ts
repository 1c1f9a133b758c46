/** The WebSocket's path. The client sends `{ "token": … }` once, and then only listens. */
export const LIVE_PATH = '/v1/live';

export const HEARTBEAT_SECONDS = 25;

/** The WebSocket close code for an invalid or expired token. */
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
  'bank',
  'jar',
  'transfer',
  'purchase',
  'reward',
  'balance',
  'card',
  'member',
  'family',
  'plan',
  'rate',
  'case',
] as const;

export type LiveSubject = (typeof liveSubjects)[number];

/** Names what changed, without data. The app refetches through the API, which checks access. */
export interface LiveMessage {
  about: LiveSubject;
  id?: string;
  accountId?: string;
}
