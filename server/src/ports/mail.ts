export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  /** Its content is made as it is read. */
  attachment?: { name: string; type: string; content: AsyncIterable<Buffer | string> };
}

export interface Mail {
  /** Resolves once a mail server has taken the message, and never waits for ever. */
  send(message: MailMessage): Promise<void>;
}
