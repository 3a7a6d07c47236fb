import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { DatabaseAwayError, isDiskFull } from '../core/failures';
import { Log } from '../core/log';

const BAD_TEXT = [400, 'Text cannot hold a NUL character or half a symbol.'];
const BAD_TIME = [400, 'That date or time zone does not exist.'];
const BAD_JSON = [400, 'The body is not JSON, or is nested too deeply.'];
const DISK_FULL = [507, "The server's disk is full. Free some space on it."];
const DATABASE_AWAY = [
  503,
  "The server can't reach its database. Try again shortly.",
];
const UNEXPLAINED = [500, 'Something went wrong on the server. Try again.'];

/** By PostgreSQL's codes, for values that are well formed and that it can't hold. */
const REFUSAL_BY_CODE = {
  22021: BAD_TEXT,
  '22P05': BAD_TEXT,
  22007: BAD_TIME,
  22008: BAD_TIME,
  22009: BAD_TIME,
};

function refusalIn(error) {
  if (error.cause?.type === 'entity.parse.failed') {
    return BAD_JSON;
  }
  if (error instanceof HttpException) {
    return [error.getStatus(), error.message, error.getResponse().code];
  }
  // Express marks the errors that are the caller's, such as too large a body.
  return error.expose
    ? [error.status, error.message]
    : REFUSAL_BY_CODE[error.code];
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
    if (err instanceof DatabaseAwayError) {
      return DATABASE_AWAY;
    }
    return isDiskFull(err) ? DISK_FULL : UNEXPLAINED;
  }
}
