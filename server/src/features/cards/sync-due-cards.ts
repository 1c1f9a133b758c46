import { addDays } from 'date-fns';
import { sql, type NotNull } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import { backOff, forEachDue } from '../../platform/due-work';
import { isRefusedForGood } from '../../ports/partner-error';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { cardById, saveCard, type CardRow } from './card-rows';

/** The issuer refuses cards while it reviews their holder, so a refusal is final only after this long. */
const REVIEW_DAYS = 3;

/** Creates newly ordered cards at the issuer, and sends it each change of state. */
export const syncDueCards = (services: Services, now: Date) =>
  forEachDue(services, { table: 'cards', now }, async (id) => {
    const { db, clock, log } = services;
    const card = await cardById(db, id).executeTakeFirstOrThrow();
    try {
      await sync(services, card);
    } catch (error) {
      log.warn({ err: error, cardId: id }, 'No answer about a card');
      if (
        isRefusedForGood(error) &&
        clock.now() > addDays(card.createdAt, REVIEW_DAYS) &&
        !card.partnerCardId
      )
        return giveUp(services, card);
      const attempts = card.attempts + 1;
      await db
        .updateTable('cards')
        .set({ attempts, dueAt: backOff(clock.now(), attempts) })
        .where('id', '=', id)
        .execute();
    }
  });

/** Cancels an order that the issuer will not fill, and tells the person. */
function giveUp({ db, clock }: Services, { id, userId, accountId, state }: CardRow) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await lockAccount(tx, accountId);
    // If the issuer has never given them a card, their next order registers them afresh.
    const issued = tx
      .selectFrom('memberships')
      .innerJoin('cards', 'membershipId', 'memberships.id')
      .select('cards.id')
      .where('memberships.userId', '=', userId)
      .where('partnerCardId', 'is not', null);
    await tx
      .updateTable('users')
      .set({ cardHolderId: null })
      .where('id', '=', userId)
      .where((eb) => eb.not(eb.exists(issued)))
      .execute();
    await tx
      .updateTable('cards')
      .set({ state: 'cancelled', dueAt: null })
      .where('id', '=', id)
      .execute();
    const notices: Notice[] =
      state === 'ordered' ? [{ kind: 'card_not_issued', at: clock.now() }] : [];
    await notify(tx, { about: 'card', id, userId, accountId, notices });
  });
}

async function sync(services: Services, card: CardRow): Promise<void> {
  const { db, clock, payments, timeLimit } = services;
  if (!card.partnerCardId || card.state === 'ordered') return issue(services, card);

  await payments.setCardState(card.partnerCardId, card.state, timeLimit());
  await db
    .updateTable('cards')
    // The card is synced again if it changed during the call.
    .set({
      attempts: 0,
      dueAt: sql`case when state <> ${card.state} then ${clock.now()}::timestamptz end`,
    })
    .where('id', '=', card.id)
    .execute();
}

async function issue(
  { db, clock, payments, timeLimit }: Services,
  { id, userId, accountId }: CardRow,
) {
  const { cardHolderId } = await db
    .selectFrom('users')
    .select('cardHolderId')
    .where('id', '=', userId)
    .$narrowType<{ cardHolderId: NotNull }>()
    .executeTakeFirstOrThrow();
  const issued = await payments.createCard({ cardHolderId, cardId: id }, timeLimit());

  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    await saveCard(
      tx,
      { ...(await cardById(tx, id).executeTakeFirstOrThrow()), ...issued, account },
      clock.now(),
    );
  });
}
