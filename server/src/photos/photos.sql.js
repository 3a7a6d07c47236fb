import sql from 'sql-template-tag';
import { z } from 'zod';
import { TIMELINE_KINDS } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { sortOn } from '../library/sorts.sql';

/** The photos that the viewer may see, with the clips that lie among them. */
export const shotsOf = viewer => sql`(
  i.kind = any(${TIMELINE_KINDS}) and i.timeline_day is not null
  and (
    i.kind = 'photo'
    or i.source_id in (select id from sources where type = 'photos')
  )
  and ${visibleTo(viewer)}
)`;

/** Whether item `i` is the few seconds of video that came with a Live Photo. */
export const IS_LIVE_PHOTO_VIDEO = sql`(i.taken_at is not null and i.timeline_day is null)`;

export const inAlbum = ({ sourceId, folder }) =>
  sourceId
    ? sql`i.source_id = ${sourceId} and i.folder = ${folder}`
    : sql`true`;

// The day leads because the indexes hold it. Names order a burst within a second.
const byTimeTaken = newestFirst =>
  sortOn([sql`i.timeline_day`, sql`i.taken_at`, sql`i.sort_title`], {
    newestFirst,
    values: [z.iso.date(), z.iso.datetime({ local: true }), z.string()],
  });

const isMonth = period => period.length === 'YYYY-MM'.length;
const firstDayOf = period => (isMonth(period) ? `${period}-01` : period);
const lengthOf = period => (isMonth(period) ? '1 month' : '1 day');

const NEWEST_FIRST = {
  ...byTimeTaken(true),
  isFrom: period => sql`i.timeline_day <
    (${firstDayOf(period)}::date + ${lengthOf(period)}::interval)::date`,
};

const OLDEST_FIRST = {
  ...byTimeTaken(false),
  isFrom: period => sql`i.timeline_day >= ${firstDayOf(period)}`,
};

/** The timeline shows the newest first, and an album the oldest. */
export const orderOf = ({ sourceId }) =>
  sourceId ? OLDEST_FIRST : NEWEST_FIRST;
