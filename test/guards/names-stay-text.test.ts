import { approvedPerson } from '@family/dev';
import { smtpMail } from '@family/server';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { startMailServer } from '../support/mail-server';
import { jobsTried } from '../support/notices';
import { operatorOf } from '../support/operator';
import { depositEvent, postEvent } from '../support/partners';
import { inbox } from '../support/signing-in';

const { world, url, person } = await startApi();

test.each([
  "O'Brien & Muñoz <Ltd>",
  '$t(appName)',
  '{{cents}} $t(mail.code.text)',
  '{{- name}}',
  "$& $' $1",
  '<img src=x onerror=alert(1)>',
])('the name %s is mailed as typed', async (name) => {
  const maria = await person();
  await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender: name });
  const [{ id }] = await maria.activity();
  await jobsTried(world);
  expect(await inbox(url, maria.email)).toContainEqual({
    subject: 'You received $108.00',
    text: expect.stringContaining(
      `$108.00 from ${name} is now in your balance.\n\nhttps://app.sample-provider.example/transactions/${id}?account=${maria.accountId}\n`,
    ),
  });
});

test('even an uncleaned name adds no header, recipient or markup to a mail', async () => {
  const {
    url: smtpUrl,
    received,
    close,
  } = await startMailServer({ disabledCommands: ['STARTTLS'] });
  onTestFinished(close);

  const name = 'Eve\r\nBcc: eve@example.com\r\nContent-Type: text/html\r\n\r\n<b>Hi</b>\r\n.\r\n';
  const mail = smtpMail({
    url: `${smtpUrl}?requireTLS=false`,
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
    const shown = await operatorOf(world).look(...command);
    expect(shown).toContain('Eve');
    expect(shown).not.toMatch(/(?!\n)[\p{Cc}\p{Cf}]/u);
  }
});
