const { fork } = require('node:child_process');
const events = require('node:events');
const path = require('node:path');

/** In a process of its own, since Jest would compile the server for a phone. */
module.exports = async function startServer() {
  const child = fork(path.join(__dirname, 'server.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = events.once(child, 'exit');
  const [started] = await Promise.race([events.once(child, 'message'), exited]);
  if (!started?.url) throw new Error('The server did not start');
  process.env.TEST_API_URL = started.url;
  globalThis.testServer = { child, exited };
};
