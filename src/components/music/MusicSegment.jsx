import Shuffle from 'lucide-react-native/icons/shuffle';
import { openSheet } from '../../stores/sheets';
import { TabbedSegment } from '../library/TabbedSegment';
import { IconButton } from '../ui/IconButton';
import { ShuffleSheet } from './ShuffleSheet';

const TABS = [
  { label: 'Albums', kind: 'album', defaultSort: 'title' },
  { label: 'Artists', kind: 'artist', defaultSort: 'title' },
  { label: 'Tracks', kind: 'track', defaultSort: 'title', startsAsList: true },
];

/** The Library's music, by album, artist or track. */
export function MusicSegment({ header }) {
  return (
    <TabbedSegment label="Music" tabs={TABS} header={header}>
      <IconButton
        icon={Shuffle}
        variant="filled"
        label="Shuffle"
        onPress={() => openSheet(ShuffleSheet)}
      />
    </TabbedSegment>
  );
}
