import { buffer } from 'node:stream/consumers';
import { createTransport } from 'nodemailer';
import type { Mail } from '../ports/mail';

const TIME_LIMIT_MS = 5_000;

interface SmtpSettings {
  /**
   * `smtps://user:password@host` speaks TLS from the start, and `smtp://…` insists on STARTTLS,
   * since sign-in codes travel this way. `?requireTLS=false` is for a relay on the same machine.
   */
  url: string;
  from: string;
}

export function smtpMail({ url, from }: SmtpSettings): Mail {
  const address = new URL(url);
  const defaults = {
    requireTLS: true,
    connectionTimeout: TIME_LIMIT_MS,
    greetingTimeout: TIME_LIMIT_MS,
    socketTimeout: TIME_LIMIT_MS,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(value));
  }

  const transport = createTransport(address.href);
  return {
    async send({ to, subject, text, attachment: file }) {
      const attachments = file && [
        { filename: file.name, contentType: file.type, content: await buffer(file.content) },
      ];
      await transport.sendMail({ from, to, subject, text, attachments });
    },
  };
}
