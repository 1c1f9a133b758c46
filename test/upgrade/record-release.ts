// Records what a release stores, as a fixture for the upgrade tests. Run it in a checkout of that
// release, after `npm run build`: `npx tsx test/upgrade/record-release.ts test/upgrade/format-1`.
import { behindTls, findChromium } from '@family/dev';
import { serveWebApp } from '@family/server';
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { phoneOf } from '../journeys/support/phone';
import { confirmWithPin, startSend } from '../journeys/support/steps';
import { gcash, member, person } from '../support/callers';
import { statementOf } from '../support/documents';
import { makePlan, sendPlan, skipPlan } from '../support/plans';
import { bbva, bdo, spanishBank } from '../support/recipients';
import { testWorld, throwawayDatabase } from '../support/test-world';

const STOPPED_AT = '2027-01-20T20:00:00Z';
const [folder] = process.argv.slice(2);

const database = await throwawayDatabase();
const world = await testWorld({ databaseUrl: database.url, stoppedAt: new Date(STOPPED_AT) });
await serveWebApp(world.http);
const url = await world.listen();

async function goTo(moment) {
  await world.outside.clock.moveBy(Date.parse(moment) - world.outside.clock.now().getTime());
  await world.runDue();
}

const change = (who, { purchaseId }, act, amountCents?) =>
  who.post('/dev/purchases/change', { purchaseId, act, amountCents });

const maria = await person(url, { email: 'maria@example.com', balanceCents: 5_000_00 });
const nanay = await member(url, maria, { email: 'nanay@example.com', monthlyLimitCents: 1 });
const kuya = await member(url, maria, {
  email: 'kuya@example.com',
  nickname: 'Kuya',
  monthlyLimitCents: 400_00,
  visibility: 'everything',
  canSend: true,
});
const rosa = await person(url, { email: 'rosa@example.com', balanceCents: 1_000_00 });
const abuela = await member(url, rosa, { email: 'abuela@example.com', monthlyLimitCents: 150_00 });
const lito = await person(url, { email: 'lito@example.com', balanceCents: 300_00 });

await liveJanuary();
await liveFebruary();
await leaveWorkOpen();
const device = await loseAReplyInTheApp();
await save();
await world.close();
await database.drop();

