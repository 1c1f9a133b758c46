import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { bbva, spanishBank } from './recipients';

/** For polling what happens in real time, on a machine that may be busy. */
export const patiently = { timeout: 45_000, interval: 20 };

/** Opens the WebSocket and says `greeting`. It closes when the test ends. */
export async function openSocket(url, greeting) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/v1/live`, {
    // Masking megabytes could outlast the five seconds that a greeting is given.
    generateMask: (mask) => void mask.fill(0),
  });
  const heard = [];
  socket.on('message', (data) => {
    const message = JSON.parse(new TextDecoder().decode(data));
    if (message.about !== 'heartbeat') heard.push(message);
  });
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(greeting);

  return {
    heard,
    closeCode,
    subjects: () => heard.map(({ about }) => about),
    hears: (message) =>
      expect.poll(() => heard, patiently).toContainEqual(expect.objectContaining(message)),
  };
}

export async function listenAs(url, { token }) {
  const socket = await openSocket(url, JSON.stringify({ token }));
  await socket.hears({ about: 'ready' });
  return socket;
}

/** Makes a change and waits to hear of it, by when anything earlier would have come too. */
export async function catchUp(who, socket, recipient = bbva) {
  const { id } = await who.post('/v1/recipients', recipient);
  await socket.hears({ about: 'recipient', id });
}

/** News comes some time after its reply. A test that lists all it hears first lets its set-up's pass. */
export const letNewsPass = async (url, who) => catchUp(who, await listenAs(url, who), spanishBank);
