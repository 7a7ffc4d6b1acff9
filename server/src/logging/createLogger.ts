import { type DestinationStream, type Logger, pino } from 'pino';

/** The properties of Node, pg and nodemailer errors that hold identifiers and never values. */
const LOGGED_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'responseCode',
];

const STACK_FRAME_PATTERN = /(?<=^ {4}at ).+:\d+:\d+\)?$/gm;

/**
 * Omits `message`, also from the stack, and every property that is not listed, because pg and SMTP
 * errors quote the rejected value, such as an e-mail address or a coordinate.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([name]) =>
    LOGGED_ERROR_PROPERTIES.includes(name),
  );
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stackFrames: error.stack?.match(STACK_FRAME_PATTERN),
  };
}

/**
 * Log an error as `logger.error({ err: error }, 'Constant text')`. Without the text, pino uses
 * `error.message` in its place.
 */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
