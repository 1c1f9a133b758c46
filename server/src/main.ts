import { readFile } from 'node:fs/promises';
import { createServer } from './create-server';
import { createLog } from './platform/log';
import { OperatorMistake } from './platform/operator-mistake';
import { BadSettings, readEnvironment, type Environment } from './production/environment';
import { createMonitor } from './production/metrics';
import { requireHttps } from './production/require-https';
import { serveAppLinks } from './production/serve-app-links';
import { serveWebApp } from './production/serve-web-app';
import { serverOptionsFrom } from './production/server-options';
import { warmUp } from './warm-up';

// The production server: `npm start`.

const log = createLog('info');

async function start(env: Environment) {
  const tls =
    env.TLS_CERT_FILE && env.TLS_KEY_FILE
      ? { cert: await readFile(env.TLS_CERT_FILE), key: await readFile(env.TLS_KEY_FILE) }
      : undefined;
  const { http, services, scheduler } = await createServer({ ...serverOptionsFrom(env, log), tls });
  const monitor = createMonitor(http, services);
  requireHttps(http);
  serveAppLinks(http, env);
  await serveWebApp(http);
  await warmUp(services.clock.now());

  const monitorUrl = await monitor.listen({ host: env.METRICS_HOST, port: env.METRICS_PORT });
  const url = await http.listen({ host: env.HOST, port: env.PORT });
  scheduler.start();
  log.info({ url, monitorUrl }, 'Ready');

  async function stop() {
    log.info('Finishing what is under way');
    await http.close();
    await monitor.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}

try {
  await start(readEnvironment(process.env));
} catch (error) {
  // No request has been served yet, so the error holds no personal data and can be printed in full.
  console.error(
    error instanceof BadSettings || error instanceof OperatorMistake ? error.message : error,
  );
  process.exit(1);
}
