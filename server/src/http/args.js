import { Bind, NotFoundException, Param } from '@nestjs/common';
import { z } from 'zod';
import { id } from '../../../contract/fields';

/** Nest's `Bind`, plus the metadata without which OpenAPI skips arguments. */
export function Args(...decorators) {
  return (target, key, descriptor) => {
    const types = decorators.map(() => Object);
    Reflect.defineMetadata('design:paramtypes', types, target, key);
    return Bind(...decorators)(target, key, descriptor);
  };
}

const requireId = {
  transform(value) {
    if (!id.safeParse(value).success) {
      throw new NotFoundException('Nothing has that id.');
    }
    return value.toLowerCase();
  },
};

/** An id in the path. One that is not even well formed gets 404 too. */
export const IdParam = (name = 'id') =>
  Param(name, { schema: z.string(), pipes: [requireId] });
