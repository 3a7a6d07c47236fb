import { HttpException, HttpStatus } from '@nestjs/common';

export class TooManyTriesException extends HttpException {
  constructor(what, waitMs) {
    const minutes = Math.ceil(waitMs / 60_000);
    const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    super(
      `Too many wrong ${what}. Try again in ${wait}.`,
      HttpStatus.TOO_MANY_REQUESTS,
    );
  }
}
