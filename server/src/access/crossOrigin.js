import { LIMITS_STAMP } from '../../../contract/profileLimits';

const EXPOSED_HEADERS = [
  'Accept-Ranges',
  'Content-Length',
  'Content-Range',
  'Date',
  'ETag',
  LIMITS_STAMP,
];

/**
 * CORS options for one request. Pages of a trusted origin may use the whole
 * API. Any other page, such as a Cast receiver, may only ask whether it can
 * send a Range header, and can then read signed addresses alone.
 */
export function corsOptions(request, trustedOrigins) {
  if (trustedOrigins.includes(request.get('Origin'))) {
    return { origin: true, exposedHeaders: EXPOSED_HEADERS, maxAge: 3600 };
  }
  if (request.method === 'OPTIONS') {
    return { origin: '*', methods: ['GET', 'HEAD'], allowedHeaders: ['Range'] };
  }
  return { origin: false };
}
