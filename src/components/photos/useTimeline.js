import { fetchPhotoCalendar, fetchPhotos } from '../../api/photos';
import { usePageWindow } from '../../hooks/usePageWindow';
import { useServerView } from '../../hooks/useServerView';
import { placeOf } from './photoTimeline';

/** What the key of every view of photos starts with. */
export const PHOTO_VIEWS = 'library:photos';

const NO_DAYS = [];

/** The photos of an album, or all of them: `usePageWindow`, with their `calendar` and `days`. */
export function useTimeline(album, startIndex) {
  const calendar = useServerView(
    `${PHOTO_VIEWS}:calendar:${JSON.stringify(album ?? {})}`,
    (client, signal) => fetchPhotoCalendar(client, album, { signal }),
  );
  const days = calendar.data?.days ?? NO_DAYS;

  // The first page is asked for without a day, so it need not wait for the
  // calendar.
  const paramsAt = index => ({
    ...album,
    ...(index > 0 && placeOf(days, index)),
  });
  const pages = usePageWindow(
    { name: PHOTO_VIEWS, paramsAt, fetchPage: fetchPhotos },
    startIndex,
  );
  return { ...pages, album, calendar, days };
}
