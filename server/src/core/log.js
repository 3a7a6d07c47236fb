import pino from 'pino';

/** The injection token of the server's pino logger. */
export const Log = Symbol('Log');

export const createLog = config =>
  pino({
    level: config.logLevel,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    // Libraries hang addresses and credentials on their errors.
    serializers: {
      err: ({ code, message, stack }) => ({ code, message, stack }),
    },
  });
