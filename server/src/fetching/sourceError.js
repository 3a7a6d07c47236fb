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
