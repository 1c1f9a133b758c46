import { smtpMail } from '@family/server';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { readMail, startMailServer } from '../support/mail-server';

const message = {
  to: 'lola@example.com',
  subject: 'Niño has your money',
  text: 'Panadería Muñoz has been paid ₱2,820.00 in full.',
};

async function mailServer(options = {}) {
  const { url, received, close } = await startMailServer(options);
  onTestFinished(close);

  const send = (query = '', login = '', more = {}) =>
    smtpMail({
      url: url.replace('//', `//${login}`) + query,
      from: 'no-reply@example.com',
    }).send({ ...message, ...more });
  return { received, send };
}

test('a message is delivered over STARTTLS, signed in, with its accents', async () => {
  const { received, send } = await mailServer({
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: `${username} ${password}` }),
  });
  await send('?tls.rejectUnauthorized=false', 'family:p%40ss@');

  expect(received).toMatchObject([
    { from: 'no-reply@example.com', to: ['lola@example.com'], secure: true, user: 'family p@ss' },
  ]);
  expect(received[0].raw).toContain('Subject: =?UTF-8?Q?Ni=C3=B1o_has_your_money?=');
  expect(readMail(received[0]).text).toContain('Panadería Muñoz has been paid ₱2,820.00 in full.');
});

test('an attachment arrives with its name, its type and every byte', async () => {
  const { received, send } = await mailServer();
  const content = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
  await send('?tls.rejectUnauthorized=false', '', {
    attachment: {
      name: 'receipt-7Q2M.pdf',
      type: 'application/pdf',
      content: Readable.from(content),
    },
  });

  const [, headers, body] = /(Content-Type: application\/pdf.*?)\r\n\r\n(.*?)--/s.exec(
    received[0].raw,
  );
  expect(headers).toContain('Content-Disposition: attachment; filename=receipt-7Q2M.pdf');
  expect(Buffer.from(body, 'base64')).toEqual(content);
});

test('a server without STARTTLS gets nothing, unless the address allows it', async () => {
  const { received, send } = await mailServer({ disabledCommands: ['STARTTLS'] });
  await expect(send()).rejects.toThrow('STARTTLS');
  expect(received).toEqual([]);

  await send('?requireTLS=false');
  expect(received).toMatchObject([{ secure: false }]);
});

test('a server whose certificate is not trusted gets nothing', async () => {
  const { received, send } = await mailServer();
  await expect(send()).rejects.toThrow('certificate');
  expect(received).toEqual([]);
});

test('sending fails when the server refuses the recipient', async () => {
  const { send } = await mailServer({
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });
  await expect(send('?tls.rejectUnauthorized=false')).rejects.toThrow('No such mailbox');
});

test('sending gives up on a server that never greets', async () => {
  const { send } = await mailServer({ onConnect() {} });
  await expect(send('?greetingTimeout=50')).rejects.toThrow('Greeting never received');
});
