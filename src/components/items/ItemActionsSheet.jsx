import { aboutKind, canBeWatched } from '../../../contract/kinds';
import { useCanPlay } from '../../hooks/useCanPlay';
import { factsOf } from '../../lib/describeItem';
import { DownloadMenuRow } from '../downloadControls/DownloadMenuRow';
import { Artwork } from '../media/Artwork';
import { shapes } from '../media/shapes';
import { AddToPlaylistRow } from '../playlistPicker/AddToPlaylistRow';
import { Sheet } from '../ui/Sheet';
import {
  DetailsRow,
  FavoriteRow,
  PlayRow,
  SeriesRow,
  StopContinuingRow,
  WatchedRow,
} from './ItemActionRows';
import { QueueRows, StopMusicRow, TrackOriginRows } from './MusicActionRows';

/**
 * Everything that can be done with an item. `place` is where it was listed, and
 * children are rows that belong to that list.
 */
export function ItemActionsSheet({ item, place, children }) {
  const { shape, isAudio, playsOnOpening } = aboutKind(item.kind);
  const isPlaying = place === 'playing';
  const canStart = useCanPlay(item) && !isPlaying;
  return (
    <Sheet
      title={item.title}
      subtitle={factsOf(item)}
      leading={<Artwork item={item} width={shapes[shape].rowWidth} />}
    >
      {children}
      {canStart && <PlayRow item={item} />}
      {canStart && isAudio && item.kind !== 'radio' && (
        <QueueRows item={item} />
      )}
      <FavoriteRow item={item} />
      <AddToPlaylistRow item={item} />
      <DownloadMenuRow item={item} />
      {canBeWatched(item) && <WatchedRow item={item} />}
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
