import { promisify } from 'node:util';
import { PayloadTooLargeException } from '@nestjs/common';
import express from 'express';

/**
 * A request's body: parsed where it was JSON, else its bytes. A handler calls
 * this, so that no upload is taken in before the guard has let its sender pass.
 */
export async function readUpload(request, { limit, refusal }) {
  const parse = promisify(express.raw({ type: () => true, limit }));
  await parse(request, request.res).catch(error => {
    throw error.type === 'entity.too.large'
      ? new PayloadTooLargeException(refusal)
      : error;
  });
  return request.body;
}
