import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useProfileValue } from '../../hooks/useProfileValue';
import { aboutKind } from '../../lib/itemKinds';
import { openSheet } from '../../overlays/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { LibrarySegment } from '../library/LibrarySegment';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ShuffleSheet } from './ShuffleSheet';

const SHELVES = [
  { kind: 'album', defaultSort: 'title' },
  { kind: 'artist', defaultSort: 'title' },
  { kind: 'track', defaultSort: 'title', startsAsList: true },
];

function ShelfTab({ kind, isChosen, onPress }) {
  const { colors } = useTheme();
  const { heading } = aboutKind(kind);
  return (
    <Press
      role="tab"
      feedback="row"
      label={heading}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.tab}
    >
      <Txt variant="headingSmall" color={isChosen ? 'textMain' : 'textHint'}>
        {heading}
      </Txt>
      <View
        style={[
          styles.underline,
          isChosen && { backgroundColor: colors.brand },
        ]}
      />
    </Press>
  );
}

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
          <View style={styles.row}>
            <View role="tablist" aria-label="Music" style={styles.tabs}>
              {SHELVES.map(({ kind }) => (
                <ShelfTab
                  key={kind}
                  kind={kind}
                  isChosen={kind === shelf.kind}
                  onPress={() => chooseKind(kind)}
                />
              ))}
            </View>
            <IconButton
              icon={Shuffle}
              variant="filled"
              label="Shuffle"
              onPress={() => openSheet(ShuffleSheet)}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: layout.pageEdge,
  },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
  },
  tab: {
    minHeight: layout.minTarget,
    justifyContent: 'center',
    gap: space.xxs,
  },
  underline: { height: 2, borderRadius: radius.pill },
});
