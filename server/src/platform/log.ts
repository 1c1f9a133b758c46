import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type Level } from 'pino';
import { sourceFolder } from '../paths';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/**
 * Serialises an error without personal data, which its fields and message could contain. It keeps
 * the type, the code and the stack. The message is kept only if our own code threw the error.
 */
function withoutDetails(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  const ourWords = frames[0]?.includes(sourceFolder) ? error.message : undefined;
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

export const createLog = (level: Level, destination?: DestinationStream) =>
  pino({ level, serializers: { err: withoutDetails } }, destination);

/** A `catch` handler for a failure that can be tolerated. It logs a warning and returns null. */
export const warnOf =
  (log: FastifyBaseLogger, message: string, ids?: object) => (error: unknown) => {
    log.warn({ err: error, ...ids }, message);
    return null;
  };
