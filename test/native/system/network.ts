import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { WebSocket as NodeWebSocket } from 'ws';

export const network = { deliversSocketMessages: true };

/** Answers by URL for every host but our server, so that no test reaches one. */
export const services = new Map();

const unanswered = new Set();

export const requestsUnderWay = () => unanswered.size;

let repliesReleased;

/** Holds back the server's replies, as a slow network would, until the returned function is called. */
export function holdReplies() {
  let release;
  repliesReleased = new Promise((resolve) => {
    release = resolve;
  });
  return release;
}

export function resetNetwork() {
  repliesReleased = undefined;
  network.deliversSocketMessages = true;
  for (const call of unanswered) call.cancel();
}

function askService(url, body) {
  if (!services.has(url)) throw new Error(`Nothing stands in for ${url}`);
  const answer = services.get(url)(JSON.parse(Buffer.from(body).toString()));
  return { status: 200, headers: [], body: Buffer.from(JSON.stringify(answer)) };
}

// Only the native half of expo/fetch is replaced, so calls pass through its JavaScript as on a phone.

class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return this.received.headers;
  }
  get status() {
    return this.received.status;
  }
  async text() {
    return this.received.body.toString();
  }
  async arrayBuffer() {
    return Uint8Array.from(this.received.body).buffer;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    if (!url.startsWith(`${process.env.TEST_API_URL}/`)) {
      this.response.received = askService(url, body);
      return;
    }
    this.outgoing = request(url, { method, headers: Object.fromEntries(headers), agent: false });
    unanswered.add(this);
    try {
      const [reply] = await once(this.outgoing.end(body), 'response');
      this.response.received = {
        status: reply.statusCode,
        headers: Object.entries(reply.headers),
        body: await buffer(reply),
      };
      await repliesReleased;
    } finally {
      unanswered.delete(this);
    }
  }

  cancel() {
    this.outgoing?.destroy();
  }
}

class WebSocket extends NodeWebSocket {
  emit(event, ...details) {
    // Node throws an error that nobody listens for. A phone's socket only goes on to close.
    if (event === 'error' && this.listenerCount(event) === 0) return false;
    if (event === 'message' && !network.deliversSocketMessages) return false;
    return super.emit(event, ...details);
  }
}

// jest-expo's own gives no subscription to remove. An empty one inherits a working emitter.
globalThis.expo.modules.ExpoNetwork = {};
globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
// React Native's Request is whatwg-fetch's, which unlike Node's has no `body` to read.
// It is loaded last because it reads `fetch`, which binds that to its native module.
const { Headers, Request, Response } = require('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response, WebSocket });
