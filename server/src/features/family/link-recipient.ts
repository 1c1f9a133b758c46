import { refuse } from '@family/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { activeMembers } from '../membership/access';
import { withManagedMember, type MemberRow } from '../membership/members';
import { notify } from '../notifications/notify';
import { copyRecipient, discardCopy } from '../recipients/copies';
import { findRecipient } from '../recipients/saved-recipients';

export const linkRecipient = (
  services: Services,
  actor: Actor,
  { id, recipientId, maySend }: { id: string; recipientId: string; maySend: boolean },
) =>
  withManagedMember(services, actor, id, async (tx, member, now) => {
    const { userId, accountId } = member;
    if (!userId || member.role === 'owner') refuse('not_allowed');
    const recipient = await findRecipient(tx, actor, recipientId);
    const isLinked = member.currentRecipientId === recipientId;
    if (isLinked && Boolean(member.approvedRecipientId) === maySend) return;

    const other = await activeMembers(tx)
      .where((eb) => eb.and({ accountId, linkedRecipientId: recipientId }))
      .where('memberships.id', '<>', id)
      .where(sql<boolean>`${recipient.name} = any(linked_names)`)
      .executeTakeFirst();
    if (other) refuse('recipient_linked');
    // Recipients are private to whoever saved them, so the member sends to a copy of her own.
    const ownRecipientId = maySend
      ? await copyRecipient(tx, recipient, { ownerId: userId, createdAt: now })
      : null;
    await saveLink(
      tx,
      member,
      {
        linkedRecipientId: recipientId,
        linkedNames: isLinked ? member.linkedNames : [recipient.name],
        linkedRevision: recipient.destinationRevision,
        ownRecipientId,
      },
      now,
    );
  });

export const unlinkRecipient = (services: Services, actor: Actor, { id }: { id: string }) =>
  withManagedMember(services, actor, id, (tx, member, now) =>
    saveLink(
      tx,
      member,
      { linkedRecipientId: null, linkedNames: [], linkedRevision: null, ownRecipientId: null },
      now,
    ),
  );

async function saveLink(
  tx: Tx,
  { id, userId, accountId, ownRecipientId }: MemberRow,
  link: Pick<MemberRow, 'linkedRecipientId' | 'linkedNames' | 'linkedRevision' | 'ownRecipientId'>,
  now: Date,
): Promise<void> {
  if (ownRecipientId) await discardCopy(tx, ownRecipientId, now);
  await tx.updateTable('memberships').set(link).where('id', '=', id).execute();
  if (userId) await notify(tx, { about: 'member', id, userId, accountId });
}
