import { fileURLToPath } from 'node:url';
import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type Level } from 'pino';

const OUR_SOURCE = fileURLToPath(new URL('..', import.meta.url));
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/**
 * An error's fields and words can quote whatever somebody gave us, and no pattern finds a name. So
 * the log gets its kind, its code and its stack, and its plain words only if we wrote them.
 */
function withoutDetails(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  const ourWords = frames[0]?.includes(OUR_SOURCE) ? error.message : undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    message: ourWords?.replace(/".*"|'.*'|\{.*\}|\S*(@|\d{4})\S*/gs, (quoted) =>
      UUID.test(quoted) ? quoted : '…',
    ),
    stack: frames.join('\n'),
    causes: causes.filter(Boolean).map(withoutDetails),
  };
}

/** Lines of JSON, without personal data. */
export const createLog = (level: Level, destination?: DestinationStream) =>
  pino({ level, serializers: { err: withoutDetails } }, destination);

/** For `catch`, where the work goes on without a result: logs the error, and gives null. */
export const warnOf =
  (log: FastifyBaseLogger, message: string, ids?: object) => (error: unknown) => {
    log.warn({ err: error, ...ids }, message);
    return null;
  };
