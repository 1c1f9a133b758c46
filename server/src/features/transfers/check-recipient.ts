import { namesDiffer, refuseAs, type Refusal, type SavedRecipientCheck } from '@family/core';
import { meaningOf, refuseForPartner } from '../../ports/partner-error';
import type { Services } from '../../services';
import { ownerOf } from '../membership/members';
import { checkIdOf, currentCheckOf, saveCheck, wasEverChecked } from '../recipients/name-checks';
import type { SavedRecipient } from '../recipients/saved-recipients';
import { limitRate } from '../sign-in/limit-rate';

const unchecked = {
  nameCheck: 'none',
  nameAtBank: undefined,
  takesInstant: true,
  accepted: false,
} as const;

/** What the partner knows about a recipient's account, and any reason why it cannot be paid now. */
export async function checkRecipient(
  services: Services,
  recipient: SavedRecipient,
  { accountId, sourceCents }: { accountId: string; sourceCents: number },
) {
  const { clock, payments, timeLimit } = services;
  const obstacle = await payments
    .findObstacle(recipient, sourceCents, timeLimit())
    .catch(refuseAs('rates_unavailable'));
  if (obstacle) return { ...unchecked, obstacle };

  const check =
    currentCheckOf(recipient, clock.now()) ?? (await askPartner(services, recipient, accountId));
  return 'code' in check
    ? { ...unchecked, obstacle: check }
    : { ...check, obstacle: nameObstacleOf(recipient.id, check) };
}

async function askPartner(
  services: Services,
  recipient: SavedRecipient,
  accountId: string,
): Promise<SavedRecipientCheck | Refusal> {
  const { db, clock, payments, timeLimit } = services;
  if (!wasEverChecked(recipient)) await limitRate(services, 'nameChecksPerUser', recipient.ownerId);
  const { customerId } = await ownerOf(db, accountId);
  return payments.checkRecipient(customerId, recipient, timeLimit()).then(
    (answer) => saveCheck(db, recipient, answer, clock.now()),
    (error: unknown) => meaningOf(error).refusal ?? refuseForPartner('partner_unavailable')(error),
  );
}

function nameObstacleOf(recipientId: string, check: SavedRecipientCheck): Refusal | null {
  if (check.nameCheck === 'pending') return { code: 'name_check_pending' };
  if (!namesDiffer(check) || check.accepted) return null;
  return {
    code: 'name_unconfirmed',
    recipientId,
    checkId: checkIdOf(check),
    nameAtBank: check.nameAtBank ?? null,
  };
}
