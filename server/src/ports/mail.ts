export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachment?: { name: string; type: string; content: AsyncIterable<Buffer | string> };
}

export interface Mail {
  /** Resolves once a mail server has accepted the message. It has a timeout. */
  send(message: MailMessage): Promise<void>;
}
