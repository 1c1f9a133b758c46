import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { approvedPerson } from '@family/dev';
import { operatorProgram, smtpMail } from '@family/server';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { jobsTried } from '../support/notices';
import { depositEvent, postEvent } from '../support/partners';
import { inbox } from '../support/signing-in';

const { world, url, person } = await startApi();

test.each(['$t(appName)', '{{cents}}', '{{- name}}', "$& $' $1", '<img src=x onerror=alert(1)>'])(
  'the name %s is mailed as typed',
  async (name) => {
    const maria = await person();
    await maria.receive({ rail: 'ach', amountMinor: 5_00, sender: name });
    await jobsTried(world);
    const lines = (await inbox(url, maria.email)).map((mail) => mail.text.split('\n')[0]);
    expect(lines).toContain(`$5.00 from ${name} is now in your balance.`);
  },
);

test('even an uncleaned name adds no header, recipient or markup to a mail', async () => {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      void text(stream).then((raw) => {
        received.push({ to, raw });
        setImmediate(done);
      });
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const name = 'Eve\r\nBcc: eve@example.com\r\nContent-Type: text/html\r\n\r\n<b>Hi</b>\r\n.\r\n';
  const mail = smtpMail({
    url: `smtp://127.0.0.1:${listener.address().port}?requireTLS=false`,
    from: 'no-reply@example.com',
  });
  await mail.send({ to: 'lola@example.com', subject: `${name} invited you`, text: name });

  expect(received).toMatchObject([{ to: ['lola@example.com'] }]);
  const [headers] = received[0].raw.split('\r\n\r\n');
  expect(headers.match(/^(bcc|content-type):.*/gim)).toEqual([
    'Content-Type: text/plain; charset=utf-8',
  ]);
});

test("no text of a person's or a partner's steers the operator's terminal", async () => {
  const name = 'Eve\u001B[2J\u009B31m\u0007\r\u202E';
  const { email } = await approvedPerson(world, { identity: { givenName: name } });
  const eve = await person({ email });
  await eve.post('/v1/cases', { accountId: eve.accountId, kind: 'other', message: name });
  await eve.receive({ rail: 'ach', amountMinor: 5_00, sender: name, state: 'held' });
  await postEvent(url, depositEvent({ userId: 'nobody' }, { sender: name }));

  for (const command of [
    ['find', email, '--reason', 'Ticket 1'],
    ['open-cases'],
    ['held-deposits'],
    ['unmatched-events'],
  ]) {
    let shown = '';
    const terminal = {
      operator: 'ops',
      connect: () => world.services,
      print: (line) => (shown += line),
    };
    await operatorProgram(terminal).parseAsync(command, { from: 'user' });
    expect(shown).toContain('Eve');
    expect(shown).not.toMatch(/(?!\n)[\p{Cc}\p{Cf}]/u);
  }
});
