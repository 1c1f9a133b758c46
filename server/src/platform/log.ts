import { pino, type DestinationStream, type Level } from 'pino';
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/**
 * An error's fields and words can quote a row, an address or a number that somebody gave us. So the
 * log gets its kind, its code and its stack, and of its message only the plain words and ids.
 */
function withoutDetails(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    message: error.message.replace(/".*"|'.*'|\{.*\}|\S*(@|\d{4})\S*/gs, (quoted) =>
      UUID.test(quoted) ? quoted : '…',
    ),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    causes: causes.filter(Boolean).map(withoutDetails),
  };
}

/** Lines of JSON, without personal data. */
export const createLog = (level: Level, destination?: DestinationStream) =>
  pino({ level, serializers: { err: withoutDetails } }, destination);
