import { sampleIdentity } from '@family/dev';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addMoney, linkBank, provedBank } from './banks';
import { inBatangas, onlinePurchase, orderPlastic, setCardPin } from './cards';
import { cover, link } from './deputies';
import { dollars, invite } from './invitations';
import { jarWith } from './jars';
import { jobsTried } from './notices';
import { outcome, verdict } from './outcomes';
import { withPasskey } from './passkeys';
import { makePlan, sendPlan } from './plans';
import { bbva, bdo, spanishBank } from './recipients';
import { changeEmail, changePin, enrolBiometrics, resetPin } from './security';
import { mailedCode, signIn } from './signing-in';

// Each step uses one feature as the person `her`. It passes every personal detail through a note:
// `erased` if deletion must remove it, or `retained` with the only tables that may keep it until
// the purge. A detail has to be unlike anything of anyone else's. A new feature adds a step.
const steps = [
  // First, because the weeks that it takes would sweep away the quotes and codes of the others.
  earnRewards,
  addFromBank,
  receive,
  send,
  useCard,
  save,
  plan,
  askForHelp,
  shareAccount,
  joinAccount,
  secureAccount,
  readNotices,
  // Last, because the others read her mail in English.
  chooseLanguage,
];

/** Someone who has used every feature, and each of their details with the tables that retain it. */
export async function useEveryFeature(api) {
  const details = {};
  const retained = (detail, ...tables) => {
    details[detail] = tables.map((table) => `public.${table}`);
    return detail;
  };
  const notes = { retained, erased: (detail) => retained(detail) };
  const her = await signUp({ ...api, ...notes });
  for (const step of steps) await step(her, { ...api, ...notes });
  await jobsTried(api.world);
  return { her, details };
}

const succeeds = async (reply) => expect(outcome(await reply)).toBe('ok');

async function signUp({ url, person, erased, retained }) {
  const identity = (detail) => retained(detail, 'deletion_requests');
  const phone = await signIn(url, erased('zenaida.first@example.com'), erased('Lavender Pixel'));
  await phone.post('/v1/identity', {
    ...sampleIdentity,
    givenName: 'Zenaida',
    familyName: retained('Quisumbing', 'bank_debits', 'deletion_requests'),
    dob: identity('1979-11-23'),
    address: {
      line1: identity('77 Jacaranda Terrace'),
      city: identity('Pocatello'),
      region: 'ID',
      postalCode: '83201',
    },
    taxId: erased('529713846'),
    phone: erased('+12085550177'),
    documentNumber: erased('QZ7741905'),
    timeZone: retained('America/Boise', 'accounts'),
  });
  return person({ email: phone.email });
}

async function earnRewards(her, { goTo }) {
  await her.receive({ rail: 'ach', amountMinor: 100_00 });
  await goTo('2027-04-03T12:00:00Z');
  expect(await her.activity('?type=reward')).toHaveLength(1);
}

async function addFromBank(her, { world, goTo, erased, retained }) {
  await linkBank(her, { name: erased('Osprey Savings'), accountNumber: erased('61550917342') });
  const bank = await provedBank(world, her, {
    name: retained('Kingfisher Trust', 'bank_debits', 'linked_banks', 'transactions'),
    accountNumber: retained('48802213775', 'linked_banks'),
  });
  await succeeds(addMoney(her, bank, 25_00));
  for (const day of ['04', '07']) await goTo(`2027-04-${day}T12:00:00Z`);
}

async function receive(her, { world, erased, retained }) {
  const path = `/v1/accounts/${her.accountId}/receiving-details`;
  for (const rail of ['ach_wire', 'sepa', 'spei', 'usdc']) await her.post(path, { rail });
  await world.runDue();
  for (const { accountNumber, iban, clabe, walletAddress } of (await her.get(path)).items)
    erased(accountNumber ?? iban ?? clabe ?? walletAddress);

  await her.receive({
    rail: 'ach',
    amountMinor: 900_00,
    sender: retained('Kestrel Hospice', 'transactions'),
    memo: retained('Night shifts in February', 'deposits'),
  });
  const [{ id }] = await her.activity();
  await her.put(`/v1/transactions/${id}/payer-name`, { name: erased('The night job') });
  await her.put(`/v1/transactions/${id}/note`, { note: erased('Short by one shift') });
  const sender = retained('Ottokar Lindqvist', 'transactions');
  const { depositId } = await her.receive({ rail: 'sepa', amountMinor: 20_00, sender });
  await her.post('/dev/deposits/change', { depositId, state: 'reversed' });
}

