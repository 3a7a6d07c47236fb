import { DownloadMenuRow } from '../components/downloads/DownloadMenuRow';
import { Artwork } from '../components/media/Artwork';
import { shapes } from '../components/media/shapes';
import {
  QueueRows,
  StopMusicRow,
  TrackOriginRows,
} from '../components/music/MusicActionRows';
import { AddToPlaylistRow } from '../components/playlists/AddToPlaylistRow';
import { Sheet } from '../components/ui/Sheet';
import { factsOf } from '../lib/describeItem';
import { aboutKind } from '../lib/itemKinds';
import {
  DetailsRow,
  FavoriteRow,
  PlayRow,
  SeriesRow,
  StopContinuingRow,
  WatchedRow,
} from './ItemActionRows';

/**
 * Everything that can be done with an item, one row a line. `place` is where it
 * was listed, and children are rows that belong to that list.
 */
export function ItemActionsSheet({ item, place, children }) {
  const { shape, isVideo, isAudio, isWatchable, playsOnOpening } = aboutKind(
    item.kind,
  );
  const isPlaying = place === 'playing';
  return (
    <Sheet
      title={item.title}
      subtitle={factsOf(item)}
      leading={<Artwork item={item} width={shapes[shape].rowWidth} />}
    >
      {children}
      {(isVideo || isAudio) && !isPlaying && <PlayRow item={item} />}
      {isAudio && !isPlaying && item.kind !== 'radio' && (
        <QueueRows item={item} />
      )}
      <FavoriteRow item={item} />
      <AddToPlaylistRow item={item} />
      <DownloadMenuRow item={item} />
      {isWatchable && <WatchedRow item={item} />}
      {place === 'continue' && <StopContinuingRow item={item} />}
      {item.kind === 'episode' && place !== 'series' && (
        <SeriesRow item={item} />
      )}
      {item.kind === 'track' && <TrackOriginRows item={item} place={place} />}
      {!playsOnOpening && <DetailsRow item={item} />}
      {isPlaying && <StopMusicRow />}
    </Sheet>
  );
}
