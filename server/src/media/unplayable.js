import { UnprocessableEntityException } from '@nestjs/common';

export class NothingToPlayException extends UnprocessableEntityException {
  constructor() {
    super('This item has nothing to play.');
  }
}

export class DamagedFileException extends UnprocessableEntityException {
  constructor(cause) {
    super("This file can't be played. It is damaged or incomplete.", { cause });
  }
}
