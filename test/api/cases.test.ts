import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { atOnce, movements, outcome, tally } from '../support/outcomes';

// Wednesday noon in Los Angeles, and already Thursday in Manila.
const { world, anyone, person, member, family, goTo, setStatus } =
  await startApi('2027-03-10T20:00:00Z');

const report = (who, kind, subject?, message?) =>
  who.try('POST', '/v1/cases', {
    accountId: who.accountId,
    transactionId: subject?.id,
    kind,
    message,
  });
const answer = ({ id }, creditCents?) =>
  anyone.try('POST', '/dev/cases/answer', { caseId: id, answer: 'You were right.', creditCents });
const casesOf = async (who) => (await who.get('/v1/cases')).items;

async function oneOfEach() {
  const maria = await person({ balanceCents: 500_00 });
  await maria.send({ sourceCents: 100_00 });
  const { purchaseId } = await maria.buy(20_00);
  await maria.receive({ rail: 'ach', amountMinor: 70_00, state: 'held' });
  const [held, purchase, send, fee, deposit] = await maria.activity();
  return { maria, purchaseId, held, purchase, send, fee, deposit };
}

test('a case shows what was reported, its deadline, and then its answer', async () => {
  const { maria, send } = await oneOfEach();
  const { body: opened } = await report(maria, 'not_received', send, ' Nanay has\nnothing yet ');
  expect(opened).toMatchObject({
    kind: 'not_received',
    transactionId: send.id,
    counterparty: 'Luzviminda Santos',
    amountCents: -100_00,
    message: 'Nanay has\nnothing yet',
    state: 'open',
    openedAt: '2027-03-10T20:00:00.000Z',
    dueOn: '2027-06-08',
    answer: null,
    creditCents: 0,
    answeredAt: null,
  });

  await world.advance(60);
  await answer(opened);
  expect(await maria.get(`/v1/cases/${opened.id}`)).toEqual({
    ...opened,
    state: 'answered',
    answer: 'You were right.',
    answeredAt: '2027-03-10T20:01:00.000Z',
    messages: [
      ...opened.messages,
      expect.objectContaining({ fromSupport: true, text: 'You were right.' }),
    ],
  });
  expect(await maria.balance()).toBe(378_01);
});

test('a transfer error takes 90 days, a stop 3 business days, and all else 10', async () => {
  const { maria, held, purchase, send, fee, deposit } = await oneOfEach();
  const dueOn = async (kind, subject?) => (await report(maria, kind, subject, 'Help')).body.dueOn;
  expect(await dueOn('wrong_amount', fee)).toBe('2027-06-08');
  expect(await dueOn('stop', send)).toBe('2027-03-15');
  expect(await dueOn('not_mine', send)).toBe('2027-03-24');
  expect(await dueOn('wrong_amount', purchase)).toBe('2027-03-24');
  expect(await dueOn('wrong_amount', deposit)).toBe('2027-03-24');
  expect(await dueOn('held_deposit', held)).toBe('2027-03-24');
  await setStatus(maria, 'frozen');
  expect(await dueOn('frozen_account')).toBe('2027-03-24');
});

test('the kind has to fit what is reported, and a question needs its words', async () => {
  const { maria, held, purchase } = await oneOfEach();
  const problems = async (kind, subject?) => (await report(maria, kind, subject)).body.data.fields;
  expect(await problems('held_deposit', purchase)).toEqual({ kind: 'not_a_choice' });
  expect(await problems('stop', held)).toEqual({ kind: 'not_a_choice' });
  expect(await problems('not_mine')).toEqual({ kind: 'not_a_choice' });
  expect(await problems('other')).toEqual({ message: 'required' });
  expect(await casesOf(maria)).toEqual([]);
});

test('asking to stop a transfer cancels one that is pending, and leaves a delivered one to support', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const delivered = await maria.send({ sourceCents: 100_00 });
  await world.advance(15);
  const pending = await maria.send({ sourceCents: 50_00 });
  for (const transfer of [delivered, pending]) await report(maria, 'stop', transfer);

  expect((await maria.get(`/v1/transfers/${pending.id}`)).state).toBe('cancelled');
  expect(await maria.balance()).toBe(398_01);
  expect(await casesOf(maria)).toMatchObject([{ state: 'open' }, { state: 'open' }]);
});

test("asking to stop someone else's transfer cancels it only for the owner, as Cancel does", async () => {
  const { maria, nanay } = await family({ canSend: true, visibility: 'everything' });
  const [owners, members] = [
    await maria.send({ sourceCents: 100_00 }),
    await nanay.send({ sourceCents: 50_00 }),
  ];
  await report(nanay, 'stop', owners);
  await report(maria, 'stop', members);
  expect((await maria.get(`/v1/transfers/${owners.id}`)).state).toBe('pending');
  expect((await maria.get(`/v1/transfers/${members.id}`)).state).toBe('cancelled');
});

test('three reports at once are one case, and three answers at once credit it once', async () => {
  const { maria, purchase, purchaseId } = await oneOfEach();
  expect(tally(await atOnce(3, () => report(maria, 'not_mine', purchase)))).toEqual({ ok: 3 });
  const [opened] = await casesOf(maria);
  expect(outcome(await answer(opened, 20_00))).toBe('credit_too_large');
  await maria.post('/dev/purchases/change', { purchaseId, act: 'clear' });
  expect(tally(await atOnce(3, () => answer(opened, 20_00)))).toEqual({ ok: 1, case_answered: 2 });

  expect(await casesOf(maria)).toMatchObject([{ state: 'answered', creditCents: 20_00 }]);
  expect(await movements(maria, '?type=reversal')).toEqual([['reversal', 20_00]]);
  expect(await maria.balance()).toBe(398_01);
});

test('a member reports only what they can see, by their own calendar, and the case is theirs alone', async () => {
  const { maria, purchase } = await oneOfEach();
  const nanay = await member(maria);
  await nanay.buy(5_00);
  expect(outcome(await report(nanay, 'not_mine', purchase))).toBe('not_found');

  const { body: opened } = await report(nanay, 'not_mine', (await nanay.activity())[0]);
  expect(opened.dueOn).toBe('2027-03-25');
  expect(await casesOf(maria)).toEqual([]);
  expect(outcome(await maria.try('GET', `/v1/cases/${opened.id}`))).toBe('not_found');
});

test('a person opens twenty cases a day at most', async () => {
  const maria = await person();
  const replies = await atOnce(21, (index) => report(maria, 'other', null, `Question ${index}`));
  expect(tally(replies)).toEqual({ ok: 20, too_many_requests: 1 });
});

test('a purchase can be reported for 120 days, a transfer for 180, and a deposit after that', async () => {
  await goTo('2027-03-11T20:00:00Z');
  const { maria, purchase, send, deposit } = await oneOfEach();
  await world.advance(15);
  async function reportOn(day, subject) {
    await goTo(`${day}T21:00:00Z`);
    const { body } = await report(await person({ email: maria.email }), 'wrong_amount', subject);
    return body.data ?? body.state;
  }
  expect(await reportOn('2027-07-09', purchase)).toBe('open');
  expect(await reportOn('2027-07-10', purchase)).toEqual({ code: 'too_late_to_report', days: 120 });
  expect(await reportOn('2027-09-07', send)).toBe('open');
  expect(await reportOn('2027-09-08', send)).toEqual({ code: 'too_late_to_report', days: 180 });
  expect(await reportOn('2027-09-09', deposit)).toBe('open');
});
