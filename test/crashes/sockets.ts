import { WebSocket } from 'ws';
import { caller } from '../support/callers';
import { cutConnections } from '../support/cut-connections';
import { bbva } from '../support/recipients';
import { untilAnswered, untilNone } from './calls';

/** What a socket has heard so far. It ends with its server. */
function listen(url, token) {
  const heard = [];
  const socket = new WebSocket(`${url.replace('http', 'ws')}/v1/live`);
  socket.on('open', () => socket.send(JSON.stringify({ token })));
  socket.on('message', (data) => heard.push(JSON.parse(new TextDecoder().decode(data))));
  socket.on('error', () => {});
  return heard;
}

/** A socket on each server outlives a cut, is told to catch up, and then hears of changes again. */
export async function checkSocketsResume(trial, { token }) {
  const sockets = trial.servers.map(({ url }) => listen(url, token));
  const allHear = (about, id?) =>
    untilNone(trial, () =>
      sockets
        .filter((heard) => !heard.some((message) => message.about === about && message.id === id))
        .map(() => `A socket never heard "${about}"`),
    );

  await allHear('ready');
  for (const heard of sockets) heard.length = 0;
  await cutConnections(trial.db);
  await allHear('ready');

  const saved = await untilAnswered(trial, (url) =>
    caller(url, token).try('POST', '/v1/recipients', bbva),
  );
  await allHear('recipient', saved.body.id);
}