async function liveJanuary() {
  await maria.put(`/v1/members/${nanay.memberId}`, {
    nickname: 'Nanay',
    monthlyLimit: { minor: 10_000_00, currency: 'PHP' },
    canSend: false,
    visibility: 'allowance',
    confirmation: { pin: maria.pin },
  });
  await maria.post(`/v1/accounts/${maria.accountId}/receiving-details`, { rail: 'ach_wire' });
  await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender: 'Atelier', memo: 'Invoice 7' });
  await change(nanay, await nanay.buy(32_80, { currency: 'PHP' }), 'clear');
  await maria.send({ targetMinor: 10_000_00, note: 'Matrícula' });
  const returned = await maria.send({ sourceCents: 30_00 }, spanishBank);
  await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 20_00 })).id}/cancel`);
  await world.advance(15);
  await maria.post('/dev/payouts/return', { transferId: returned.id });
  await world.behave({ payouts: 'refuse' });
  await kuya.send({ sourceCents: 25_00 }, bbva);
  await world.advance(15);
  await world.behave({ payouts: 'deliver' });

  await change(rosa, await rosa.buy(10_00, { merchant: 'Lunch' }), 'clear', 12_00);
  await goTo('2027-02-01T04:00:00Z');
  const dinner = await rosa.buy(50_00, { merchant: 'Dinner' });
  const hotel = await rosa.buy(300_00, { merchant: 'Hotel' });
  await goTo('2027-02-01T20:00:00Z');
  await change(rosa, dinner, 'clear', 60_00);
  await change(rosa, hotel, 'clear', 220_00);
}

async function liveFebruary() {
  await sendPlan(maria, await makePlan(maria, { repeat: 'monthly', startsOn: '2027-02-01' }));
  await goTo('2027-02-01T21:00:00Z');
  await makePlan(maria, { repeat: 'weekly', startsOn: '2027-02-02' });
  await world.advance(20);
  await skipPlan(maria, await makePlan(maria, { repeat: 'monthly', startsOn: '2027-02-15' }));
  await world.advance(1);
  await maria.put(`/v1/plans/${(await makePlan(maria)).id}/paused`, { on: true });
  await world.advance(1);
  await makePlan(maria, { repeat: 'payday', aboveCents: 1_000_00 });

  await goTo('2027-02-03T20:00:00Z');
  await maria.receive({ rail: 'ach', amountMinor: 2_140_00, sender: 'Harbor Clinic' });
  await maria.receive({ rail: 'usdc', amountMinor: 5_000_000, state: 'held' });
  await nanay.post(`/v1/accounts/${maria.accountId}/limit-requests`, {
    minor: 2_000_00,
    currency: 'PHP',
    reason: 'Medicine',
  });
  const [asked] = await maria.limitRequests();
  await maria.confirm(`/v1/limit-requests/${asked.id}/grant`, asked);
  await nanay.buy(300_00, { merchant: 'Lipa Hospital', currency: 'PHP' });
  await kuya.post(`/v1/cards/${kuya.cardId}/freeze`);

  await change(abuela, await abuela.buy(117_20, { merchant: 'Stranger' }), 'clear');
  const fraud = await report(abuela, 'not_mine');
  await rosa.post('/dev/cases/answer', { caseId: fraud.id, answer: 'Sorry.', creditCents: 117_20 });
  await report(kuya, 'wrong_amount');
}

async function report(who, kind) {
  const [{ id: transactionId }] = await who.activity(`?userId=${who.userId}`);
  const { accountId } = who;
  return who.post('/v1/cases', { accountId, transactionId, kind, message: 'Please look.' });
}

async function leaveWorkOpen() {
  await nanay.buy(18_00, { merchant: 'Town Pharmacy', currency: 'PHP' });
  await world.behave({ payouts: 'stall' });
  await maria.send({ sourceCents: 75_00 }, bdo);
  await world.advance(15);
  const { id: recipientId } = await lito.post('/v1/recipients', gcash);
  const { id: quoteId } = await lito.post('/v1/me/deletion/quotes', { recipientId });
  await lito.confirm('/v1/me/deletion', { quoteId });
}

/** Returns what the app has then saved. Its transfer stays pending, since the clock stands still. */
async function loseAReplyInTheApp() {
  const front = await behindTls(url);
  const browser = await chromium.launch(findChromium());
  const page = await browser.newPage({ baseURL: front.url, ignoreHTTPSErrors: true });
  const phone = phoneOf(page);
  await phone.openAs(maria);
  for (const screen of [/^Notifications/, 'Receive', /earned this month/]) {
    await phone.tap(screen);
    await page.waitForTimeout(500);
    await phone.tap('Back');
  }
  for (const tab of ['Activity', 'Family', 'Card', 'Send']) await phone.tab(tab);
  await phone.tap('Add recipient');
  await phone.type('Full name on the account', 'Teofilo Macaraeg');
  await phone.tap('Back');

  await startSend(phone, '40');
  await phone.tap('Review');
  await page.route('**/v1/transfers', (route) => route.fetch().then(() => route.abort()));
  await page.route(/\/v1\/(transfers\/|batch)/, (route) => route.abort());
  await confirmWithPin(phone, maria.pin);
  await phone.sees('finding out whether this was sent');
  // The cache is saved at most once a second.
  await page.waitForTimeout(1_500);
  const saved = await page.evaluate(() => Object.fromEntries(Object.entries(localStorage)));
  await browser.close();
  front.close();
  return saved;
}

async function save() {
  const { deviceSecret } = await kuya.put('/v1/sessions/current/biometrics', {
    confirmation: { pin: kuya.pin },
  });
  const people = {};
  for (const [name, who] of Object.entries({ maria, nanay, kuya, rosa, abuela, lito })) {
    const { token, pin, userId, accountId, cardId, email } = who;
    people[name] = { token, pin, userId, accountId, cardId, email, ...(await repliesTo(who)) };
  }
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    database.url,
  ]);
  await mkdir(folder, { recursive: true });
  // Without psql's own commands, so that any client can load it.
  await writeFile(`${folder}/database.sql.gz`, gzipSync(String(dump).replace(/^\\.*$/gm, '')));
  const recording = { stoppedAt: STOPPED_AT, people, deviceSecret, device };
  await writeFile(`${folder}/recording.json.gz`, gzipSync(JSON.stringify(recording)));
}

/** What the release's API said to this person. */
async function repliesTo(who) {
  const account = `/v1/accounts/${who.accountId}`;
  const ofAccount = ['transactions?limit=100', 'members', 'limit-requests', 'plans', 'rewards'];
  const paths = [
    ...['me', 'me/deletion', 'recipients', 'cases', 'notifications'].map((path) => `/v1/${path}`),
    account,
    ...[...ofAccount, 'receiving-details', 'statements'].map((path) => `${account}/${path}`),
    ...(await who.activity(`?type=send&userId=${who.userId}`)).map(
      ({ id }) => `/v1/transfers/${id}`,
    ),
  ];
  const replies = {};
  for (const path of paths) {
    const { status, body } = await who.try('GET', path);
    if (status === 200) replies[path] = body;
  }
  const statements = {};
  for (const month of replies[`${account}/statements`]?.months ?? [])
    statements[month] = String((await statementOf(url, who, month, 'csv')).bytes);
  return { replies, statements };
}
