import type { NoticeTopic } from '@family/core';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** Android's notification channel. */
  channelId: NoticeTopic | 'security';
  /** The screen and account that open when the notification is tapped. */
  data: { path: string; accountId: string | null };
}

/** A push's result: a ticket to check later, `gone` for an unregistered device, or `refused`. */
export type PushOutcome = { ticket: string } | 'gone' | 'refused';

export interface Push {
  /** Returns the outcomes in the same order as the messages. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;

  /** Returns the tickets whose devices turned out to be unregistered. */
  findGone(tickets: string[]): Promise<string[]>;
}
