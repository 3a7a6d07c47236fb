import { HttpException, HttpStatus } from '@nestjs/common';
import { isDiskFull } from '../../core/failures';

export class DiskFullException extends HttpException {
  constructor() {
    super(
      "The server's disk is too full to prepare this. Make room there, then try again.",
      HttpStatus.INSUFFICIENT_STORAGE,
    );
  }
}

/** A failure of preparing as `{ status, message }`, fit to show. */
export function problemOf(error) {
  const known = isDiskFull(error) ? new DiskFullException() : error;
  return known instanceof HttpException
    ? { status: known.getStatus(), message: known.message }
    : {
        status: HttpStatus.SERVICE_UNAVAILABLE,
        message: "The server couldn't prepare this. Its log says why.",
      };
}
