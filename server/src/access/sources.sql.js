import sql from 'sql-template-tag';

/** Whether the source `s` is in the server's edition, and not removed. */
export const isInUse = sql`(s.removed_at is null
  and (not s.needs_studio or (select edition from server_settings) = 'studio'))`;

/** Whether the source `s` is on a WebDAV or S3 host. */
export const isHosted = sql`(s.location ->> 'kind' in ('webdav', 's3'))`;

/** Whether the file `f` is in a cloud folder `s`, and is known only by its name. */
export const isUnreadInCloud = sql`
  (s.location ->> 'kind' = 'cloud' and f.duration_sec is null and not f.is_opened)`;

/** Whether reading the file `f` of the source `s` would download it, as last seen. */
export const isOnlineOnly = sql`
  ((f.awaited_paths ? f.path) is true or ${isUnreadInCloud})`;
