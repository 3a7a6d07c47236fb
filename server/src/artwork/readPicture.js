import { readUpload } from '../http/readUpload';

/** The body of a request that uploads a picture. */
export const readPicture = request =>
  readUpload(request, {
    limit: '40mb',
    refusal: 'Choose a picture of up to 40 MB.',
  });
