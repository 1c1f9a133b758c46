import { dollars, setTerms } from './invitations';

export const makeDeputy = (owner, member, changes?) =>
  setTerms(owner, member, {
    nickname: 'Jose',
    monthlyLimit: dollars(2_000_00),
    visibility: 'everything',
    isDeputy: true,
    ...changes,
  });

export const HOSPITAL = 'Lipa Hospital';

/** A bill is declined for the member's limit. Returns the request that the owner sees. */
export async function declinedBill(owner, member, cents) {
  await member.buy(cents, { merchant: HOSPITAL });
  return (await owner.limitRequests()).find(
    ({ userId, kind }) => userId === member.userId && kind === 'decline',
  );
}

export const cover = (who, { id }) => who.confirm(`/v1/limit-requests/${id}/cover`);

export const link = (owner, { memberId }, recipientId, maySend = false) =>
  owner.try('PUT', `/v1/members/${memberId}/recipient`, {
    recipientId,
    maySend,
    confirmation: { pin: owner.pin },
  });
