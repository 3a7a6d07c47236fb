import { applyDecorators, ForbiddenException } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import { describeCaller } from '../http/caller';
import { guardWith } from './marks';

function requireHome(request, fields) {
  const applies =
    fields.length === 0 || fields.some(name => request.body?.[name]);
  if (applies && !describeCaller(request).isAtHome) {
    throw new ForbiddenException({
      message:
        "That needs this phone to be at home. Join your home's Wi-Fi, or use the server's console.",
      code: 'notAtHome',
    });
  }
}

/**
 * Goes beside the mark of a route that names a path on the computer or an
 * address at home. With `fields`, it holds only for a body that has one of them.
 * A route that may also name the internet uses `typedBy` instead.
 */
export const NeedsHome = (...fields) =>
  applyDecorators(
    ApiExtension('x-needs-home', fields.length > 0 ? fields : true),
    guardWith(request => requireHome(request, fields)),
  );
