import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Tx } from '../../platform/database';
import type { LimitRequests } from '../../platform/tables';

export type NewLimitRequest = Omit<Insertable<LimitRequests>, 'id' | 'state'>;

/** Each replaces that member's last of its kind, under a new id, so none is granted unseen. */
export async function raiseLimitRequests(tx: Tx, requests: NewLimitRequest[]): Promise<void> {
  const [first] = requests;
  if (!first) return;
  const latest = new Map(requests.map((request) => [request.membershipId, request]));
  await tx
    .deleteFrom('limitRequests')
    .where('kind', '=', first.kind)
    .where('membershipId', 'in', [...latest.keys()])
    .execute();
  await tx
    .insertInto('limitRequests')
    .values(
      [...latest.values()].map((request) => ({ ...request, id: randomUUID(), state: 'open' })),
    )
    .execute();
}
