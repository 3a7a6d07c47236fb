import { HttpStatus, UnprocessableEntityException } from '@nestjs/common';

/** Why a source can't be used. It names a host at most, never a whole address. */
export class SourceError extends UnprocessableEntityException {}

/** An address that was entered from away leads to the home network. */
export class NotAtHomeError extends SourceError {
  constructor(
    message = 'That address is on the home network. Enter it while this phone is at home.',
  ) {
    super({ message, code: 'notAtHome' });
  }

  getStatus() {
    return HttpStatus.FORBIDDEN;
  }
}

const REASON_BY_CODE = [
  [
    /^(ENOTFOUND|EAI_)/,
    "can't be found. Check the address and the server's internet connection",
  ],
  [/^ECONNREFUSED$/, 'refused the connection. Check the address and its port'],
  [
    /^E(HOST|NET)UNREACH$/,
    "can't be reached. Check the server's internet connection",
  ],
  [/^(ETIMEDOUT|ECONNABORTED|TimeoutError)$/, 'took too long to answer'],
  [/CERT|SIGNATURE/, "has a certificate that can't be trusted"],
  [
    /^(EPROTO|ERR_SSL)/,
    "can't make a secure connection. Try the address with http://",
  ],
  [/^(HPE_|Z_|ERR__ERROR)/, "sent an answer that can't be read"],
];

const REASON_BY_STATUS = {
  401: 'asks for a name and password, or refused the ones in the address',
  403: 'refused to let this server in',
  404: 'has nothing at that address',
  410: 'says that it has been removed for good',
  429: 'is getting too many requests. Try again later',
};

/** The SourceError for a connection that failed. */
export function connectionError(error, { host }) {
  const known = [error, error.cause].find(each => each instanceof SourceError);
  const code = error.name === 'TimeoutError' ? error.name : error.code;
  const [, reason = 'broke off the connection'] =
    REASON_BY_CODE.find(([pattern]) => pattern.test(code)) ?? [];
  return known ?? new SourceError(`${host} ${reason}.`);
}

/** The SourceError for an HTTP refusal, whose status it keeps as `sourceStatus`. */
export function statusError(status, { host }) {
  const reason = REASON_BY_STATUS[status] ?? 'answered with an error';
  const error = new SourceError(`${host} ${reason} (${status}).`);
  return Object.assign(error, { sourceStatus: status });
}
