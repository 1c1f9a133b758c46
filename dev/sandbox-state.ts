import { SAMPLE_PIN } from './people';
import { SAMPLE_EMAIL } from './sample-account';
import type { World } from './world';

const SHOWN = 4;

/** What the sandbox page shows of the outside world. */
export async function readSandboxState({
  services: { db },
  outside: { store, clock, behaviour },
}: World) {
  return {
    now: clock.now().toISOString(),
    behaviour,
    sample: { email: SAMPLE_EMAIL, pin: SAMPLE_PIN },
    /** Whoever signed in last comes first. */
    people: await db
      .selectFrom('users')
      .leftJoin('accounts', 'accounts.ownerId', 'users.id')
      .select(['users.id', 'email', 'kycState', 'accounts.id as accountId'])
      .orderBy(
        (eb) =>
          eb
            .selectFrom('sessions')
            .select((own) => own.fn.max('createdAt').as('at'))
            .whereRef('userId', '=', 'users.id'),
        (order) => order.desc().nullsLast(),
      )
      .limit(20)
      .execute(),
    mail: await store
      .selectFrom('outside.mail')
      .selectAll()
      .orderBy('id', 'desc')
      .limit(SHOWN)
      .execute(),
    deposits: await store
      .selectFrom('outside.deposits')
      .select('event')
      .orderBy('seq', 'desc')
      .limit(SHOWN)
      .execute(),
    payouts: await store
      .selectFrom('outside.payouts')
      .select(['transferId', 'paidTo', 'currency', 'amountMinor', 'state'])
      .orderBy('seq', 'desc')
      .limit(SHOWN)
      .execute(),
  };
}

export type SandboxState = Awaited<ReturnType<typeof readSandboxState>>;
