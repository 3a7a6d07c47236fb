import Shuffle from 'lucide-react-native/icons/shuffle';
import { useProfileValue } from '../../hooks/useProfileValue';
import { aboutKind } from '../../lib/itemKinds';
import { openSheet } from '../../overlays/sheets';
import { LibrarySegment } from '../library/LibrarySegment';
import { ShelfTabs } from '../library/ShelfTabs';
import { IconButton } from '../ui/IconButton';
import { ShuffleSheet } from './ShuffleSheet';

const SHELVES = [
  { kind: 'album', defaultSort: 'title' },
  { kind: 'artist', defaultSort: 'title' },
  { kind: 'track', defaultSort: 'title', startsAsList: true },
];

const TABS = SHELVES.map(({ kind }) => ({
  value: kind,
  label: aboutKind(kind).heading,
}));

/** The Library's music, by album, artist or track. */
export function MusicSegment({ header }) {
  const [chosenKind, chooseKind] = useProfileValue('musicShelf');
  const shelf = SHELVES.find(({ kind }) => kind === chosenKind) ?? SHELVES[0];

  return (
    <LibrarySegment
      key={shelf.kind}
      segment={shelf}
      header={
        <>
          {header}
          <ShelfTabs
            label="Music"
            options={TABS}
            value={shelf.kind}
            onChange={chooseKind}
          >
            <IconButton
              icon={Shuffle}
              variant="filled"
              label="Shuffle"
              onPress={() => openSheet(ShuffleSheet)}
            />
          </ShelfTabs>
        </>
      }
    />
  );
}
