import { z } from 'zod';
import { id, pageQuery } from './fields';
import { libraryQuery } from './library';

const FROM_RULE = 'Start from a month or a day, such as 2019-06 or 2019-06-30.';
const ALBUM_RULE = 'An album is named by both its source and its folder.';

const album = {
  sourceId: id.optional(),
  folder: z.string().max(4096).optional(),
};

const namesAlbumOrNone = ({ sourceId, folder }) =>
  (sourceId === undefined) === (folder === undefined);

const isMonthOrDay = text =>
  text >= '0001' &&
  [text, `${text}-01`].some(day => z.iso.date().safeParse(day).success);

export const calendarQuery = z
  .object(album)
  .refine(namesAlbumOrNone, ALBUM_RULE);

/** `offset` counts on from `from`, or from the start of the list. */
export const photosQuery = z
  .object({
    ...album,
    ...pageQuery.shape,
    from: z.string().refine(isMonthOrDay, FROM_RULE).optional(),
    offset: libraryQuery.shape.offset,
  })
  .refine(namesAlbumOrNone, ALBUM_RULE);
