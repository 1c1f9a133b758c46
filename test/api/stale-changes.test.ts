import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { dollars, narrowTerms, setTerms } from '../support/invitations';
import { outcome } from '../support/outcomes';
import { planFields, plansOf, savePlan } from '../support/plans';
import { spanishBank } from '../support/recipients';

const { world, person, member, family } = await startApi();

const replace = (who, { id }, fields) =>
  who.try('PUT', `/v1/recipients/${id}`, { ...fields, confirmation: { pin: who.pin } });

test("a member removed during Review is told so, and pays from neither the family's account nor her own", async () => {
  const maria = await person({ balanceCents: 500_00 });
  const ate = await person({ balanceCents: 7_000_00 });
  const inFamily = await member(maria, { email: ate.email, canSend: true });
  const order = inFamily.order(await inFamily.quote({ sourceCents: 70_00 }));
  await maria.confirm(`/v1/members/${inFamily.memberId}/remove`);

  expect(outcome(await inFamily.try('POST', '/v1/transfers', order))).toBe('membership_ended');
  expect([await maria.balance(), await ate.balance()]).toEqual([500_00, 7_000_00]);
});

test('an amount typed in pesos is not quoted, or planned, as euros', async () => {
  const maria = await person({ balanceCents: 5_000_00 });
  const nanay = await maria.post('/v1/recipients', gcash);
  const send = { recipientId: nanay.id, targetMinor: 1_000_00, targetCurrency: 'PHP' };
  await replace(maria, nanay, spanishBank);

  const quoted = await maria.try('POST', '/v1/quotes', { accountId: maria.accountId, ...send });
  const planned = await savePlan(maria, await planFields(maria, { sends: [send] }));
  expect([outcome(quoted), outcome(planned)]).toEqual(['currency_changed', 'currency_changed']);
});

test("a recipient's stale form does not bring the old number back", async () => {
  const maria = await person();
  const nanay = await maria.post('/v1/recipients', gcash);
  const { version } = nanay;
  const newNumber = { ...gcash, mobile: '0917 555 9999', version };
  await replace(maria, nanay, newNumber);

  const stale = await replace(maria, nanay, { ...gcash, nickname: 'Mama', version });
  expect(outcome(stale)).toBe('changed_elsewhere');
  expect(outcome(await replace(maria, nanay, newNumber))).toBe('ok');
  expect((await maria.get('/v1/recipients')).items).toMatchObject([
    { nickname: 'Nanay', mobile: '+639175559999' },
  ]);
});

test("a member's stale form does not restore her access", async () => {
  const { maria, nanay } = await family({
    monthlyLimitCents: 500_00,
    canSend: true,
    visibility: 'everything',
  });
  const { version } = await nanay.spending();
  await narrowTerms(maria, nanay, { monthlyLimit: dollars(50_00), version });

  const renamed = await setTerms(maria, nanay, {
    nickname: 'Mama',
    monthlyLimit: dollars(500_00),
    canSend: true,
    visibility: 'everything',
    version,
  });
  expect(outcome(renamed)).toBe('changed_elsewhere');
  expect(await nanay.spending()).toMatchObject({
    limitCents: 50_00,
    canSend: false,
    visibility: 'balance',
  });
});

test("a plan's stale form neither undoes a change nor brings back a deleted plan", async () => {
  const maria = await person();
  const fields = await planFields(maria, { id: randomUUID() });
  const { version } = (await savePlan(maria, fields)).body;
  await savePlan(maria, { ...fields, repeat: 'monthly', version });

  const stale = { ...fields, sends: fields.sends.slice(1), version };
  expect(outcome(await savePlan(maria, stale))).toBe('changed_elsewhere');
  await maria.delete(`/v1/plans/${fields.id}`);
  expect(outcome(await savePlan(maria, stale))).toBe('not_found');
  expect(await plansOf(maria)).toEqual([]);
});

test('a quote warns that the last transfer there failed, until the details are corrected', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await world.behave({ payouts: 'refuse' });
  await maria.send({ sourceCents: 20_00 });
  await world.advance(15);

  expect((await maria.quote({ sourceCents: 30_00 })).warnings).toContain('failed_before');
  const corrected = await maria.quote({ sourceCents: 30_00 }, { ...gcash, mobile: '09175559999' });
  expect(corrected.warnings).not.toContain('failed_before');
});
