import { BadRequestException } from '@nestjs/common';

export const writeCursor = place =>
  Buffer.from(JSON.stringify(place)).toString('base64url');

/** The place in a list that a cursor stands for, checked against `schema`. */
export function readCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new BadRequestException(
      'That cursor is not from this list. Load the list from its start.',
    );
  }
}
