import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { Log } from '../core/log';

const BAD_TEXT = [400, 'Text cannot hold a NUL character or half a symbol.'];
const DISK_FULL = [507, "The server's disk is full. Free some space on it."];
const DATABASE_AWAY = [
  503,
  "The server can't reach its database. Try again shortly.",
];

/** Answers for the error codes of PostgreSQL and the system. */
const ANSWER_BY_CODE = {
  22021: BAD_TEXT,
  '22P05': BAD_TEXT,
  53100: DISK_FULL,
  ENOSPC: DISK_FULL,
  '57P01': DATABASE_AWAY,
  '57P03': DATABASE_AWAY,
  ECONNREFUSED: DATABASE_AWAY,
};

function refusalIn(error) {
  if (error instanceof HttpException) {
    return [error.getStatus(), error.message, error.getResponse().code];
  }
  // Express marks the errors that are the caller's, such as too large a body.
  return error.expose ? [error.status, error.message] : null;
}

/** Gives every error the shape `{ statusCode, message, code? }`. */
@Catch()
@Dependencies(Log)
export class ErrorsFilter {
  constructor(log) {
    this.log = log;
  }

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    if (response.destroyed) {
      return;
    }
    const [statusCode, message, code] =
      refusalIn(error) ?? this.#fault(error, response.req);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Cache-Control');
    response
      .status(statusCode)
      .type('json')
      .json({ statusCode, message, code });
  }

  #fault(err, request) {
    // The route's pattern is logged, since its address can hold a signature.
    this.log.error({ err, route: request.route?.path }, 'A request failed');
    return (
      ANSWER_BY_CODE[err.code] ?? [
        500,
        'Something went wrong on the server. Try again.',
      ]
    );
  }
}
