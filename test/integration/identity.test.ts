import { expect, test } from 'vitest';
import { BLURRED_PHOTO } from '../partners/grid/fake/verifications';
import { confirmation } from '../partners/grid/people';
import { invitation } from '../support/invitations';
import { startSystem } from './system';

const { grid, applicant, approve, personWith, orderCard, subjectsTo } = await startSystem();

const APPROVED = 'Your account is ready';
const REJECTED = "We couldn't confirm your identity";

test('an applicant is pending until Grid approves, and is then mailed and can have a card', async () => {
  const maria = await applicant();
  const { body: pending } = await maria.submit();
  expect(pending.kycState).toBe('pending');
  expect(await subjectsTo(maria)).not.toContain(APPROVED);

  await grid.approveIdentity(maria.userId);
  expect(await maria.me()).toMatchObject({ kycState: 'approved' });
  // Grid announces a verdict in two webhooks.
  expect((await subjectsTo(maria)).filter((subject) => subject === APPROVED)).toHaveLength(1);
  const card = await orderCard({ ...maria, accountId: pending.accounts[0].id });
  expect(card.atLithic.state).toBe('OPEN');
});

test.each([
  ['at upload', (who) => who.submit({ selfie: BLURRED_PHOTO })],
  [
    'after review',
    async (who) => {
      await who.submit();
      await grid.askForMore(who.userId, [
        { type: 'INVALID_DOCUMENT', acceptedDocumentTypes: ['SELFIE'] },
      ]);
    },
  ],
])(
  'a selfie rejected %s is given as the reason, and a second try is approved',
  async (_when, reject) => {
    const maria = await applicant();
    await reject(maria);
    expect(await maria.me()).toMatchObject({
      kycState: 'rejected',
      kycRejection: 'selfie_mismatch',
      kycNeeds: ['selfie'],
    });
    expect(await subjectsTo(maria)).toContain(REJECTED);

    expect((await maria.submit()).body).toMatchObject({ kycState: 'pending', kycRejection: null });
    await grid.approveIdentity(maria.userId);
    expect(await maria.me()).toMatchObject({ kycState: 'approved', accounts: [{ role: 'owner' }] });
    expect(await subjectsTo(maria)).toContain(APPROVED);
  },
);

test("an owner's rejection after approval stops every card on the account, until Grid approves again", async () => {
  const maria = await personWith(100_00);
  const invited = await applicant();
  const { id } = await maria.post(`/v1/accounts/${maria.accountId}/members`, {
    ...invitation({ email: invited.email }),
    confirmation,
  });
  await invited.post(`/v1/invitations/${id}/accept`, { timeZone: 'Asia/Manila' });
  const nanay = await approve(invited);
  const [ownersCard, membersCard] = [await orderCard(maria), await orderCard(nanay)];
  expect(await membersCard.swipe(10_00)).toMatchObject({ answer: 'APPROVED' });

  await grid.rejectIdentity(maria.userId, 'APPLICANT_SANCTIONED');
  expect(await membersCard.swipe(10_00)).toMatchObject({ answer: 'CARD_PAUSED' });
  expect(await ownersCard.swipe(10_00)).toMatchObject({ answer: 'CARD_PAUSED' });
  expect(await maria.me()).toMatchObject({
    kycState: 'rejected',
    kycRejection: 'refused',
    frozenCents: 90_00,
  });
  expect(await subjectsTo(maria)).toContain(REJECTED);
  expect(await subjectsTo(nanay)).toContain('Your account is frozen');

  await grid.approveIdentity(maria.userId);
  expect(await membersCard.swipe(10_00)).toMatchObject({ answer: 'APPROVED' });
  expect(await maria.balance()).toBe(80_00);
});
