import {
  destinationKey,
  namesDiffer,
  refuse,
  type RecipientCheck,
  type RecipientDetails,
  type SavedRecipientCheck,
} from '@family/core';
import { addDays } from 'date-fns';
import { isDeepStrictEqual } from 'node:util';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import { cleanPartnerText } from '../../platform/partner-text';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { findRecipient, type SavedRecipient } from './saved-recipients';

/** Accounts are closed and renamed, so an answer is not kept for ever. */
const DAYS_KEPT = 30;

const subjectOf = (recipient: RecipientDetails) =>
  versionOf([recipient.name, destinationKey(recipient)]);

/** Identifies one answer about one name and account, so that only what was shown can be accepted. */
export const checkIdOf = ({
  subject,
  nameCheck,
  nameAtBank,
}: Omit<SavedRecipientCheck, 'accepted'>) => versionOf([subject, nameCheck, nameAtBank]);

/** The saved check of a recipient, if it is finished, recent, and about their current details. */
export function currentCheckOf(recipient: SavedRecipient, now: Date): SavedRecipientCheck | null {
  const { lastCheck: check } = recipient;
  const isCurrent =
    check?.subject === subjectOf(recipient) &&
    check.nameCheck !== 'pending' &&
    now < addDays(check.checkedAt, DAYS_KEPT);
  return isCurrent ? check : null;
}

export const wasEverChecked = (recipient: SavedRecipient) =>
  recipient.lastCheck?.subject === subjectOf(recipient);

/** Saves the partner's answer. It stays accepted if it is the same as the one that the sender accepted. */
export async function saveCheck(
  db: Database,
  recipient: SavedRecipient,
  answer: RecipientCheck,
  now: Date,
): Promise<SavedRecipientCheck> {
  const { lastCheck: last } = recipient;
  const check = {
    ...answer,
    nameAtBank:
      namesDiffer(answer) && answer.nameAtBank ? cleanPartnerText(answer.nameAtBank) : undefined,
    subject: subjectOf(recipient),
    checkedAt: now.toISOString(),
  };
  const lastCheck = {
    ...check,
    accepted: last?.accepted === true && checkIdOf(last) === checkIdOf(check),
  };
  await db.transaction().execute(async (tx) => {
    const { id } = recipient;
    const stored = await tx
      .selectFrom('recipients')
      .select('lastCheck')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    // Another request may have saved or accepted a check since this one read the recipient.
    if (isDeepStrictEqual(stored.lastCheck, last))
      await tx.updateTable('recipients').set({ lastCheck }).where('id', '=', id).execute();
  });
  return lastCheck;
}

export function acceptName(
  { db }: Services,
  actor: Actor,
  { id, checkId }: { id: string; checkId: string },
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    const recipient = await findRecipient(tx, actor, id);
    const { lastCheck: check } = recipient;
    if (!check || !wasEverChecked(recipient) || checkIdOf(check) !== checkId)
      refuse('recipient_changed');
    await tx
      .updateTable('recipients')
      .set({ lastCheck: { ...check, accepted: true } })
      .where('id', '=', id)
      .execute();
  });
}
