import type { Ports } from '@family/server';
import type { Logger } from 'pino';
import { normalBehaviour } from './behaviour';
import { movableClock } from './clock';
import { mailStandIn } from './mail';
import { paymentsStandIn } from './payments';
import { pushStandIn } from './push';
import { ratesStandIn } from './rates';
import { openStore } from './store';
import { verificationStandIn } from './verification';

/** Opens a stand-in for each port. `outside` is their shared state, which is kept in the database. */
export async function openStandIns(databaseUrl: string, log: Logger, time: () => number) {
  const store = await openStore(databaseUrl, log);
  const clock = await movableClock(store, time);
  const saved = await store
    .selectFrom('outside.world')
    .select('behaviour')
    .executeTakeFirstOrThrow();
  const outside = { store, clock, behaviour: { ...normalBehaviour, ...saved.behaviour } };

  const standIns: Ports = {
    clock,
    mail: mailStandIn(outside),
    payments: paymentsStandIn(outside),
    push: pushStandIn(outside),
    rates: ratesStandIn(outside),
    verification: verificationStandIn(outside),
  };
  return { outside, standIns };
}