async function send(her, { world, erased, retained }) {
  const paid = {
    ...bdo,
    name: retained('Teofilo Macaraeg', 'cases', 'plan_authorizations', 'transactions', 'transfers'),
    nickname: erased('Tito Pilo'),
    accountNumber: retained('0047718265', 'plan_authorizations', 'transfers'),
  };
  await her.send({ sourceCents: 40_00, note: erased('Dialysis copay') }, paid);
  const order = her.order(await her.quote({ sourceCents: 5_00 }, paid));
  const shared = await her.post('/v1/transfers', {
    ...order,
    message: retained('Ward 7 bed 12', 'transfers'),
  });
  erased((await her.post(`/v1/transfers/${shared.id}/tracking-link`)).url.split('/').at(-1));
  // As search keeps them.
  for (const label of ['teofilomacaraeg', 'titopilo', 'dialysiscopay']) erased(label);
  const returned = await her.send({ sourceCents: 30_00 }, paid);
  const cancelled = await her.send({ sourceCents: 20_00 }, paid);
  await her.post(`/v1/transfers/${cancelled.id}/cancel`);
  await world.advance(15);
  await her.post('/dev/payouts/return', { transferId: returned.id });

  await world.behave({ names: 'close' });
  erased('XOCHITL D. BARRAGAN');
  await her.quote(
    { sourceCents: 10_00 },
    { ...bbva, name: erased('Xochitl Barragan'), clabe: erased(bbva.clabe) },
  );
  await world.behave({ names: 'match' });
  const { id } = await her.post('/v1/recipients', {
    ...spanishBank,
    name: erased('Iker Zubizarreta'),
    iban: erased(spanishBank.iban),
  });
  await her.delete(`/v1/recipients/${id}`);
}

async function useCard(her, { erased, retained }) {
  const card = `/v1/cards/${her.cardId}`;
  await setCardPin(her, '7391');
  const address = { ...inBatangas.address, line1: erased('9 Kalachuchi Lane') };
  await succeeds(orderPlastic(her, { ...inBatangas, address }));
  await onlinePurchase(her, 4_00, { merchant: erased('Orchid Web Shop') });
  const challenge = { wallet: 'google', deviceId: erased('wallet-of-the-pixel') };
  await succeeds(her.confirm(`${card}/wallet`, { challenge }));
  await her.put(`${card}/wallet`);

  const { purchaseId } = await her.buy(12_00, {
    merchant: retained('Juniper Pharmacy', 'transactions'),
  });
  for (const act of ['clear', 'refund'])
    await her.post('/dev/purchases/change', { purchaseId, act });
  await her.post(`${card}/freeze`);
  await her.buy(3_00, { merchant: retained('Midnight Kiosk', 'transactions') });
  await succeeds(her.confirm(`${card}/replace`));
}

async function save(her, { erased, retained }) {
  await jarWith(her, 12_00, { name: retained('Wedding in Vigan', 'transactions') });
  await jarWith(her, 0, { name: erased('Tricycle for Boyet') });
}

async function plan(her, { world, erased }) {
  const { items } = await her.get('/v1/recipients');
  const recipientId = items.find(({ nickname }) => nickname === 'Tito Pilo').id;
  const made = await makePlan(her, {
    sends: [{ recipientId, sourceCents: 6_00 }],
    repeat: 'payday',
    aboveCents: 0,
    timeZone: erased('Pacific/Chatham'),
  });
  await her.receive({ rail: 'ach', amountMinor: 10_00 });
  await succeeds(sendPlan(her, made));
  await world.advance(15);
  erased(made.id);
  await makePlan(her, {
    sends: [{ recipientId, sourceCents: 7_00 }],
    startsOn: '2028-01-01',
    automatic: { maxCents: 9_00 },
  });
  await her.post('/v1/rate-alerts', { currency: 'PHP', rate: erased('61.737373') });
}

