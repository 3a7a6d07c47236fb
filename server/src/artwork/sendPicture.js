import { contentTypeOf } from '../images/images.service';

export function sendPicture(response, { bytes, isStandIn }) {
  response
    .type(contentTypeOf(bytes))
    .set(
      'Cache-Control',
      isStandIn ? 'no-store' : 'private, max-age=31536000, immutable',
    )
    .send(bytes);
}
