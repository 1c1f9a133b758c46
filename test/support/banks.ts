import { randomUUID } from 'node:crypto';
import { SAMPLE_PIN } from '@family/dev';
import { proofCodeOf } from '@family/server';

export const ownBank = {
  name: 'Chase',
  routingNumber: '021000021',
  accountNumber: '000123456789',
  accountType: 'checking',
};

export const banksOf = (who) => who.get(`/v1/accounts/${who.accountId}/banks`);

export const linkBank = (who, changes?) =>
  who.try('POST', `/v1/accounts/${who.accountId}/banks`, {
    ...ownBank,
    ...changes,
    confirmation: { pin: SAMPLE_PIN },
  });

/** The code in the newest $1.00 payment, which the stand-in's bank reports by email. */
export async function codeAtBank(who) {
  const mails = await who.get(
    `/dev/mail?to=${encodeURIComponent((await who.get('/v1/me')).email)}`,
  );
  return mails.find(({ subject }) => subject.startsWith('Your bank:')).subject.slice(-6);
}

export async function provedBank(world, who, changes?) {
  const {
    body: { id },
  } = await linkBank(who, changes);
  return who.post(`/v1/banks/${id}/proof`, { code: proofCodeOf(world.services, id) });
}

export const addMoney = (who, { id: bankId }, amountCents, id = randomUUID()) =>
  who.try('POST', '/v1/bank-debits', {
    id,
    bankId,
    amountCents,
    confirmation: { pin: SAMPLE_PIN },
  });
