import pino from 'pino';

/** The injection token of the server's pino logger. */
export const Log = Symbol('Log');

const MAX_UNWRITTEN_BYTES = 1e6;

/** A log that can't be written, as to a full disk, must not end the server. */
const standardOutput = () =>
  pino
    .destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES })
    .on('error', () => {});

export const createLog = config =>
  pino(
    {
      level: config.logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      // Libraries hang addresses and credentials on their errors.
      serializers: {
        err: ({ code, message, stack }) => ({ code, message, stack }),
      },
    },
    standardOutput(),
  );
