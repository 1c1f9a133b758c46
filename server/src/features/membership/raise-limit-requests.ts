import { sql, type Insertable } from 'kysely';
import type { LimitRequests } from '../../platform/tables';

export type NewLimitRequest = Omit<Insertable<LimitRequests>, 'id' | 'state'>;

/**
 * Upserts limit requests. A member has one open request for each merchant or stated reason. The id
 * changes with each update, so an owner cannot grant an amount that they have not seen.
 */
export function raiseLimitRequests(requests: NewLimitRequest[]) {
  const latest = new Map(
    requests.map((request) => [request.membershipId + request.kind + request.reason, request]),
  );
  return sql`
    insert into limit_requests (
      id, state, membership_id, kind, month, amount_cents, original_minor, original_currency, reason, updated_at
    )
    select gen_random_uuid(), 'open', * from json_to_recordset(${JSON.stringify([...latest.values()])}) as (
      "membershipId" uuid, kind limit_request_kind, month text, "amountCents" bigint,
      "originalMinor" bigint, "originalCurrency" text, reason text, "updatedAt" timestamptz
    )
    on conflict (membership_id, kind, reason) where state = 'open' do update set
      id = excluded.id, month = excluded.month, amount_cents = excluded.amount_cents,
      original_minor = excluded.original_minor, original_currency = excluded.original_currency,
      reason = excluded.reason, updated_at = excluded.updated_at`;
}
