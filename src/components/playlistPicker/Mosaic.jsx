import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Icon } from '../ui/Icon';

// Which cover fills each quarter. With fewer than four covers, they repeat
// diagonally.
const QUARTERS = {
  2: [
    [0, 1],
    [1, 0],
  ],
  3: [
    [0, 1],
    [2, 0],
  ],
  4: [
    [0, 1],
    [2, 3],
  ],
};

/** A playlist's picture: up to four `covers`, or an `icon` when it has none. */
export function Mosaic({ covers = [], icon = ListMusic, size }) {
  const { colors } = useTheme();
  const frame = {
    width: size,
    height: size,
    backgroundColor: colors.brandWash,
  };
  const cover = (index, width) => (
    <Artwork
      key={index}
      item={covers[index]}
      shape="square"
      width={width}
      radius={0}
    />
  );

  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {covers.length === 0 && (
        <Icon icon={icon} color="brand" size={size * 0.4} />
      )}
      {covers.length === 1 && cover(0, size)}
      {QUARTERS[covers.length]?.map((line, lineNo) => (
        <View key={lineNo} style={styles.line}>
          {line.map(index => cover(index, size / 2))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row' },
});
