import { addDays } from 'date-fns';
import { sql, type NotNull } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import { runDaily } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { backOff, forEachDue } from '../../platform/due-work';
import type { CardStatus } from '../../ports/card-issuer';
import { isRefusedForGood } from '../../ports/partner-error';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { cardById, saveCard, type CardRow } from './card-rows';
import { refundCardFee } from './plastic-card';

/** The issuer refuses cards while it reviews their holder, so a refusal is final only after this long. */
const REVIEW_DAYS = 3;

/** A card is renewed this long before it expires, which leaves time for the post. */
const RENEWAL_DAYS = 45;

const lastDayToRenew = (now: Date) => dayOf(addDays(now, RENEWAL_DAYS), 'UTC');

export const scheduleRenewalsIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'card_renewals', now }, () =>
    services.db
      .updateTable('cards')
      .set({ dueAt: now })
      .where('state', '<>', sql.lit('cancelled'))
      .where('expiresOn', '<=', lastDayToRenew(now))
      .where('dueAt', 'is', null)
      .execute(),
  );

/** Creates newly ordered cards at the issuer, sends it each change of state, and renews those that will expire. */
export const syncDueCards = (services: Services) =>
  forEachDue(services, 'cards', async (id) => {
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

/** Cancels an order that will not be filled, and tells the person if they still expect it. */
function giveUp({ db, clock }: Services, card: CardRow) {
  const { id, userId, accountId, state } = card;
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await refundCardFee(tx, { ...card, account: await lockAccount(tx, accountId) }, clock.now());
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
  const { clock, payments, timeLimit } = services;
  const { partnerCardId, state, delivery } = card;
  if (!partnerCardId)
    return state === 'cancelled' && card.shipTo && card.attempts === 0
      ? giveUp(services, card)
      : issue(services, card);

  // Any other state would activate plastic that is still in the post. Our own decisions cover a freeze meanwhile.
  if (state === 'cancelled' || (state !== 'ordered' && !delivery))
    await payments.setCardState(partnerCardId, state, timeLimit());

  let status =
    state === 'cancelled' ? undefined : await payments.getCard(partnerCardId, timeLimit());
  if (status?.expiresOn && status.expiresOn <= lastDayToRenew(clock.now()) && state !== 'ordered')
    status = await renew(services, card, partnerCardId);
  return recordStatus(services, card, status);
}

async function renew({ db, payments, timeLimit }: Services, card: CardRow, partnerCardId: string) {
  // The issuer's state cannot change again until the new plastic is activated, even if this call's reply is lost.
  if (card.kind === 'plastic' && !card.delivery) {
    await payments.setCardState(partnerCardId, 'active', timeLimit());
    await db
      .updateTable('cards')
      .set({ delivery: 'being_made' })
      .where('id', '=', card.id)
      .execute();
  }
  return payments.renewCard(partnerCardId, (await readHolder(db, card)).home, timeLimit());
}

function recordStatus({ db, clock }: Services, synced: CardRow, status?: CardStatus) {
  const { id, userId, accountId, kind } = synced;
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    const card = await cardById(tx, id).executeTakeFirstOrThrow();
    const at = clock.now();
    const renewBy = lastDayToRenew(at);
    const isRenewed =
      card.expiresOn !== null && card.expiresOn <= renewBy && (status?.expiresOn ?? '') > renewBy;
    const hasChangedSince = card.state !== synced.state || card.delivery !== synced.delivery;
    await tx
      .updateTable('cards')
      .set({
        ...status,

        attempts: 0,
        dueAt: hasChangedSince ? at : null,
      })
      .where('id', '=', id)
      .execute();

    const notices: Notice[] = [];
    if (isRenewed)
      notices.push({ kind: kind === 'plastic' ? 'plastic_renewed' : 'card_renewed', at });
    if (status?.pinState === 'blocked' && card.pinState !== 'blocked')
      notices.push({ kind: 'card_pin_blocked', at });
    if (isRenewed || (status && status.pinState !== card.pinState))
      await notify(tx, { about: 'card', id, userId, accountId, notices });
  });
}

async function readHolder(db: Database, { userId }: CardRow) {
  const { cardHolderId, application, country, address } = await db
    .selectFrom('users')
    .select(['cardHolderId', 'application', 'country', 'address'])
    .where('id', '=', userId)
    .$narrowType<Record<'cardHolderId' | 'application' | 'country' | 'address', NotNull>>()
    .executeTakeFirstOrThrow();
  return { cardHolderId, home: { ...application, country, address } };
}

async function issue({ db, clock, payments, timeLimit }: Services, card: CardRow) {
  const { id, accountId } = card;
  const { cardHolderId, home } = await readHolder(db, card);
  const shipTo = card.shipTo ? { ...home, ...card.shipTo } : undefined;
  const issued = await payments.createCard({ cardHolderId, cardId: id, shipTo }, timeLimit());
  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const latest = { ...(await cardById(tx, id).executeTakeFirstOrThrow()), account };
    if (latest.state === 'cancelled') await refundCardFee(tx, latest, clock.now());
    await saveCard(tx, { ...latest, ...issued, pinState: 'unset' }, clock.now());
  });
}
