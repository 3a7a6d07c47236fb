import { ListPage } from '../components/nav/ListPage';
import { useContentInsets } from '../components/nav/useContentInsets';
import { Timeline } from '../components/photos/Timeline';
import { useTimeline } from '../components/photos/useTimeline';

/** One folder of photos, from its first day to its last. */
export default function PhotoAlbumScreen({ route }) {
  const { sourceId, folder, title } = route.params;
  const timeline = useTimeline({ sourceId, folder });
  return (
    <Timeline
      timeline={timeline}
      Page={ListPage}
      wide
      clearance={useContentInsets().banner}
      overline="Album"
      title={timeline.calendar.data?.title ?? title}
    />
  );
}
