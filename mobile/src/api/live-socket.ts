import { field, HEARTBEAT_SECONDS, LIVE_PATH, SESSION_EXPIRED_CLOSE } from '@family/core';

const SILENCE_LIMIT_MS = (HEARTBEAT_SECONDS + 10) * 1_000;
const LONGEST_WAIT_MS = 30_000;

const message = field.group({ about: field.text().required() }).json();

interface Listener {
  onNews: (about: string) => void;
  onLost: () => void;
  onSessionExpired: () => void;
}

/** Keeps a socket open until the returned function is called. */
export function keepSocketOpen(apiUrl: string, token: string, listener: Listener): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function after(ms: number, act: () => void) {
    clearTimeout(timer);
    timer = setTimeout(act, ms);
  }

  function close() {
    clearTimeout(timer);
    const old = socket;
    socket = undefined;
    old?.close();
  }

  function lost() {
    close();
    listener.onLost();
    // Back off with jitter, so that phones do not all reconnect at once after a restart.
    after(Math.min(1_000 * 2 ** failures++, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2), open);
  }

  function open() {
    const own = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket = own;
    after(SILENCE_LIMIT_MS, lost);
    own.addEventListener('open', () => own.send(JSON.stringify({ token })));
    own.addEventListener('message', ({ data }) => {
      if (socket !== own) return;
      failures = 0;
      after(SILENCE_LIMIT_MS, lost);
      const { about } = message.cast(data);
      if (about !== 'heartbeat') listener.onNews(about);
    });
    own.addEventListener('close', ({ code }) => {
      if (socket !== own) return;
      if (code === SESSION_EXPIRED_CLOSE) listener.onSessionExpired();
      else lost();
    });
  }

  open();
  return close;
}