async function askForHelp(her, { erased, retained }) {
  const { accountId } = her;
  const [{ id: transactionId }] = await her.activity('?type=send');
  const dispute = await her.post('/v1/cases', {
    accountId,
    transactionId,
    kind: 'not_received',
    message: retained('He checked at the branch', 'case_messages'),
  });
  const question = await her.post('/v1/cases', {
    accountId,
    kind: 'other',
    message: erased('Can my godson join?'),
  });
  await her.post('/dev/cases/answer', {
    caseId: dispute.id,
    answer: retained('His bank mislaid it', 'case_messages'),
    creditCents: 6_00,
  });
  await her.post('/dev/cases/answer', { caseId: question.id, answer: erased('Once he is 18') });
  await her.post(`/v1/cases/${question.id}/messages`, {
    messageId: randomUUID(),
    text: erased('He turns 18 in May'),
  });
}

async function shareAccount(her, { url, member, erased }) {
  const relative = await member(her, { monthlyLimitCents: 10_00 });
  await succeeds(link(her, relative, (await her.get('/v1/recipients')).items[0].id));
  await relative.buy(15_00);
  const [{ id }] = await her.limitRequests();
  await succeeds(her.confirm(`/v1/limit-requests/${id}/grant`, { amountCents: 5_00 }));
  await succeeds(
    invite(her, { email: erased('never.joined@example.com'), nickname: erased('Bunso') }),
  );
  await succeeds(invite(her, { email: (await signIn(url)).email }));
}

async function joinAccount(her, { person, member, erased, retained }) {
  const { email } = her;
  const owner = await person({ balanceCents: 200_00 });
  const asMember = await member(owner, {
    email,
    nickname: erased('Ate Zeny'),
    monthlyLimitCents: 50_00,
    canSend: true,
  });
  await asMember.send(
    { sourceCents: 5_00 },
    {
      ...bdo,
      name: retained('Perpetua Dimalanta', 'transactions', 'transfers'),
      accountNumber: retained('0093356174', 'transfers'),
    },
  );
  erased('sampaguitabakery');
  await asMember.buy(8_00, { merchant: retained('Sampaguita Bakery', 'transactions') });
  const merchant = retained('Narra Furniture', 'transactions');
  expect(verdict(await asMember.buy(90_00, { merchant }))).toBe('limit');
  await succeeds(cover(owner, (await owner.limitRequests())[0]));
  await her.post(`/v1/accounts/${owner.accountId}/limit-requests`, {
    ...dollars(60_00),
    reason: erased('Insulin refill'),
  });

  const stranger = await person();
  const { body } = await invite(stranger, { email, nickname: erased('Kumareng Z') });
  await her.post(`/v1/invitations/${body.id}/decline`, { timeZone: 'America/Boise' });
}

async function secureAccount(her, { url, person, erased, retained }) {
  erased((await enrolBiometrics(her)).deviceSecret);
  await withPasskey(her, { deviceName: erased('Saffron Laptop') });
  const laptop = await signIn(url, her.email);
  await succeeds(resetPin(url, laptop, { dob: '1979-11-23', documentNumber: 'QZ7741905' }));
  await her.delete('/v1/me/pin-reset', { oldPin: her.pin });
  const withoutPin = await signIn(url, her.email, erased('Dented ThinkPad'));
  await withoutPin.post('/v1/recipients', { ...bdo, name: erased('Wenceslao Ybarra') });
  await succeeds(changePin(her, her.pin));

  her.email = retained('zenaida.second@example.com', 'deletion_requests');
  await succeeds(changeEmail(url, her, her.email));
  await mailedCode(url, her.email);
  await succeeds(invite(await person(), { email: her.email, nickname: erased('Ninang Z') }));
  await succeeds(her.confirm('/v1/me/export'));
}

async function readNotices(her, { erased }) {
  await her.put('/v1/sessions/current/push-token', { pushToken: erased('ExponentPushToken[zq]') });
  await her.patch('/v1/me/notification-choices', {
    topic: 'purchases',
    channel: 'email',
    on: true,
  });
  erased('purchases.email');
  await her.receive({ rail: 'ach', amountMinor: 1_00 });
  await her.post('/v1/notifications/read', { through: '999999' });
}

async function chooseLanguage(her, { erased }) {
  await her.put('/v1/me/language', { language: 'fil', locale: erased('fil-PH') });
}
