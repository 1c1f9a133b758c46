import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { mailedReceipts, pagesOf, receiptOf, rowsOf, statementOf } from '../support/documents';
import { invite } from '../support/invitations';
import { jobsTried, watchNotices } from '../support/notices';
import { inbox, newEmail } from '../support/signing-in';

const api = await startApi();
const { world, url, anyone, person } = api;

const locales = { es: 'es-ES', fil: 'fil-PH' };

async function reading(language) {
  const who = await person({ balanceCents: 2_000_00 });
  await jobsTried(world);
  await who.put('/v1/me/language', { language, locale: locales[language] });
  return who;
}

test.each([
  [
    'es',
    [
      'Tu código para entrar es',
      'Tu código para restablecer el PIN es',
      'El código para tu nuevo correo es',
    ],
  ],
  [
    'fil',
    [
      'Ang sign-in code mo ay',
      'Ang code mo para i-reset ang PIN ay',
      'Ang code para sa bago mong email ay',
    ],
  ],
])('every code comes in %s, also before sign-in', async (language, subjects) => {
  const [who, stranger, next] = [await reading(language), newEmail(), newEmail()];
  await anyone.post('/v1/sign-in/codes', { email: stranger, language });
  await who.post('/v1/me/pin-reset/codes');
  await who.post('/v1/me/email/codes', { email: next });

  const inboxes = await Promise.all([stranger, who.email, next].map((email) => inbox(url, email)));
  expect(inboxes.map(([{ subject }]) => subject.replace(/ \d{6}$/, ''))).toEqual(subjects);
});

test.each([
  ['es', 'Recibiste $1.200,75'],
  ['fil', 'Nakatanggap ka ng $1,200.75'],
])("a notice is mailed and pushed in %s, with the region's marks", async (language, subject) => {
  const who = await reading(language);
  const theirs = await watchNotices(api, who);
  await who.receive({ rail: 'ach', amountMinor: 1_200_75 });
  expect(await theirs()).toMatchObject({ mails: [{ subject }], pushes: [{ title: subject }] });
});

test("an invitation is in its reader's language, or for someone new, in the owner's", async () => {
  const [maria, nanay, email] = [await reading('es'), await reading('fil'), newEmail()];
  await invite(maria, { email });
  await invite(maria, { email: nanay.email });
  await jobsTried(world);
  const [[toNewcomer], [toNanay]] = [await inbox(url, email), await inbox(url, nanay.email)];
  expect(toNewcomer.subject).toBe('Maria Santos Reyes te invitó a su Family Account');
  expect(toNanay.subject).toBe('In-invite ka ni Maria Santos Reyes sa Family Account niya');
});

test.each([
  [
    'es',
    'Recibo: ₱2.820,00 para Nanay',
    ['Total al Destinatario ₱2.820,00', 'Fecha Disponible 10 de marzo de 2027', 'Tus derechos'],
  ],
  ['fil', 'Resibo: ₱2,820.00 kay Nanay', ['Kabuuang Matatanggap ₱2,820.00', 'Mga karapatan mo']],
])('a receipt has a page in %s and a page in English', async (language, subject, lines) => {
  const who = await reading(language);
  const file = await receiptOf(url, who, await who.send({ sourceCents: 50_00 }));
  expect(await pagesOf(file)).toEqual([
    expect.arrayContaining(lines),
    expect.arrayContaining([
      'Total to Recipient ₱2,820.00',
      'Date Available March 10, 2027',
      'Your rights',
    ]),
  ]);
  await jobsTried(world);
  expect(await mailedReceipts(api, who)).toMatchObject([{ subject, bytes: file.bytes }]);
});

test.each([
  [
    'es',
    ['Estado de cuenta de marzo de 2027', 'Saldo final $2.000,00'],
    ';',
    { Tipo: 'Recibido (ACH)', Cantidad: '2000,00' },
  ],
  [
    'fil',
    ['Statement para sa Marso 2027', 'Balance sa dulo $2,000.00'],
    ',',
    { Uri: 'Natanggap (ACH)', Halaga: '2000.00' },
  ],
])('a statement comes in %s, in either format', async (language, lines, delimiter, row) => {
  const who = await reading(language);
  expect(await pagesOf(await statementOf(url, who, '2027-03'))).toEqual([
    expect.arrayContaining(lines),
  ]);
  expect(rowsOf(await statementOf(url, who, '2027-03', 'csv'), delimiter)[1]).toMatchObject(row);
});

test('a language that we lack and a malformed region are refused', async () => {
  const { body } = await (
    await person()
  ).try('PUT', '/v1/me/language', { language: 'de', locale: 'es_ES!' });
  expect(body.data.fields).toEqual({ language: 'not_a_choice', locale: 'invalid' });
});
