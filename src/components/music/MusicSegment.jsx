import Shuffle from 'lucide-react-native/icons/shuffle';
import { openSheet } from '../../overlays/sheets';
import { ShelvedSegment } from '../library/ShelvedSegment';
import { IconButton } from '../ui/IconButton';
import { ShuffleSheet } from './ShuffleSheet';

const SHELVES = [
  { label: 'Albums', kind: 'album', defaultSort: 'title' },
  { label: 'Artists', kind: 'artist', defaultSort: 'title' },
  { label: 'Tracks', kind: 'track', defaultSort: 'title', startsAsList: true },
];

/** The Library's music, by album, artist or track. */
export function MusicSegment({ header }) {
  return (
    <ShelvedSegment label="Music" shelves={SHELVES} header={header}>
      <IconButton
        icon={Shuffle}
        variant="filled"
        label="Shuffle"
        onPress={() => openSheet(ShuffleSheet)}
      />
    </ShelvedSegment>
  );
}
