import {
  field,
  HEARTBEAT_SECONDS,
  LIVE_PATH,
  SESSION_EXPIRED_CLOSE,
  type LiveMessage,
} from '@family/core';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { subscribe } from '../../platform/channel';
import type { Services } from '../../services';
import type { Change } from '../notifications/notify';
import { limitAnonymousRequest } from '../sign-in/authenticate-request';
import { authenticate, unexpiredSessionIds } from '../sign-in/sessions';
import { audienceOf } from './audience';

const GREETING_TIME_LIMIT_MS = 5_000;
const CATCH_UP_DELAY_MS = 2_000;
const MAX_SOCKETS_PER_SESSION = 10;
/** A socket that has stopped reading is dropped once this much is waiting for it. */
const MAX_UNREAD_BYTES = 256 * 1024;
const POLICY_CLOSE = 1008;

const greeting = field.group({ token: field.text().required() }).json();

/** Serves the WebSocket. Forwards changes from every server to the sockets that may see them. */
export async function serveLive(http: FastifyInstance, services: Services, databaseUrl: string) {
  const socketsBySession = new Map<string, Set<WebSocket>>();

  function tell(sessionIds: Iterable<string>, message: LiveMessage) {
    const text = JSON.stringify(message);
    for (const id of sessionIds)
      for (const socket of socketsBySession.get(id) ?? []) {
        if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
        else socket.send(text);
      }
  }

  async function admit(socket: WebSocket, message: string) {
    const actor = await authenticate(services, greeting.validateSync(message).token);
    if (!actor) return socket.close(SESSION_EXPIRED_CLOSE);
    if (socket.readyState !== socket.OPEN) return;

    const sockets = socketsBySession.get(actor.sessionId) ?? new Set();
    if (sockets.size >= MAX_SOCKETS_PER_SESSION) return socket.close(POLICY_CLOSE);
    socketsBySession.set(actor.sessionId, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsBySession.delete(actor.sessionId);
    });
    socket.send(JSON.stringify({ about: 'ready' } satisfies LiveMessage));
  }

  async function forward(message: string) {
    if (socketsBySession.size === 0) return;
    const changes: Change[] = JSON.parse(message);
    if (changes.some(({ about }) => about === 'sign_out')) await closeEnded();
    for (const { sessionId, hears } of await audienceOf(services, changes))
      tell([sessionId], hears);
  }

  async function closeEnded() {
    const connected = [...socketsBySession.keys()];
    if (connected.length === 0) return;
    const live = await unexpiredSessionIds(services, connected);
    for (const id of connected.filter((each) => !live.has(each))) {
      for (const socket of socketsBySession.get(id) ?? []) socket.close(SESSION_EXPIRED_CLOSE);
    }
  }

  /** Apps cannot see WebSocket ping frames, so the heartbeat is an ordinary message. */
  async function beat() {
    await closeEnded();
    tell(socketsBySession.keys(), { about: 'heartbeat' });
  }

  const report = (error: unknown) => services.log.error({ err: error }, 'A live update failed');

  let catchingUp: NodeJS.Timeout | undefined;
  /** After a failed delivery, tells every socket to refetch, once per burst of failures. */
  function requestRefetchFromAll(error: unknown) {
    report(error);
    catchingUp ??= setTimeout(() => {
      catchingUp = undefined;
      tell(socketsBySession.keys(), { about: 'ready' });
    }, CATCH_UP_DELAY_MS).unref();
  }

  // A new socket has no session until it sends its token, so it is rate-limited by IP address.
  const onRequest = (request: FastifyRequest) => limitAnonymousRequest(services, request);

  http.get(LIVE_PATH, { websocket: true, onRequest }, (socket) => {
    const silence = setTimeout(() => socket.close(POLICY_CLOSE), GREETING_TIME_LIMIT_MS).unref();
    socket.once('message', (message: Buffer) => {
      clearTimeout(silence);
      admit(socket, message.toString()).catch((error: unknown) => {
        services.log.info({ err: error }, 'Refused a socket');
        socket.close(POLICY_CLOSE);
      });
    });
  });

  const unsubscribe = await subscribe(
    databaseUrl,
    {
      onMessage: (message) => void forward(message).catch(requestRefetchFromAll),
      // `ready` makes the app refetch everything.
      onGap: () => tell(socketsBySession.keys(), { about: 'ready' }),
    },
    { log: services.log, timeLimitMs: services.settings.databaseTimeLimitMs },
  );
  const heartbeat = setInterval(() => void beat().catch(report), HEARTBEAT_SECONDS * 1_000);

  http.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await unsubscribe();
  });
}
