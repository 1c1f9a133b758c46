import { createWorld, serveDevRoutes } from '@family/dev';
import { createLog } from '@family/server';
import { once } from 'node:events';

// One server, in a process that the test may kill. It starts when it is told to.

/** So that a send is dispatched after a second, and a dead server's claim lapses after six. */
const PACE = 10;
/** Far from the 1st, so that no reward is paid. */
const START = Date.parse('2027-03-02T12:00:00Z');

const [databaseUrl, startedAt] = process.argv.slice(2);

function mayTimeOut() {
  if (Math.random() < 0.1) throw new DOMException('The partner did not answer', 'TimeoutError');
}

/** A cut connection explains many errors, but not a broken constraint or a deadlock. */
function dieOfAnyRace(line) {
  if (!/"code":"(23\d{3}|40P01)"/.test(line)) return;
  console.error(line);
  process.exit(1);
}

process.once('disconnect', () => process.exit());
process.send('loaded');
await once(process, 'message');

const world = await createWorld({
  databaseUrl,
  log: createLog('warn', { write: dieOfAnyRace }),
  time: () => START + (Date.now() - Number(startedAt)) * PACE,
  settings: { jobLeaseMs: 5_000, holdFromCents: 1_000_000_00 },
  ports: ({ payments }) => ({
    payments: {
      ...payments,
      async createPayout(...request) {
        mayTimeOut();
        const status = await payments.createPayout(...request);
        mayTimeOut();
        return status;
      },
    },
  }),
});
serveDevRoutes(world);
process.send(await world.http.listen({ host: '127.0.0.1', port: 0 }));
