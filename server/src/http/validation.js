import {
  BadRequestException,
  StandardSchemaValidationPipe,
} from '@nestjs/common';

function refuse([{ message, path = [] }]) {
  // Our own messages are sentences. zod's make sense only beside their field.
  const needsField = path.length > 0 && !message.endsWith('.');
  return new BadRequestException(
    needsField ? `${path.join('.')}: ${message}` : message,
  );
}

/** Checks every argument that was declared with a zod schema. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: refuse,
});
