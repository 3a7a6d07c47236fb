import { NotFoundException } from '@nestjs/common';

/** A hidden channel gets the same answer as one that never was. */
export class NoSuchChannelException extends NotFoundException {
  constructor() {
    super('That channel is not on this server.');
  }
}
