import sql from 'sql-template-tag';

/** Whether the server's edition has the source `s`. */
export const isInEdition = sql`
  (not s.needs_studio or (select edition from server_settings) = 'studio')`;

/** Whether the source `s` is on a WebDAV or S3 host. */
export const isRemote = sql`(s.location ->> 'kind' in ('webdav', 's3'))`;

/** Whether the file `f` of the source `s` is known only by its name. */
export const isOnlineOnly = sql`
  (s.location ->> 'kind' = 'cloud' and f.duration_sec is null and not f.is_opened)`;
