import { promisify } from 'node:util';
import { PayloadTooLargeException } from '@nestjs/common';
import express from 'express';
import { contentTypeOf } from '../images/images.service';

const MAX_UPLOAD_MB = 40;

const parseBytes = promisify(
  express.raw({ type: () => true, limit: `${MAX_UPLOAD_MB}mb` }),
);

/**
 * A request's body: parsed where it was JSON, else its bytes. A handler calls
 * this, so that no upload is taken in before the guard has let its sender pass.
 */
export async function readUpload(request) {
  await parseBytes(request, request.res).catch(error => {
    throw error.type === 'entity.too.large'
      ? new PayloadTooLargeException(
          `Choose a picture of up to ${MAX_UPLOAD_MB} MB.`,
        )
      : error;
  });
  return request.body;
}

export function sendPicture(response, { bytes, isStandIn }) {
  response
    .type(contentTypeOf(bytes))
    .set(
      'Cache-Control',
      isStandIn ? 'no-store' : 'private, max-age=31536000, immutable',
    )
    .send(bytes);
}
