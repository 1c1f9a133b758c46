export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** What a tap opens. */
  data: { path: string; accountId: string | null };
}

/** What became of one message: a ticket to ask about later, or word that its device is gone. */
export type PushOutcome = { ticket: string } | 'gone' | 'refused';

export interface Push {
  /** Answers in the messages' order. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;

  /** Which of these tickets turned out to be for a device that is gone. */
  findGone(tickets: string[]): Promise<string[]>;
}
