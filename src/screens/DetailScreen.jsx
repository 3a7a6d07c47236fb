import { itemViewKey } from '../api/items';
import { DetailFrame } from '../components/detail/DetailFrame';
import { DetailSkeleton } from '../components/detail/DetailSkeleton';
import { VideoDetail } from '../components/detail/VideoDetail';
import { AlbumDetail } from '../components/music/AlbumDetail';
import { ArtistDetail } from '../components/music/ArtistDetail';
import { Page } from '../components/nav/Page';
import { ShowDetail } from '../components/shows/ShowDetail';
import { ClipDetail } from '../components/studio/ClipDetail';
import { ViewError } from '../components/ui/ViewError';
import { useRefreshOnWake } from '../hooks/useRefreshOnWake';
import { useServerView } from '../hooks/useServerView';
import { useServices } from '../hooks/useServices';

const DETAIL_OF_KIND = {
  album: AlbumDetail,
  artist: ArtistDetail,
  podcast: ShowDetail,
  rawClip: ClipDetail,
  youtubeChannel: ShowDetail,
};

export default function DetailScreen({ route }) {
  const { itemId } = route.params;
  const { downloads } = useServices();
  const key = itemViewKey(itemId);
  const view = useServerView(key, (_, signal) =>
    downloads.fetchItem(itemId, { signal }),
  );
  useRefreshOnWake(key);

  if (view.error && !view.data) {
    return (
      <Page title="Can't open this" bleed>
        <ViewError view={view} />
      </Page>
    );
  }
  const Detail = DETAIL_OF_KIND[view.data?.kind] ?? VideoDetail;
  return view.data ? (
    <Detail view={view} />
  ) : (
    <DetailFrame header={<DetailSkeleton />} />
  );
}
