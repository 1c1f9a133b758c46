export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachment?: { name: string; type: string; content: Buffer };
}

export interface Mail {
  /** Resolves once a mail server has taken the message, and never waits for ever. */
  send(message: MailMessage): Promise<void>;
}
