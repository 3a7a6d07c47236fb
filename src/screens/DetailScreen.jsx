import { fetchItem } from '../api/items';
import { DetailFrame } from '../components/detail/DetailFrame';
import { DetailSkeleton } from '../components/detail/DetailSkeleton';
import { VideoDetail } from '../components/detail/VideoDetail';
import { Page } from '../components/nav/Page';
import { RetryRow } from '../components/ui/RetryRow';
import { useServerView } from '../hooks/useServerView';

export default function DetailScreen({ route }) {
  const { itemId } = route.params;
  const view = useServerView(`item:${itemId}`, (client, signal) =>
    fetchItem(client, itemId, { signal }),
  );

  if (view.error && !view.data) {
    return (
      <Page title="Can't open this">
        <RetryRow message={view.error.message} onRetry={view.refresh} />
      </Page>
    );
  }
  return view.data ? (
    <VideoDetail view={view} />
  ) : (
    <DetailFrame header={<DetailSkeleton />} />
  );
}
