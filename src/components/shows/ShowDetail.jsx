import { fetchEpisodes } from '../../api/subscriptions';
import { usePagedView } from '../../hooks/usePagedView';
import { useProfileValue } from '../../hooks/useProfileValue';
import { DetailFrame } from '../detail/DetailFrame';
import { DetailHeading } from '../detail/DetailHeading';
import { EpisodeRow } from '../detail/EpisodeRow';
import { Overview } from '../detail/Overview';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { useRowColumns } from '../media/useRowColumns';
import { EmptyState } from '../ui/EmptyState';
import { ViewError } from '../ui/ViewError';
import { EpisodeTools } from './EpisodeTools';
import { PodcastEpisodeRow } from './PodcastEpisodeRow';

const ALL_NEWEST_FIRST = { order: 'newest', unplayed: false };

const idOf = episode => episode.id;

const renderEpisode = ({ item }) =>
  item.kind === 'podcastEpisode' ? (
    <PodcastEpisodeRow episode={item} />
  ) : (
    <EpisodeRow episode={item} />
  );

/** Detail for a podcast or a YouTube channel, from its loaded `view`. */
export function ShowDetail({ view }) {
  const show = view.data;
  const columns = useRowColumns();
  const [choices, setChoices] = useProfileValue(
    `episodes:${show.id}`,
    ALL_NEWEST_FIRST,
  );
  const episodes = usePagedView(
    `item:${show.id}:${choices.order}:${choices.unplayed}`,
    (client, page) => fetchEpisodes(client, show.id, { ...choices, ...page }),
  );
  // Offline, the show's children are those that are on the phone.
  const rows =
    episodes.error && !episodes.data ? show.children : episodes.items;
  const isCaughtUp = choices.unplayed && episodes.data?.total === 0;

  return (
    <DetailFrame
      title={show.title}
      onRefresh={() => Promise.all([view.refresh(), episodes.refresh()])}
      header={
        <>
          <DetailHeading item={show}>
            <Overview item={show} playable={show.children[0]} />
          </DetailHeading>
          <EpisodeTools
            show={show}
            total={episodes.total}
            choices={choices}
            onChange={setChoices}
          />
        </>
      }
      data={rows}
      numColumns={columns}
      renderItem={renderEpisode}
      keyExtractor={idOf}
      onEndReached={episodes.loadMore}
      onEndReachedThreshold={3}
      footer={
        <>
          <ViewError view={episodes} />
          {(episodes.isLoading || episodes.isLoadingMore) && (
            <ItemRowSkeleton shape="square" />
          )}
          {isCaughtUp && (
            <EmptyState
              title="You're all caught up"
              hint="New ones appear here as they come out."
            />
          )}
        </>
      }
    />
  );
}
