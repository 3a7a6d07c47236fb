// A route that lets more callers in has to be written here, so it shows in review.

export const PUBLIC_ROUTES = [
  'GET /server',
  'POST /server/proof',
  'POST /pair',
];

/** A paired device may call these with no profile open. */
export const DEVICE_ROUTES = [
  'DELETE /pair',
  'GET /profiles',
  'POST /profiles',
  'POST /profiles/{id}/session',
  'DELETE /session',
  'GET /locks',
  'POST /locks/owners-pin',
  'PUT /profiles/{id}/progress',
  'POST /downloads/forbidden',
];

/** Whoever holds a signed address may call these, with no token. */
export const SIGNED_ROUTES = [
  'GET /artwork/{ticket}',
  'GET /subtitles/{ticket}/{trackId}.vtt',
  'GET /subtitles/{ticket}/{trackId}.json',
  'GET /music/play/{ticket}/{name}',
  'GET /media/{ticket}/original.{extension}',
  'GET /media/{ticket}/master.m3u8',
  'GET /media/{ticket}/media.m3u8',
  'GET /media/{ticket}/subtitles/{no}.m3u8',
  'GET /media/{ticket}/headers/{no}.mp4',
  'GET /media/{ticket}/segments/{no}.{extension}',
  'GET /previews/{ticket}/{sheetNo}.jpg',
  'GET /downloads/{ticket}/media.{extension}',
  'GET /live/{ticket}/live.m3u8',
  'GET /live/{ticket}/headers/{no}.mp4',
  'GET /live/{ticket}/segments/{no}.{extension}',
];

/** These do not expire, so that cached views keep their pictures. */
export const LASTING_ROUTES = ['GET /artwork/{ticket}'];

/** These must stay the owner's. The walk also tests any that are not written here. */
export const OWNER_ROUTES = [
  'PATCH /server',
  'POST /pairing-codes',
  'GET /pairing-codes',
  'GET /pairing-codes/{id}',
  'PATCH /pairing-codes/{id}',
  'DELETE /pairing-codes/{id}',
  'POST /pairing-window',
  'GET /devices',
  'POST /devices/{id}/confirmation',
  'PATCH /devices/{id}',
  'DELETE /devices/{id}',
  'PATCH /profiles/{id}',
  'DELETE /profiles/{id}',
  'GET /sources',
  'POST /sources',
  'GET /sources/{id}',
  'PATCH /sources/{id}',
  'DELETE /sources/{id}',
  'GET /removed-sources',
  'POST /removed-sources/{id}/restore',
  'DELETE /removed-sources/{id}',
  'POST /sources/{id}/scan',
  'GET /sources/{id}/problems',
  'GET /folders',
  'GET /scan',
  'POST /scan',
  'GET /items/{id}/frames',
  'PUT /items/{id}/artwork/{role}',
  'DELETE /items/{id}/artwork/{role}',
  'PATCH /items/{id}',
  'GET /items/{id}/edits',
  'DELETE /items/{id}/edits',
  'PUT /sources/{id}/edits',
  'PATCH /sources/{id}/edits',
  'DELETE /sources/{id}/edits',
  'POST /channels',
  'GET /channels/suggestions',
  'GET /channels/choices',
  'POST /channels/preview',
  'PUT /channels/{id}',
  'PATCH /channels/{id}',
  'DELETE /channels/{id}',
  'POST /podcasts/import',
  'POST /podcasts/import/file',
  'GET /podcasts/directory',
  'PUT /podcasts/directory',
  'GET /podcasts/directory/search',
  'POST /podcasts/directory/subscriptions',
  'POST /subscriptions',
  'POST /subscriptions/preview',
  'POST /subscriptions/{id}/refresh',
  'DELETE /subscriptions/{id}',
  'GET /removed-subscriptions',
  'POST /removed-subscriptions/{id}/restore',
  'DELETE /removed-subscriptions/{id}',
];

/** These must keep their `@NeedsHome`. The walk also finds any other route that names a place. */
export const HOME_ROUTES = [
  'PATCH /server',
  'GET /folders',
  'POST /sources',
  'POST /sources/connection-test',
  'PATCH /sources/{id}',
  'POST /removed-sources/{id}/restore',
];
