import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Lyrics } from './Lyrics';
import { Queue } from './Queue';

/** A tablet's second pane, beside the controls or under them: the queue, or the lyrics. */
export function NowPlayingPane({ item, showsLyrics, isBeside }) {
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: isBeside ? insets.top + layout.headerTop : 0,
    marginBottom: insets.bottom + layout.barEdge,
  };

  return (
    <Card
      radius={radius.sheet}
      style={[styles.pane, isBeside ? styles.beside : styles.under, margins]}
    >
      {showsLyrics ? (
        <Lyrics key={item.id} item={item} surface="raised" />
      ) : (
        <Queue screenShare={isBeside ? 0.85 : 0.25} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { paddingTop: space.lg },
  beside: { width: '38%', marginRight: layout.barEdge },
  under: { height: '32%', width: layout.sheetMaxWidth, alignSelf: 'center' },
});
