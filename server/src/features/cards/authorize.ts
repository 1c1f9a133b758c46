import { sql } from 'kysely';
import { post } from '../../ledger/post';
import type { AuthorizationRequest } from '../../ports/partner-events';
import type { Services } from '../../services';
import { raiseLimitRequests } from '../membership/raise-limit-requests';
import { notify } from '../notifications/notify';
import { decideInTurn, type Decision } from './decide-in-turn';
import { savePurchases } from './purchases';
import { lockFreeAccounts, readCardPositions } from './read-card-positions';

/**
 * Decides a list of requests in one transaction, and answers in their order. One whose account is
 * locked elsewhere is `busy`, to be asked again, so that it never holds up the others.
 */
export function authorize(
  { db, clock }: Services,
  requests: AuthorizationRequest[],
): Promise<(Decision | 'busy')[]> {
  return db.transaction().execute(async (tx) => {
    const locked = await lockFreeAccounts(tx, requests);
    const now = clock.now();
    const read = await readCardPositions(tx, requests, now);

    const cards = new Map(read.cards.map((card) => [card.partnerCardId, card]));
    const { decide, writes } = decideInTurn(read, now);
    const answers = requests.map((request): Decision | 'busy' => {
      const card = cards.get(request.cardId);
      if (!card) return { reason: 'frozen' };
      return locked.has(card.accountId) ? decide(request, card) : 'busy';
    });
    if (writes.authorizations.length === 0) return answers;

    await sql`
      with saved as (${savePurchases([...writes.purchases.values()])})
      insert into authorizations (partner_purchase_id, request_id, amount_cents, decline_reason)
      select * from json_to_recordset(${JSON.stringify(writes.authorizations)}) as (
        "partnerPurchaseId" text, "requestId" text, "amountCents" bigint, "declineReason" decline_reason
      )`.execute(tx);
    await post(tx, now, writes.postings, writes.declinedRows);
    await raiseLimitRequests(tx, writes.limitRequests);
    await notify(tx, ...writes.changes);
    return answers;
  });
}
