import {
  accountStatusFor,
  addressLines,
  refuse,
  remainingLimitCents,
  targetMinorFor,
  type PlasticCard,
  type ShippingAddress,
} from '@family/core';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { postTransactions, type PostingWithRows } from '../activity/post-transactions';
import { requireAccess, requireVisible } from '../membership/access';
import { memberById, spendingOf } from '../membership/members';
import { allowanceOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { sessionOf } from '../sign-in/sessions';
import {
  cardById,
  changeCard,
  currentCardOf,
  saveCard,
  showCards,
  type CardRow,
} from './card-rows';
import { insertOrder } from './order-card';

export async function orderPlasticCard(
  { db, clock, settings }: Services,
  actor: Actor,
  { accountId, country, address }: ShippingAddress & { accountId: string },
): Promise<PlasticCard> {
  if (settings.unsupportedCountries.includes(country))
    refuse({ code: 'invalid_input', fields: { country: 'country_unsupported' } });

  const { plastic } = await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const holder = await requireAccess(tx, actor, accountId, 'view_own');
    const now = clock.now();
    const member = await memberById(tx, holder.membershipId, now);
    const cards = spendingOf(member, now);
    if (cards.plastic) {
      const earlier = await currentCardOf(tx, holder.membershipId, 'plastic');
      const isRetry = earlier?.shipTo && isSameAddress(earlier.shipTo, { country, address });
      return isRetry ? cards : refuse('plastic_exists');
    }
    // The issuer has accepted them as a cardholder only once it has made their virtual card.
    if (!cards.card?.last4) refuse('card_not_ready');
    if (accountStatusFor(member) !== 'active') refuse('account_frozen');
    if (member.frozenByOwner) refuse('frozen_by_owner');
    if (member.frozenByDeputy) refuse('frozen_by_deputy');

    const feeCents = settings.plasticCardFeeCents;
    const allowance = allowanceOf(member, now);
    const leftCents = Math.max(remainingLimitCents(allowance), 0);
    if (feeCents > leftCents) refuse({ code: 'monthly_limit', leftCents });
    if (feeCents > Math.max(member.balanceCents, 0))
      refuse({ code: 'insufficient_balance', feeCents });

    const id = await insertOrder(tx, holder, now, { country, address });
    if (feeCents > 0)
      await postTransactions(tx, now, [
        feePosting({ ...holder, id, account }, feeCents, {
          ...allowance,
          local: localRateOf(member),
        }),
      ]);
    return showCards(tx, holder.membershipId, now);
  });
  return plastic ?? refuse('not_found');
}

const isSameAddress = (one: ShippingAddress, other: ShippingAddress) =>
  one.country === other.country &&
  isDeepStrictEqual(addressLines(one.address), addressLines(other.address));

type OrderedCard = Locked<Pick<CardRow, 'id' | 'membershipId' | 'userId' | 'accountId'>>;

/** Charges a plastic card's fee or, with negative cents, returns it. */
const feePosting = (
  { id, membershipId, userId, accountId, account }: OrderedCard,
  cents: number,
  {
    month,
    limitCents,
    local,
  }: { month: string; limitCents: number | null; local?: ReturnType<typeof localRateOf> },
): PostingWithRows => ({
  kind: 'card_fee',
  key: `${cents > 0 ? 'card-fee' : 'card-fee-refund'}:${id}`,
  account,
  rows: [
    {
      id: cents > 0 ? id : undefined,
      ...(local && {
        originalMinor: targetMinorFor(cents, local),
        originalCurrency: local.currency,
      }),
      accountId,
      userId,
      type: 'fee',
      rail: 'card',
      refId: id,
      counterparty: '',
      amountCents: -cents,
      state: 'posted',
    },
  ],
  entries: { fees: cents },
  spend: { membershipId, month, spentCents: cents, limitCents },
});

/** Returns the fee for a card that was never made, unless that has been done. */
export async function refundCardFee(tx: Tx, card: OrderedCard, now: Date): Promise<void> {
  const paid = await tx
    .selectFrom('postings')
    .select(['month', 'spentCents'])
    .where('key', '=', `card-fee:${card.id}`)
    .where(
      sql<boolean>`not exists (select from postings where key = ${`card-fee-refund:${card.id}`})`,
    )
    .executeTakeFirst();
  if (paid?.month && paid.spentCents)
    await postTransactions(tx, now, [
      feePosting(card, -paid.spentCents, { month: paid.month, limitCents: null }),
    ]);
}

function requireOwnPlastic(card: CardRow, actor: Actor): void {
  if (card.userId !== actor.userId || card.kind !== 'plastic') refuse('not_allowed');
}

export async function getMailing({ db }: Services, actor: Actor, { id }: { id: string }) {
  const card = await requireVisible(db, actor, await cardById(db, id).executeTakeFirst());
  requireOwnPlastic(card, actor);
  const { knowsPin } = await sessionOf(db, actor);
  return { to: knowsPin && card.state !== 'cancelled' ? card.shipTo : null };
}

export async function activatePlasticCard(
  services: Services,
  actor: Actor,
  { id, last4 }: { id: string; last4: string },
) {
  await changeCard(services, actor, id, async (tx, card, now) => {
    requireOwnPlastic(card, actor);
    if (card.state === 'cancelled') refuse('card_cancelled');
    if (!card.last4) refuse('card_not_ready');
    if (last4 !== card.last4) refuse({ code: 'invalid_input', fields: { last4: 'last4_wrong' } });
    await saveCard(tx, { ...card, delivery: null, shipTo: null, trackingNumber: null }, now);
  });
}

export async function reportPlasticCardLost(
  services: Services,
  actor: Actor,
  { id }: { id: string },
) {
  await changeCard(services, actor, id, async (tx, card, now) => {
    requireOwnPlastic(card, actor);
    if (card.state === 'cancelled') return;
    await saveCard(tx, { ...card, state: 'cancelled' }, now);
    await notify(tx, {
      about: 'card',
      id,
      userId: card.userId,
      notices: [{ kind: 'plastic_cancelled', at: now }],
    });
  });
}
