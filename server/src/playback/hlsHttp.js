import { Param } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { z } from 'zod';

export const NumberParam = () =>
  Param('no', { schema: z.coerce.number().int().min(0) });

// Players tell formats apart by the ending, which the server has no use for.
export const AnyExtension = () => ApiParam({ name: 'extension', type: String });

export function send(response, type, body) {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Length': Buffer.byteLength(body),
  });
  response.type(type).end(body);
}
