import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { OPENING_CENTS } from '../../partners/lithic/fake-lithic';
import { openDeployment } from '../../production/deployment';
import { readMail } from '../../support/mail-server';
import { test as base, expect } from './journey';

/** A partner's statement is final, and allows for its clock, only some minutes after a payment. */
const LATER_MS = 10 * 60_000;

const laterClock = `data:text/javascript,${encodeURIComponent(`
  const now = () => RealDate.now() + ${LATER_MS};
  const RealDate = Date;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, target) => Reflect.construct(RealDate, given.length ? given : [now()], target),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });`)}`;

/** The built production server as a process of its own, among the fakes of both partners and a mail server. */
export const test = base.extend({
  async production({ browserName: _anyBrowser }, provide) {
    const deployment = await openDeployment({ migrated: true });
    const { grid, lithic, mail, settings, run } = deployment;
    const server = await deployment.start();

    // The fakes do not trust the server's own certificate, so their webhooks go through this.
    async function forward(request, response) {
      const reply = await server.send('POST', request.url, {
        headers: request.headers,
        body: await buffer(request),
      });
      response.writeHead(reply.status, { 'content-type': 'application/json' }).end(reply.text);
    }
    const relay = createServer((request, response) => void forward(request, response));
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const relayUrl = `http://127.0.0.1:${relay.address().port}`;
    grid.webhooks.postTo(`${relayUrl}/webhooks/verification`);
    lithic.webhooks.sendTo(relayUrl);

    async function operate(args, env?) {
      const { code, output } = await run('ops', args, { ...settings, ...env }).ended;
      expect(code, output).toBe(0);
      return output;
    }
    const act = (...args) => operate([...args, '--reason', 'Launch test']);

    await act('record-capital', '110,000', '--reference', await grid.payInCapital(110_000_00));
    await act(
      'record-issuer-funding',
      '100,000',
      '--reference',
      await grid.payOutCapital(OPENING_CENTS),
    );

    await provide({
      url: server.url,
      grid,
      lithic,
      act,
      /** Newest first. */
      mailTo: (email) =>
        mail
          .filter(({ to }) => to.includes(email))
          .map(readMail)
          .toReversed(),

      /** Reconciles as if ten minutes had passed. Gives the differences, and what is still in transit. */
      async reconcileLater() {
        for (const fake of [grid, lithic]) fake.useClock(() => Date.now() + LATER_MS);
        const differences = await operate(['reconcile', '--reason', 'Launch test'], {
          NODE_OPTIONS: `--import=${laterClock}`,
        });
        return [differences, await operate(['in-transit'])];
      },
    });

    grid.webhooks.postTo(undefined);
    await grid.webhooks.deliver();
    relay.close().closeAllConnections();
    await deployment.close();
    expect([
      ...grid.violations,
      ...lithic.violations,
      ...server.lines.filter((line) => line.includes('"level":50')),
    ]).toEqual([]);
  },

  baseURL: ({ production }, provide) => provide(production.url),
});
