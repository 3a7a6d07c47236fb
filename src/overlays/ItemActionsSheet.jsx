import { Artwork } from '../components/media/Artwork';
import { shapes } from '../components/media/shapes';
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

/** Everything that can be done with an item, one row a line. `place` is where it was listed. */
export function ItemActionsSheet({ item, place }) {
  const { shape, isVideo, isWatchable } = aboutKind(item.kind);
  return (
    <Sheet
      title={item.title}
      subtitle={factsOf(item)}
      leading={<Artwork item={item} width={shapes[shape].rowWidth} />}
    >
      {isVideo && <PlayRow item={item} />}
      <FavoriteRow item={item} />
      {isWatchable && <WatchedRow item={item} />}
      {place === 'continue' && <StopContinuingRow item={item} />}
      {item.kind === 'episode' && place !== 'series' && (
        <SeriesRow item={item} />
      )}
      <DetailsRow item={item} />
    </Sheet>
  );
}
